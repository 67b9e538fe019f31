import { expect, test } from 'vitest';
import { foundCompany, signUp } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();

test('the rate table lists the newest first, by pages and by currency', async () => {
  const { admin } = await foundCompany(await signUp(server.url, 'Admin'));
  const rates = [
    { from: 'EUR', to: 'CNY', date: '2026-05-02', rate: '7.8' },
    { from: 'USD', to: 'CNY', date: '2026-05-02', rate: '7.2' },
    { from: 'EUR', to: 'USD', date: '2026-05-01', rate: '1.08' },
  ];
  for (const body of rates.toReversed()) await admin.saveRate({ body });

  const first = await admin.listRates({ query: { limit: 1 } });
  const rest = await admin.listRates({ query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items]).toEqual(rates);
  expect((await admin.listRates({ query: { currency: 'usd' } })).items).toEqual(rates.slice(1));
});
