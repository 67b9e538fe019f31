import { standardFor, type ExpenseType } from '@defray/core';
import { useDirectory } from '@/features/members/use-directory';
import { useAll } from '@/lib/query';

/** Gives a type the limits that apply to an expense's owner. Another person's own limits are read only now. */
export function useStandardOf(ownerId: string) {
  const { actor } = useDirectory();
  const options = { enabled: ownerId !== actor.userId, staleTime: 15_000 };
  const theirs = useAll('listExpenseTypes', { query: { ownerId } }, options).data;
  return (type: ExpenseType) => {
    const { personLimits } = theirs?.find(({ id }) => id === type.id) ?? type;
    return standardFor({ ...type, personLimits }, ownerId, actor.directory);
  };
}
