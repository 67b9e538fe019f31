import { randomUUID } from 'node:crypto';
import { on, submitClaim } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { attach, button, expectShown, fill, pick, press, sheet, shown } from './support/controls';
import { expect, test } from './support/test';

const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();
const photo = { name: 'menu.png', mimeType: 'image/png', buffer };

async function say(page: Page, text: string) {
  await fill(page, 'Message', text);
  await press(page, 'Send');
}

test('Check 7: a question and its reply are seen by both, and the claim stays in approval', async ({ staff, open }) => {
  const claim = await submitClaim(staff.employee, { title: 'Trade fair' }, { merchant: 'Bund View Hotel' });
  const [leader, employee] = await Promise.all([open(staff.leader, `/documents/${claim.id}`), open(staff.employee)]);

  await press(leader, 'Ask');
  await pick(leader, 'About an expense', 'Bund View Hotel');
  await say(leader, 'Why two nights?');
  await expectShown(leader, 'You asked, and are waiting for a reply');

  await press(employee, /Jun Park is waiting for a reply.*1 unread/);
  await expectShown(employee, 'Why two nights?', 'Bund View Hotel · ¥100.00');
  await expectShown(leader, /Question · Read$/);
  await attach(employee, 'Choose photos', photo);
  await say(employee, 'The fair ran late');

  await expectShown(leader, 'Why two nights?', 'The fair ran late');
  await expect(button(leader, 'View menu.jpg')).toBeVisible();
  await press(leader, 'Back');
  await expectShown(leader, 'In approval');
  expect((await staff.employee.getDocument(on(claim))).status).toBe('in_approval');

  await press(leader, 'Approve');
  await expectShown(employee, 'Jun Park approved');
});

test('Check 8: a confidential message is shown once, and leaves a placeholder and no trace', async ({
  staff,
  open,
}) => {
  const path = `/chat/${(await submitClaim(staff.employee)).id}`;
  const [leader, employee] = await Promise.all([open(staff.leader, path), open(staff.employee, path)]);
  const secret = `Between us ${randomUUID()}`;

  await press(employee, 'Confidential');
  await say(employee, secret);
  await expectShown(employee, 'Not yet read by Jun Park');
  await expect(button(leader, /tap to read once/)).toBeVisible();
  expect(await leader.content()).not.toContain(secret);

  await press(leader, /tap to read once/);
  await expectShown(sheet(leader), secret);
  await press(leader, 'Close and burn');
  await leader.reload();
  for (const page of [leader, employee]) {
    await expectShown(page, 'Message burned');
    expect(
      JSON.stringify([await page.content(), await page.context().storageState({ indexedDB: true })]),
    ).not.toContain(secret);
  }

  await attach(employee, 'Choose photos', photo);
  await expect(button(employee, 'Remove menu.png')).toBeVisible();
  await press(employee, 'Send');
  await press(leader, /tap to read once/);
  await expect(sheet(leader).getByRole('img', { name: 'Confidential message' })).toHaveJSProperty('naturalWidth', 60);
});

test('a long thread pages back, and catches up and sends after being offline', async ({
  staff,
  open,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  const claim = await submitClaim(staff.employee);
  for (let count = 1; count <= 60; count++) await staff.leader.postMessage(on(claim, { text: `Point ${count}.` }));
  const page = await open(staff.employee, `/chat/${claim.id}`);
  await expect(shown(page, 'Point 60.')).toBeInViewport();

  await page.context().setOffline(true);
  await say(page, 'Written in a tunnel');
  await expectShown(page, 'Not sent');
  await staff.leader.postMessage(on(claim, { text: 'Are you there?' }));
  await page.context().setOffline(false);
  await expect(page.getByText(/Not sent|Sending…/)).toBeHidden();
  await expect(shown(page, 'Are you there?')).toBeInViewport();
  await expect(shown(page, 'Written in a tunnel')).toBeInViewport();
  expect((await staff.leader.getDocument(on(claim))).chat?.count).toBe(62);

  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, 'Point 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});
