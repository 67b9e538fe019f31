import {
  api,
  excessOf,
  fields,
  followType,
  minorDigits,
  priceAt,
  readTypedAmount,
  refusalOfAmount,
  refusalOfCardAmount,
  refusalOfLine,
  refusalOfLineAmounts,
  spansDays,
  toDecimal,
  toMinor,
} from '@defray/core';
import type { Directory, Excess, ExpenseLine, ExpenseType, Refusal, RefusalCode, StoredFile } from '@defray/core';
import { isEqual, omit, pick } from 'es-toolkit';
import { z } from 'zod';
import { customValuesOf, entriesOf, readNumber, valueIn, type CustomEntries } from './custom-values';

const { merchant, note, overReason, invoiceNo, days, sharedWithIds } = api.saveLine.body.shape;

const readSigned = (typed: string, currency: string) => readTypedAmount(typed, minorDigits(currency));
const isBlank = (typed: string) => /^\s*-?\s*$/.test(typed);

const readDays = (typed: string) => days.safeParse(Number(readNumber(typed))).data;
const readQuantity = (typed: string) => fields.decimal.safeParse(readNumber(typed)).data;

/** What the form holds. Numbers stay text while they are typed. */
const expenseValues = z.object({
  amount: z.string(),
  quantity: z.string(),
  days: z.string(),
  currency: z.string(),
  cardAmount: z.string(),
  typeId: z.string().nullable(),
  overReason: overReason.unwrap(),
  date: fields.calendarDate,
  merchant: merchant.unwrap(),
  note: note.unwrap(),
  invoiceNo: invoiceNo.unwrap().unwrap(),
  taxAmount: z.string(),
  ownerId: z.string(),
  sharedWithIds: sharedWithIds.unwrap(),
  allocations: z.custom<ExpenseLine['allocations']>(),
  receipts: z.custom<StoredFile[]>(),
  custom: z.custom<CustomEntries['custom']>(),
  earlier: z.custom<CustomEntries['earlier']>(),
});

export type ExpenseValues = z.input<typeof expenseValues>;

/** Only the fields that the chosen type shows can be at fault. */
export const expenseSchema = (typeOf: (typeId: string | null) => ExpenseType | undefined) =>
  expenseValues.superRefine((values, context) => {
    const type = typeOf(values.typeId);
    const fault = (path: string[], message = 'lines.unreadableAmount') =>
      context.addIssue({ code: 'custom', path, message });

    if (type?.entry === 'quantity') {
      if (!isBlank(values.quantity) && !readQuantity(values.quantity)) fault(['quantity']);
    } else
      for (const field of ['amount', 'taxAmount'] as const)
        if (!isBlank(values[field]) && !readSigned(values[field], values.currency)) fault([field]);
    if (spansDays(type) && !readDays(values.days)) fault(['days'], 'lines.unreadableDays');
    for (const field of type?.customFields ?? [])
      if (field.kind === 'number' && !isBlank(String(values.custom[field.id] ?? '')) && !valueIn(values, field))
        fault(['custom', field.id]);
  });

export const BLANK_VALUES = {
  ...entriesOf([]),
  amount: '',
  cardAmount: '',
  quantity: '',
  days: '1',
  overReason: '',
  merchant: '',
  note: '',
  invoiceNo: '',
  taxAmount: '',
  receipts: [],
  sharedWithIds: [],
  allocations: [],
} satisfies Partial<ExpenseValues>;

export const valuesOf = (line: ExpenseLine): ExpenseValues => ({
  ...pick(line, ['currency', 'typeId', 'overReason', 'date', 'merchant', 'note', 'ownerId', 'receipts']),
  ...pick(line, ['sharedWithIds', 'allocations']),
  amount: Number(line.amount) === 0 ? '' : line.amount,
  cardAmount: line.cardAmount ?? '',
  quantity: line.quantity ?? '',
  days: String(line.days),
  ...entriesOf(line.customValues),
  taxAmount: line.taxAmount ?? '',
  invoiceNo: line.invoiceNo ?? '',
});

export interface Circumstances extends Pick<ExpenseLine, 'id' | 'claimId' | 'createdById' | 'rate' | 'rateDate'> {
  homeCurrency: string;
  type: ExpenseType | undefined;
  /** The expenses that count toward its daily limit: those on its claim or, without one, its owner's unfiled ones. */
  others: readonly ExpenseLine[];
  /** The server's copy. Only the server knows what the person's other claims add to the day. */
  checked: ExpenseLine | undefined;
}

type Unchecked = Omit<ExpenseLine, 'overStandard' | 'overBy' | 'overPart'>;

function excessFor(line: Unchecked, { type, others, checked, homeCurrency }: Circumstances): Excess | undefined {
  const minor = (amount: string | null | undefined) => (amount ? toMinor(amount, homeCurrency) : null);
  const spendOf = (of: Unchecked) => ({
    ...pick(of, ['typeId', 'date', 'ownerId', 'days', 'sharedWithIds']),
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

/** A refund's tax and card amount are refunded with it, and a phone's number pad has no minus. */
const signedLike = (amount: string, part: string) => (amount.startsWith('-') ? part.replace(/^-?/, '-') : part);

function measuredBy(values: ExpenseValues, { type, homeCurrency }: Circumstances) {
  const { currency } = values;
  const amount = readSigned(values.amount, currency) ?? '0';
  const tax = readSigned(values.taxAmount, currency);
  const entered = {
    amount,
    currency,
    taxAmount: tax === undefined ? null : signedLike(amount, tax),
    quantity: readQuantity(values.quantity) ?? null,
    days: readDays(values.days) ?? 1,
    customValues: customValuesOf(values, type?.customFields),
  };
  return followType(entered, type, homeCurrency);
}

function cardAmountOf(typed: string, { amount, currency }: Pick<ExpenseLine, 'amount' | 'currency'>, home: string) {
  if (currency === home || isBlank(typed)) return {};
  const cardAmount = signedLike(amount, readSigned(typed, home) ?? '0');
  const refusal = refusalOfCardAmount(cardAmount, amount, home);
  return refusal ? { refusal } : { minor: toMinor(cardAmount, home) };
}

/** The expense that the server will make of these values, worked out by the same rules. */
export function previewLine(values: ExpenseValues, circumstances: Circumstances) {
  const { receipts } = values;
  const { rate, rateDate, homeCurrency, checked } = circumstances;
  const measured = measuredBy(values, circumstances);
  const { amount, currency } = measured;
  const isAmount = !refusalOfAmount(amount, currency);
  const card = cardAmountOf(values.cardAmount, measured, homeCurrency);
  const price = priceAt(
    rate === null || rateDate === null ? undefined : { rate, date: rateDate },
    { amount: isAmount ? toMinor(amount, currency) : 0, currency, cardAmount: card.minor ?? null },
    homeCurrency,
  );

  const unchecked: Unchecked = {
    ...omit(values, ['custom', 'earlier']),
    ...measured,
    ...pick(circumstances, ['id', 'claimId', 'createdById']),
    ...price,
    version: checked?.version ?? 0,
    subjectId: null,
    taxDeductible: false,
    invoiceNo: values.invoiceNo || null,
    invoiceFlags: checked?.invoiceFlags ?? [],
    ratePending: price.rate === null,
    cardAmount: toDecimal(price.cardAmount, homeCurrency),
    homeAmount: toDecimal(isAmount ? price.homeAmount : null, homeCurrency),
    receiptPaths: receipts.map(({ path }) => path),
  };
  const excess = excessFor(unchecked, circumstances);
  const overBy = toDecimal(excess?.overBy ?? null, homeCurrency);
  return {
    line: { ...unchecked, overStandard: excess !== undefined, overBy, overPart: null } satisfies ExpenseLine,
    excess,
    cardRefusal: card.refusal,
  };
}

const STILL_TO_COME: RefusalCode[] = ['rate_pending', 'receipt_required', 'invoice_no_required'];

/** A receipt alone is worth keeping, and so is an expense whose rate or proof has yet to come. */
export function refusalOfSaving(
  line: ExpenseLine,
  type: ExpenseType | undefined,
  directory: Directory,
): Refusal | undefined {
  const refusal = refusalOfLineAmounts(line) ?? refusalOfLine(line, type, directory);
  const lacksFigure = refusal?.code === 'amount_required' || refusal?.code === 'quantity_required';
  const canWait = refusal && (STILL_TO_COME.includes(refusal.code) || (lacksFigure && line.receipts.length > 0));
  return canWait ? undefined : refusal;
}
