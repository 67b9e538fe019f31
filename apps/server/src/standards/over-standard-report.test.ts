import { expect, test } from 'vitest';
import { on, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const DATE = '2026-03-04';

async function createCompanyWithMealLimits(limits) {
  const { admin, employee, typeNamed } = await staffedCompany(server.url);
  const { id: typeId } = await admin.updateExpenseType(on(typeNamed('Meals'), limits));

  async function submitMeals(...amounts: number[]) {
    const lineIds = [];
    for (const amount of amounts)
      lineIds.push((await recordExpense(employee, { typeId, amount, date: DATE, overReason: 'Client' })).id);
    return submitClaim(employee, { lineIds });
  }

  async function getReportTotal() {
    const query = { report: 'over_standard', from: DATE, to: DATE, include: 'pending' };
    return (await admin.getReport({ query })).total;
  }

  return { employee, submitMeals, getReportTotal };
}

test.each([
  { amounts: [40, 40, 40], limits: { perDayLimit: 100 }, expected: '20.00' },
  { amounts: [10, 200], limits: { perDayLimit: 100 }, expected: '110.00' },
  { amounts: [90, 60, -20], limits: { perDayLimit: 100 }, expected: '30.00' },
  { amounts: [90, 95], limits: { perItemLimit: 80 }, expected: '25.00' },
  { amounts: [120, 30], limits: { perItemLimit: 80, perDayLimit: 100 }, expected: '50.00' },
])('meals of $amounts on one day are $expected over $limits', async ({ amounts, limits, expected }) => {
  const { submitMeals, getReportTotal } = await createCompanyWithMealLimits(limits);
  await submitMeals(...amounts);

  expect(await getReportTotal()).toBe(expected);
});

test('a day that is split over two claims counts its excess once', async () => {
  const { submitMeals, getReportTotal } = await createCompanyWithMealLimits({ perDayLimit: 100 });
  await submitMeals(150);
  await submitMeals(30);

  expect(await getReportTotal()).toBe('80.00');
});

test('resubmitting the first of two claims does not count the second one’s excess again', async () => {
  const { employee, submitMeals, getReportTotal } = await createCompanyWithMealLimits({ perDayLimit: 100 });
  const firstClaim = await submitMeals(150);
  await submitMeals(30);
  await employee.withdrawDocument(on(firstClaim));
  await employee.submitDocument(on(firstClaim));

  expect(await getReportTotal()).toBe('80.00');
});
