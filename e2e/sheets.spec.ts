import type { Person } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import { fill, press, sheet } from './support/controls';
import { expect, test, type Open } from './support/test';

async function openProjectSheet(open: Open, admin: Person) {
  const page = await open(admin, '/settings');
  await press(page, /^Projects/);
  await page.getByRole('button', { name: 'New project' }).first().click();
  await expect(sheet(page)).toBeVisible();
  return page;
}

/** Unlike `page.goBack`, this does not wait for a navigation, which the page may cancel. */
async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the browser’s Back button closes a sheet and stays on its screen', async ({ staff, open }) => {
  const page = await openProjectSheet(open, staff.admin);

  await pressBrowserBack(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/projects$/);
});

test('the browser’s Back button asks before it discards an edited sheet', async ({ staff, open }) => {
  const page = await openProjectSheet(open, staff.admin);
  await fill(sheet(page), 'Name', 'Harbour bridge');

  await pressBrowserBack(page);
  await press(page, 'Keep editing');

  await expect(sheet(page).getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Harbour bridge');
});
