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
  ['件数:3 应收:41.50|实收:50.00 找零:8.50', '41.50'],
  ['金额 ¥31.00|燃油附加费 ¥1.00|服务费 ¥O.00|实收金额 ¥32.00', '32.00'],
  ['原价:30.00元|(在线支付)26.00元', '26.00'],
  ['2026年11月03日09:05开 02车03A号|¥128.5元 网 二等座|买票请到12306', '128.50'],
  ['金额:|RMB 1,204.50', '1204.50'],
  ['车型 1|通行费 15.00元', '15.00'],
  ['小型车停车费 5元|大型车停车费 10元', undefined],
  ['Total $40.00|18%: (Tip $7.20 Total $47.20)|20%: (Tip $8.00 Total $48.00)', '40.00'],
  ['Pie 20.00|Subtotal 20.00|Service 2.50|To Pay 22.50', '22.50'],
  ['Pie 20.00|Subtotal 20.00|Service 2.50', undefined],
  ['Net total 100.00|VAT total 19.00|Due payable 119.00', '119.00'],
  ['Total 500.00|Deposit -200.00|Balance due 300.00|Visa 300.00', '500.00'],
  ['Zwischensumme 100,00|MwSt 7% 7,00|Rechnungsbetrag 107,00', '107.00'],
  ['Zu zahlen 18,00|Gegeben 20,00|Ruckgeld 2,00', '18.00'],
  ['Total HT 20,00|TVA 10% 2,00|Total TTC 22,00', '22.00'],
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
  ['下单时间 26-11-03 12:03', '2026-11-03'],
  ['时间 Date 03/11/26', '2026-11-03'],
  ['Austin, TX|78701|03/11/2026', '2026-03-11'],
  ['Austin, TX 78701|Reservation 4471|03/11/2026', '2026-03-11'],
  ['512-555-0100|03/11/2026', '2026-03-11'],
  ['03/11/2026|State Tax 4.20', '2026-03-11'],
  ['Arrival 1 Nov 2026 Departure 3 Nov 2026', '2026-11-03'],
  ['入场时间:2026-11-02 22:10|出场时间:2026-11-03 01:52', '2026-11-03'],
  ['03/11/2026 Self checkout 4', '2026-11-03'],
  ['02/11/2026 Room 90.00|02/11/2026 Dinner 20.00|03/11/2026 Visa 110.00', '2026-11-03'],
  ['Order date 1 Nov 2026|Invoice date 3 Nov 2026', '2026-11-03'],
  ['XE11-22-30|31/02/2026', undefined],
])('the date of %s is %s', (print, date) => expect(read(print).date).toBe(date));

test.each([
  ['mei ling|TAX INVOICE|Corner Noodles|12 Hill Road', 'Corner Noodles'],
  ['Sunny Bakes|SUNRISE FOODS|SDN BHD (123456-A)', 'SUNRISE FOODS SDN BHD'],
  ['欢迎光临好又多超市|销售小票', '好又多超市'],
  ['THE LONG TABLE|12 Hill Road|Table 4', 'THE LONG TABLE'],
  ['银联POS签购单|商户名称:好又多超市', '好又多超市'],
  ['顺风出行-行程单', '顺风出行'],
  ['12 Hill Road|Thanks for riding', undefined],
  ['发票联|电话 96103', undefined],
  ['南京南站 G7 上海站|2026年11月03日09:05开', undefined],
  ['RECEIPT|Tel: 555 0100', undefined],
])('the merchant of %s is %s', (print, seller) => expect(read(print).seller).toBe(seller));

test.each([
  ['Summe 18,00|USt-IdNr. DE 123 456 789', 'EUR'],
  ['Total 18.00|VAT No. GB 123 4567 89', 'GBP'],
  ['Austin, TX 78701|Total $18.00', 'USD'],
  ['Summe CHF 18,00|USt-IdNr. DE123456789', 'CHF'],
  ['Total $18.00', undefined],
  ['Austin, TX 78701|Total CA$18.00', undefined],
  ['Total $18.00|VAT No. GB123456789', undefined],
  ['Total 18,00 kr|VAT DE123456789', undefined],
  ['Total 18.00|VAT DE123456789', undefined],
  ['Total 18,00|VAT NL123456789B01', undefined],
  ['Total 18,00|MwSt 7% IBAN DE02120300000000202051', undefined],
  ['Total CHF 18.00|EUR 19.10', undefined],
])('the currency of %s is %s', (print, currency) => expect(read(print).currency).toBe(currency));

test.each(['TOTAL JPY 4200', 'Total KRW: 4,200', 'Total ₩4,200'])('“%s” is read without decimals', (line) => {
  expect(totalIn(['Dinner', line])?.total).toBe('4200.00');
});
