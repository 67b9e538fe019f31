import { readFile } from 'node:fs/promises';
import { accountNumber, approveAll, approvedClaim, approvedTrip, offsetting, on } from '@defray/server/testing';
import { paidAdvance, recordExpense } from '@defray/server/testing';
import { attach, expectShown, fill, pick, press, sheet, visit } from './support/controls';
import { expect, test } from './support/test';

test('acceptance 9: a claim paid with an offset of 300 leaves 200 of an advance of 500', async ({ staff, open }) => {
  const advance = await paidAdvance(staff, staff.employee, '500');
  const claim = await approvedClaim(staff, staff.employee, '1000');
  const page = await open(staff.cashier, '/cashier');

  await press(page, /Lin Wu.*advance not offset/);
  await press(page, 'Pay');
  await expectShown(sheet(page), 'Lin Wu holds ¥500.00 of advances that this claim does not offset');
  await fill(sheet(page), `Offset against ${advance.number}`, '300');
  await press(page, 'Mark paid · ¥700.00');
  await expectShown(page, 'You paid Lin Wu', /^Paid$/);
  expect(await staff.cashier.getDocument(on(claim))).toMatchObject({ status: 'paid', advanceOffset: '300.00' });

  await visit(page, '/cashier?tab=advances');
  await expectShown(page, 'Lin Wu · ¥200.00', '¥300 of ¥500 settled');
  await pick(page, 'Record repayment', /Lin Wu/);
  await press(page, 'Record ¥200.00');
  await expectShown(page, 'Nothing is outstanding');
});

test('an advance is asked for from its trip, and the trip’s claim proposes to offset it', async ({ staff, open }) => {
  const { employee, leader, cashier } = staff;
  const trip = await approvedTrip(employee, [leader], { estCost: 2000 });
  const page = await open(employee, `/documents/${trip.id}`);
  await press(page, 'More');
  await press(page, 'Request an advance');
  await fill(page, 'Amount (CNY)', '1,000');
  await press(page, 'Submit');
  await expectShown(page, 'You submitted');

  const { items } = await leader.listDocuments({ query: { box: 'inbox' } });
  const asked = await leader.getDocument(on({ id: items[0]?.id ?? '' }));
  await expect(page).toHaveURL(new RegExp(`/documents/${asked.id}`));
  await cashier.payDocument(on(await approveAll(asked, [leader])));
  await recordExpense(employee, { amount: '700', date: '2031-03-05' });
  await visit(page, `/documents/${trip.id}`);
  await press(page, 'Claim expenses');
  await expectShown(page, 'After ¥700 advance');
  await press(page, 'Change offset');
  await fill(sheet(page), `Offset against ${asked.number}`, '1000');
  await press(sheet(page), 'Save');
  await press(page, 'Submit');
  await expectShown(page, 'In approval', 'Due from you', '¥300.00');
});

test('a run is paid without what the bank refused, and a bounced payment gets another account', async ({
  staff,
  open,
}) => {
  const { employee, cashier } = staff;
  const paid = await approvedClaim(
    staff,
    employee,
    '900',
    offsetting(await paidAdvance(staff, employee, '100'), '100'),
  );
  const refused = await approvedClaim(staff, employee, '50');
  const page = await open(cashier, '/cashier');
  await press(page, 'Select all');
  await press(page, 'Bank file');
  await pick(page, /^Format/, /CSV/);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download · ¥850.00')]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Lin Wu,\d+4821,ICBC,800\.00/);

  await page.getByRole('checkbox', { name: `${refused.number} was paid` }).click();
  await press(page, 'Mark 1 paid · ¥800.00');
  await press(page, 'Mark paid · ¥800.00');
  await expectShown(page, /^Paid$/, 'Refused');
  await press(page, new RegExp(`${paid.number}`));
  await press(page, 'Reverse payment');
  await fill(sheet(page), 'Reason', 'Account closed');
  await press(sheet(page), 'Reverse payment');
  await expectShown(page, 'You reversed the payment');

  await employee.addBankAccount({ body: { bank: 'CMB', number: accountNumber('7777') } });
  const phone = await open(employee, `/documents/${paid.id}`);
  await pick(phone, 'Change account', /7777/);
  await expectShown(phone, 'You switched to the account ending in 7777');
});

test('a vendor payment is recorded with its invoice, unless that is already claimed', async ({
  staff,
  open,
  expectedErrors,
}) => {
  expectedErrors.push(/409/);
  await recordExpense(staff.employee, { invoiceNo: 'INV-1' });
  const page = await open(staff.cashier, '/cashier?tab=vendors');
  await press(page, 'Record direct vendor payment');
  await fill(page, 'Vendor', 'Eastway Travel');
  await fill(page, 'Amount (CNY)', '8,640');
  await pick(page, /^Type/, /Flights/);
  await pick(page, /^Department/, /General/);
  await attach(page, 'Attach a file', {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await fill(page, 'Invoice number', 'inv 1');
  await press(page, 'Record ¥8,640.00');
  await expectShown(sheet(page), /already/);
  await fill(page, 'Invoice number', 'INV-2');
  await press(page, 'Record ¥8,640.00');

  await press(page, /Eastway Travel.*8,640/);
  await expectShown(page, 'INV-2', 'invoice.pdf');
});
