import { expect, test } from 'vitest';
import { readReceipt } from './receipt';

/** A row that starts with `#` is in large type. */
const readScreenshot = (print: string) =>
  readReceipt(
    print
      .split('|')
      .map((row, y) => [{ text: row.replace(/^#/, ''), y, left: 0, right: 1, height: row.startsWith('#') ? 2 : 1 }]),
  );

test('a payment gives its unlabelled amount as a positive total in yuan, with its date and payee', () => {
  expect(readScreenshot('9:41|好又多超市|#-86.00|当前状态 支付成功|支付时间 2026年11月3日12:31:08')).toEqual({
    kind: 'receipt',
    total: '86.00',
    currency: 'CNY',
    date: '2026-11-03',
    seller: '好又多超市',
  });
});

test.each([
  ['好又多超市|#-32.80|交易成功|订单金额 36.00|立减 -3.20', '32.80'],
  ['支付成功|好又多超市|#¥23.50|完成', '23.50'],
  ['好又多超市|#+120.00|交易成功', undefined],
  ['好又多超市|#-120.00|交易关闭', undefined],
  ['好又多超市|#+120.00|退款成功|退款金额 120.00', undefined],
  ['好又多超市|-3.20|支付成功', undefined],
])('the total of %s is %s', (print, total) => expect(readScreenshot(print).total).toBe(total));

test.each([
  ['扫二维码付款-给张师傅|#-45.00|支付成功', '张师傅'],
  ['账单详情|#-45.00|交易成功|商户全称 好又多有限公司', '好又多有限公司'],
  ['支付成功|#¥45.00|完成', undefined],
])('the merchant of %s is %s', (print, seller) => expect(readScreenshot(print).seller).toBe(seller));

test('a payment that names a foreign currency has no currency', () => {
  expect(readScreenshot('Tokyo Mart|#-48.20|支付成功|标价 JPY 1000').currency).toBeUndefined();
});
