import { expect, test } from 'vitest';
import { readReceipt } from './receipt';
import { totalIn } from './total';

const read = (print: string) =>
  readReceipt(print.split('|').map((text, y) => [{ text, y, left: 0, right: 1, height: 1 }]));

test.each([
  ['Total 12.50|Cash 50.00|Change 37.50', '12.50'],
  ['Total 31.47|Rounding -0.02|Total 31.45', '31.45'],
  ['Total Qty 3 9.00|Total excl. GST 9.00|Total GST 0.54|Tota1 incl. GST 9.54', '9.54'],
  ['Total 10.60|GST Summary|Total 10.00 0.60', '10.60'],
  ['Subtotal $40.00|Tax $3.55|Total $43.55|Tip $8.00|Total $51.55', '51.55'],
  ['Total 1,204.50|Paid 1,204.50|Balance due 0.00', '1204.50'],
  ['Summe EUR 1.204,50', '1204.50'],
  ['Total 1 204,50 €', '1204.50'],
  ['TOTAL|RM 7. 20', '7.20'],
  ['Total 112.46|Cash 112.45|Change 0.00', '112.45'],
  ['Refund|Total -25.00', '-25.00'],
  ['合计:98.00|优惠:10.00|实付:88.00', '88.00'],
  ['应收:36.5|实收:50|找零:13.5', '36.50'],
  ['单价 2.60元|金额 35元', '35.00'],
  ['Coffee 4.50|Cash 10.00', undefined],
  ['Total 18.00|Total 73.00', undefined],
  ['Total 03.11.2026', undefined],
])('the total of %s is %s', (print, total) => expect(read(print).total).toBe(total));

test.each([
  ['03/11/2026', '2026-11-03'],
  ['Austin, TX 78701|03/11/2026', '2026-03-11'],
  ['03/11/2026|Total $5.00', undefined],
  ['11/23/26|Total $5.00', '2026-11-23'],
  ['03/11/2615:17', '2026-11-03'],
  ['03/11/20267:31PM', '2026-11-03'],
  ['3 Nov 26 08:34', '2026-11-03'],
  ['November 3rd, 2026', '2026-11-03'],
  ['2026年11月3日', '2026-11-03'],
  ['Valid until 31/12/2026|3.11.2026', '2026-11-03'],
  ['XE11-22-30|31/02/2026', undefined],
])('the date of %s is %s', (print, date) => expect(read(print).date).toBe(date));

test.each([
  ['mei ling|TAX INVOICE|Corner Noodles|12 Hill Road', 'Corner Noodles'],
  ['Sunny Bakes|SUNRISE FOODS|SDN BHD (123456-A)', 'SUNRISE FOODS SDN BHD'],
  ['欢迎光临好又多超市|销售小票', '好又多超市'],
  ['RECEIPT|Tel: 555 0100', undefined],
])('the merchant of %s is %s', (print, seller) => expect(read(print).seller).toBe(seller));

test.each(['TOTAL JPY 4200', 'Total KRW: 4,200', 'Total ₩4,200'])('“%s” is read without decimals', (line) => {
  expect(totalIn(['Dinner', line])?.total).toBe('4200.00');
});
