import { refuse } from '../refused';

/** Refuses a caller who saw the record before `changedAt`, the last version that concerns them. */
export function checkVersion(seen: number | undefined, current: number, changedAt = current): void {
  if (seen !== undefined && (seen < changedAt || seen > current))
    refuse('stale_version', { params: { version: current } });
}
