import { serverAddress } from '@/lib/api';
import { useRoute } from '@/lib/query';

const LOOPBACK = /\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

/** The address to give to colleagues, and what would keep them from reaching it. */
export function useReach() {
  const server = useRoute('getOverview').data?.server;
  const address = server?.publicUrl ?? serverAddress();
  const isLocalAddress = server && LOOPBACK.test(address);
  return {
    address,
    sendsMail: server?.sendsMail,
    obstacle: server?.loopbackOnly ? ('loopbackOnly' as const) : isLocalAddress ? ('localAddress' as const) : undefined,
  };
}
