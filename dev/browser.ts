import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { anonymous, type Person } from '@defray/server/testing';
import type { BrowserContext, BrowserContextOptions, LaunchOptions, Page, Request } from '@playwright/test';

// The headless shell draws no toolbar, which costs the whole browser a second for each window.
const HEADLESS_SHELL = 'chromium-headless-shell';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const QUIET_MS = 400;
const BUSY_LIMIT_MS = 15_000;

export const SIZES = {
  phone: { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true },
  desktop: { viewport: { width: 1360, height: 860 }, isMobile: false, hasTouch: false },
} satisfies Record<string, BrowserContextOptions>;

export function launchOptions({ showsNotifications = false } = {}): LaunchOptions {
  const names = showsNotifications ? CHROMIUM_NAMES : [HEADLESS_SHELL, ...CHROMIUM_NAMES];
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-gpu', '--disable-quic'],
  };
}

/** What a browser holds once the person has signed in and chosen their company. Each call makes a session of its own. */
export async function signedInState(person: Person): Promise<BrowserContextOptions['storageState']> {
  const { url, email, password, companyId } = person;
  const { user, ...tokens } = await anonymous(url).signIn({ body: { email, password } });
  const company = (await person.listCompanies()).items.find(({ id }) => !companyId || id === companyId) ?? null;
  const stored = { session: { version: 1, state: { user, company } }, [`tokens.v1.${user.id}`]: tokens };
  const localStorage = Object.entries(stored).map(([key, value]) => ({
    name: `defray\\${key}`,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: url, localStorage }] };
}

/** Reports each console error, uncaught exception and breach of the content security policy. */
export async function watchForErrors(context: BrowserContext, report: (text: string) => void): Promise<void> {
  context.on('console', (message) => {
    if (message.type() === 'error') report(`${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (thrown) => report(thrown.error().stack || thrown.error().message));
  // A breach that the page catches reaches the console in no other way.
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      console.error(`Content security policy: ${violatedDirective} blocked ${blockedURI}`),
    ),
  );
}

/** Gives a function that waits until none of the page's requests has been under way for `quietMs`. */
export function watchRequests(page: Page, quietMs: number): () => Promise<void> {
  const busy = new Set<Request>();
  let lastAt: number;
  const end = (request: Request) => busy.delete(request) && (lastAt = Date.now());
  page.on('request', (request) => busy.add(request));
  // The event stream never finishes, nor does a reply whose body nobody reads.
  page.on('response', (response) => end(response.request())).on('requestfailed', end);
  // A request that a reload cuts off never reports its end.
  page.on('domcontentloaded', () => busy.clear());
  return async () => {
    const deadline = (lastAt = Date.now()) + BUSY_LIMIT_MS;
    while (busy.size > 0 || Date.now() - lastAt < quietMs) {
      if (Date.now() > deadline) throw new Error(`The page stays busy: ${[...busy].map((one) => one.url()).join()}`);
      await page.waitForTimeout(50);
    }
  };
}

/** In place of Playwright's `networkidle`, which never comes while the event stream is open. */
export async function whenQuiet(page: Page): Promise<void> {
  const quiet = watchRequests(page, QUIET_MS);
  for (const request of await page.requests()) await request.response();
  await quiet();
}
