import { randomInt } from 'node:crypto';
import { foundCompany, signUp, submitClaim } from '@defray/server/testing';
import { launchOptions } from '../dev/browser';
import { smsSentTo } from '../dev/stubs/sms.mjs';
import { button, expectShown, fill, press, sheet } from './support/controls';
import { expect, test } from './support/test';

test.use({ launchOptions: launchOptions({ showsNotifications: true }) });

test('with notifications denied, Home offers SMS reminders', async ({ staff, open, expectedErrors }) => {
  expectedErrors.push(/status of 422/);
  const page = await open(staff.leader, '/', { permissions: [] });
  const digits = `138${randomInt(1e7, 1e8)}`;

  await press(page, 'Set up');
  await fill(page, 'Mobile number', `+86 ${digits}`);
  await press(page, 'Send code');
  await fill(page, 'Code', '12');
  await press(page, 'Verify');
  await expectShown(page, 'This code is not right');
  const [sms] = await smsSentTo(`+86${digits}`);
  await fill(page, 'Code', sms?.slice(0, 6) ?? '');
  await press(page, 'Verify');
  await expectShown(page, 'Number verified');
  await expect(button(page, 'Set up')).toBeHidden();

  await press(page, 'Profile');
  await press(page, /^Notifications/);
  await press(page, /^Daily reminder.*Push, SMS/);
  await sheet(page).getByRole('switch', { name: 'Push' }).click();
  await expect
    .poll(() => staff.leader.getPreferences())
    .toMatchObject({
      phone: `+86${digits}`,
      pushTokens: [expect.stringMatching(/^local:/)],
      topics: { reminders: { push: false, sms: true } },
    });
});

test('a notification from another company opens its document there', async ({ url, staff, open }) => {
  const other = await foundCompany(await signUp(url, 'Bo Chen'), { name: 'Other Co' });
  await other.admit(staff.leader, { roles: ['leader'] });
  const page = await open(staff.leader, '/', { permissions: ['notifications'] });
  await expect.poll(async () => (await staff.leader.getPreferences()).pushTokens).toHaveLength(1);
  const notifications = await page.evaluateHandle(() => {
    const made: Notification[] = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, [title, options]) => made[made.push(new Real(title, options)) - 1] as Notification,
    });
    return made;
  });

  await submitClaim(staff.employee, { title: 'Trade fair' });
  await expect
    .poll(() => notifications.evaluate(([first]) => [first?.title, first?.body]))
    .toEqual(['Your approval is needed for Lin Wu', 'Trade fair · ¥100.00']);
  await notifications.evaluate(([first]) => first?.dispatchEvent(new Event('click')));
  await expect(button(page, 'Approve')).toBeVisible();
});
