import type { ExpenseLine, StoredFile } from '@defray/core';
import { today } from '@/lib/format';
import { newId } from '@/lib/ids';
import { BLANK_VALUES, previewLine } from './expense-values';

type Whose = Pick<ExpenseLine, 'ownerId' | 'createdById' | 'claimId'>;

/** A new expense that has nothing yet but its receipt. */
export function lineOfReceipt(file: StoredFile, { ownerId, createdById, claimId }: Whose, homeCurrency: string) {
  const date = today();
  return previewLine(
    { ...BLANK_VALUES, ownerId, date, currency: homeCurrency, typeId: null, receipts: [file] },
    {
      id: newId(),
      createdById,
      claimId,
      homeCurrency,
      rate: '1',
      rateDate: date,
      type: undefined,
      others: [],
      checked: undefined,
    },
  ).line;
}
