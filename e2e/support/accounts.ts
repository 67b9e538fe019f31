import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { button, fill, pick, press, sheet, visit } from './controls';

interface Login {
  email: string;
  password: string;
}

async function typeLogin(page: Page, { email, password }: Login) {
  await fill(page, 'Email', email);
  await fill(page, 'Password', password);
}

export async function createAccount(page: Page, name: string): Promise<Login> {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await press(page, 'Create account');
  await fill(page, 'Full name', name);
  await typeLogin(page, login);
  await press(page, 'Create account');
  return login;
}

export async function signIn(page: Page, login: Login) {
  await typeLogin(page, login);
  await press(page, 'Sign in');
}

const expectHome = (page: Page) => expect(button(page, /^My drafts/)).toBeVisible();

export async function createCompany(page: Page, name: string, currency: string) {
  await press(page, /^Create a company/);
  await fill(page, 'Company name', name);
  await pick(page, /^Home currency/, currency, currency);
  await press(page, 'Create company');
  await expectHome(page);
}

export async function copyInviteCode(page: Page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await visit(page, '/settings/invite');
  await press(page, 'Copy code');
  await page.getByText('Invite code copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function joinCompany(page: Page, inviteCode: string) {
  await press(page, /^Join a company/);
  await fill(page, 'Invite code', inviteCode);
  await press(page, 'Join');
  await expectHome(page);
}

export async function giveRoles(page: Page, name: string, roles: string[]) {
  await visit(page, '/settings/members');
  await press(page, new RegExp(name));
  for (const role of roles) await page.getByRole('checkbox', { name: new RegExp(`^${role}`) }).click();
  await press(page, 'Save');
  await expect(sheet(page)).toBeHidden();
}
