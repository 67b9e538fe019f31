import { shiftDate } from '@defray/core';
import { on } from '@defray/server/testing';
import { FOUNDED, type Scene } from '../demo';
import { hotel, meal, supplies, train } from '../purchases';

/** The accountant has exported and closed all but the last month, and has a claim with tax to review. */
export const journal: Scene = (demo) => {
  const { accountant, salesperson } = demo.people;

  demo.at(FOUNDED - 1, async () => {
    for (const name of ['Hotel', 'Train'])
      await accountant.updateExpenseType(on(await demo.typeNamed(name), { taxDeductible: true }));
  });

  for (const daysAgo of [215, 125, 65, 35])
    demo.at(daysAgo, async () => {
      const monthEnd = shiftDate(`${demo.date().slice(0, 7)}-01`, -1);
      const { entryCount } = await accountant.getJournalTotals({ query: { to: monthEnd } });
      if (entryCount > 0) await accountant.createJournalBatch({ body: { to: monthEnd, layout: 'kingdee' } });
      await accountant.closeBooks({ body: { closedThrough: monthEnd } });
    });

  const purchases = [
    { ...train('Shanghai to Nanjing', 162), line: { taxAmount: '13.38' } },
    { ...hotel('Jinling Riverside', 477), line: { taxAmount: '27.00' } },
    meal('Duck Soup House', 46),
    supplies('Sample folders', 113),
  ];
  demo.claim(3, salesperson, { title: 'Nanjing distributor visit' }, purchases, accountant);
};
