import { readFile } from 'node:fs/promises';
import { approveAll, on, submitClaim } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import { expectShown, fill, pick, press, sheet } from './support/controls';
import { expect, test } from './support/test';

async function downloaded(page: Page, start: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return readFile(await download.path(), 'utf8');
}

test('an accountant recodes an expense, sees its voucher, and exports it once', async ({ staff, open }) => {
  const { employee, leader, accountant, cashier, typeNamed } = staff;
  await accountant.updateExpenseType(on(typeNamed('Hotel'), { taxDeductible: true }));
  const claim = await submitClaim(employee, {}, { amount: '106', merchant: 'Bund View' });

  const page = await open(accountant, `/documents/${claim.id}`);
  await press(page, /Bund View/);
  await press(page, 'Change type or tax');
  await pick(page, /Meals$/, /^Hotel/);
  await fill(page, 'Tax included (CNY)', '6');
  await press(page, 'Save');
  await expect(page.getByRole('group', { name: 'Debit' })).toHaveText(/6130 Lodging.*¥100.00.*1400 Input tax.*¥6.00/);
  await expectShown(page, 'Meals → Hotel', 'None → ¥6.00');

  await cashier.payDocument(on(await approveAll(claim, [leader, accountant])));
  const journal = await open(accountant, '/journal');
  await press(journal, 'Export');
  await journal.getByRole('radio', { name: /^Xero/ }).click();
  const file = await downloaded(journal, () => press(journal, 'Export 1 voucher'));
  expect(file).toContain('1400,Tax Exempt,6.00');
  await expectShown(journal, 'Nothing waits to be exported');
  await journal.getByRole('tab', { name: 'Exports' }).click();
  expect(await downloaded(journal, () => press(journal, 'Download batch 1'))).toBe(file);
});

test('an accountant exports an accrual and closes the month', async ({ staff, open }) => {
  await submitClaim(staff.employee, {}, { amount: '88', date: '2020-03-10' });
  const page = await open(staff.accountant, '/journal?tab=closing');
  await press(page, 'Export accrual');
  await fill(page, 'Code of the subject to credit', '2100');
  await pick(page, /Layout/, 'CSV');
  expect(await downloaded(page, () => press(page, 'Export'))).toContain('2100,Accrued expenses,,88.00');

  await press(page, 'Close month');
  await press(sheet(page), 'Close month');
  await expectShown(page, 'Closed through', 'Reopen');
});
