import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/query';
import { readPermission, requestPermission } from './device-permission';

// As a query it is read again whenever the user comes back, perhaps from the system's settings.
const permission = queryOptions({ queryKey: [null, 'permission'], queryFn: readPermission, meta: { fleeting: true } });

export const usePermission = () => useQuery(permission).data;

/** Does nothing once the user has answered. */
export async function askForPermission() {
  if ((await readPermission()) !== 'undetermined') return;
  await requestPermission();
  await queryClient.invalidateQueries(permission);
}
