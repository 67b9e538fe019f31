import { shiftDate, sumOf, toDecimal, GROUPINGS } from '@defray/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approveAll, on, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { admin, leader, accountant, cashier, employee, hire } = await staffedCompany(server.url);
const elsewhere = await hire('Elsewhere', { leaderUserId: admin.id });

const DAYS = ['2026-01-31', '2026-02-01', '2026-02-15', '2026-02-28', '2026-03-01', '2026-04-30'];
const payments = DAYS.map((paidOn, index) => ({
  paidOn,
  minor: 101 * 2 ** index,
  person: index % 2 ? employee : elsewhere,
}));
for (const { paidOn, minor, person } of payments) {
  const claim = await submitClaim(person, {}, { amount: toDecimal(minor, 'CNY'), date: '2026-01-05' });
  await cashier.payDocument(on(await approveAll(claim, [admin, leader, accountant]), { paidOn }));
}
await submitClaim(employee);

const totalOf = (chosen: typeof payments) => toDecimal(sumOf(chosen.map(({ minor }) => minor)), 'CNY');

test('any period, in any grouping, totals the payments made in it', async () => {
  const days = fc
    .tuple(fc.constantFrom(...DAYS), fc.integer({ min: -1, max: 1 }))
    .map(([day, shift]) => shiftDate(day, shift));
  await fc.assert(
    fc.asyncProperty(days, days, fc.constantFrom(...GROUPINGS), async (one, other, by) => {
      const [from, to] = [one, other].sort();
      const { total } = await accountant.getSpendingReport({ query: { by, from, to } });
      expect(total).toBe(totalOf(payments.filter(({ paidOn }) => paidOn >= from && paidOn <= to)));
    }),
  );
});

test('an employee reports on their own spending, and a leader also on their people’s', async () => {
  const employees = totalOf(payments.filter(({ person }) => person === employee));
  expect((await employee.getSpendingReport()).total).toBe(employees);
  expect((await leader.getSpendingReport({ query: { by: 'person' } })).rows).toEqual([
    { id: employee.id, name: employee.name, amount: employees },
  ]);
});
