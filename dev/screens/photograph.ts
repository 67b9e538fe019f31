import { AxeBuilder } from '@axe-core/playwright';
import type { Person } from '@defray/server/testing';
import type { Browser, Page } from '@playwright/test';
import { get } from 'es-toolkit/compat';
import { resources } from '../../apps/mobile/src/translations';
import { signedInState, SIZES, watchForErrors, whenQuiet } from '../browser';
import type { Screen, Stage } from './screen';

const LOCALES = { en: 'en', zh: 'zh-CN' } as const;
const SETTLE_MS = 400;
const TALL = 1800;

export interface Sitting {
  name: string;
  address: string;
  person?: Person;
  prepare: Screen['prepare'];
  size: keyof typeof SIZES;
  language: keyof typeof LOCALES;
  themes: readonly ('light' | 'dark')[];
  tall: boolean;
}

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
    .options({ resultTypes: ['violations'], preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, help, nodes }) => `${help} (${id}, ${nodes.length}×): ${nodes[0]?.html.slice(0, 200)}`);
}

/** Saves one screen in each theme, and gives whatever was wrong with it. */
export async function photograph(browser: Browser, sitting: Sitting): Promise<string[]> {
  const { name, address, person, prepare, size, language, themes, tall } = sitting;
  const context = await browser.newContext({
    ...SIZES[size],
    ...(tall && { viewport: { ...SIZES[size].viewport, height: TALL } }),
    deviceScaleFactor: size === 'phone' ? 2 : 1,
    locale: LOCALES[language],
    permissions: ['notifications'],
    colorScheme: themes[0],
    serviceWorkers: 'block',
    storageState: person && (await signedInState(person)),
  });
  const findings = new Set<string>();
  await watchForErrors(context, (text) => findings.add(text));
  const page = await context.newPage();
  try {
    await page.goto(address);
    await page.getByRole('heading').first().waitFor();
    await whenQuiet(page);
    page.setDefaultTimeout(10_000);
    await prepare?.(stageOf(page, language));
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screens/${name}.${size}.${theme}.${language}.png`, animations: 'disabled' });
      for (const finding of await seriousFindings(page)) findings.add(finding);
    }
  } catch (error) {
    findings.add(String(error));
    await page.screenshot({ path: `screens/${name}.${size}.failed.${language}.png` });
  }
  await context.close();
  return [...findings];
}
