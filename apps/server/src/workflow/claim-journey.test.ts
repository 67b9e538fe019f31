import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import {
  approveAll,
  draftClaim,
  foundCompany,
  on,
  recordExpense,
  signUp,
  staffedCompany,
  submitClaim,
} from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { admin, leader, accountant, cashier, employee, hire, typeNamed } = await staffedCompany(server.url);
const approvers = [leader, accountant];

const postingsOf = (documentId: string) =>
  server.db.rows(sql`
    SELECT subject_code, amount FROM postings JOIN journal_entries e ON e.id = entry_id
    WHERE document_id = ${documentId} ORDER BY position`);

const outcomes = async (calls: Promise<unknown>[]) =>
  (await Promise.allSettled(calls)).map(({ status }) => status).sort();

test('a claim goes from its expenses to a balanced ledger entry', async () => {
  const lines = [
    await recordExpense(employee, { amount: '130.84', typeId: typeNamed('Hotel').id }),
    await recordExpense(employee, { amount: 9.16, typeId: typeNamed('Taxi').id }),
    await recordExpense(employee, { amount: '-20', typeId: typeNamed('Hotel').id }),
  ];
  const draft = await draftClaim(employee, { lineIds: lines.map(({ id }) => id) });
  expect(draft).toMatchObject({
    title: 'Hotel · Taxi',
    totalHome: '120.00',
    number: null,
    actions: ['edit', 'delete', 'submit'],
  });

  const submitted = await employee.submitDocument(on(draft));
  expect(submitted).toMatchObject({
    status: 'in_approval',
    waitingOn: [leader.id],
    actions: ['withdraw', 'supplement', 'switch_account'],
  });
  expect(submitted.number).toMatch(/^CL-\d{4}-0001$/);
  expect(await leader.getHome()).toMatchObject({ toApprove: 1, toPay: 0 });
  expect((await employee.getHome()).incoming).toEqual({ count: 1, amount: '120.00', offset: '0.00' });

  expect(await leader.approveDocument(on(draft))).toMatchObject({ status: 'in_approval', waitingRole: 'accountant' });
  expect(await accountant.approveDocument(on(draft))).toMatchObject({ status: 'approved', waitingOn: [cashier.id] });
  expect(await cashier.getHome()).toMatchObject({ toPay: 1, toPayAmount: '120.00' });

  const paid = await cashier.payDocument(on(draft, { reference: 'T-1' }));
  expect(paid).toMatchObject({ status: 'paid', payment: { amount: '120.00', method: 'transfer', reference: 'T-1' } });
  expect(paid.timeline.map(({ type }) => type)).toEqual(['submitted', 'approved', 'approved', 'paid']);
  expect(await postingsOf(draft.id)).toEqual([
    { subjectCode: '6130', amount: 11084 },
    { subjectCode: '6120', amount: 916 },
    { subjectCode: '1010', amount: -12000 },
  ]);
  expect((await cashier.listDocuments({ query: { box: 'to_pay' } })).items).toEqual([]);
  expect((await leader.listDocuments({ query: { box: 'history' } })).items).toMatchObject([{ id: draft.id }]);
  await expect(server.db.rows(sql`UPDATE postings SET amount = 0`)).rejects.toThrow('append-only');
});

test('someone alone in a company goes the whole way, and the timeline says so', async () => {
  const { admin: alone } = await foundCompany(await signUp(server.url, 'Solo'));
  const approved = await alone.approveDocument(on(await submitClaim(alone)));
  const { timeline, payment } = await alone.payDocument(on(approved));
  expect(timeline).toMatchObject([{ type: 'submitted' }, { type: 'approved', own: true }, { type: 'paid', own: true }]);
  expect(payment?.method).toBe('cash');
  expect(await postingsOf(approved.id)).toContainEqual({ subjectCode: '1000', amount: -10000 });
});

test('a rejection needs a reason, and resubmitting keeps the number and the earlier round', async () => {
  const claim = await submitClaim(employee);
  await expect(leader.rejectDocument(on(claim, { comment: ' ' }))).rejects.toMatchObject({
    status: 400,
    field: 'comment',
  });
  expect(await leader.rejectDocument(on(claim, { comment: 'No receipt' }))).toMatchObject({
    status: 'draft',
    actions: [],
  });

  const again = await employee.submitDocument(on(claim));
  expect(again).toMatchObject({
    number: claim.number,
    round: 2,
    steps: [{ decision: 'pending' }, { decision: 'pending' }],
  });
  expect(again.timeline).toMatchObject([{ round: 1 }, { type: 'rejected', comment: 'No receipt' }, { round: 2 }]);
});

test('withdrawing is possible only until an approver decides', async () => {
  const claim = await submitClaim(employee);
  expect((await employee.withdrawDocument(on(claim))).status).toBe('draft');
  await employee.submitDocument(on(claim));
  await leader.approveDocument(on(claim));
  await expect(employee.withdrawDocument(on(claim))).rejects.toMatchObject({ status: 409, code: 'step_decided' });
});

test('deleting or discarding a draft frees its expenses', async () => {
  const line = await recordExpense(employee);
  await employee.deleteDocument(on(await draftClaim(employee, { lineIds: [line.id] })));

  const claim = await approveAll(await submitClaim(employee, { lineIds: [line.id] }), approvers);
  await expect(employee.deleteLine(on(line))).rejects.toMatchObject({ code: 'line_locked' });
  await cashier.sendBackDocument(on(claim, { comment: 'Wrong account' }));
  await expect(employee.deleteDocument(on(claim))).rejects.toMatchObject({ code: 'once_submitted' });
  expect((await employee.discardDocument(on(claim))).status).toBe('closed');
  expect(await employee.getLine(on(line))).toMatchObject({ claimId: null, subjectId: null });
});

test.each([
  ['lines_required', { lineIds: [] }, {}],
  ['type_required', {}, { typeId: null }],
  ['amount_required', {}, { amount: 0 }],
  ['total_not_positive', {}, { amount: -5 }],
  ['rate_pending', {}, { currency: 'THB' }],
])('an incomplete draft saves, and submitting it is refused with %s', async (code, fields, line) => {
  const draft = await draftClaim(employee, fields, line);
  await expect(employee.submitDocument(on(draft))).rejects.toMatchObject({ status: 422, code });
  expect(await employee.getDocument(on(draft))).toEqual(draft);
});

test('a transfer needs an account', async () => {
  await expect(submitClaim(leader, { payMethod: 'transfer' })).rejects.toMatchObject({
    code: 'payee_account_required',
  });
});

describe('versions', () => {
  test('an action on what has since changed is refused', async () => {
    const draft = await draftClaim(employee);
    await employee.saveLine(on(draft.lines[0], { amount: '9000', typeId: typeNamed('Taxi').id }));
    await expect(employee.submitDocument(on(draft, { version: draft.version }))).rejects.toMatchObject({
      status: 409,
      code: 'stale_version',
    });
  });

  test('a draft save is stale only against another draft save', async () => {
    const draft = await draftClaim(employee);
    await employee.saveLine(on(draft.lines[0], { amount: '45' }));
    const edit = on(draft, { title: 'Fair', version: draft.version });
    expect(await employee.updateClaim(edit)).toMatchObject({ title: 'Fair', totalHome: '45.00' });
    await expect(employee.updateClaim(edit)).rejects.toMatchObject({ code: 'stale_version' });
  });
});

describe('races', () => {
  test('two racing approvals take effect once', async () => {
    const second = await hire('Second accountant', { roles: ['accountant'] });
    const claim = await leader.approveDocument(on(await submitClaim(employee)));
    expect(await outcomes([accountant, second].map((person) => person.approveDocument(on(claim))))).toEqual([
      'fulfilled',
      'rejected',
    ]);
    expect((await employee.getDocument(on(claim))).timeline).toHaveLength(3);
  });

  test('two racing payments take effect once', async () => {
    const second = await hire('Second cashier', { roles: ['cashier'] });
    const claim = await approveAll(await submitClaim(employee), approvers);
    expect(await outcomes([cashier, second].map((person) => person.payDocument(on(claim))))).toEqual([
      'fulfilled',
      'rejected',
    ]);
    expect(await postingsOf(claim.id)).toHaveLength(2);
  });

  test('an expense goes on only one of two racing claims', async () => {
    const lineIds = [(await recordExpense(employee)).id];
    expect(await outcomes([1, 2].map(() => draftClaim(employee, { lineIds })))).toEqual(['fulfilled', 'rejected']);
  });

  test('claims submitted while their approver is removed are never stranded', async () => {
    const boss = await hire('Leaving boss');
    const report = await hire('Report', { leaderUserId: boss.id });
    const drafts = await Promise.all([1, 2, 3, 4, 5, 6].map(() => draftClaim(report)));
    await Promise.all([
      ...drafts.map((draft) => report.submitDocument(on(draft))),
      admin.removeMember({ params: { userId: boss.id } }),
    ]);
    const { items } = await report.listDocuments();
    expect(items.map(({ waitingOn }) => waitingOn)).toEqual(drafts.map(() => [leader.id]));
    expect(new Set(items.map(({ number }) => number)).size).toBe(6);
  });
});

describe('idempotency keys', () => {
  const withKey = () => ({ headers: { 'Idempotency-Key': randomUUID() } });

  test('a payment sent again is made once and answered again', async () => {
    const claim = await approveAll(await submitClaim(employee), approvers);
    const key = withKey();
    const replies = await Promise.all(
      [1, 2, 3].map(() => cashier.payDocument(on(claim, { version: claim.version }), key)),
    );
    expect(replies.map(({ status }) => status)).toEqual(['paid', 'paid', 'paid']);
    expect(await postingsOf(claim.id)).toHaveLength(2);
  });

  test('a repeat gives the first record as it is now, and the key serves no other request', async () => {
    const key = withKey();
    const first = await employee.saveClaim({ body: { title: 'One' } }, key);
    await employee.updateClaim(on(first, { title: 'Renamed' }));
    expect(await employee.saveClaim({ body: { title: 'One' } }, key)).toMatchObject({ id: first.id, title: 'Renamed' });
    await expect(employee.saveClaim({ body: { title: 'Two' } }, key)).rejects.toMatchObject({
      code: 'idempotency_key_reused',
    });
    expect((await employee.listDocuments({ query: { search: 'Two' } })).items).toEqual([]);
  });

  test('a refusal is not remembered', async () => {
    const key = withKey();
    const draft = await draftClaim(employee, { lineIds: [] });
    await expect(employee.submitDocument(on(draft), key)).rejects.toMatchObject({ code: 'lines_required' });
    await employee.updateClaim(on(draft, { lineIds: [(await recordExpense(employee)).id] }));
    expect((await employee.submitDocument(on(draft), key)).status).toBe('in_approval');
  });
});
