import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { globSync } from 'tinyglobby';
import { CAST, COMPANY_NAME, EMAIL_DOMAIN, PASSWORD } from '../dev/demo/cast';

// The phones' bundles take minutes, so they are read only if `npm run build -- phones` has made them. CI always has.
const BUILDS = ['dist/server', 'dist/web', ...(process.env.CI || existsSync('.cache/phones') ? ['.cache/phones'] : [])];

const MARKS_OF_TOOLING = [
  PASSWORD,
  EMAIL_DOMAIN,
  COMPANY_NAME,
  ...Object.values(CAST).map(({ name }) => name),
  'DEFRAY_FAULTS',
];

const contentsOf = (folder: string) =>
  Buffer.concat(
    globSync('**', { cwd: folder, absolute: true, ignore: '**/*.{br,gz}' }).map((path) => readFileSync(path)),
  );

for (const folder of BUILDS) {
  test(`${folder} holds no test login and no stub data`, () => {
    const contents = contentsOf(folder);
    expect(contents.includes('/auth/sign-in'), 'the search can read this build').toBe(true);
    expect(MARKS_OF_TOOLING.filter((mark) => contents.includes(mark))).toEqual([]);
  });
}

test('the server is built from the product’s own source alone', () => {
  const modules = [
    ...contentsOf('dist/server')
      .toString()
      .matchAll(/^\/\/ (\S+\.ts)$/gm),
  ].map(([, path]) => String(path));
  expect(modules).toContain('apps/server/src/create-app.ts');
  expect(modules.filter((path) => /^(dev|e2e|bench)\/|[/.]test[/.]/.test(path))).toEqual([]);
});
