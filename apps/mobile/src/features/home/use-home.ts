import { useDirectory } from '@/features/members/use-directory';
import { usePages, useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useDeviceDrafts } from '@/lib/sync';

const REFRESH_MS = 30_000;
const DRAFTS_QUERY = { box: 'drafts' } as const;

/** What waits for the user. The tab bar and the side bar show its counts too. */
export const useHome = () => useRoute('getHome', {}, { refetchInterval: REFRESH_MS });

/** The first page of the user's drafts. `unsyncedCount` is drafts created minus drafts deleted since the last sync. */
export function useMyDrafts() {
  const { data: serverDrafts } = usePages('listDocuments', { query: DRAFTS_QUERY });
  const drafts = useDeviceDrafts(serverDrafts, DRAFTS_QUERY) ?? [];
  return { drafts, unsyncedCount: drafts.length - (serverDrafts?.length ?? 0) };
}

/** A cashier pays. So does an admin while there is no cashier, or when a cashier's own claim waits. */
export function usePays() {
  const { roles } = useCompany();
  const { members, isReady } = useDirectory();
  const waiting = useHome().data?.toPay ?? 0;
  const vacant = isReady && !members.some((member) => member.status === 'active' && member.roles.includes('cashier'));
  return roles.includes('cashier') || waiting > 0 || (roles.includes('admin') && vacant);
}
