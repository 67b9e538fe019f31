import type { Findings } from '../findings';
import { textOf, type Placed } from '../text-rows';
import { printedDateIn } from './date';
import { totalIn } from './total';

const HEAD_ROWS = 8;
const LEGAL_FORM = /s[do]n\.? ?bh[do]\.?|\b(bhd|s\/b|(pte|pty)\.? ?ltd|ltd|limited|llc|inc|plc|gmbh)\b\.?|公司/i;
const TRADE =
  /enterprise|trading|company|restaurant|restoran|cafe|coffee|hotel|market|mart\b|store|shop\b|bakery|hardware|pharmacy|店|超市|餐厅|馆/i;
const NOT_A_NAME =
  /invoice|receipt|hank ?you|cashier|copy|\b(tel|fax|gst|date|order|table|no)\b|www|\d{4}|\d[.:/]\d|:|小票|发票|收据|[账帐费]单|凭[证条]/i;

/** The first name at the head that says it is a business, or else the first in print: small letters are handwriting. */
function merchantIn(lines: string[]) {
  const names = lines
    .slice(0, HEAD_ROWS)
    .map((line) => line.replace(/^\W*(welcome( ?to)?|欢迎光临)|\(?\d{5,}[ -]?\w?\)?$|[*=_]{2,}/gi, '').trim())
    .filter((line) => /[A-Z].*[A-Za-z]{2}|\p{Script=Han}{2}/u.test(line) && !NOT_A_NAME.test(line));
  const legal = names.findIndex((name) => LEGAL_FORM.test(name));
  const name = names[legal];
  if (!name) return names.slice(0, 2).find((line) => TRADE.test(line)) ?? names[0];
  const wraps = name.replace(LEGAL_FORM, '').replace(/\(.*\)|co\b|\P{L}/giu, '').length < 2;
  return wraps ? names.slice(Math.max(0, legal - 1), legal + 1).join(' ') : name;
}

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

function currencyIn(text: string) {
  const named = new Set([
    ...CURRENCY_MARKS.filter(([, mark]) => mark.test(text)).map(([code]) => code),
    ...(text.match(CURRENCY_CODE) ?? []),
  ]);
  return named.size === 1 ? [...named][0] : undefined;
}

export function readReceipt(rows: Placed[][]): Findings {
  const lines = rows.map(textOf);
  return {
    kind: 'receipt',
    date: printedDateIn(lines)?.date,
    total: totalIn(lines)?.total,
    currency: currencyIn(lines.join('\n')),
    seller: merchantIn(lines),
  };
}
