import { blankReading, fields, isCurrency, minorDigits, type FileReading } from '@defray/core';
import Big from 'big.js';

type Texts<Key extends string> = Partial<Record<Key, string>>;

/** What a reader found, spelt as the file spells it. */
export interface Findings extends Texts<Exclude<keyof FileReading, 'kind' | 'reason' | 'pages' | 'items'>> {
  kind: 'e_invoice' | 'receipt';
  pages?: number;
  /** A credit note states positive amounts and means the opposite. */
  isCredit?: boolean;
  items?: Texts<keyof FileReading['items'][number]>[];
}

const MAX_ITEMS = 2000;

const textOf = (found: string | undefined, maxLength = 200) =>
  fields.text(maxLength).parse((found ?? '').replace(/[^\S\n]+/g, ' ').slice(0, maxLength)) || null;

const lineOf = (found: string | undefined, maxLength?: number) => textOf(found?.replace(/\s+/g, ' '), maxLength);

export function numberOf(found: string | undefined): Big | undefined {
  const figure = found?.normalize('NFKC').replace(/[\s¥,%+]/g, '') ?? '';
  return /^-?(\d{1,15}(\.\d{0,24})?|\.\d{1,24})$/.test(figure) ? Big(figure) : undefined;
}

/** Year first, with any separators or none, and whatever follows. */
export function dateOf(found: string | undefined): string | null {
  const [, year, month = '', day = ''] = /^(\d{4})\D*(\d\d?)\D*(\d\d?)/.exec(found?.normalize('NFKC') ?? '') ?? [];
  return fields.calendarDate.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null;
}

/** Whatever is not a valid value is left empty. */
export function readingOf(found: Findings): FileReading {
  const code = found.currency?.toUpperCase() ?? '';
  const currency = /^[A-Z]{3}$/.test(code) ? code : null;
  const digits = isCurrency(code) ? minorDigits(code) : 2;
  const sign = found.isCredit && !numberOf(found.total)?.lt(0) ? -1 : 1;
  const amountOf = (amount?: string) => numberOf(amount)?.times(sign).round(digits).toFixed(digits) ?? null;

  const reading = {
    kind: found.kind,
    reason: null,
    pages: found.pages ?? 0,
    invoiceNo: lineOf(found.invoiceNo, 80),
    invoiceCode: lineOf(found.invoiceCode, 12),
    date: dateOf(found.date),
    currency,
    total: amountOf(found.total),
    tax: amountOf(found.tax),
    seller: lineOf(found.seller),
    sellerTaxId: lineOf(found.sellerTaxId),
    buyer: lineOf(found.buyer),
    buyerTaxId: lineOf(found.buyerTaxId),
    note: textOf(found.note, 5000),
    items: (found.items ?? []).slice(0, MAX_ITEMS).map((item) => ({
      name: lineOf(item.name) ?? '',
      quantity: numberOf(item.quantity)?.toFixed() ?? null,
      amount: amountOf(item.amount),
      taxPercent: numberOf(item.taxPercent)?.toFixed() ?? null,
    })),
  };
  if (reading.invoiceNo || reading.date || reading.total) return reading;
  return { ...blankReading('unread', 'nothing_found'), pages: reading.pages, note: reading.note };
}
