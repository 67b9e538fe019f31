import Big from 'big.js';
import { compact, uniqBy } from 'es-toolkit';
import type { Company } from '../companies/contract';
import { fullInvoiceNo, type InvoiceFacts } from '../files/reading';
import type { ExpenseLine } from './contract';
import { invoiceKeyOf } from './invoice-key';

export const INVOICE_FLAGS = [
  'above_invoice',
  'other_invoice_currency',
  'other_buyer',
  'other_invoice_no',
  'shared_invoice_no',
  'possible_duplicate',
] as const;
export type InvoiceFlag = (typeof INVOICE_FLAGS)[number];

export const MAX_INVOICE_NO = 100;

type Buyer = Pick<Company, 'legalName' | 'taxId'>;

/** Letters and digits alone, since punctuation and case vary from one invoice to the next. */
const bare = (text: string | null) => invoiceKeyOf(text)?.replace(/[^\p{L}\d]/gu, '') ?? '';

/** A number is unique only to its seller, so a second seller's is told apart by name. */
export function withSellersName(invoiceNo: string, seller: string, holdersSeller: string): string | undefined {
  const [own, other] = [bare(seller), bare(holdersSeller)];
  const room = MAX_INVOICE_NO - `${invoiceNo} ()`.length;
  if (own.includes(other) || other.includes(own) || ADDED_NAME.test(invoiceNo) || room < 1) return undefined;
  return `${invoiceNo} (${seller.slice(0, room)})`;
}

const ADDED_NAME = /\s*[(（].*\p{L}.*[)）]$/u;

/** A VAT number is written with or without its country. */
const bareTaxId = (taxId: string) => bare(taxId).replace(/^[a-z]{2}(?=.{8})/, '');

export function isAnothers({ buyer, buyerTaxId, currency }: InvoiceFacts, { legalName, taxId }: Buyer) {
  if (buyerTaxId) {
    const [stated, own] = [bare(buyerTaxId), bare(taxId)];
    return own !== '' && stated !== own && bareTaxId(stated) !== own && stated !== bareTaxId(own);
  }
  // Only Chinese invoices must spell the buyer's name exactly. One without a tax id is made out to a person.
  return currency === 'CNY' && buyer !== null && legalName !== '' && bare(buyer) !== bare(legalName);
}

/** Each once, though it be attached as both a PDF and XML. */
export const invoicesOf = ({ receipts }: Pick<ExpenseLine, 'receipts'>): InvoiceFacts[] =>
  uniqBy(compact(receipts.map(({ invoice }) => invoice)), fullInvoiceNo);

export const invoicedTotal = (invoices: readonly InvoiceFacts[]) =>
  invoices.reduce((sum, { total }) => sum.plus(total ?? 0), Big(0)).toFixed();

/** Where an expense and its e-invoices disagree. What was only recognised on paper raises no flag. */
export function invoiceFlagsOf(
  line: Pick<ExpenseLine, 'amount' | 'currency' | 'invoiceNo' | 'receipts'> & { possibleDuplicate?: boolean },
  company: Buyer,
): InvoiceFlag[] {
  const invoices = invoicesOf(line);
  const typed = line.invoiceNo ?? '';
  const isStated = (number: string) =>
    invoices.some((one) => invoiceKeyOf(fullInvoiceNo(one)) === invoiceKeyOf(number));
  const areComparable = invoices.every(({ currency, total }) => currency === line.currency && total !== null);

  const raised: Record<InvoiceFlag, boolean | undefined> = {
    above_invoice: invoices.length > 0 && areComparable && Big(line.amount).gt(invoicedTotal(invoices)),
    other_invoice_currency: invoices.some(({ currency }) => currency !== null && currency !== line.currency),
    other_buyer: invoices.some((invoice) => isAnothers(invoice, company)),
    other_invoice_no:
      invoices.some(({ invoiceNo }) => invoiceNo) && !isStated(typed) && !isStated(typed.replace(ADDED_NAME, '')),
    shared_invoice_no: ADDED_NAME.test(typed) && !isStated(typed),
    possible_duplicate: line.possibleDuplicate,
  };
  return INVOICE_FLAGS.filter((flag) => raised[flag]);
}
