import { useDirectory } from '@/features/members/use-directory';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';

const REFRESH_MS = 30_000;

/** What waits for the user. The tab bar and the side bar show its counts too. */
export const useHome = () => useRoute('getHome', {}, { refetchInterval: REFRESH_MS });

/** A cashier pays. So does an admin while there is no cashier, or when a cashier's own claim waits. */
export function usePays() {
  const { roles } = useCompany();
  const { members, isReady } = useDirectory();
  const waiting = useHome().data?.toPay ?? 0;
  const vacant = isReady && !members.some((member) => member.status === 'active' && member.roles.includes('cashier'));
  return roles.includes('cashier') || waiting > 0 || (roles.includes('admin') && vacant);
}
