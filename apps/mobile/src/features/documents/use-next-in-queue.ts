import type { DocumentRow } from '@defray/core';
import { useRoute } from '@/lib/query';

/** The document that follows the open one. It is fetched ahead, so that it is there the moment this one is decided. */
export function useNextInQueue(queue: readonly DocumentRow[] = [], openId: string | undefined) {
  const others = queue.filter(({ id }) => id !== openId);
  const next = others[queue.findIndex(({ id }) => id === openId)] ?? others[0];
  useRoute('getDocument', { params: { id: next?.id ?? '' } }, { enabled: Boolean(next && openId) });
  return next;
}
