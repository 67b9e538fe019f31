import { randomUUID } from 'node:crypto';
import { anonymous, approveAll, on, staffedCompany, submitClaim } from '@defray/server/testing';
import { afterAll, afterEach, expect, test } from 'vitest';
import { setFaults } from './faults';
import { startStandIn } from './stand-in';

const { url, stop } = await startStandIn({ DEFRAY_FAULTS: 'getRate=fail, listProjects=403' });
const { employee, leader, accountant, cashier } = await staffedCompany(url);
const refusedBySetting = await employee.listProjects().catch((error: unknown) => error);
afterEach(() => setFaults(url));
afterAll(stop);

test('a setting switches a fault on from the start', () => {
  expect(refusedBySetting).toMatchObject({ status: 403 });
});

test.each([
  ['fail', 500],
  ['401', 401],
  ['403', 403],
  ['409', 409],
] as const)('%s is answered as often as it was asked for', async (kind, status) => {
  await setFaults(url, `getHome=${kind}*2`);
  await expect(employee.getHome()).rejects.toMatchObject({ status });
  await expect(employee.listProjects()).resolves.toMatchObject({ items: [] });
  await expect(employee.getHome()).rejects.toMatchObject({ status });
  await expect(employee.getHome()).resolves.toMatchObject({ toPay: 0 });
});

test('a fault on every route leaves signing in alone', async () => {
  await setFaults(url, '*=401');
  await expect(employee.listMembers()).rejects.toMatchObject({ status: 401 });
  const { email, password } = employee;
  await expect(anonymous(url).signIn({ body: { email, password } })).resolves.toMatchObject({ user: { email } });
});

test('a delay holds its call while others are answered', async () => {
  await setFaults(url, 'listDelegations=delay:3600000, getHome=delay:200');
  const held = employee.listDelegations().catch(() => 'cut off');
  expect(await Promise.race([held, employee.getHome()])).toMatchObject({ toPay: 0 });
});

test('a dropped reply hides a payment that was made, and a retry pays nothing more', async () => {
  const claim = await approveAll(await submitClaim(employee), [leader, accountant]);
  const headers = { 'Idempotency-Key': randomUUID() };
  await setFaults(url, 'payDocument=drop*1');

  await expect(cashier.payDocument(on(claim), { headers })).rejects.toThrow('terminated');
  const paid = await cashier.getDocument(on(claim));
  expect(paid.status).toBe('paid');
  expect(await cashier.payDocument(on(claim), { headers })).toEqual(paid);
});

test.each(['getHome', 'getHouse=fail', 'getHome=418'])('%s is refused by name', async (text) => {
  await expect(setFaults(url, text)).rejects.toThrow(`${text} is not a fault`);
});
