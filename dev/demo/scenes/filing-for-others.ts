import { accountNumber } from '@defray/server/testing';
import { FOUNDED, type Scene } from '../demo';
import { banquet, flight, gifts, hotel, meal, supplies, taxi, train } from '../purchases';

export const filingForOthers: Scene = (demo) => {
  const {
    admin,
    assistant,
    director,
    employee,
    colleague,
    engineer,
    technician,
    salesperson,
    exporter,
    salesLeader,
    accountant,
    cashier,
  } = demo.people;

  demo.at(FOUNDED - 1, () => director.giveDelegation({ body: { delegateId: assistant.id } }));
  demo.at(12, () =>
    admin.giveDelegation({ body: { ownerId: exporter.id, delegateId: assistant.id, endsOn: demo.date(40) } }),
  );

  // The director photographs her receipts and leaves the rest to her assistant.
  demo.at(1, () => demo.spend(director, taxi(212)));
  demo.at(2, () => demo.spend(director, banquet('Jade Pavilion', 1860)));
  const forDirector = (title: string) => ({ title, applicantId: director.id });
  demo.claim(26, assistant, forDirector('Investor meetings, Beijing'), [
    flight('Shanghai–Beijing', 2380),
    hotel('Chaoyang Grand', 1420),
  ]);
  demo.claim(
    2,
    assistant,
    forDirector('Board meeting, Hong Kong'),
    [flight('Shanghai–Hong Kong', 2150), hotel('Harbour View Hotel', 1480)],
    accountant,
  );

  // One colleague paid for another.
  demo.claim(
    2,
    colleague,
    { title: 'Chengdu hotel, paid by Lin', payeeId: employee.id },
    [hotel('Jinli Courtyard', 920)],
    accountant,
  );
  demo.claim(
    0,
    colleague,
    { title: 'Tianjin hotel, paid by Priya', applicantId: employee.id, payeeId: colleague.id },
    [hotel('Haihe Hotel', 760)],
    employee,
  );

  // An engineer travels for a sales deal.
  demo.claim(
    4,
    employee,
    { title: 'Guangzhou tender demo', chargeToId: salesperson.id },
    [flight('Shanghai–Guangzhou', 1340), meal('Canton Kitchen', 88)],
    salesLeader,
  );

  // All four people differ.
  demo.claim(
    7,
    assistant,
    {
      title: 'Qingdao customer training',
      applicantId: technician.id,
      chargeToId: salesperson.id,
      payeeId: colleague.id,
    },
    [train('Shanghai–Qingdao', 738), hotel('Zhanqiao Inn', 560), gifts('Tea sets × 2', 396)],
    cashier,
  );

  demo.at(0, () =>
    demo.draft(
      assistant,
      { title: 'Xiamen tender support', applicantId: engineer.id, chargeToId: exporter.id, payeeId: employee.id },
      [hotel('Gulang Bay Hotel', 680)],
    ),
  );

  // Bank details that someone else typed wait for their owner's word.
  demo.claim(
    1,
    assistant,
    {
      title: 'Welcome packs',
      applicantId: admin.id,
      payeeAccount: { bank: 'Ping An Bank', number: accountNumber('2901') },
    },
    [supplies('Notebooks × 20', 460)],
    admin,
  );
};
