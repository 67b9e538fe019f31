import type { Findings } from '../findings';
import { textOf, type Placed } from '../text-rows';
import { findCurrency } from './currency';
import { printedDateIn } from './date';
import { readPaymentScreenshot } from './payment-screenshot';
import { RAIL_TICKET, totalIn } from './total';

const HEAD_ROWS = 8;
const LEGAL_FORM = /s[do]n\.? ?bh[do]\.?|\b(bhd|s\/b|(pte|pty)\.? ?ltd|ltd|limited|llc|inc|plc|gmbh)\b\.?|公司/i;
const TRADE =
  /enterprise|trading|company|restaurant|restoran|cafe|coffee|hotel|market|mart\b|store|shop\b|bakery|hardware|pharmacy|店|超市|餐厅|馆/i;
const NOT_A_NAME =
  /invoice|receipt|hank ?you|thanks|cashier|copy|\b(tel|fax|gst|date|order|no)\b|^table\b|\btable\W*\d|www|@|\d{4}|\d[.:/]\d|:|小票|发票|收据|[账帐费]单|凭[证条]|明细|详情|行程|签购单/i;
const STREET_ADDRESS = /^\d.*\b(street|st|road|rd|avenue|ave|blvd|lane|ln|drive|dr)\b/i;
const GREETING = /^\W*(welcome( ?to)?|欢迎光临)/i;
/** A registration number after a name in Latin letters, or the title of a trip receipt. */
const NAME_SUFFIX = /(?<=[a-z.)] ?)\(?\d{5,}[ -]?\w?\)?$|[-—]*行程单$/i;
const DECORATION = /[*=_]{2,}/g;
const LABELLED_MERCHANT = /^(?:商户|商家|门店|收款方)[全名]称(?: ?\([a-z ]+\))?[: ]+(?<name>\S.+)/im;

/** The first name at the head that says it is a business, or else the first in print: small letters are handwriting. */
function findNameInHeading(lines: string[]) {
  const names = lines
    .slice(0, HEAD_ROWS)
    .map((line) => line.replace(GREETING, '').replace(NAME_SUFFIX, '').replace(DECORATION, '').trim())
    .filter((line) => /[A-Z].*[A-Za-z]{2}|\p{Script=Han}{2}/u.test(line))
    .filter((line) => !NOT_A_NAME.test(line) && !STREET_ADDRESS.test(line));
  const legal = names.findIndex((name) => LEGAL_FORM.test(name));
  const name = names[legal];
  if (!name) return names.slice(0, 2).find((line) => TRADE.test(line)) ?? names[0];
  const wraps = name.replace(LEGAL_FORM, '').replace(/\(.*\)|co\b|\P{L}/giu, '').length < 2;
  return wraps ? names.slice(Math.max(0, legal - 1), legal + 1).join(' ') : name;
}

export function readReceipt(rows: Placed[][]): Findings {
  const lines = rows.map(textOf);
  const text = lines.join('\n');
  const date = printedDateIn(lines)?.date;
  const labelledMerchant = LABELLED_MERCHANT.exec(text)?.groups?.name;
  const payment = readPaymentScreenshot(rows);
  if (payment) return { kind: 'receipt', date, ...payment, seller: payment.seller ?? labelledMerchant };
  return {
    kind: 'receipt',
    date,
    total: totalIn(lines)?.total,
    currency: findCurrency(lines),
    // The heading of a rail ticket names its stations.
    seller: labelledMerchant ?? (RAIL_TICKET.test(text) ? undefined : findNameInHeading(lines)),
  };
}
