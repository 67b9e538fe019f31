import type { Member } from '@defray/core';
import { useMemo } from 'react';
import { type ReadOptions, useAll } from '@/lib/query';
import { useMe } from '@/lib/session';

const alphabet = new Intl.Collator('en');
const spellingOf = ({ pinyin, displayName }: Member) => pinyin || displayName;

/** The user first, then the others from A to Z, Chinese names by their pinyin, and last those who left. */
export function useSortedMembers(options: ReadOptions = { staleTime: 15_000 }) {
  const { id } = useMe();
  const { data, error, refetch } = useAll('listMembers', {}, options);
  const members = useMemo(() => {
    const rank = ({ userId, status }: Member) => Number(userId !== id) + Number(status === 'left');
    return data && [...data].sort((a, b) => rank(a) - rank(b) || alphabet.compare(spellingOf(a), spellingOf(b)));
  }, [data, id]);
  return { members, error, refetch };
}
