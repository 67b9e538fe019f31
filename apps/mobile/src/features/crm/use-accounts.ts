import { useMemo } from 'react';
import { useAll } from '@/lib/query';

export function useAccounts() {
  const { data, error, refetch } = useAll('listCrmAccounts', { query: { limit: 5000 } });
  const names = useMemo(() => new Map(data?.map(({ id, name }) => [id, name])), [data]);
  // A project may name an account that no deal has brought yet.
  return { data, error, refetch, nameOf: (id: string) => names.get(id) ?? id };
}
