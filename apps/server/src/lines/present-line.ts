import { invoiceFlagsOf, toDecimal, withAmounts, type ExpenseLine } from '@defray/core';
import { pick } from 'es-toolkit';
import type { Caller } from '../platform/http/caller';
import type { ExpenseLineEntity } from './expense-line.entity';

export const presentLine = ({ company }: Pick<Caller, 'company'>, line: ExpenseLineEntity): ExpenseLine => ({
  ...pick(line, ['id', 'version', 'claimId', 'ownerId', 'createdById', 'date', 'typeId', 'subjectId']),
  ...pick(line, ['currency', 'rate', 'rateDate', 'merchant', 'note', 'invoiceNo', 'overReason', 'receipts']),
  ...pick(line, ['quantity', 'unit', 'unitRate', 'days', 'customValues', 'taxDeductible']),
  cut: line.cut ?? null,
  amount: toDecimal(line.amount, line.currency),
  taxAmount: toDecimal(line.taxAmount, line.currency),
  homeAmount: toDecimal(line.homeAmount, company.homeCurrency),
  cardAmount: toDecimal(line.cardAmount, company.homeCurrency),
  tableRate: line.tableRate,
  sharedWithIds: line.sharedWithIds,
  allocations: withAmounts(line.homeAmount ?? 0, line.allocations, company.homeCurrency),
  ratePending: line.rate === null,
  overStandard: line.overBy !== null,
  overBy: toDecimal(line.overBy, company.homeCurrency),
  invoiceFlags: invoiceFlagsOf({ ...line, amount: toDecimal(line.amount, line.currency) }, company),
  receiptPaths: line.receipts.map(({ path }) => path),
});
