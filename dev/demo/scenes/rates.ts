import { range } from 'es-toolkit';
import { FOUNDED, type Scene } from '../demo';

const LATEST = { EUR: 7.84, GBP: 9.18, HKD: 0.9235, JPY: 0.0472 };

/** The dollar comes from the stub. The accountant imports the others, and one expense still waits for its rate. */
export const rates: Scene = (demo) => {
  const { admin, accountant, leader, salesLeader, exporter } = demo.people;
  demo.at(FOUNDED - 1, () => admin.updateCompany({ body: { cardAmounts: true } }));
  for (const daysAgo of [...range(2, 30, 7), ...range(50, FOUNDED, 30)]) {
    const drift = 1 + Math.sin((daysAgo - 2) / 30) / 80;
    demo.at(daysAgo, () => {
      const rows = Object.entries(LATEST).map(([from, rate]) => [demo.date(), from, (rate * drift).toPrecision(5)]);
      return accountant.applyImport({
        query: { kind: 'rates' },
        body: Buffer.from(['Date,Currency,Rate', ...rows].join('\n')),
      });
    });
  }
  demo.at(40, () => accountant.saveRate({ body: { from: 'SGD', rate: '5.38' } }));
  demo.claim(
    2,
    exporter,
    { title: 'Singapore distributor visit' },
    [
      { type: 'Taxi', merchant: 'Changi Cabs', currency: 'SGD', items: { Fare: '28.40' } },
      {
        type: 'Meals',
        merchant: 'Terminal Deli',
        currency: 'USD',
        items: { Lunch: '12.50' },
        line: { cardAmount: '91.44' },
      },
    ],
    salesLeader,
  );
  demo.at(1, () =>
    demo.spend(leader, { type: 'Taxi', merchant: 'Bangkok Airport Taxi', currency: 'THB', items: { Fare: '450.00' } }),
  );
};
