import { useAll, type ReadOptions } from '@/lib/query';

/** A member's outstanding advances that the user may read, the oldest first. */
export const useAdvancesOf = (applicantId: string, options?: ReadOptions) =>
  useAll('listAdvances', { query: { applicantId } }, options).data;
