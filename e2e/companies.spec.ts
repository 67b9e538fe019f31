import { foundCompany, signUp } from '@defray/server/testing';
import { copyInviteCode, createCompany, giveRoles, joinCompany } from './support/accounts';
import { button, expectShown, press, visit } from './support/controls';
import { expect, test } from './support/test';

test('acceptance check 1: whoever creates a company is its admin, and Home shows zero tasks', async ({ url, open }) => {
  const user = await signUp(url, 'Ada Moreno');
  const page = await open(user);
  await expectShown(page, 'You are not in a company yet');

  await createCompany(page, 'Test Co', 'CNY');

  for (const count of ['To approve', 'To pay', 'My drafts']) await expect(button(page, `${count}: 0`)).toBeVisible();
  await press(page, 'Test Co, switch company');
  await expect(button(page, /^Test Co.*Admin/)).toBeVisible();
  expect((await user.listCompanies()).items).toMatchObject([{ name: 'Test Co', homeCurrency: 'CNY' }]);
});

test('acceptance check 2: a user invited by code and made leader sees the company and the role', async ({
  url,
  open,
}) => {
  const { admin } = await foundCompany(await signUp(url, 'Ada Moreno'));
  const [ada, jun] = [await open(admin), await open(await signUp(url, 'Jun Park'))];

  await joinCompany(jun, await copyInviteCode(ada));
  await giveRoles(ada, 'Jun Park', ['Leader']);

  await visit(jun, '/companies');
  await expect(button(jun, /^Test Co.*Leader/)).toBeVisible();
});
