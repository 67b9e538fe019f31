import { uniq } from 'es-toolkit';

/** A state's code and a ZIP code at the end of a line. */
export const US_ADDRESS =
  /[a-zA-Z][, ]+(A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ALN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])\s?\d{5}(-\d{4})?$/m;

/** A bare `$` names no currency. */
const CURRENCY_MARKS = Object.entries({
  MYR: /(?<![A-Z])RM(?![A-Za-z])/,
  EUR: /€/,
  GBP: /£/,
  HKD: /HK\$/,
  USD: /US\$/,
  SGD: /\bS\$/,
  JPY: /円|領収/,
  CNY: /人民币|RMB|\d ?元|[计额付收].{0,6}¥/,
});
const CURRENCY_CODE = /(?<![A-Z])(USD|EUR|GBP|CNY|JPY|HKD|SGD|MYR|AUD|CAD|NZD|CHF|THB|INR|KRW|AED)(?![A-Z])/g;

/** IE, LU and NL are excluded: online platforms registered there bill in every currency. */
const EURO_VAT_NUMBER = /(DE\d{9}|ATU\d{8}|BE\d{10}|(FR|IT)\d{11}|ES[A-Z]\d{8})(?!\d)/;
const UK_VAT_NUMBER = /GB\d{9}(?!\d)/;
const VAT_LABEL = /VAT|USt|UID|MwSt|TVA|IVA|BTW/i;
const OTHER_DOLLAR = /\b(AU?|CA?|MX|NT|NZ|R) ?\$/;
const OTHER_CURRENCY = /[$¥]|\b(kr|SEK|NOK|DKK|PLN|CZK|HUF|RON)\b/;
const DECIMAL_COMMA = /\d,\d\d(?!\d)/;

/** The OCR model cannot output `€` or `£`, and `$` is ambiguous, so the seller's country decides. */
function inferCurrency(lines: string[]) {
  const text = lines.join('\n');
  if (text.includes('$') && US_ADDRESS.test(text) && !OTHER_DOLLAR.test(text)) return 'USD';
  if (OTHER_CURRENCY.test(text)) return undefined;
  const vatLines = lines.filter((line) => VAT_LABEL.test(line)).map((line) => line.replaceAll(' ', ''));
  if (DECIMAL_COMMA.test(text)) return vatLines.some((line) => EURO_VAT_NUMBER.test(line)) ? 'EUR' : undefined;
  return vatLines.some((line) => UK_VAT_NUMBER.test(line)) ? 'GBP' : undefined;
}

export function findNamedCurrencies(lines: string[]): string[] {
  const text = lines.join('\n');
  return uniq([
    ...CURRENCY_MARKS.filter(([, mark]) => mark.test(text)).map(([code]) => code),
    ...(text.match(CURRENCY_CODE) ?? []),
  ]);
}

/** Undefined if `lines` name several currencies, as the total could be in any of them. */
export function findCurrency(lines: string[]): string | undefined {
  const named = findNamedCurrencies(lines);
  return named.length > 1 ? undefined : (named[0] ?? inferCurrency(lines));
}
