import { randomUUID } from 'node:crypto';
import { api, fields, type Route } from '@defray/core';
import { mapValues, pick } from 'es-toolkit';
import sharp from 'sharp';
import sql, { join, raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { accountNumber, approveAll, approvedTrip, draftClaim, draftTrip, foundCompany, on } from '../../test';
import { recordExpense, signUp, submitAdvance, submitClaim } from '../../test';
import { idFieldsOf, smallest } from '../../test/id-fields';
import { startServer } from '../../test/server';

const server = await startServer();
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .png()
  .toBuffer();

/** A company whose admin files, approves and pays everything, and a way to come by each kind of record in it. */
async function furnish(name: string) {
  const { company, admin, hire, typeNamed } = await foundCompany(await signUp(server.url, name), { name });
  const colleague = await hire(name, { roles: ['leader'] });
  await admin.saveFlow({ params: { docType: 'claim' }, body: { steps: [{ role: 'admin' }] } });
  const named = () => ({ name: `${name} ${randomUUID()}` });
  const approved = async (submitted) => approveAll(await submitted, [admin, colleague]);
  const subject = () => admin.createSubject({ body: { ...named(), code: accountNumber() } });
  const approvedClaim = () => approved(submitClaim(admin, { title: name }));
  const trip = await approvedTrip(admin, [colleague], { purpose: name });
  await admin.saveFlow({ params: { docType: 'travel_request' }, body: { mode: 'flexible' } });

  // By a field's path, or for a path's first parameter by the route's path. The first that matches counts.
  const records: [RegExp, () => unknown][] = [
    [/^\/documents\/:id\/submit/, () => draftTrip(admin)],
    [/^\/documents\/:id\/pay|items\.id$/, approvedClaim],
    [/^\/documents/, () => submitClaim(admin, { chargeToId: colleague.id })],
    [/^\/advances\/:id\/|advanceId$/, async () => admin.payDocument(on(await approved(submitAdvance(admin, '900'))))],
    [/^\/advances|saveAdvance body.id$/, () => admin.saveAdvance({ body: { reason: name } })],
    [/^\/claims|saveClaim body.id$/, () => draftClaim(admin, { title: name })],
    [/^\/travel-requests|saveTravelRequest body.id$/, () => draftTrip(admin, { purpose: name })],
    [/^\/pay-runs/, async () => admin.createPayRun({ body: { items: [{ id: (await approvedClaim()).id }] } })],
    [/^\/direct-payments/, () => admin.recordDirectPayment({ body: { vendor: name, amount: 1, typeId: taxi.id } })],
    [/^\/paying-accounts|payingAccountId$/, () => admin.addPayingAccount({ body: { number: accountNumber() } })],
    [/^\/subjects|subjectId$|subject(\.| body\.)parentId$/i, subject],
    [
      /^\/expense-types|typeId$|swapWith$|orderExpenseTypes/,
      async () => admin.createExpenseType({ body: { ...named(), subjectId: (await subject()).id } }),
    ],
    [/^\/departments|(dept|department|parent)Ids?$/, () => admin.createDepartment({ body: named() })],
    [/^\/grades|gradeId$|gradeLimits$/, () => admin.createGrade({ body: named() })],
    [/^\/lines|lineIds?$|lines\.id$/, () => recordExpense(admin, { merchant: name })],
    [/^\/flows/, () => ({ id: 'advance' })],
    [/^\/projects|projectId$/, () => admin.createProject({ body: { ...named(), budget: 1 } })],
    [/travelRequestId$/, () => trip],
    [/accountId$/, () => admin.addBankAccount({ body: { number: accountNumber() } })],
    [/Paths?$/, () => admin.uploadFile({ params: { id: randomUUID() }, body: photo })],
    [/refusedIds$/, approvedClaim],
    [/entryId$/, async () => repaymentOf(await recordFor('advanceId'))],
    [/Message body.id$|Image query.id$/, async () => admin.postMessage(on(await approvedClaim(), { text: name }))],
    [/\.id$/, () => ({ id: randomUUID() })],
    // Any other id is taken for a person's. If it is none, the route refuses it and the test asks for a row here.
    [/./, () => colleague],
  ];
  const taxi = typeNamed('Taxi');
  const recordFor = async (place: string) => records.find(([pattern]) => pattern.test(place))[1]();
  const repaymentOf = async (advance) => (await admin.recordRepayment(on(advance, { amount: 1 }))).statement.at(-1);
  return { company, admin, colleague, hire, taxi, recordFor, repaymentOf };
}

const ours = await furnish('Ours');
const theirs = await furnish('Secret');
const third = await ours.hire('Third');

const tables = await server.db.rows<{ name: string }>(sql`
  SELECT table_name AS name FROM information_schema.columns
  WHERE table_schema = current_schema() AND column_name = 'company_id' AND table_name <> 'files' ORDER BY 1`);

async function rowsOf({ company }: typeof ours, holding = '') {
  await server.deliverEvents();
  const each = tables.map(
    ({ name }) => sql`SELECT t::text AS row FROM ${raw(name)} t WHERE company_id = ${company.id}`,
  );
  return server.db.rows(
    sql`SELECT row FROM (${join(each, ' UNION ALL ')}) t WHERE strpos(row, ${holding}) > 0 ORDER BY 1`,
  );
}

/** Of our own company, and where the field names a part of the record in the path, one of that. */
async function ownIdFor(place: string, record) {
  if (/lineId$|lines\.id$/.test(place)) return record.lines[0].id;
  if (/refusedIds$/.test(place)) return record.items[0].id;
  if (/entryId$/.test(place)) return (await ours.repaymentOf(record)).id;
  if (/leaderUserId$|Delegation body.ownerId$|StandIn body.userId$/.test(place)) return third.id;
  return (await ours.recordFor(place)).id;
}

/** What a request needs beyond its schema, for the id in it to be looked at. */
const EXTRAS = {
  saveLine: (body) => ({ amount: 1, ...body }),
  lowerLine: (body) => ({ amount: 1, ...body }),
  postMessage: (body) => ({ text: 'Hello', confidential: 'readerIds' in body, ...body }),
  createExpenseType: async (body) => withLimits({ subjectId: await freeSubjectFor(body), ...body }),
  updateExpenseType: async (body) => withLimits({ subjectId: await subjectOfType(body.swapWith), ...body }),
};
const freeSubjectFor = async (body) => (body.subject ? undefined : (await ours.recordFor('subjectId')).id);
const subjectOfType = async (typeId) =>
  typeId && ((await ours.admin.listExpenseTypes()).items.find(({ id }) => id === typeId) ?? ours.taxi).subjectId;
const withLimits = (body) =>
  mapValues(body, (value, key) => (/Limits$/.test(key) ? mapValues(value, () => ({ perItemLimit: 1 })) : value));

const PARTS = ['params', 'query', 'body'] as const;
const firstParamOf = ({ path }: Route) => /:(\w+)/.exec(path)?.[1];

// The first parameter of each path is tried in access.test.ts.
const places = Object.entries<Route>(api).flatMap(([name, route]) =>
  PARTS.flatMap((part) => (route[part] ? idFieldsOf(route[part], part).map((field) => ({ ...field, part })) : []))
    .filter(({ path }) => path !== `params.${firstParamOf(route)}`)
    .map((field) => [`${name} ${field.path}`, { ...field, name, route }] as const),
);

test('ids are found however a contract holds them', () => {
  expect(places.map(([place]) => place)).toEqual(
    expect.arrayContaining([
      'createPayRun body.items.offsets.advanceId',
      'lowerLine params.lineId',
      'postConfidentialImage query.readerIds',
      'saveClaim body.allocations.projectId',
      'saveClaim body.payeeAccount.accountId',
      'saveLine body.receiptPaths',
      'updateExpenseType body.personLimits',
    ]),
  );
});

test.each(places)('%s treats another company’s id as one that does not exist', async (place, field) => {
  const { name, route, part, fill } = field;

  async function call(idFor: (record) => string | Promise<string>) {
    const record = route.params && (await ours.recordFor(route.path));
    // The request's other ids are marked first, and then filled with records of our own.
    const marked = (path: string) => `<${name} ${path}>`;
    const request = mapValues(pick(route, PARTS), (schema, key) => smallest(schema, key, marked));
    request[part] = fill(await idFor(record), marked);
    if (record) request.params[firstParamOf(route)] = record.id;
    let text = JSON.stringify(request);
    for (const [mark, other] of text.matchAll(/<(.+?)>/g)) text = text.replace(mark, await ownIdFor(other, record));
    const { body, ...rest } = JSON.parse(text);
    const sent = route.body === fields.bytes ? photo : await (EXTRAS[name]?.(body) ?? body);
    return ours.admin[name]({ ...rest, body: sent }).then(
      (reply) => ({ code: 'accepted', reply: Buffer.isBuffer(reply) ? String(reply) : reply }),
      (error) => (error.code ? { code: error.code, reply: error.detail } : Promise.reject(error)),
    );
  }

  const { id: foreignId } = await theirs.recordFor(place);
  const [before, held] = [await rowsOf(theirs), await rowsOf(ours, foreignId)];
  const { code, reply } = await call(() => foreignId);

  expect(code, reply).not.toBeOneOf(['internal', 'malformed']);
  expect(JSON.stringify([reply])).not.toContain('Secret');
  expect(await rowsOf(theirs)).toEqual(before);
  // A field named `id` is of the caller's making, and belongs to their company whatever it is.
  if (!place.endsWith('.id')) expect(await rowsOf(ours, foreignId)).toEqual(held);
  expect((await call(() => randomUUID())).code).toBe(code);
  if (code !== 'accepted') {
    const control = await call((record) => ownIdFor(place, record));
    expect(control.code, `Our own id is refused too, so this proves nothing: ${reply}`).not.toBe(code);
  }
});
