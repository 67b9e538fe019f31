import { numberOf, type Findings } from '../findings';
import { textOf, type Placed } from '../text-rows';
import { CHINESE } from './chinese';

const AMOUNT = String.raw`(-?[\d,]+\.\d\d)`;
/** A VAT invoice, a rail ticket, and an air itinerary, whose row of charges ends in their sum. */
const TOTALS = [
  `小写\\)?:?\\D?¥?(?<!-)${AMOUNT}`,
  `[圆元角分整].{0,5}¥${AMOUNT}`,
  `(?:票价|退票费|改签费):?¥${AMOUNT}`,
  `CNY.*CNY.*CNY${AMOUNT}$`,
].map((pattern) => new RegExp(pattern, 'm'));
const NET_AND_TAX = new RegExp(`¥${AMOUNT}¥${AMOUNT}`, 'g');

const NAME = /名\s*称\s*:\s*([\p{L}(][\p{L}\d()·&.-]+(?: [A-Za-z][A-Za-z.,]+)*)?/gu;
const TAX_ID = /识\s*别\s*号\s*:? *([0-9A-Z]{15,20}(?!\S))?/g;
const ITEM = new RegExp(`(?: (-?[\\d.]+) (-?[\\d.]+))? ${AMOUNT} ?([\\d.]+%|免税|不征税|\\*+) ?(?:${AMOUNT}|\\*+)$`);

function firstCellOf(row: Placed[]) {
  const last = row.findIndex(
    ({ right, height }, index) => Math.abs((row[index + 1]?.left ?? Infinity) - right) > 0.6 * height,
  );
  return textOf(row.slice(0, last + 1));
}

/** A long name goes on in the rows below its figures. */
function itemsOf(rows: Placed[][]) {
  return rows.flatMap((row, index) => {
    const [figures, quantity, price, amount, taxPercent] = ITEM.exec(textOf(row)) ?? [];
    const [start] = row;
    if (!figures || !start) return [];
    let name = firstCellOf(row);
    for (const below of rows.slice(index + 1, index + 4)) {
      const isAligned = below[0] && Math.abs(below[0].left - start.left) < start.height / 2;
      if (!isAligned || ITEM.test(textOf(below)) || /¥|[合小]\s*计/.test(textOf(below))) break;
      name += firstCellOf(below);
    }
    // A toll invoice has two dates in these columns.
    const isQuantity = Math.abs(Number(quantity) * Number(price) - Number(numberOf(amount))) < 1;
    return [{ name, quantity: isQuantity ? quantity : undefined, amount, taxPercent }];
  });
}

/** A Chinese invoice by its printed labels. The buyer stands above the seller, or to the left. */
export function readChinesePrint(rows: Placed[][]): Findings {
  const spaced = rows.map(textOf).join('\n');
  const text = spaced.replace(/ /g, '');
  const after = (label: RegExp) => label.exec(text)?.[1];
  const parties = (label: RegExp) =>
    spaced.split('\n').flatMap((row) => [...row.matchAll(label)].map(([, value]) => value));
  // NFKC narrowed the brackets, which are wide in a registered name.
  const [buyer, seller] = parties(NAME).map((name) => name?.replaceAll('(', '（').replaceAll(')', '）'));
  const [buyerTaxId, sellerTaxId] = parties(TAX_ID);
  const total = TOTALS.map(after).find(Boolean);
  const addsUp = ([, net, tax]: string[]) => numberOf(total)?.eq(numberOf(net)?.plus(numberOf(tax) ?? 0) ?? 0);
  return {
    ...CHINESE,
    invoiceNo: after(/发票号码:?(\d{20}|\d{8})(?!\d)/),
    invoiceCode: after(/发票代码:?(\d{12}|\d{10})(?!\d)/),
    date: after(/(?:开票|填开)日期:?(\d.*)/),
    total,
    tax: [...text.matchAll(NET_AND_TAX)].find(addsUp)?.[2],
    seller: seller ?? /填开单位\s*:\s*(\S+)/.exec(spaced)?.[1],
    sellerTaxId,
    buyer,
    buyerTaxId: buyerTaxId ?? (seller ? undefined : after(/信用代码:([0-9A-Z]{18})/)),
    items: itemsOf(rows),
  };
}
