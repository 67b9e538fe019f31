import type { ExpenseType } from '@defray/core';
import { useAll, type ReadOptions } from '@/lib/query';

function index(types: ExpenseType[] | undefined) {
  const typesById = new Map(types?.map((type) => [type.id, type]));
  return {
    isReady: types !== undefined,
    /** Archived ones included, since old expenses still name them. */
    typesById,
    /** Those that a new expense may take, in the company's order. */
    activeTypes: types?.filter(({ archived }) => !archived) ?? [],
    typeOf: (typeId: string | null | undefined) => typesById.get(typeId ?? ''),
  };
}

// Every row of a list asks for its type, and they all share one index.
let latest = { types: undefined as ExpenseType[] | undefined, lookups: index(undefined) };

function sharedIndex(types: ExpenseType[] | undefined) {
  if (latest.types !== types) latest = { types, lookups: index(types) };
  return latest.lookups;
}

export const useExpenseTypes = (options: ReadOptions = { staleTime: 15_000 }) =>
  sharedIndex(useAll('listExpenseTypes', {}, options).data);
