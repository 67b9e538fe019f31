import { hash, timingSafeEqual } from 'node:crypto';

const digestOf = (text: string) => hash('sha256', text, 'buffer');

/** Whether an Authorization header carries a token of the operator's, compared in constant time. */
export const carries = (header: string | undefined, token: string) =>
  timingSafeEqual(digestOf(header ?? ''), digestOf(`Bearer ${token}`));
