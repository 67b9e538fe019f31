import { orderBy } from 'es-toolkit';
import { useClaimDraft } from '@/features/claims/use-claim-draft';
import { useAll, useRoute } from '@/lib/query';
import { isOnlyOnDevice, useRecords } from '@/lib/sync';

/**
 * The newest cached copy of an expense: from its own query, the unfiled list or the claim `claimId`. Offline, any of
 * them may be outdated. Moving between claims keeps `version`, so the time of caching breaks a tie.
 */
export function useServerLine(id: string, claimId: string | null) {
  const record = useRecords().get(id);
  const own = useRoute('getLine', { params: { id } }, { enabled: !isOnlyOnDevice(record) });
  const unfiled = useAll('listLines');
  const claim = useClaimDraft(claimId);

  const copies = [
    { line: own.data, cachedAt: own.dataUpdatedAt },
    { line: claim.document?.lines.find((line) => line.id === id), cachedAt: claim.query.dataUpdatedAt },
    { line: unfiled.data?.find((line) => line.id === id), cachedAt: unfiled.dataUpdatedAt },
  ].filter(({ line }) => line !== undefined);
  const [newest] = orderBy(copies, [({ line }) => line?.version, 'cachedAt'], ['desc', 'desc']);

  return { line: newest?.line, error: own.error, refetch: own.refetch };
}
