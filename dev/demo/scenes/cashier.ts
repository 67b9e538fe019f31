import { randomUUID } from 'node:crypto';
import { accountNumber, approveAll, offsetting, on, submitAdvance, type Person } from '@defray/server/testing';
import { drawReceipt } from '../../receipt';
import { FOUNDED, HOME_CURRENCY, type ClaimFields, type Purchase, type Scene } from '../demo';
import { flight, hotel, meal, supplies, taxi, train } from '../purchases';

const VENDOR_PAYMENTS = [
  [290, 'Eastway Travel', 'Flights', 'Sales', '6920.00', 'Monthly statement'],
  [170, 'Eastway Travel', 'Flights', 'Sales', '8640.00', 'Monthly statement'],
  [80, 'Eastway Travel', 'Flights', 'Sales', '11280.00', 'Monthly statement'],
  [58, '晨光办公', 'Office supplies', 'Engineering', '1936.50', ''],
  [27, 'Eastway Travel', 'Flights', 'Sales', '7410.00', 'Monthly statement'],
  [12, 'Pudong Expo Hotel', 'Hotel', 'Export sales', '6360.00', 'Rooms for the trade fair'],
  [3, '晨光办公', 'Office supplies', 'Field service', '742.80', 'Labels and logbooks'],
] as const;

/** Advances at every stage, a pay run at the bank, a bounced transfer, and payments to vendors. */
export const cashier: Scene = (demo) => {
  const { employee, colleague, engineer, installer, technician, salesperson, exporter } = demo.people;
  const { leader, accountant, cashier: payer } = demo.people;
  const everyone = Object.values(demo.people);

  const lend = async (holder: Person, amount: string, reason: string) =>
    payer.payDocument(on(await approveAll(await submitAdvance(holder, amount, { reason }), everyone)));
  const approved = async (filer: Person, fields: ClaimFields, purchases: Purchase[]) =>
    approveAll(await filer.submitDocument(on(await demo.draft(filer, fields, purchases))), everyone);
  const ask = (daysAgo: number, holder: Person, amount: number, reason: string, stopsAt: Person) =>
    demo.file(daysAgo, holder, () => holder.saveAdvance({ body: { amount, reason } }), stopsAt);

  demo.at(FOUNDED - 1, () =>
    accountant.addPayingAccount({ body: { bank: 'Bank of China', number: accountNumber('6208'), bic: 'BKCHCNBJ' } }),
  );

  demo.at(48, () => lend(technician, '1500', '现场备用金'));

  demo.at(22, async () => {
    const advance = await lend(exporter, '3000', 'Canton Fair stand');
    demo.at(14, async () => {
      const purchases = [flight('Shanghai–Guangzhou', 1380), hotel('Pazhou Inn', 460), taxi(160)];
      await payer.payDocument(
        on(await approved(exporter, { title: 'Canton Fair', ...offsetting(advance, '3000') }, purchases)),
      );
    });
    demo.at(6, () => payer.recordRepayment(on(advance, { amount: 700, method: 'transfer' })));
  });

  demo.at(11, async () => {
    const advance = await lend(employee, '800', 'Site visits this month');
    const purchases = [
      train('Shanghai–Ningbo', 288),
      hotel('Beilun Harbour Hotel', 420),
      meal('Dock Road Noodles', 48),
    ];
    demo.claim(4, employee, { title: 'Beilun crane check', ...offsetting(advance, '500') }, purchases, payer);
  });

  ask(3, salesperson, 3000, '深圳展会备用金', payer);
  ask(1, engineer, 2000, 'Test lab deposit', leader);
  demo.at(0, () => installer.saveAdvance({ body: { amount: 1200, reason: '苏州驻场两周' } }));

  demo.at(9, async () => {
    const bounced = await approved(colleague, { title: 'Sensor samples' }, [supplies('Sample boxes', 236)]);
    const other = await approved(leader, { title: 'Suzhou supplier day' }, [train('Shanghai–Suzhou', 79), taxi(58)]);
    const run = await payer.createPayRun({ body: { items: [{ id: bounced.id }, { id: other.id }] } });
    demo.at(8, () => payer.markPayRunPaid(on(run, { reference: 'BOC-558201' })));
    demo.at(2, () => payer.reversePayment(on(bounced, { comment: 'Returned by the bank: account closed' })));
  });

  demo.at(1, async () => {
    const claims = [
      await approved(salesperson, { title: '无锡客户拜访' }, [train('Shanghai–Wuxi', 119), taxi(64)]),
      await approved(salesperson, { title: '样品快递' }, [supplies('Sample packaging', 186)]),
      await approved(leader, { title: 'Design review, Hangzhou' }, [train('Shanghai–Hangzhou', 146), taxi(72)]),
    ];
    await payer.createPayRun({ body: { items: claims.map(({ id }) => ({ id })) } });
  });

  for (const [daysAgo, vendor, type, department, amount, note] of VENDOR_PAYMENTS)
    demo.at(daysAgo, async () => {
      const date = demo.date();
      const invoice = await payer.uploadFile({
        params: { id: randomUUID() },
        query: { name: `invoice-${date}.jpg` },
        body: await drawReceipt({ merchant: vendor, date, currency: HOME_CURRENCY, items: { [note || type]: amount } }),
      });
      const typeId = (await demo.typeNamed(type)).id;
      const deptId = (await payer.listDepartments()).items.find(({ name }) => name === department)?.id ?? '';
      const invoiceNo = `V${date.replaceAll('-', '')}`;
      await payer.recordDirectPayment({
        body: { vendor, amount, typeId, deptId, note, invoiceNo, receiptPaths: [invoice.path] },
      });
    });
};
