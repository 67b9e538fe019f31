import { approveAll, on, submitClaim } from '@defray/server/testing';
import { whenQuiet } from '../dev/browser';
import { launch } from '../dev/servers';
import { setFaults } from '../dev/stand-in/faults';
import { button, expectShown, press, sheet, shown } from './support/controls';
import { test as base, expect } from './support/test';

const test = base.extend<object, { standIn: string }>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const { url, stop } = await launch({}, [process.execPath, 'scripts/run.mjs', 'dev/stand-in/main.ts']);
      await use(url);
      await stop();
    },
    { scope: 'worker' },
  ],
  url: ({ standIn }, use) => use(standIn).finally(() => setFaults(standIn)),
});

test.describe.configure({ mode: 'default' });

test('a call is cancelled after 15 s, and Retry sends it again', async ({ url, staff, open }) => {
  const claim = await submitClaim(staff.employee);
  const page = await open(staff.leader, `/documents/${claim.id}`);
  await button(page, 'Approve').waitFor();
  await setFaults(url, 'approveDocument=delay:3600000*1');

  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await Promise.all([page.waitForRequest('**/approve'), press(page, 'Approve')]);
  await page.clock.runFor(14_900);
  await expect(shown(page, 'The server took too long')).toBeHidden();
  await page.clock.runFor(200);
  await expectShown(page, 'The server took too long');
  await page.clock.resume();

  await press(page, 'Retry');
  await expectShown(page, 'You approved');
});

test('several calls that meet a 401 together share one refresh', async ({ url, staff, open, expectedErrors }) => {
  expectedErrors.push(/status of 401/);
  const page = await open(staff.leader);
  await expect(button(page, 'To approve: 0')).toBeVisible();
  await submitClaim(staff.employee);
  await whenQuiet(page);

  const answers: string[] = [];
  page.on('response', (response) => answers.push(`${response.status()} ${new URL(response.url()).pathname}`));
  await setFaults(url, 'getHome=401*1, listMembers=401*1, listCompanies=401*1, refresh=delay:1000');
  await page.reload();

  await expect(button(page, 'To approve: 1')).toBeVisible();
  await expect.poll(() => answers).toEqual(expect.arrayContaining(['200 /members', '200 /companies']));
  expect(answers.filter((answer) => answer.startsWith('401'))).toHaveLength(3);
  expect(answers.filter((answer) => answer.endsWith('/auth/refresh'))).toEqual(['200 /auth/refresh']);
});

test('a payment whose reply is lost is made once', async ({ url, staff, open, expectedErrors }) => {
  expectedErrors.push(/net::ERR_.*\/pay/);
  const { employee, leader, accountant, cashier } = staff;
  const claim = await approveAll(await submitClaim(employee), [leader, accountant]);
  const page = await open(cashier, `/documents/${claim.id}`);
  await setFaults(url, 'payDocument=drop*1');

  await press(page, 'Pay');
  await press(page, /^Mark paid/);
  await expectShown(sheet(page), 'Connect to continue');
  await press(sheet(page), 'Retry');

  await expectShown(page, 'You paid Lin Wu');
  expect((await cashier.getDocument(on(claim))).timeline.filter(({ type }) => type === 'paid')).toHaveLength(1);
});
