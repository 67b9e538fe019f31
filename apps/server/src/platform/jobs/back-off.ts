import sql from 'sql-template-tag';

const FIRST_RETRY_SECONDS = 30;
const MAX_DOUBLINGS = 8;

/** For the `SET` that claims a queued row: counts the try and books the next, each pause twice the last. */
export const backOff = (now: Date) => sql`attempts = attempts + 1,
  run_at = ${now}::timestamptz + make_interval(secs => ${FIRST_RETRY_SECONDS} * 2 ^ least(attempts, ${MAX_DOUBLINGS}))`;
