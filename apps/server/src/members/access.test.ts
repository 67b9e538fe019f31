import { randomUUID } from 'node:crypto';
import { api, fields, ROLES, type Problem, type Route } from '@defray/core';
import { PATH_METADATA } from '@nestjs/common/constants.js';
import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import { describe, expect, test } from 'vitest';
import {
  accountNumber,
  approveAll,
  approvedClaim,
  foundCompany,
  on,
  send,
  signUp,
  staffedCompany,
  submitClaim,
  type Credentials,
} from '../../test';
import { startServer } from '../../test/server';
import { routeOf } from '../platform/http/call';

const server = await startServer();
const staff = await staffedCompany(server.url);
const { admin, employee } = staff;
const { admin: outsider } = await foundCompany(await signUp(server.url, 'Outsider'));

const receipt = await employee.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('receipt') });
const claim = await submitClaim(employee, {}, { receiptPaths: [receipt.path] });
await staff.cashier.payDocument(on(await approveAll(await submitClaim(employee), [staff.leader, staff.accountant])));

/** A real record of the company for each collection, so that an outsider's 404 means "hidden" and not "absent". */
const RECORDS: Record<string, string> = {
  advances: (await employee.saveAdvance()).id,
  'bank-accounts': (await employee.addBankAccount({ body: { number: accountNumber() } })).id,
  claims: claim.id,
  delegations: (await employee.giveDelegation({ body: { delegateId: admin.id } })).id,
  departments: (await admin.createDepartment({ body: { name: 'Sales' } })).id,
  'direct-payments': (
    await admin.recordDirectPayment({
      body: {
        vendor: 'Acme',
        amount: 1,
        typeId: staff.typeNamed('Taxi').id,
        deptId: (await admin.listDepartments()).items[0].id,
      },
    })
  ).id,
  documents: claim.id,
  'expense-types': staff.typeNamed('Taxi').id,
  files: receipt.id,
  grades: (await admin.createGrade({ body: { name: 'Senior' } })).id,
  invitations: (await admin.invite({ body: { emails: ['new@example.com'] } })).items[0].id,
  journal: (await admin.createJournalBatch()).id,
  lines: claim.lines[0].id,
  members: employee.id,
  messages: (await employee.postMessage(on(await submitClaim(employee), { text: 'Hello' }))).id,
  policy: String((await admin.publishPolicy({ body: { body: 'Keep receipts' } })).version),
  'pay-runs': (
    await staff.cashier.createPayRun({ body: { items: [{ id: (await approvedClaim(staff, employee, '5')).id }] } })
  ).id,
  'paying-accounts': (await admin.addPayingAccount({ body: { number: accountNumber() } })).id,
  projects: (await admin.createProject({ body: { name: 'Atlas' } })).id,
  'stand-ins': (await employee.nameStandIn({ body: { standInId: admin.id, endsOn: '2199-01-01' } })).userId,
  subjects: staff.typeNamed('Taxi').subjectId,
  'travel-requests': (await employee.saveTravelRequest()).id,
};

/** Between them, these fit every route that addresses a record. */
const BODIES = [{}, { comment: 'Because' }, { amount: '1' }, { approverId: admin.id }];

async function statusOf(who: Credentials, route: Route, id: string = randomUUID()) {
  const body =
    route.body === fields.bytes
      ? Buffer.from('file')
      : BODIES.find((candidate) => route.body?.safeParse(candidate).success);
  return send(who, { route, path: route.path.replace(/:\w+/g, id), body }).then(
    () => 200,
    (error: Problem) => error.status ?? Promise.reject(error),
  );
}

const routes = Object.entries<Route>(api);
const guarded = routes.filter(([, { access }]) => access !== 'public');
const inCompany = guarded.filter(([, { access }]) => access !== 'user');

test('the handlers are exactly the routes of the table, each with its access rule', () => {
  const handlers = [...server.app.get(ModulesContainer).values()]
    .flatMap(({ controllers }) => [...controllers.values()])
    .flatMap(({ instance }) =>
      new MetadataScanner().getAllMethodNames(Object.getPrototypeOf(instance)).map((name) => instance[name]),
    )
    .filter((handler) => Reflect.hasMetadata(PATH_METADATA, handler));
  const served = handlers.map((handler) => routeOf({ getHandler: () => handler }));
  expect(served).toHaveLength(routes.length);
  expect(new Set(served)).toEqual(new Set(Object.values(api)));
});

test('only signing in and describing the service are public', () => {
  const open = routes.filter(([, { access }]) => access === 'public').map(([, { path }]) => path);
  expect(open.filter((path) => !path.startsWith('/auth/'))).toEqual(['/health', '/openapi.json']);
});

test.each(guarded)('%s needs a token', async (_, route) => {
  expect(await statusOf({ url: server.url, companyId: staff.company.id }, route)).toBe(401);
});

test.each(guarded)('%s lets in exactly the roles that it names', async (_, route) => {
  const people = route === api.leaveCompany ? await staffedCompany(server.url) : staff;
  for (const role of ROLES) {
    const status = await statusOf(people[role], route);
    const isLetIn = typeof route.access === 'string' || route.access.includes(role);
    expect(status, role).toBeOneOf(isLetIn ? [200, 400, 404, 409, 422] : [403]);
  }
});

test.each(inCompany)('%s hides the company from another company’s admin', async (_, route) => {
  expect(await statusOf({ ...outsider, companyId: staff.company.id }, route)).toBe(404);
});

describe.each(['left', 'was removed'])('an admin who %s, and whose token is still good', async (how) => {
  const former = await staff.hire('Former', { roles: [...ROLES] });
  await (how === 'left' ? former.leaveCompany() : admin.removeMember({ params: { userId: former.id } }));

  test.each(inCompany)('%s no longer knows them', async (_, route) => {
    const id = RECORDS[route.path.split('/')[1]];
    expect(await statusOf(former, route, id)).toBe(404);
    expect(await statusOf({ ...former, companyId: undefined }, route, id)).toBe(404);
  });

  test('lists the company no more', async () => {
    expect((await former.listCompanies()).items).toEqual([]);
  });
});

// A PUT makes a record of the caller's own company under whatever id it is given, so it is tried last and apart.
const addressed = inCompany.filter(([, { params }]) => params);

test.each(addressed.filter(([, { method }]) => method !== 'PUT'))(
  '%s hides its record from another company’s admin',
  async (_, route) => {
    const id = RECORDS[route.path.split('/')[1]];
    expect(id).toBeDefined();
    expect(await statusOf(outsider, route, id)).toBe(404);
  },
);

test('writing under another company’s ids leaves its records alone', async () => {
  const before = await employee.getDocument({ params: claim });
  for (const [, route] of addressed.filter(([, { method }]) => method === 'PUT'))
    await statusOf(outsider, route, RECORDS[route.path.split('/')[1]]);
  expect(await employee.getDocument({ params: claim })).toEqual(before);
  expect(String(await employee.downloadFile({ params: receipt }))).toBe('receipt');
});
