import { randomUUID } from 'node:crypto';
import { approvedTrip, draftClaim, on, type Person, recordExpense, submitClaim } from '@defray/server/testing';
import { drawReceipt } from '../dev/receipt';
import { approve, submit } from './support/claims';
import { attach, button, expectShown, fill, pick, press, sheet } from './support/controls';
import { expect, test } from './support/test';

const DESKTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

const photo = () =>
  drawReceipt({ merchant: 'Didi', date: '2027-01-05', currency: 'CNY', items: { [randomUUID()]: '45' } });

async function submitUnflagged(person: Person, title: string, amount: string) {
  const file = await person.uploadFile({ params: { id: randomUUID() }, body: await photo() });
  return submitClaim(person, { title }, { amount, receiptPaths: [file.path] });
}

test('an admin adds a step above an amount, tries it, and claims follow it', async ({ staff, open }) => {
  const page = await open(staff.admin, '/settings/flows');
  await press(page, 'Add a step');
  await pick(page, /^Member/, 'Carl Berg');
  await fill(page, 'Only above (CNY)', '5,000');
  await press(page, 'Done');
  await press(page, 'Move Carl Berg up');

  const route = page.getByRole('status', { name: 'The route' });
  await expect(route).toHaveText(/Jun Park((?!Carl).)*Ana Silva/);
  await fill(page, 'Amount (CNY)', '5000.01');
  await expect(route).toHaveText(/Jun Park.*Carl Berg.*Ana Silva/);
  await press(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();

  const { id, steps } = await submitClaim(staff.employee, {}, { amount: '6000' });
  expect(steps.map(({ approverId }) => approverId)).toEqual([staff.leader.id, staff.cashier.id, staff.accountant.id]);
  const claim = await open(staff.admin, `/documents/${id}`);
  await button(claim, 'Reassign').first().click();
  await sheet(claim).getByRole('radio', { name: 'Ana Silva' }).click();
  await expectShown(claim, 'You gave a step to Ana Silva');
});

test('the Save button of an edited flow is in the viewport at 200% text size', async ({ staff, open }) => {
  const page = await open(staff.admin, '/settings/flows', { viewport: { width: 320, height: 680 } });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await page.getByRole('radio', { name: /^Flexible/ }).click();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('a submitter picks the approver of a flexible flow, and a stand-in approves for them', async ({ staff, open }) => {
  const { admin, leader, cashier, employee } = staff;
  await admin.saveFlow({ params: { docType: 'claim' }, body: { mode: 'flexible' } });
  const form = await open(employee, `/claims/${(await draftClaim(employee)).id}`);
  await press(form, 'Submit');
  await expectShown(form, 'Choose at least one approver');
  await pick(form, /^Add an approver/, 'Jun Park');
  await expect(form.getByText('Choose at least one approver')).toBeHidden();
  const { path } = await submit(form);
  const elsewhere = await open(employee, `/claims/${(await draftClaim(employee)).id}`);
  await expectShown(elsewhere, 'It goes for approval to Jun Park.');

  const away = await open(leader, '/stand-ins');
  await press(away, 'Name a stand-in');
  await pick(away, /^Stand-in/, 'Carl Berg');
  await away.getByLabel('Last day').fill('2099-01-01');
  await press(away, 'Save');
  await expectShown(away, 'Carl Berg in place of you');
  const standIn = await open(cashier, path);
  await approve(standIn);
  await expectShown(standIn, 'You approved for Jun Park');
});

test('a claim is settled without refiling, and the next one opens', async ({ staff, open }) => {
  const { leader, employee } = staff;
  const lines = [];
  for (const [merchant, amount] of Object.entries({ Didi: '45', 'Bund View': '650', Minibar: '80' }))
    lines.push(await recordExpense(employee, { merchant, amount }));
  const claim = await submitClaim(employee, { title: 'Trade fair', lineIds: lines.map(({ id }) => id) });
  await submitClaim(employee, { title: 'Office supplies' });

  const own = await open(employee, `/documents/${claim.id}`);
  await press(own, /Didi/);
  await press(own, 'Add a receipt or note');
  await attach(own, 'Take a photo', { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await photo() });
  await expect(button(own, 'View receipt.jpg')).toBeVisible();
  await press(own, 'Save');
  await expectShown(own, 'Didi · Added receipt.jpg', 'No receipt: Bund View, Minibar');

  const page = await open(leader, '/inbox');
  await press(page, /Trade fair/);
  await press(page, /Bund View/);
  await press(page, 'Lower or strike');
  await fill(page, 'Allowed (CNY)', '700');
  await fill(page, 'Reason', 'One night only');
  await press(page, 'Lower this expense');
  await expectShown(sheet(page), 'This must lower the total');
  await fill(page, 'Allowed (CNY)', '500');
  await press(page, 'Lower this expense');
  await press(page, /Minibar/);
  await press(page, 'Lower or strike');
  await page.getByRole('tab', { name: 'Strike' }).click();
  await fill(page, 'Reason', 'Private');
  await press(page, 'Strike this expense');
  await expectShown(page, '¥545.00', 'Amount: ¥650.00 → ¥500.00', 'Minibar · Removed ¥80.00');
  await press(page, 'Approve and next');
  await expect(page.getByRole('heading', { name: 'Office supplies' })).toBeVisible();
});

test('the inbox is worked by keyboard, and the rest is approved at once', async ({ staff, open, expectedErrors }) => {
  expectedErrors.push(/409/);
  const { leader, employee } = staff;
  await submitUnflagged(employee, 'First', '10');
  const second = await submitUnflagged(employee, 'Second', '20');
  const flagged = await submitClaim(employee, { title: 'Third' });
  await submitUnflagged(employee, 'Fourth', '40');
  const page = await open(leader, '/inbox', DESKTOP);
  const expectOpen = (name: string) => expect(page.getByRole('heading', { name })).toBeVisible();

  await expectOpen('First');
  await page.keyboard.press('Shift+A');
  await expectOpen('Second');
  await page.keyboard.press('j');
  await expectOpen('Third');
  await page.keyboard.press('r');
  await sheet(page).getByRole('textbox').pressSequentially('A receipt, ok?');
  await press(sheet(page), 'Reject');
  await expectOpen('Fourth');

  await employee.updateClaim(on(flagged, { title: 'Third again' }));
  await employee.submitDocument(on(flagged));
  await press(page, 'Approve 2 without flags');
  await employee.withdrawDocument(on(second));
  await press(page, 'Approve 2 · ¥60.00');
  await expectShown(sheet(page), '1 of 2 approved', 'Someone changed this since you opened it');
  await press(page, 'Done');
  await expectShown(page, 'You rejected it: “A receipt, ok?”', 'Title: Third → Third again');
});

test('searching the wide inbox opens the first match instead of the previous document', async ({ staff, open }) => {
  await submitUnflagged(staff.employee, 'First', '10');
  await submitUnflagged(staff.employee, 'Second', '20');
  const page = await open(staff.leader, '/inbox', DESKTOP);
  await expect(page.getByRole('heading', { name: 'First' })).toBeVisible();

  await page.getByRole('searchbox').fill('Second');

  await expect(page.getByRole('heading', { name: 'Second' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'First' })).toBeHidden();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('batch approval excludes a claim with an unanswered question', async ({ staff, open }) => {
  const { leader, employee } = staff;
  await submitUnflagged(employee, 'First', '10');
  const questionedClaim = await submitUnflagged(employee, 'Second', '20');
  await submitUnflagged(employee, 'Third', '40');
  await leader.postMessage(on(questionedClaim, { text: 'Who was this for?', question: true }));

  const page = await open(leader, '/inbox');
  await press(page, 'Approve 2 without flags');

  await expect(sheet(page).getByRole('checkbox')).toHaveText([/^First/, /^Third/]);
});

test('a day’s excess is stated once, with the reason of each expense', async ({ staff, open }) => {
  const { admin, leader, employee, typeNamed } = staff;
  const { id: typeId } = await admin.updateExpenseType(on(typeNamed('Meals'), { perDayLimit: '100' }));
  const lunch = await recordExpense(employee, { typeId, amount: '60', overReason: 'Lunch' });
  const dinner = await recordExpense(employee, { typeId, amount: '80', overReason: 'Dinner', date: lunch.date });
  const claim = await submitClaim(employee, { lineIds: [lunch.id, dinner.id] });

  const page = await open(leader, `/documents/${claim.id}`);

  await expectShown(page, /^Meals is ¥40\.00 over standard: “(Lunch, Dinner|Dinner, Lunch)”$/);
});

test('every flag is counted on the row and explained at the top of the claim', async ({ staff, open }) => {
  const { admin, leader, cashier, employee, typeNamed } = staff;
  await admin.updateCompany({ body: { cardAmounts: true } });
  await admin.updateExpenseType(on(typeNamed('Hotel'), { perItemLimit: '500' }));
  for (const department of (await admin.listDepartments()).items)
    await admin.updateDepartment(on(department, { budgetAnnual: '1000' }));
  const trip = await approvedTrip(employee, [leader], { otherCosts: '300' });
  const hotel = { typeId: typeNamed('Hotel').id, merchant: 'Bund View', currency: 'USD', cardAmount: '840' };
  await recordExpense(employee, hotel);
  const claim = { travelRequestId: trip.id, payeeId: cashier.id };
  await submitClaim(employee, claim, { ...hotel, overReason: 'Fair week' });
  await submitUnflagged(employee, 'Stamps', '1');

  const page = await open(leader, '/inbox?search=Shanghai', DESKTOP);
  await expectShown(
    page,
    '8 flags',
    'Hotel is ¥340.00 over standard: “Fair week”',
    'reaches 84% of its budget',
    'Another expense or a vendor payment has the same receipt',
    'No receipt: Bund View',
    'The money goes to Carl Berg',
    'the card was charged ¥840.00',
    '¥540.00 above its estimate',
    'Not within the trip',
  );
  await expect(button(page, /Stamps/)).toBeHidden();
});
