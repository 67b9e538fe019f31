import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { approveAll, on, submitClaim, type Staff } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button, expectShown, pick, press } from './support/controls';
import { expect, test } from './support/test';

async function paidIn({ admin, leader, accountant, cashier, hire }: Staff, department: string, lines: object[]) {
  const { id: departmentId } = await admin.createDepartment({ body: { name: department } });
  const member = await hire(`${department} member`, { departmentId });
  for (const line of lines)
    await cashier.payDocument(on(await approveAll(await submitClaim(member, {}, line), [leader, accountant])));
  return member;
}

const total = (page: Page) => button(page, /^Open what lies behind/);
const printed = (page: Page) => page.frameLocator('iframe').locator('body');

test('acceptance 11: a report filtered by department matches what was paid', async ({ staff, open }) => {
  const seller = await paidIn(staff, 'Sales', [
    { amount: '1200.50', merchant: '<b>x</b>' },
    { amount: '99.50', merchant: '=1+1' },
  ]);
  await paidIn(staff, 'Research', [{ amount: '450' }]);
  await submitClaim(seller, {}, { amount: '7' });

  const page = await open(staff.accountant, '/reports');
  await expect(total(page)).toHaveText('¥1,750.00');
  await pick(page, 'Department', 'Research');
  await expect(total(page)).toHaveText('¥450.00');
  await pick(page, 'Research', 'Sales');
  await page.reload();
  await expect(total(page)).toHaveText('¥1,300.00');

  await press(page, 'Paid');
  await page.getByRole('checkbox', { name: 'Claims in approval' }).click();
  await press(page, 'Done');
  await expect(total(page)).toHaveText('¥1,307.00');

  await press(page, 'Export');
  await press(page, /^PDF/);
  await expect(printed(page)).toContainText(/Paid claims \+ pending claims.*Department: Sales/);
  await expect(printed(page).locator('tr').last()).toContainText('Total¥1,307.00');

  await press(page, /^Meals/);
  await press(page, 'Export');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Lines as a CSV file')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(",'=1+1,99.50,Paid,");
  await press(page, /^<b>x<\/b>/);
  await expectShown(page, 'Progress');
  await expect(page).toHaveURL(/documents\//);
});

test('a claim prints as a voucher with its people, capital amount and receipt', async ({ staff, open }) => {
  const { employee, leader, accountant } = staff;
  const photo = sharp({ create: { width: 60, height: 90, channels: 3, background: 'grey' } });
  const receipt = await employee.uploadFile({ params: { id: randomUUID() }, body: await photo.jpeg().toBuffer() });
  const line = { amount: '1005.30', merchant: '<b>x</b>', receiptPaths: [receipt.path] };
  const claim = await approveAll(await submitClaim(employee, {}, line), [leader, accountant]);

  const page = await open(employee, `/documents/${claim.id}`);
  await press(page, 'Print or save as PDF');
  for (const text of [/CL-\d+-0001/, '人民币壹仟零伍元叁角整', '<b>x</b>', 'Lin Wu submitted', 'Jun Park approved'])
    await expect(printed(page)).toContainText(text, { timeout: 20_000 });
  await expect(printed(page).locator('b')).toHaveCount(0);
  await expect(printed(page).locator('img')).toHaveJSProperty('naturalWidth', 60);
});
