import { toDecimal, type ExpenseType } from '@defray/core';
import type { Caller } from '../platform/http/caller';
import type { ExpenseTypeEntity } from './expense-type.entity';

export const presentType = ({ company }: Caller, { companyId, ...type }: ExpenseTypeEntity): ExpenseType => ({
  ...type,
  perItemLimit: toDecimal(type.perItemLimit, company.homeCurrency),
  perDayLimit: toDecimal(type.perDayLimit, company.homeCurrency),
  receiptAbove: toDecimal(type.receiptAbove, company.homeCurrency),
  invoiceNoAbove: toDecimal(type.invoiceNoAbove, company.homeCurrency),
});
