import { sum } from 'es-toolkit';
import { numberOf, type Findings } from '../findings';
import { CHINESE } from './chinese';

export const INVOICE_QR = /^01,\d\d,(\d{10}|\d{12}|),(\d{8}|\d{20}),(-?[\d.]*),(\d{4}-?\d\d-?\d\d)(,|$)/;
const HIGHEST_TAX_RATE = '0.171';

const CREDIT_CODE_DIGITS = '0123456789ABCDEFGHJKLMNPQRTUWXY';

/** GB 32100's check digit, so that a misread character never flags an invoice as another buyer's. */
function checked(code = '') {
  const values = [...code].map((digit) => CREDIT_CODE_DIGITS.indexOf(digit));
  const total = sum(values.map((value, place) => (place === 17 ? value : value * (3 ** place % 31))));
  return values.length === 18 && !values.includes(-1) && total % 31 === 0 ? code : undefined;
}

/** An older invoice's code leaves out the tax, so its total is the printed one, if that fits. */
function amountsOf(coded: string | undefined, includesTax: boolean, printed: Findings) {
  const [amount, total] = [numberOf(coded), numberOf(printed.total)];
  if (!amount) return {};
  const tax = total?.minus(amount);
  if (tax && numberOf(printed.tax)?.eq(tax)) return { total: printed.total, tax: printed.tax };
  if (includesTax) return { total: coded, tax: tax?.eq(0) ? printed.tax : undefined };
  const fits = tax?.times(amount).gte(0) && tax.abs().lte(amount.abs().times(HIGHEST_TAX_RATE));
  return fits ? { total: printed.total, tax: tax?.eq(0) ? undefined : tax?.toFixed() } : {};
}

/** An invoice's QR code, with what only its print can tell. */
export function readChineseQr(payload: string, printed: Findings): Findings {
  const [, invoiceCode, invoiceNo = '', amount, date] = INVOICE_QR.exec(payload) ?? [];
  return {
    ...CHINESE,
    ...amountsOf(amount, invoiceNo.length === 20, printed),
    invoiceCode,
    invoiceNo,
    date,
    seller: printed.seller,
    sellerTaxId: checked(printed.sellerTaxId),
    buyerTaxId: checked(printed.buyerTaxId),
  };
}
