import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

/** The sheet or question on top. */
export const sheet = (page: Page) => page.getByRole('dialog').last();

/** A string must be the button's whole name. A row's name is all of its text, so find a row by a pattern. */
export const button = (scope: Scope, name: Name) => scope.getByRole('button', { name, exact: true });

export const press = (scope: Scope, name: Name) => button(scope, name).click();

export const fill = (scope: Scope, label: string, value: string) =>
  scope.getByRole('textbox', { name: label, exact: true }).fill(value);

/** Screens further back keep their text in the page, hidden. */
export const shown = (scope: Scope, text: Name) => scope.getByText(text).filter({ visible: true }).first();

export async function expectShown(scope: Scope, ...texts: Name[]) {
  for (const text of texts) await expect(shown(scope, text)).toBeVisible();
}

/** Opens a picker from its field or row and takes an option, after a search if one is given. */
export async function pick(page: Page, field: Name, option: Name, search?: string) {
  await press(page, field);
  if (search) await sheet(page).getByRole('searchbox').fill(search);
  await sheet(page).getByRole('radio', { name: option }).click();
}

export async function attach(page: Page, control: Name, file: { name: string; mimeType: string; buffer: Buffer }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, control)]);
  await chooser.setFiles(file);
}

/** Loads an address of the app afresh, as a link from outside would. */
export const visit = (page: Page, path: string) => page.goto(new URL(`/app${path}`, page.url()).href);
