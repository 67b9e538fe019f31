import {
  api,
  convert,
  excessOf,
  fields,
  minorDigits,
  readTypedAmount,
  refusalOfAmount,
  refusalOfLine,
  refusalOfLineAmounts,
  toDecimal,
  toMinor,
} from '@defray/core';
import type { Directory, Excess, ExpenseLine, ExpenseType, Refusal, StoredFile } from '@defray/core';
import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';

const { merchant, note, overReason, invoiceNo } = api.saveLine.body.shape;

const readAmount = (typed: string, currency: string) => readTypedAmount(typed, minorDigits(currency));
const isBlank = (typed: string) => /^\s*-?\s*$/.test(typed);

/** What the form holds. Amounts stay text while they are typed. */
export const expenseSchema = z
  .object({
    amount: z.string(),
    currency: z.string(),
    typeId: z.string().nullable(),
    overReason: overReason.unwrap(),
    date: fields.calendarDate,
    merchant: merchant.unwrap(),
    note: note.unwrap(),
    invoiceNo: invoiceNo.unwrap().unwrap(),
    taxAmount: z.string(),
    ownerId: z.string(),
    receipts: z.custom<StoredFile[]>(),
  })
  .superRefine((values, context) => {
    for (const field of ['amount', 'taxAmount'] as const)
      if (!isBlank(values[field]) && !readAmount(values[field], values.currency))
        context.addIssue({ code: 'custom', path: [field], message: 'lines.unreadableAmount' });
  });

export type ExpenseValues = z.input<typeof expenseSchema>;

export const BLANK_VALUES = {
  amount: '',
  overReason: '',
  merchant: '',
  note: '',
  invoiceNo: '',
  taxAmount: '',
  receipts: [],
} satisfies Partial<ExpenseValues>;

export const valuesOf = (line: ExpenseLine): ExpenseValues => ({
  ...pick(line, ['currency', 'typeId', 'overReason', 'date', 'merchant', 'note', 'ownerId', 'receipts']),
  amount: Number(line.amount) === 0 ? '' : line.amount,
  taxAmount: line.taxAmount ?? '',
  invoiceNo: line.invoiceNo ?? '',
});

export interface Circumstances extends Pick<ExpenseLine, 'id' | 'claimId' | 'createdById' | 'rate' | 'rateDate'> {
  homeCurrency: string;
  type: ExpenseType | undefined;
  /** The other expenses on its claim, which count toward a day's standard. */
  others: readonly ExpenseLine[];
  /** The server's copy. Only the server knows what the person's other claims add to the day. */
  checked: ExpenseLine | undefined;
}

type Unchecked = Omit<ExpenseLine, 'overStandard' | 'overBy'>;

function excessFor(line: Unchecked, { type, others, checked, homeCurrency }: Circumstances): Excess | undefined {
  const minor = (amount: string | null | undefined) => (amount ? toMinor(amount, homeCurrency) : null);
  const spendOf = (of: Unchecked) => ({
    ...pick(of, ['typeId', 'date', 'ownerId', 'days', 'customValues']),
    homeAmount: minor(of.homeAmount),
  });
  const limits = {
    perItemLimit: minor(type?.perItemLimit),
    perDayLimit: minor(type?.perDayLimit),
    customFields: type?.customFields ?? [],
  };

  const excess = excessOf(spendOf(line), limits, others.map(spendOf));
  const flaggedBy = checked && isEqual(spendOf(checked), spendOf(line)) && minor(checked.overBy);
  if (!flaggedBy || excess?.per === 'item' || limits.perDayLimit === null) return excess;
  return { per: 'day', limit: limits.perDayLimit, overBy: flaggedBy };
}

/** The expense that the server will make of these values, worked out by the same rules. */
export function previewLine(values: ExpenseValues, circumstances: Circumstances) {
  const { currency, receipts } = values;
  const { rate, homeCurrency, checked } = circumstances;
  const amount = readAmount(values.amount, currency) ?? '0';
  const tax = readAmount(values.taxAmount, currency);
  const converts = rate !== null && !refusalOfAmount(amount, currency);
  const homeMinor = converts ? convert(toMinor(amount, currency), currency, rate, homeCurrency) : null;

  const unchecked: Unchecked = {
    ...values,
    ...pick(circumstances, ['id', 'claimId', 'createdById', 'rate', 'rateDate']),
    version: checked?.version ?? 0,
    subjectId: null,
    taxDeductible: false,
    quantity: null,
    unit: '',
    unitRate: null,
    days: 1,
    customValues: [],
    amount,
    // A refund's tax is refunded with it, and a phone's number pad has no minus.
    taxAmount: tax === undefined ? null : amount.startsWith('-') ? tax.replace(/^-?/, '-') : tax,
    invoiceNo: values.invoiceNo || null,
    ratePending: rate === null,
    homeAmount: toDecimal(Number.isSafeInteger(homeMinor) ? homeMinor : null, homeCurrency),
    receiptPaths: receipts.map(({ path }) => path),
  };
  const excess = excessFor(unchecked, circumstances);
  const overBy = toDecimal(excess?.overBy ?? null, homeCurrency);
  return { line: { ...unchecked, overStandard: excess !== undefined, overBy } satisfies ExpenseLine, excess };
}

/** A receipt alone is worth keeping, and so is an expense whose rate has yet to come. */
export function refusalOfSaving(
  line: ExpenseLine,
  type: ExpenseType | undefined,
  directory: Directory,
): Refusal | undefined {
  const refusal = refusalOfLineAmounts(line) ?? refusalOfLine(line, type, directory);
  const canWait = refusal?.code === 'rate_pending' || (refusal?.code === 'amount_required' && line.receipts.length > 0);
  return canWait ? undefined : refusal;
}
