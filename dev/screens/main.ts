// `npm run screens -- [NAME…] [VARIANT…] [--routes] [--tall] [--no-axe]`. A name is any part of a screen's name, and
// `variants.ts` has the variants. `--routes` keeps one screen for each route file.
import { createHash } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { foundCompany, signIn, signUp } from '@defray/server/testing';
import { chromium } from '@playwright/test';
import { difference, groupBy, memoize, once, orderBy, uniqBy } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import { launchOptions } from '../browser';
import { loginOf, type PartName } from '../demo/cast';
import { fillDemo } from '../demo/fill';
import { launch, scratchFolder } from '../servers';
import { STUB_SETTINGS } from '../stub-settings';
import { SCREENS } from './features';
import { photograph, type Sitting } from './photograph';
import { ROUTE_FILES, routeFileOf } from './routes';
import { pictureOf, settingsNamedIn, VARIANT_WORDS, type Variant } from './variants';

const FILLED = '.cache/screens-demo';

const { values, positionals: words } = parseArgs({
  allowPositionals: true,
  allowNegative: true,
  options: {
    routes: { type: 'boolean', default: false },
    tall: { type: 'boolean', default: false },
    axe: { type: 'boolean', default: true },
  },
});

const names = difference(words, VARIANT_WORDS);
const isNamed = (name: string) => names.length === 0 || names.some((part) => name.includes(part));
if (!Object.keys(SCREENS).some(isNamed)) {
  console.error(`No screen is named so. There are: ${Object.keys(SCREENS).join(', ')}`);
  process.exit(1);
}

// The demo is filled again only on a new day, or for new scenes or tables, and each run works on a copy.
const edition = createHash('sha256').update(new Date().toDateString());
for (const path of globSync(['apps/server/src/**/migrations/*', 'dev/demo/**']).sort())
  edition.update(readFileSync(path));
await fillDemo(FILLED, edition.digest('hex'));
const folder = scratchFolder();
cpSync(FILLED, folder, { recursive: true });

const { url, stop } = await launch({ ...STUB_SETTINGS, DEFRAY_DATA_DIR: folder });

function report(subject: string, faults: string[]) {
  console.log([`${faults.length > 0 ? 'FAULT' : 'ok   '} ${subject}`, ...faults].join('\n        '));
  if (faults.length > 0) process.exitCode = 1;
}

const personOf = memoize((part: PartName) => signIn(url, loginOf(part)));

/** Alone in a company that was founded a moment ago. */
const founder = once(async () => {
  const { admin } = await foundCompany(await signUp(url, 'Nora Lind'), { name: 'Northlight Studio' });
  await admin.updateMember({ params: { userId: admin.id }, body: { roles: ['admin', 'accountant', 'cashier'] } });
  return admin;
});

const screens = await Promise.all(
  Object.entries(SCREENS).map(async ([name, screen]) => {
    const path =
      typeof screen.path === 'string' ? screen.path : await screen.path(await personOf(screen.as ?? 'admin'));
    return { ...screen, name, path, needsDemo: path !== screen.path, file: routeFileOf(path) };
  }),
);
for (const file of ROUTE_FILES)
  if (!screens.some((screen) => screen.file === file)) report(file, ['No screen in dev/screens/features opens it']);

/** What `prepare` would press is there only in the demo, and while the server answers. */
function screensIn(state: Variant['state']) {
  const named = screens.filter(({ name }) => isNamed(name));
  if (state === 'filled' && !values.routes) return named;
  const plain = orderBy(named, [({ prepare }) => Boolean(prepare)], ['asc'])
    .filter(({ as, needsDemo }) => state === 'filled' || (as && !(state === 'empty' && needsDemo)))
    .map((screen) => ({ ...screen, prepare: undefined }));
  return uniqBy(plain, ({ path, file }) => (state === 'empty' && !values.routes ? path : file));
}

const settings = settingsNamedIn(words);
const sittings: Sitting[] = [];
for (const setting of settings) {
  const checksAccess = values.axe && setting === settings.find(({ state }) => state === setting.state);
  for (const group of Object.values(groupBy(screensIn(setting.state), ({ as }) => as ?? ''))) {
    const part = group[0]?.as;
    const person = part && (await (setting.state === 'empty' ? founder() : personOf(part)));
    const subjects = group.map((screen) => ({ ...screen, checksAccess }));
    sittings.push({ ...setting, url, person, tall: values.tall, subjects });
  }
}

const browser = await chromium.launch(launchOptions());
// The lanes share one queue, with the longest sittings first so that they end together.
const queue = orderBy(sittings, [({ subjects }) => subjects.length], ['desc']).values();
await Promise.all(
  Array.from({ length: Math.min(4, availableParallelism()) }, async () => {
    for (const sitting of queue)
      await photograph(browser, sitting, (name, faults) => report(pictureOf(name, sitting, '*'), faults));
  }),
);

await Promise.all([browser.close(), stop()]);
