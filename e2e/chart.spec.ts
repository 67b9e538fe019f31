import { readFile } from 'node:fs/promises';
import { draftClaim, on, recordExpense, submitClaim } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import { attach, button, expectShown, fill, pick, press, sheet } from './support/controls';
import { expect, test } from './support/test';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test('an accountant makes a type with its subject, and it shapes the form and reaches the approver', async ({
  staff,
  open,
}) => {
  const { accountant, employee, leader } = staff;
  const page = await open(accountant, '/settings/chart');
  await press(page, 'New type and subject');
  await fill(page, 'Name', 'Bicycle');
  await fill(page, 'Subject code', '0410');
  await pick(page, /^Entered as/, /^Quantity/);
  await fill(page, 'Rate', '0,255');
  await fill(page, 'Unit', 'km');
  await press(page, /^Add a field/);
  await fill(page, 'Label', 'Destination');
  await sheet(page).getByRole('switch', { name: 'Required' }).click();
  await press(page, 'Done');
  await page.reload();
  await openTab(page, 'Preview');
  await fill(page, 'Quantity', '10');
  await expectShown(page, '¥2.55', 'Destination (required)');
  await press(page, 'Save');
  await page.getByRole('searchbox').fill('0410');
  await expect(button(page, /^Bicycle.*0410/)).toBeVisible();

  const form = await open(employee, '/expenses/new');
  await fill(form, 'Amount', '40');
  await pick(form, 'More', /^Bicycle/, 'bic');
  await press(form, 'Save');
  await expect(form.getByRole('alert')).toContainText('Destination');
  await fill(form, 'Destination (required)', 'Harbour office');
  await press(form, 'Save');
  await expect.poll(async () => (await employee.listLines()).items).toMatchObject([{ amount: '10.20' }]);

  const lineIds = (await employee.listLines()).items.map(({ id }) => id);
  const claim = await employee.submitDocument(on(await employee.saveClaim({ body: { lineIds } })));
  const review = await open(leader, `/documents/${claim.id}`);
  await press(review, /^Bicycle/);
  await expectShown(sheet(review), '40 × ¥0.255 per km', 'Harbour office');
});

test.describe(() => {
  test.use({ expectedErrors: [/409/] });

  test('the loser of a race for a subject is told who holds it, and swaps', async ({ staff, open }) => {
    const { accountant, admin, employee, typeNamed } = staff;
    const wanted = await admin.createSubject({ body: { code: '0660', name: 'Subsistence' } });
    await submitClaim(employee);
    const lines = await Promise.all(
      ['Meals', 'Taxi'].map((name) => recordExpense(employee, { typeId: typeNamed(name).id })),
    );
    await draftClaim(employee, { lineIds: lines.map(({ id }) => id) });

    const page = await open(accountant, '/settings/chart');
    await press(page, /^Meals/);
    await pick(page, /^Subject:/, /^0660/, '0660');
    await press(page, 'Save');
    await expectShown(sheet(page), '1 expense not yet submitted will follow');
    await admin.updateExpenseType(on(typeNamed('Taxi'), { subjectId: wanted.id }));
    await press(page, 'Change subject');
    await expectShown(page, 'This subject is already paired with Taxi');

    await press(page, 'Swap');
    await press(page, 'Save');
    await expectShown(sheet(page), '2 expenses not yet submitted will follow. That touches 1 draft claim.');
    await press(sheet(page), 'Swap');
    await expect(button(page, /^Taxi.*6110/)).toBeVisible();
    await press(page, /^Meals.*0660/);
    await openTab(page, 'Use and history');
    await expectShown(page, accountant.name, 'Subject: 6110 Travel meals → 0660 Subsistence');
  });
});

test('an expense whose type was archived asks for a new one, and loses nothing', async ({ staff, open }) => {
  const { accountant, employee } = staff;
  const [line] = (await draftClaim(employee, {}, { amount: '88', merchant: 'Bund View' })).lines;
  const page = await open(accountant, '/settings/chart');
  await press(page, /^Meals/);
  await press(page, 'Archive');
  await press(sheet(page), 'Archive');
  await expectShown(page, 'Meals is archived');

  const form = await open(employee, `/expenses/${line?.id}`);
  await expectShown(form, 'Meals is no longer in use');
  await press(form, 'Taxi');
  await press(form, 'Save');
  await expect
    .poll(() => employee.getLine({ params: { id: line?.id ?? '' } }))
    .toMatchObject({ typeId: staff.typeNamed('Taxi').id, amount: '88.00', merchant: 'Bund View' });

  await openTab(page, 'Archived');
  await press(page, /^Meals/);
  await press(page, 'Restore');
  await expectShown(page, 'Nothing is archived');
});

test('a chart is imported into the tree, takes a control role, and its export imports back', async ({
  staff,
  open,
}) => {
  const page = await open(staff.accountant, '/settings/chart?tab=subjects');
  async function openImport() {
    await press(page, 'Import and export');
    await press(page, /^Chart of subjects/);
  }

  await openImport();
  const buffer = Buffer.from('Code;Name\n0700;Deposits\n0700.01;Harbour Bank');
  await attach(page, 'Choose a file', { name: 'chart.csv', mimeType: 'text/csv', buffer });
  await press(page, /^Import 2/);
  await expect(button(page, /^0700.01/)).toBeVisible();
  await press(page, 'Fold 0700');
  await expect(button(page, /^0700.01/)).toBeHidden();

  await press(page, 'Control subjects');
  await pick(page, /^Bank/, /^0700.01/);
  await press(page, 'Change subject');
  await expect(button(page, /^Bank.*Harbour Bank/)).toBeVisible();

  await openImport();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'XLSX').last().click()]);
  const exported = await readFile(await download.path());
  await attach(page, 'Choose a file', { name: 'chart.xlsx', mimeType: 'application/zip', buffer: exported });
  await expectShown(page, 'This file changes nothing');
});
