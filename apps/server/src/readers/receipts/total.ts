import Big from 'big.js';
import { orderBy, sum } from 'es-toolkit';

/** What a row's figure is, by its words with spaces dropped. The first match wins. */
const ROLES = [
  [
    'other',
    /qty|quantity|saving|saved|points|supplies|taxable|average|suggested|数量|件数|积分|余额|单价|原价|节省|退款/,
  ],
  ['change', /(?<!ex)change|r[uü]i?ckgeld|找零|找回|找赎/],
  ['subtotal', /su[b8]?-?t[ou]tal|excl|before|(zwischen|netto|positions)summe|summe(netto|ohne)|totalht|小计/],
  ['final', /(grand|nett?|final|rounded)t[ou]tal|(t[ou]tal|ttl|am(oun)?t).*(payable|due|round|rnd|after|topay)/],
  ['final', /balancedue|nett?am(oun)?t|^topay|^(due)?payable|zuzahlen|(rechnungs|zahl|end)betrag|totalttc/],
  ['final', /实付|实际支付|已支付|在线支付|支付金额|付款金额|价税合计/],
  ['tax', /(gst|vat|tax).*includedin|^t[ou]tal(of)?(sales)?(gst|sst|vat|tax)|(gst|vat|tax)t[ou]tal|includes|税额/],
  ['prepaid', /deposit|prepayment|anzahlung|预付|[押定订]金/],
  ['discount', /disc|voucher|coupon|优惠|折扣|抹零|立减/],
  ['cash', /cash(?!ier)|tender|tunai|received|gegeben|现金/],
  [
    'paid',
    /visa|master|amex|credit|debit|card|paid|payment|contactless|kartenzahlung|实收|收款|微信|支付宝|银行卡|刷卡/,
  ],
  ['total', /t[ou]ta[li]|ttl|jumlah|gesamt|summe|^amount|am(oun)?tincl|合计|总计|总额|总价|应收|应付|金额/],
  ['rounding', /round|rnd|adj/],
  ['tax', /gst|sst|vat|tax|service|srv|svc|tip|gratuity|surcharge|mwst|steuer|trinkgeld|服务费|附加费/],
] as const;

interface Row {
  role: (typeof ROLES)[number][0] | undefined;
  cents: number;
  isNegative: boolean;
}

const WITH_CENTS = /(?<!\d[.,/:-]?)(\d{1,3}(?:[,.']\d{3})+|\d{1,7}|) ?[.,] ?(\d\d)(?![\d%]|[./:-]\d| %)/g;
/** Yuan, yen and won are often printed whole. */
const WHOLE = /(?:[¥₩]|(?:JPY|KRW|\p{Script=Han}):?) ?(\d{1,3}(?:,\d{3})+|\d{1,6})(?:\.(\d))? ?元?$/gu;
/** The space between two fields on one row, as in `实收:100.00 找零:26.50`. */
const FIELD_SEPARATOR = /(?<=[\d元]) (?!元)(?=\p{Script=Han})/u;

/** A Chinese rail ticket, by its departure time. */
export const RAIL_TICKET = /\d:\d\d ?开(?!\p{Script=Han})/u;
const SUGGESTED_TIP = /(\d ?%.*tip|tip.*\d ?%).*total/i;
const TOLL_OR_PARKING_SLIP = /通行费|停车费/;

function amountsIn(line: string) {
  const found = [...line.matchAll(WITH_CENTS)].filter(([, units]) => units || /change|round/i.test(line));
  return (found.length > 0 ? found : [...line.matchAll(WHOLE)]).map(([, units = '', cents = '']) =>
    Number(units.replace(/\D/g, '') + cents.padEnd(2, '0')),
  );
}

function roleOf(line: string) {
  const words = line
    .toLowerCase()
    .replace(/^.*(qty|items?)\W*\d+\s(?=.*total)/, '')
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/[^\p{L}]/gu, '');
  return ROLES.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Undoes the usual misreadings. A lost decimal point is put back only in a figure that has one somewhere else. */
function mended(printed: string[]) {
  const lines = printed.map((line) =>
    line
      .replace(/(?<=[$¥])O(?=\.\d\d)/g, '0')
      .replace(/(tota)[1!]/gi, '$1l ')
      .replace(/(?<=\d) (?=\d{3},\d\d\b)/g, '')
      .replace(/(?<=^\D+ \d{1,4})-(?=\d\d$)/, '.'),
  );
  const known = new Set(lines.flatMap(amountsIn));
  return lines.map((line) =>
    line.replace(/(?<=[a-z][ :)]+)(\d+) ?(\d\d)$/i, (figure, units: string, cents: string) =>
      known.has(Number(units + cents)) ? `${units}.${cents}` : figure,
    ),
  );
}

/** A figure that stands alone belongs to the label above it. A tax table's own total is left out. */
function rowsIn(printed: string[]): Row[] {
  const lines = mended(printed.flatMap((line) => line.split(FIELD_SEPARATOR)));
  const taxTable = lines.findIndex((line) => /summ?ary|analysis|tax ?code/i.test(line));
  return lines.flatMap((line, index) => {
    const amounts = amountsIn(line);
    const cents = amounts.at(-1);
    const above = lines[index - 1] ?? '';
    const standsAlone = !/\p{L}{3}|\p{Script=Han}{2}/u.test(line.replace('RMB', '')) && amountsIn(above).length === 0;
    const isInTaxTable = taxTable >= 0 && index > taxTable && amounts.length > 1;
    const isNegative = /(^|[\s:$€£¥]|RM)-[$€£¥]?\d[\d.,]*\D*$/.test(line);
    if (cents === undefined || isInTaxTable || SUGGESTED_TIP.test(line)) return [];
    return [{ role: roleOf(standsAlone ? above : line), cents, isNegative }];
  });
}

const WEIGHTS: Partial<Record<string, number>> = { final: 4, total: 3, paid: 2.5, subtotal: 0.5, cash: 1 };
const SIGNS: Partial<Record<string, number[]>> = { tax: [0, 1], discount: [0, -1], rounding: [0, 1, -1] };
const MAX_ADJUSTMENTS = 6;
const ENOUGH = 2.5;
const CERTAIN = 5.5;

const isSum = ({ role }: Row) => role === 'subtotal' || role === 'total' || role === 'final';

/** What a sum can become through the tax, discount and rounding printed under it. */
const outcomesOf = (start: number, below: Row[]) =>
  below.reduce(
    (sums, { role, cents }) => sums.flatMap((one) => (SIGNS[role ?? ''] ?? [0]).map((sign) => one + sign * cents)),
    [start],
  );

/** What remains due after a prepayment, and its payment, are less than the expense. */
function omitRemainder(rows: Row[]) {
  const prepaidIndex = rows.findLastIndex(({ role, cents }) => role === 'prepaid' && cents > 0);
  const prepaid = rows[prepaidIndex];
  const fullAmount = rows.slice(0, prepaidIndex).findLast(isSum);
  if (!prepaid || !fullAmount) return rows;
  return rows.filter(({ cents }, index) => index <= prepaidIndex || cents !== fullAmount.cents - prepaid.cents);
}

/** A ticket's price has no label of a total, but is its only amount in yuan. */
function findTicketPrice(lines: string[]) {
  const isTicket = lines.some((line) => RAIL_TICKET.test(line) || TOLL_OR_PARKING_SLIP.test(line));
  const yuanRows = rowsIn(lines.filter((line) => /[¥元]/.test(line)));
  return isTicket && yuanRows.length === 1 ? yuanRows.find(({ role }) => !role) : undefined;
}

/**
 * Each label and each piece of arithmetic that works out is a vote for a figure. A figure with too few votes, or with
 * no more than another, is not given. One that `isCertain` has both a label and a second witness.
 */
export function totalIn(lines: string[]): { total: string; isCertain: boolean } | undefined {
  const rows = omitRemainder(rowsIn(lines));
  const votes = new Map<number, number>();
  const vote = (cents: number, weight: number) => cents > 0 && votes.set(cents, (votes.get(cents) ?? 0) + weight);

  for (const [index, row] of rows.entries()) {
    vote(row.cents, WEIGHTS[row.role ?? ''] ?? 0);
    const above = rows.slice(Math.max(0, index - MAX_ADJUSTMENTS), index);
    if (row.role === 'change') {
      const tendered = above.findLast(({ role, cents }) => (role === 'cash' || role === 'paid') && cents > row.cents);
      if (tendered) vote(tendered.cents - row.cents, 2.5);
      if (tendered && row.cents > 0) vote(tendered.cents, -2.5);
    } else if (WEIGHTS[row.role ?? '']) {
      const earlier = above.findLast(isSum);
      if (!earlier || earlier.cents === row.cents) continue;
      if (!outcomesOf(earlier.cents, above.slice(above.indexOf(earlier))).includes(row.cents)) continue;
      vote(row.cents, 2);
      votes.delete(earlier.cents);
    }
  }
  const items = rows.slice(
    0,
    Math.max(
      0,
      rows.findIndex(({ role }) => WEIGHTS[role ?? '']),
    ),
  );
  vote(sum(items.filter(({ role }) => !role).map(({ cents }) => cents)), 1.5);
  const ticketPrice = findTicketPrice(lines);
  if (ticketPrice) vote(ticketPrice.cents, ENOUGH);

  const [[cents, best] = [0, 0], [, second] = [0, 0]] = orderBy([...votes], [([, weight]) => weight], ['desc']);
  if (best < ENOUGH || best === second) return undefined;
  const sign = rows.findLast((row) => isSum(row) && row.cents === cents)?.isNegative ? '-' : '';
  return { total: Big(`${sign}${cents}e-2`).toFixed(2), isCertain: best >= CERTAIN };
}
