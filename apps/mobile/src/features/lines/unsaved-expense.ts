import { attempt } from 'es-toolkit';
import { storage } from '@/lib/storage';
import type { ExpenseValues } from './expense-values';

interface Unsaved {
  values: ExpenseValues;
  /** The server's version when the typing began. */
  version?: number;
}

/** Keeps what was typed into an expense form and not saved, so that leaving it or a crash loses nothing. */
export function unsavedExpense(...address: string[]) {
  const key = ['unsaved-expense.v1', ...address].join('/');
  return {
    read: () => JSON.parse(storage.getString(key) ?? 'null') as Unsaved | null,
    // On a full device the typing goes on, and Save says what is wrong.
    keep: (unsaved: Unsaved) => void attempt(() => storage.set(key, JSON.stringify(unsaved))),
    forget: () => void storage.remove(key),
  };
}
