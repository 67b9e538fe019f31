import { queryClient, queryKey } from '@/lib/query';
import { switchCompany, useSession } from '@/lib/session';

/** After leaving or deleting the company. The device keeps nothing that it had read of it. */
export function exitCompany(companyId: string) {
  if (useSession.getState().company?.id === companyId) switchCompany(null);
  queryClient.removeQueries({ queryKey: [companyId] });
  void queryClient.resetQueries({ queryKey: queryKey(undefined, 'listCompanies', {}, 'all') });
}
