import { draftClaim, on, submitClaim } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import { submit } from './support/claims';
import { button, expectShown, fill, press, sheet, shown, visit } from './support/controls';
import { expect, test } from './support/test';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function tick(page: Page, control: string | RegExp, ...names: string[]) {
  await press(page, control);
  for (const name of names) await sheet(page).getByRole('checkbox', { name }).click();
  await press(sheet(page), 'Done');
}

test('check 5: an allocation of 60% and 30% blocks submit', async ({ staff: { admin, employee, leader }, open }) => {
  await admin.createDepartment({ body: { name: 'Dept A', budgetAnnual: 700 } });
  await admin.createProject({ body: { name: 'Project B' } });
  const claim = await draftClaim(employee, {}, { amount: '1000' });

  const lin = await open(employee, `/claims/${claim.id}`);
  await press(lin, 'Split the cost');
  await tick(lin, 'Department or project', 'Dept A', 'Project B');
  await fill(lin, 'Dept A', '60');
  await fill(lin, 'Project B', '30');
  await expectShown(lin, '10% left');
  await press(sheet(lin), 'Done');
  await press(lin, 'Submit');
  await expect(lin.getByRole('alert')).toHaveText('Allocation must total 100%');
  await expect
    .poll(() => employee.getDocument(on(claim)))
    .toMatchObject({ status: 'draft', allocations: [{ ratio: '60' }, { ratio: '30' }] });

  await press(lin, 'Edit split');
  await tab(lin, 'By amount');
  await expect(field(lin, 'Dept A')).toHaveValue('600.00');
  await expectShown(lin, '¥100.00 left');
  await fill(lin, 'Project B', '400');
  await press(sheet(lin), 'Done');
  await expectShown(lin, '85% used');
  const { path } = await submit(lin);
  await expectShown(await open(leader, path), 'Dept A reaches 85% of its budget', 'Project B', '¥400.00');

  await visit(lin, `/claims/${(await draftClaim(employee, {}, { amount: '55' })).id}`);
  await press(lin, 'Split the cost');
  await press(lin, /^Use my last split/);
  await press(sheet(lin), 'Done');
  expect(await employee.getDocument(on(await submit(lin)))).toMatchObject({
    allocations: [{ amount: '33.00' }, { amount: '22.00' }],
  });
});

test('check 6: 650 against a limit of 500 is flagged and needs a reason', async ({
  staff: { admin, employee },
  open,
  expectedErrors,
}) => {
  const ada = await open(admin, '/settings/standards');
  await press(ada, /^Hotel, Everyone/);
  await fill(ada, 'Limit for one expense (CNY)', '500');
  await press(ada, 'Save');
  await expectShown(ada, /^¥500 /);

  const lin = await open(employee, '/expenses/new');
  await press(lin, 'Hotel');
  expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  await lin.context().setOffline(true);
  await fill(lin, 'Amount', '650');
  await expectShown(lin, /¥150\.00 over/);
  await press(lin, 'Save');
  await expectShown(lin, 'Give a reason for going over the standard');
  await lin.context().setOffline(false);
  await lin.getByRole('textbox', { name: /^Reason/ }).fill('Fair week');
  await press(lin, 'Save');
  await expect.poll(async () => (await employee.listLines()).items).toMatchObject([{ overStandard: true }]);

  await press(ada, 'New grade');
  await fill(ada, 'Name', 'Senior');
  await tick(ada, /^Members/, 'Lin Wu');
  await press(ada, 'Save');
  await press(ada, /^Hotel, Senior/);
  await fill(ada, 'Limit for one expense (CNY)', '700');
  await press(ada, 'Save');
  await expectShown(ada, /^¥700 /);
  await visit(lin, '/policy');
  await tab(lin, 'My standards');
  await expectShown(lin, /^¥700 /, 'Your grade');
});

test('a shared bill goes to its people’s departments, and an accountant changes that', async ({ staff, open }) => {
  const { admin, employee, accountant } = staff;
  await staff.hire('Omar Haddad', { departmentId: (await admin.createDepartment({ body: { name: 'Sales' } })).id });
  const claim = await draftClaim(employee, {}, { amount: '900', merchant: 'Noodle Lane' });

  const lin = await open(employee, `/claims/${claim.id}`);
  await press(lin, /^Noodle Lane/);
  await press(lin, 'Shared with others, or split');
  await tick(lin, /^Shared with:/, 'Omar Haddad', 'Jun Park');
  await press(lin, 'Allocate to their departments');
  await press(lin, 'Save');
  await expectShown(lin.getByRole('group', { name: 'Allocation' }), '¥600.00', 'Sales', '¥300.00');
  await press(lin, 'Edit split');
  await press(sheet(lin), /^Noodle Lane/);
  await press(lin, 'Split evenly');
  await press(sheet(lin), 'Done');
  await press(sheet(lin), 'Done');
  const { path } = await submit(lin);

  const ana = await open(accountant, path);
  await press(ana, 'Edit split');
  await tab(ana, 'Whole claim');
  await press(ana, 'Remove Sales');
  await press(ana, 'Save');
  await expectShown(ana, 'Allocation is ¥450.00 short of the total');
  await sheet(ana).getByRole('textbox').first().fill('900');
  await press(ana, 'Save');
  await expectShown(ana, /Sales 450\.00.*900\.00/);
});

test('a new policy shows on Home until it is read, and opens from a form offline', async ({
  staff: { admin, employee },
  open,
  expectedErrors,
}) => {
  const ada = await open(admin, '/settings/policy');
  await press(ada, 'Heading');
  await ada.keyboard.type('Hotels\nKeep the <b>invoice</b>');
  await press(ada, 'Bullets');
  await tab(ada, 'Preview');
  await expect(ada.getByRole('listitem')).toHaveText('•Keep the <b>invoice</b>');
  await press(ada, 'Publish version 1');
  await press(sheet(ada), 'Publish');
  await expectShown(ada, 'Version 1 published');

  const lin = await open(employee);
  await expectShown(lin, 'The expense policy is out');
  expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  await lin.context().setOffline(true);
  await press(lin, 'New');
  await press(sheet(lin), /^Expense/);
  await fill(lin, 'Amount', '88');
  await press(lin, 'Policy');
  await expect(lin.getByRole('heading', { name: 'Hotels' })).toBeVisible();
  await press(lin, 'Back to the form');
  await expect(field(lin, 'Amount')).toHaveValue('88');
  await lin.context().setOffline(false);
  await press(lin, 'Close');
  await press(lin, 'Read');
  await expect.poll(async () => (await employee.getPolicy()).unread).toBe(false);
  await press(lin, 'Back');
  await expect(button(lin, /^My drafts/)).toBeVisible();
  await expect(shown(lin, 'The expense policy is out')).toBeHidden();

  const claim = await submitClaim(employee);
  await admin.publishPolicy({ body: { body: 'Rewritten' } });
  await visit(lin, `/documents/${claim.id}`);
  await press(lin, 'Submitted under policy version 1');
  await expectShown(lin, 'Hotels', 'Version 2 is in force now');
});
