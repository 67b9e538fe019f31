import { medianBy } from 'es-toolkit';
import type { Findings } from '../findings';
import { textOf, type Placed } from '../text-rows';
import { findNamedCurrencies } from './currency';

const PAID_STATUS = /(支付|付款|交易|转账|扣款)成功|已收钱/;
/** A minus marks money paid, not a refund. Money received has a plus, and does not match. */
const PAID_AMOUNT = /^[-−—]? ?¥? ?(?<total>\d[\d,]*\.\d\d)$/;
const TRANSFER_PREFIX = /^.*-转?给/;
const NOT_A_PAYEE = /成功|账单|详情|金额|合计|[实应][付收]|:|^.?$/;
/** The amount's height over the median text height. */
const MIN_HEIGHT_RATIO = 1.3;

/** WeChat Pay, Alipay and bank apps show the amount in large type with no label, under the payee's name. */
export function readPaymentScreenshot(rows: Placed[][]): Pick<Findings, 'total' | 'currency' | 'seller'> | undefined {
  const lines = rows.map(textOf);
  if (!lines.some((line) => PAID_STATUS.test(line))) return undefined;
  const minHeight = MIN_HEIGHT_RATIO * medianBy(rows.flat(), ({ height }) => height);
  for (const [index, row] of rows.entries()) {
    const total = PAID_AMOUNT.exec(textOf(row))?.groups?.total;
    if (!total || row.every(({ height }) => height < minHeight)) continue;
    const payee = (lines[index - 1] ?? '').replace(TRANSFER_PREFIX, '');
    // A payment abroad shows two currencies, and the large amount could be in either.
    const isDomestic = findNamedCurrencies(lines).every((code) => code === 'CNY');
    return { total, currency: isDomestic ? 'CNY' : undefined, seller: NOT_A_PAYEE.test(payee) ? undefined : payee };
  }
  return undefined;
}
