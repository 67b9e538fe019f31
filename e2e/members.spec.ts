import { randomUUID } from 'node:crypto';
import { foundCompany, on, paidAdvance, signUp } from '@defray/server/testing';
import { createAccount, createCompany, signIn } from './support/accounts';
import { attach, button, expectShown, fill, pick, press, sheet, visit } from './support/controls';
import { expect, test } from './support/test';

test('acceptance check 10: an outstanding advance of 200 blocks leaving, with its reason', async ({
  staff,
  open,
  expectedErrors,
}) => {
  const advance = await paidAdvance(staff, staff.employee, '200');
  const page = await open(staff.employee, '/profile');
  await press(page, /^Leave company/);
  await expectShown(page, 'You cannot leave yet', 'Outstanding advances');
  await expect(button(page, 'Leave Test Co')).toBeHidden();
  await press(page, /^Trade fair.*¥200\.00/);
  await expect(page).toHaveURL(new RegExp(advance.id));

  await staff.cashier.recordRepayment(on(advance, { amount: '200', method: 'cash' }));
  await page.goBack();
  // A live update can overtake the reply, and read the company once more.
  expectedErrors.push(/404/);
  await press(page, 'Leave Test Co');
  await press(page, 'Leave');
  await expectShown(page, 'You are not in a company yet');

  await press(page, /^Account and security/);
  await press(page, 'Delete account');
  await fill(page, 'Password', staff.employee.password);
  await press(page, 'Delete my account');
  await expect(button(page, 'Forgot password?')).toBeVisible();
});

test('a person on a staff list joins by their link with their settings, and the audit log says so', async ({
  url,
  staff,
  open,
}) => {
  const email = `${randomUUID()}@example.com`;
  const ada = await open(staff.admin, '/settings', { permissions: ['clipboard-read', 'clipboard-write'] });
  await press(ada, 'Let them in');
  await expectShown(ada, 'HOST=0.0.0.0');
  await press(ada, /^Import a staff list/);
  const buffer = Buffer.from(`姓名,邮箱,部门,角色\nNoor Rahman,${email},Sales,出纳`);
  await attach(ada, /^Choose/, { name: 'staff.csv', mimeType: 'text/csv', buffer });
  await press(ada, /^Import 1/);
  await press(ada, /^Not joined yet/);
  await press(ada, /^Noor Rahman/);
  await press(sheet(ada), 'Copy link');
  await expectShown(ada, 'Link copied');

  const link = await ada.evaluate(() => navigator.clipboard.readText());
  const noor = await open(url, link.replace(`${url}/app`, ''));
  await expectShown(noor, 'Join Test Co');
  await press(noor, 'Create account');
  await fill(noor, 'Password', randomUUID());
  await press(noor, 'Create account');
  await press(noor, 'Join');
  await expect(button(noor, /^To pay/)).toBeVisible();

  await visit(ada, '/settings/members');
  await press(ada, 'Select');
  for (const name of ['Lin Wu', 'Carl Berg']) await ada.getByRole('checkbox', { name }).click();
  await press(ada, 'Change 2 members');
  await pick(ada, /^Department/, 'Sales');
  await press(ada, 'Save');
  await expect(button(ada, /Lin Wu.*Sales · reports to Jun Park/)).toBeVisible();

  const ana = await open(staff.accountant, '/settings/audit');
  await expectShown(
    ana,
    'Ada Moreno changed the settings of Noor Rahman',
    /Roles: Employee → Cashier\s*Department: .+ → Sales/,
  );
});

test('a trial: invite by email, export, delete the company and start again', async ({ url, open }) => {
  const { admin } = await foundCompany(await signUp(url, 'Ada Moreno'));
  const page = await open(admin, '/settings/invite');
  await press(page, /^Invite by email/);
  await fill(page, 'Email addresses', 'Lin Wu <lin@example.com>; jun@example');
  await press(page, 'Create invitations');
  await expectShown(page, '“jun@example” is not an email address');
  await fill(page, 'Email addresses', 'Lin Wu <lin@example.com>; jun@example.com');
  await press(page, 'Create invitations');
  await expect(button(page, /^Not joined yet.*2/)).toBeVisible();

  await visit(page, '/settings/company');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, /^Export everything/)]);
  expect(download.suggestedFilename()).toMatch(/^defray-.+\.zip$/);
  await press(page, /^Delete company/);
  await fill(page, 'Company name', 'Test Co');
  await press(page, 'Delete everything');
  await expectShown(page, 'You are not in a company yet');
  await createCompany(page, 'Real Co', 'EUR');
});

test('the company’s link leads through sign-up, and a new name and password hold', async ({ url, staff, open }) => {
  const page = await open(url, `/join?code=${staff.company.inviteCode}`);
  const login = await createAccount(page, 'Mia Novk');
  await press(page, 'Join');
  await expect(button(page, /^My drafts/)).toBeVisible();
  await visit(page, '/profile/account');
  await press(page, /^Full name/);
  await fill(page, 'Full name', 'Mia Novak');
  await press(page, 'Save');
  const password = randomUUID();
  await press(page, 'Change password');
  await fill(page, 'Current password', login.password);
  await fill(page, 'New password', password);
  await press(page, 'Save');
  await expectShown(page, 'Password changed');
  await press(page, 'Back');
  await expectShown(page, 'Mia Novak');
  await press(page, 'Sign out');
  await signIn(page, { ...login, password });
  await expectShown(page, 'Test Co');
});

test('a screen that crashes offers a way home, and loses no draft', async ({ staff, open, expectedErrors }) => {
  expectedErrors.push(/TypeError/);
  const page = await open(staff.employee, '/advances/new', { serviceWorkers: 'block' });
  await page.route('**/companies/leave', (route) => route.fulfill({ json: {} }));
  await page.getByRole('textbox').first().fill('350');
  await visit(page, '/profile/leave');
  await expectShown(page, 'Something went wrong on this screen');
  await press(page, 'Go to Home');
  await expect(button(page, 'My drafts: 1')).toBeVisible();
});

test('the web app can be installed', async ({ url, open }) => {
  const page = await open(url, '/sign-in');
  const devTools = await page.context().newCDPSession(page);
  const { url: address, errors, data } = await devTools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(String(data));
  expect([errors, display]).toEqual([[], 'standalone']);
  for (const { src } of icons)
    expect((await fetch(new URL(src, address))).headers.get('content-type')).toBe('image/png');
});

test('a removed member is told why their company is gone', async ({ staff, open, expectedErrors }) => {
  expectedErrors.push(/404/);
  const page = await open(staff.employee);
  await expectShown(page, 'My drafts');

  await staff.admin.removeMember({ params: { userId: staff.employee.id } });

  await expectShown(page, 'You are no longer a member of Test Co');
});
