import { memoize } from 'es-toolkit';
import { isCurrency, minorDigits } from './currency';

/**
 * A currency's symbol at home, then the one that tells it from its namesakes abroad. The engines of phones and browsers
 * disagree about these, so they are listed. Any other currency shows its code.
 */
const SYMBOLS: Record<string, [home: string, abroad?: string]> = {
  AUD: ['$', 'A$'],
  BRL: ['R$'],
  CAD: ['$', 'CA$'],
  CNY: ['¥', 'CN¥'],
  EUR: ['€'],
  GBP: ['£'],
  HKD: ['HK$'],
  ILS: ['₪'],
  INR: ['₹'],
  JPY: ['¥', 'JP¥'],
  KRW: ['₩'],
  MXN: ['$', 'MX$'],
  NZD: ['$', 'NZ$'],
  PHP: ['₱'],
  SGD: ['S$'],
  THB: ['฿'],
  TWD: ['NT$'],
  USD: ['$', 'US$'],
  VND: ['₫'],
};

export function currencySymbol(currency: string, home: string) {
  const [own = `${currency}\u00a0`, abroad = own] = SYMBOLS[currency] ?? [];
  return currency === home ? own : abroad;
}

// English and Chinese group digits alike.
const grouped = memoize(
  (digits: number) => new Intl.NumberFormat('en', { minimumFractionDigits: digits, maximumFractionDigits: digits }),
);

export function formatMoney(
  amount: string | number,
  currency: string,
  { home, trim }: { home: string; trim: boolean },
) {
  // Nothing is computed here, and a float gives back any decimal of up to 15 digits unchanged.
  const value = Number(amount);
  const usual = isCurrency(currency) ? minorDigits(currency) : 2;
  const digits = trim && Number.isInteger(value) ? 0 : usual;
  return `${value < 0 ? '−' : ''}${currencySymbol(currency, home)}${grouped(digits).format(Math.abs(value))}`;
}
