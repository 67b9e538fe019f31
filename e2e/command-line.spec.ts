import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { approveAll, digitalPrint, INVOICE, on, pdfOf, staffedCompany, submitClaim } from '@defray/server/testing';
import { expect, test } from '@playwright/test';
import { CLI, ISOLATED, launch, scratchFolder, type Environment } from '../dev/servers';

const defray = (command: string, settings: Environment) =>
  spawnSync(process.execPath, [CLI, command], {
    env: { ...process.env, ...ISOLATED, DEFRAY_DATA_DIR: scratchFolder(), ...settings },
    encoding: 'utf8',
    timeout: 120_000,
  });

function expectCause(settings: Environment, cause: string) {
  const { status, stdout, stderr } = defray('serve', settings);
  expect((stdout + stderr).trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  expect(status).toBe(1);
}

test('a bad setting gets a one-line cause', () => {
  expectCause({ PORT: 'eighty' }, 'PORT is not valid');
  expectCause({ DATABASE_URL: 'expenses.db' }, 'DATABASE_URL is not valid');
});

test('a port or a data folder in use gets a one-line cause', async () => {
  const DEFRAY_DATA_DIR = scratchFolder();
  const { url, stop } = await launch({ DEFRAY_DATA_DIR });
  const { port } = new URL(url);

  expectCause({ PORT: port }, `Port ${port} is in use`);
  expectCause({ DEFRAY_DATA_DIR }, `The data folder ${DEFRAY_DATA_DIR} is in use`);

  expect((await fetch(`${url}/health`)).ok).toBe(true);
  await stop();
});

test('defray verify passes sound books, and names a receipt that has gone missing', async () => {
  const DEFRAY_DATA_DIR = scratchFolder();
  const { url, stop } = await launch({ DEFRAY_DATA_DIR });
  const { employee, leader, accountant, cashier } = await staffedCompany(url);
  const file = await employee.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('Taxi 100.00') });
  const claim = await submitClaim(employee, {}, { receiptPaths: [file.path] });
  await cashier.payDocument(on(await approveAll(claim, [leader, accountant])));
  await stop();

  expect(defray('verify', { DEFRAY_DATA_DIR })).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^ok +Every journal entry balances$/m),
  });

  rmSync(join(DEFRAY_DATA_DIR, 'files'), { recursive: true });
  expect(defray('verify', { DEFRAY_DATA_DIR })).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(`BROKEN  Every stored file exists (1): ${file.id}`),
  });
});

test('defray read prints a line for each file, and goes on past one that is damaged', () => {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'torn.pdf'), '%PDF-1.4 cut short');
  writeFileSync(join(cwd, 'hotel.pdf'), pdfOf([digitalPrint(INVOICE)]));
  const { status, stdout } = spawnSync(process.execPath, [resolve(CLI), 'read', 'torn.pdf', 'hotel.pdf'], {
    cwd,
    encoding: 'utf8',
  });
  const { number: invoiceNo, date, total, tax, seller } = INVOICE;
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { file: 'torn.pdf', error: 'The PDF is damaged' },
    { file: 'hotel.pdf', invoiceNo, date, currency: 'CNY', total, tax, seller },
  ]);
  expect(status).toBe(1);
});
