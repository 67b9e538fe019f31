import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import {
  approveAll,
  digitalPrint,
  INVOICE,
  on,
  pdfOf,
  signIn,
  signUp,
  staffedCompany,
  submitClaim,
} from '@defray/server/testing';
import { expect, test } from '@playwright/test';
import { CLI, ISOLATED, launch, scratchFolder, type Environment } from '../dev/servers';
import { defray } from './support/command';

async function expectCause(settings: Environment, cause: string) {
  const { status, stdout, stderr } = await defray(['serve'], settings);
  expect((stdout + stderr).trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  expect(status).toBe(1);
}

test('a bad setting gets a one-line cause', async () => {
  await expectCause({ PORT: 'eighty' }, 'PORT is not valid');
  await expectCause({ DATABASE_URL: 'expenses.db' }, 'DATABASE_URL is not valid');
});

test('a port or a data folder in use gets a one-line cause', async () => {
  const DEFRAY_DATA_DIR = scratchFolder();
  const { url, stop } = await launch({ DEFRAY_DATA_DIR });
  const { port } = new URL(url);

  await expectCause({ PORT: port }, `Port ${port} is in use`);
  await expectCause({ DEFRAY_DATA_DIR }, `The data folder ${DEFRAY_DATA_DIR} is in use`);

  expect((await fetch(`${url}/health`)).ok).toBe(true);
  await stop();
});

test('defray reset-password gives a new password while the server runs, and names an unknown address', async () => {
  const DEFRAY_DATA_DIR = scratchFolder();
  const { url, stop } = await launch({ DEFRAY_DATA_DIR });
  const person = await signUp(url, 'Lin Wu');
  const { stdout } = await defray(['reset-password', person.email.toUpperCase()], { DEFRAY_DATA_DIR });
  await expect(person.getAccount()).rejects.toMatchObject({ status: 401 });
  expect((await signIn(url, { email: person.email, password: stdout.trim() })).id).toBe(person.id);
  expect(await defray(['reset-password', 'nobody@example.com'], { DEFRAY_DATA_DIR })).toMatchObject({
    status: 1,
    stderr: 'No account has the email nobody@example.com.\n',
  });
  await stop();
});

test('defray verify passes sound books, and names a receipt that has gone missing', async () => {
  const DEFRAY_DATA_DIR = scratchFolder();
  const { url, stop } = await launch({ DEFRAY_DATA_DIR });
  const { employee, leader, accountant, cashier } = await staffedCompany(url);
  const file = await employee.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('Taxi 100.00') });
  const claim = await submitClaim(employee, {}, { receiptPaths: [file.path] });
  await cashier.payDocument(on(await approveAll(claim, [leader, accountant])));

  expect(await defray(['verify'], { DEFRAY_DATA_DIR })).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^ok +Every journal entry balances$/m),
  });

  await stop();
  rmSync(join(DEFRAY_DATA_DIR, 'files'), { recursive: true });
  expect(await defray(['verify'], { DEFRAY_DATA_DIR })).toMatchObject({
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

test('defray backup refuses a data folder in which Defray has never run', async () => {
  const file = join(scratchFolder(), 'backup.tar.gz');
  expect(await defray(['backup', file], {})).toMatchObject({ status: 1, stderr: expect.stringContaining('never run') });
  expect(existsSync(file)).toBe(false);
});

test('metrics need their token, and logs name a request by its id and route alone', async () => {
  const token = randomUUID();
  const settings = { DEFRAY_DATA_DIR: scratchFolder(), DEFRAY_METRICS_TOKEN: token, DEFRAY_LOG_LEVEL: 'info' };
  const server = spawn(process.execPath, [CLI, 'serve'], { env: { ...process.env, ...ISOLATED, ...settings } });
  const [log, exit] = [text(server.stderr), once(server, 'exit')];
  const url = /http:\S+/.exec(String(await once(server.stdout, 'data')))?.[0] ?? '';
  const person = await signUp(url, 'Ada Moreno');
  const refused = await fetch(`${url}/metrics?token=${token}`);
  const metrics = await fetch(`${url}/metrics`, { headers: { Authorization: `Bearer ${token}` } });
  expect(refused.status).toBe(401);
  expect(await metrics.text()).toContain('seconds_count{method="POST",route="/auth/sign-up",status="201"} 1');
  server.kill();

  expect(await exit).toEqual([0, null]);
  const entries = (await log)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ reqId: refused.headers.get('X-Request-Id'), req: { method: 'GET', url: '/metrics' } }),
  );
  for (const secret of [token, person.password, person.email]) expect(await log).not.toContain(secret);
});
