import { invoiceFlagsOf, toDecimal, withAmounts, type ExpenseLine } from '@defray/core';
import type { Caller } from '../platform/http/caller';
import type { ExpenseLineEntity } from './expense-line.entity';

export function presentLine({ company }: Pick<Caller, 'company'>, line: ExpenseLineEntity): ExpenseLine {
  const { currency, invoiceNo, receipts, possibleDuplicate } = line;
  const amount = toDecimal(line.amount, currency);
  return {
    id: line.id,
    version: line.version,
    claimId: line.claimId,
    ownerId: line.ownerId,
    createdById: line.createdById,
    date: line.date,
    typeId: line.typeId,
    subjectId: line.subjectId,
    rate: line.rate,
    rateDate: line.rateDate,
    tableRate: line.tableRate,
    merchant: line.merchant,
    note: line.note,
    overReason: line.overReason,
    quantity: line.quantity,
    unit: line.unit,
    unitRate: line.unitRate,
    days: line.days,
    customValues: line.customValues,
    taxDeductible: line.taxDeductible,
    sharedWithIds: line.sharedWithIds,
    currency,
    invoiceNo,
    receipts,
    cut: line.cut ?? null,
    amount,
    taxAmount: toDecimal(line.taxAmount, currency),
    homeAmount: toDecimal(line.homeAmount, company.homeCurrency),
    cardAmount: toDecimal(line.cardAmount, company.homeCurrency),
    allocations: withAmounts(line.homeAmount ?? 0, line.allocations, company.homeCurrency),
    ratePending: line.rate === null,
    overStandard: line.overBy !== null,
    overBy: toDecimal(line.overBy, company.homeCurrency),
    overPart: toDecimal(line.overPart, company.homeCurrency),
    invoiceFlags: invoiceFlagsOf({ amount, currency, invoiceNo, receipts, possibleDuplicate }, company),
    receiptPaths: receipts.map(({ path }) => path),
  };
}
