import { staffedCompany, type Person, type Staff } from '@defray/server/testing';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { signedInState, watchForErrors } from '../../dev/browser';

/** Opens the app on a device of its own: as a person, or signed out at a server's address. */
export type Open = (who: Person | string, path?: string, device?: BrowserContextOptions) => Promise<Page>;

interface Fixtures {
  url: string;
  staff: Staff;
  open: Open;
  /** Any console error fails a test, unless it matches one of these. The browser logs each refused request as one. */
  expectedErrors: RegExp[];
}

export const test = base.extend<Fixtures>({
  url: process.env.SHARED_SERVER_URL ?? '',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  expectedErrors: ({}, use) => use([]),
  staff: async ({ url }, use) => use(await staffedCompany(url)),

  open: async ({ browser, expectedErrors }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (who, path = '/', device = {}) => {
      const signedOut = typeof who === 'string';
      const context = await browser.newContext({
        ...device,
        storageState: signedOut ? undefined : await signedInState(who),
      });
      contexts.push(context);
      await watchForErrors(context, (text) => errors.push(text));
      const page = await context.newPage();
      await page.goto(`${signedOut ? who : who.url}/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(
      errors.filter((text) => !expectedErrors.some((pattern) => pattern.test(text))),
      'errors in the browser',
    ).toEqual([]);
  },
});

export { expect };
