import { mapLimits, toDecimal, type ExpenseType } from '@defray/core';
import type { Caller } from '../platform/http/caller';
import type { ExpenseTypeEntity } from './expense-type.entity';

export const presentType = ({ company }: Caller, { companyId, ...type }: ExpenseTypeEntity): ExpenseType => ({
  ...type,
  ...mapLimits(type, (limit) => toDecimal(limit, company.homeCurrency)),
  receiptAbove: toDecimal(type.receiptAbove, company.homeCurrency),
  invoiceNoAbove: toDecimal(type.invoiceNoAbove, company.homeCurrency),
});
