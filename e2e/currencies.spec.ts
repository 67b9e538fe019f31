import { draftClaim, on } from '@defray/server/testing';
import { submit } from './support/claims';
import { expectShown, fill, pick, press, sheet, shown, visit } from './support/controls';
import { expect, test } from './support/test';

test('acceptance check 4: USD 100 at the stubbed 7.20 shows 720.00 with the rate’s date', async ({ staff, open }) => {
  const page = await open(staff.employee, '/expenses/new');
  await fill(page, 'Amount', '100');
  await pick(page, 'CNY', 'USD');
  await expectShown(page, /¥720\.00 at 7\.20 · rate of \d+\s\w{3}/);
  for (const typed of ['1,234.50', '1.234,50', '１２３４．５']) {
    await fill(page, 'Amount', '');
    await fill(page, 'Amount', typed);
    await expectShown(page, '¥8,888.40');
  }
});

test('C14: an expense and its rate keep their date in another time zone', async ({ staff, open }) => {
  await staff.accountant.saveRate({ body: { from: 'CHF', date: '2025-08-31', rate: '7.10' } });
  await staff.accountant.saveRate({ body: { from: 'CHF', date: '2025-09-01', rate: '7.20' } });
  const tokyo = await open(staff.employee, '/', { timezoneId: 'Asia/Tokyo' });
  await tokyo.clock.install({ time: new Date('2025-09-01T00:30+09:00') });
  await visit(tokyo, '/expenses/new');
  await fill(tokyo, 'Amount', '100');
  await pick(tokyo, 'CNY', 'CHF', 'CHF');
  await press(tokyo, 'Taxi');
  await press(tokyo, 'Save');
  const saved = async () => (await staff.employee.listLines()).items[0];
  await expect.poll(saved).toMatchObject({ date: '2025-09-01', homeAmount: '720.00' });

  const alaska = await open(staff.employee, `/expenses/${(await saved())?.id}`, { timezoneId: 'America/Anchorage' });
  await expectShown(alaska, '¥720.00 at 7.20 · rate of 1 Sep 2025');
});

test('the accountant enters a missing rate on Home, and the waiting claim goes through', async ({ staff, open }) => {
  const draft = await draftClaim(staff.employee, {}, { currency: 'THB', amount: '450' });
  const lin = await open(staff.employee, `/claims/${draft.id}`);
  await expectShown(lin, 'Rate pending');

  const ana = await open(staff.accountant);
  await expectShown(ana, 'No THB rate for', '1 expense is waiting');
  await press(ana, 'Enter rate');
  await fill(sheet(ana), 'CNY for 1 THB', '0,21');
  await press(sheet(ana), 'Save');
  await expect(shown(ana, 'No THB rate for')).toBeHidden();

  await visit(ana, '/notifications');
  await expectShown(ana, /waits for the THB rate of \d+ \w+ \d{4}/);

  await expectShown(lin, '¥94.50');
  await submit(lin);
  expect((await staff.employee.getDocument(on(draft))).amount).toBe('94.50');
});

test('what the card was charged takes the place of the table’s conversion', async ({ staff, open }) => {
  await staff.admin.updateCompany({ body: { cardAmounts: true } });
  const page = await open(staff.employee, '/expenses/new');
  await fill(page, 'Amount', '100');
  await pick(page, 'CNY', 'USD');
  await press(page, 'Taxi');
  await fill(page, 'Charged to your card, in CNY', '731,50');
  await expectShown(page, '¥731.50');
  await press(page, 'Save');
  await expect
    .poll(async () => (await staff.employee.listLines()).items)
    .toMatchObject([{ amount: '100.00', cardAmount: '731.50', homeAmount: '731.50', rate: '7.315' }]);
});
