import { invoiceFlagsOf, toDecimal, withAmounts, type ExpenseLine } from '@defray/core';
import { pick } from 'es-toolkit';
import type { Caller } from '../platform/http/caller';
import type { ExpenseLineEntity } from './expense-line.entity';

const AS_STORED = [
  ...(['version', 'claimId', 'ownerId', 'createdById', 'date', 'typeId', 'subjectId', 'currency'] as const),
  ...(['rate', 'rateDate', 'tableRate', 'merchant', 'note', 'invoiceNo', 'overReason', 'receipts'] as const),
  ...(['quantity', 'unit', 'unitRate', 'days', 'customValues', 'taxDeductible', 'sharedWithIds'] as const),
];

export function presentLine({ company }: Pick<Caller, 'company'>, line: ExpenseLineEntity): ExpenseLine {
  const amount = toDecimal(line.amount, line.currency);
  return {
    id: line.id,
    ...pick(line, AS_STORED),
    cut: line.cut ?? null,
    amount,
    taxAmount: toDecimal(line.taxAmount, line.currency),
    homeAmount: toDecimal(line.homeAmount, company.homeCurrency),
    cardAmount: toDecimal(line.cardAmount, company.homeCurrency),
    allocations: withAmounts(line.homeAmount ?? 0, line.allocations, company.homeCurrency),
    ratePending: line.rate === null,
    overStandard: line.overBy !== null,
    overBy: toDecimal(line.overBy, company.homeCurrency),
    invoiceFlags: invoiceFlagsOf({ ...line, amount }, company),
    receiptPaths: line.receipts.map(({ path }) => path),
  };
}
