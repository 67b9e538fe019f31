import { AxeBuilder } from '@axe-core/playwright';
import type { Person } from '@defray/server/testing';
import type { Browser, Page } from '@playwright/test';
import { memoize } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { resources } from '../../apps/mobile/src/translations';
import { signedInState, watchForErrors, watchRequests } from '../browser';
import { arrangeNetwork } from './network';
import type { Screen, Stage } from './screen';
import { pictureOf, WINDOWS, type Setting } from './variants';

const LOCALES = { en: 'en', zh: 'zh-CN' } as const;
const QUIET_MS = 200;
const TALL = 1800;

export interface Subject extends Pick<Screen, 'prepare'> {
  name: string;
  path: string;
  checksAccess: boolean;
}

/** The screens that one person is shown in one setting. */
export interface Sitting extends Setting {
  url: string;
  person?: Person;
  tall: boolean;
  subjects: Subject[];
}

const sessionOf = memoize(signedInState);

const stageOf = (page: Page, language: Sitting['language']): Stage => ({
  page,
  press: (name) => page.getByRole('button', { name }).last().click(),
  t(key) {
    const text: unknown = get(resources[LOCALES[language]].translation, key);
    if (typeof text !== 'string') throw new Error(`The app has no text under ${key}`);
    return text;
  },
});

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather them in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, help, nodes }) => `${help} (${id}, ${nodes.length}×): ${nodes[0]?.html.slice(0, 200)}`);
}

async function openWindow(browser: Browser, sitting: Sitting, findings: Set<string>) {
  const { url, person, size, language, text, state, tall } = sitting;
  const context = await browser.newContext({
    ...WINDOWS[size],
    ...(tall && { viewport: { ...WINDOWS[size].viewport, height: TALL } }),
    deviceScaleFactor: size === 'phone' ? 2 : 1,
    locale: LOCALES[language],
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: person && (await sessionOf(person)),
  });
  const callsFail = state === 'error' || state === 'offline';
  await watchForErrors(context, (error) => (callsFail && error.startsWith('Failed to load')) || findings.add(error));
  await arrangeNetwork(context, state);
  // Headless Chromium says "denied" whatever it was granted.
  await context.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'granted', configurable: true }),
  );
  const page = await context.newPage();
  page.setDefaultTimeout(15_000);
  if (text === '200%')
    await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const whenQuiet = watchRequests(page, QUIET_MS);
  const stored = () => page.evaluate(() => JSON.stringify(Object.entries(localStorage).sort()));
  let storedAtFirst: string | undefined;

  const whenDrawn = () => page.evaluate(() => new Promise((done) => requestIdleCallback(done, { timeout: 2000 })));
  const settle = () => whenDrawn().then(whenQuiet);

  async function moveTo(address: string) {
    await page.evaluate((next) => {
      history.replaceState(null, '', next);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
    await whenDrawn();
  }

  return {
    page,
    settle,
    /** Starting the app is the slow part, so it is started once, and then moved as the Back button moves it. */
    async show(path: string) {
      const address = `${url}/app${path}`;
      if (storedAtFirst === undefined) await page.goto(address);
      else {
        // A screen that is shown twice running would keep what was done to it.
        if (page.url() === address) await moveTo(`${url}/app/elsewhere`);
        await moveTo(address);
        // A form that was left half filled asks whether to discard it.
        await page.keyboard.press('Escape');
      }
      await page.getByRole('heading').first().waitFor();
      await settle();
      const skeleton = page.getByRole('progressbar', { name: stageOf(page, language).t('common.loading') });
      await skeleton.first().waitFor({ state: 'hidden' });
      storedAtFirst ??= await stored();
    },
    /** Whether the app has kept something, such as a half-filled form, that the next picture would show. */
    isUsed: async () => (await stored()) !== storedAtFirst,
    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
  };
}

/** Saves each screen in each theme, and reports whatever was wrong with it. */
export async function photograph(browser: Browser, sitting: Sitting, report: (name: string, faults: string[]) => void) {
  const findings = new Set<string>();
  let open: Awaited<ReturnType<typeof openWindow>> | undefined;

  for (const { name, path, prepare, checksAccess } of sitting.subjects) {
    open ??= await openWindow(browser, sitting, findings);
    const { page } = open;
    try {
      await page.emulateMedia({ colorScheme: sitting.themes[0] });
      await open.show(path);
      if (prepare) {
        await prepare(stageOf(page, sitting.language));
        await page.mouse.move(0, 0);
      }
      for (const [index, theme] of sitting.themes.entries()) {
        await page.emulateMedia({ colorScheme: theme });
        if (prepare || index > 0) await open.settle();
        await page.screenshot({ path: pictureOf(name, sitting, theme), animations: 'disabled' });
      }
      if (checksAccess) for (const finding of await seriousFindings(page)) findings.add(finding);
    } catch (error) {
      findings.add(String(error));
      await page.screenshot({ path: pictureOf(name, sitting, 'failed') });
    }
    report(name, [...findings]);
    if (findings.size > 0 || (await open.isUsed())) {
      await open.close();
      open = undefined;
    }
    findings.clear();
  }
  await open?.close();
}
