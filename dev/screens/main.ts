// `npm run screens -- [NAME…] [phone|desktop] [light|dark] [en|zh] [--tall]`. A name is any part of a screen's name.
import { createHash } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { signIn } from '@defray/server/testing';
import { chromium } from '@playwright/test';
import { difference, intersection } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import { launchOptions } from '../browser';
import { loginOf } from '../demo/cast';
import { fillDemo } from '../demo/fill';
import { launch, scratchFolder } from '../servers';
import { STUB_SETTINGS } from '../stub-settings';
import { SCREENS } from './features';
import { photograph } from './photograph';

const FILLED = '.cache/screens-demo';
const VARIANTS = { sizes: ['phone', 'desktop'], themes: ['light', 'dark'], languages: ['en', 'zh'] } as const;

const { values, positionals: words } = parseArgs({
  allowPositionals: true,
  options: { tall: { type: 'boolean', default: false } },
});

function chosenOf<Word extends string>(all: readonly Word[]) {
  const named = intersection(all, words as Word[]);
  return named.length > 0 ? named : all;
}

const names = difference(words, Object.values(VARIANTS).flat());
const screens = Object.entries(SCREENS).filter(
  ([name]) => names.length === 0 || names.some((part) => name.includes(part)),
);
if (screens.length === 0) {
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

const [server, browser] = await Promise.all([
  launch({ ...STUB_SETTINGS, DEFRAY_DATA_DIR: folder }),
  chromium.launch(launchOptions()),
]);

for (const [name, { as, path, prepare }] of screens) {
  const person = await signIn(server.url, loginOf(as ?? 'employee'));
  const address = `${server.url}/app${typeof path === 'string' ? path : await path(person)}`;
  const screen = { name, address, prepare, person: as && person, themes: chosenOf(VARIANTS.themes), tall: values.tall };
  for (const size of chosenOf(VARIANTS.sizes)) {
    const sittings = chosenOf(VARIANTS.languages).map((language) => photograph(browser, { ...screen, size, language }));
    const findings = new Set((await Promise.all(sittings)).flat());
    console.log(
      [`${findings.size > 0 ? 'FAULT' : 'ok   '} screens/${name}.${size}.*.png`, ...findings].join('\n        '),
    );
    if (findings.size > 0) process.exitCode = 1;
  }
}

await Promise.all([browser.close(), server.stop()]);
