import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { approveAll, digitalPrint, INVOICE, on, pdfOf, staffedCompany, submitClaim } from '@defray/server/testing';
import { expect, test } from '@playwright/test';
import { launch, scratchFolder } from '../../dev/servers';

const run = (cwd: string, program: string, ...words: string[]) =>
  execFileSync(program, words, { cwd, encoding: 'utf8' }).trim();

test('the tarball installs outside the checkout, and a claim is paid on it', async () => {
  test.slow();
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  const folder = scratchFolder();
  run('.', 'npm', 'pack', '--silent', '--pack-destination', folder);
  run(folder, 'npm', 'install', '--global', '--prefix=.', '--prefer-offline', '--no-audit', `./defray-${version}.tgz`);

  const installed = join(folder, 'lib/node_modules/defray');
  expect(readdirSync(installed).sort()).toEqual(['README.md', 'dist', 'node_modules', 'package.json']);
  expect(readdirSync(join(installed, 'node_modules')).filter((name) => /^@?(expo|react)\b/.test(name))).toEqual([]);

  const defray = join(folder, 'bin/defray');
  expect(run(folder, defray, '--version')).toBe(version);
  expect(run(folder, defray, '--help')).toContain('backup <file>');
  writeFileSync(join(folder, 'hotel.pdf'), pdfOf([digitalPrint(INVOICE)]));
  expect(JSON.parse(run(folder, defray, 'read', 'hotel.pdf'))).toMatchObject({ total: INVOICE.total });

  const { url, stop } = await launch({ DEFRAY_DATA_DIR: scratchFolder() }, [defray, 'serve']);
  expect(await (await fetch(url)).text()).toContain('<title>Defray</title>');
  const { employee, leader, accountant, cashier } = await staffedCompany(url);
  const approved = await approveAll(await submitClaim(employee), [leader, accountant]);
  expect(await cashier.payDocument(on(approved))).toMatchObject({ status: 'paid' });
  await stop();
});
