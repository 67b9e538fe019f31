import sql, { raw } from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  accountNumber,
  approveAll,
  draftClaim,
  on,
  recordExpense,
  staffedCompany,
  submitClaim,
  type Person,
  type Staff,
} from '../../test';
import { startServer } from '../../test/server';
import { DAY_MS } from '../platform/clock';

const server = await startServer();
let staff: Staff;
let a: Person, b: Person, c: Person, d: Person;
let everyone: Person[];

beforeEach(async () => {
  staff = await staffedCompany(server.url);
  [a, b, c, d] = await Promise.all([...'ABCD'].map((name) => staff.hire(name)));
  everyone = [a, b, c, d, staff.leader, staff.accountant, staff.admin];
  await a.addBankAccount({ body: { number: accountNumber('1111') } });
  await b.addBankAccount({ body: { number: accountNumber('2222') } });
});

async function noticesTo(person: Person) {
  await server.deliverEvents();
  return (await person.listNotifications()).items.map(({ kind }) => kind).reverse();
}

describe('the four people', () => {
  test('C8: the payee follows the applicant, never the filer', async () => {
    const claim = await draftClaim(a, { applicantId: b.id }, { amount: 860 });
    expect(claim).toMatchObject({ filedById: a.id, chargeToId: b.id, payeeId: b.id, payeeAccount: '···· 2222' });
  });

  test('only a person who was not set by hand follows a new applicant', async () => {
    const claim = await draftClaim(a, { chargeToId: c.id, payeeAccount: accountNumber('9999') });
    expect(await a.updateClaim(on(claim, { applicantId: b.id }))).toMatchObject({
      chargeToId: c.id,
      payeeId: b.id,
      payeeAccount: '···· 2222',
    });
  });

  test('the filer’s own expenses block submitting until they move to the applicant', async () => {
    const claim = await a.updateClaim(on(await draftClaim(a), { applicantId: b.id }));
    const [{ id, amount, typeId }] = claim.lines;
    await expect(a.submitDocument(on(claim))).rejects.toMatchObject({
      code: 'line_of_another',
      params: { lineId: id },
    });
    await a.saveLine(on({ id }, { amount, typeId, ownerId: b.id }));
    expect((await a.submitDocument(on(claim))).status).toBe('in_approval');
  });

  test('a former applicant’s expenses leave the draft, so the new one never sees them', async () => {
    const claim = await draftClaim(a, { applicantId: b.id });
    expect((await a.updateClaim(on(claim, { applicantId: c.id }))).lines).toEqual([]);
    expect((await b.listLines()).items).toHaveLength(1);
  });

  test('C9: all four stay apart in the timeline, the boxes, Home, the notifications and the report', async () => {
    const claim = await submitClaim(a, { applicantId: b.id, chargeToId: c.id, payeeId: d.id }, { amount: 450 });
    expect(claim.timeline).toMatchObject([{ type: 'submitted', actorId: a.id, forId: b.id }]);

    const boxes = ['filed_for_others', 'mine', 'charged_to_me', 'paid_to_me'] as const;
    for (const [index, person] of [a, b, c, d].entries()) {
      for (const box of boxes)
        expect((await person.listDocuments({ query: { box } })).items).toHaveLength(box === boxes[index] ? 1 : 0);
      expect((await person.getHome()).incoming.amount).toBe(person === d ? '450.00' : '0.00');
    }

    const paid = await staff.cashier.payDocument(on(await approveAll(claim, everyone)));
    expect(paid.timeline.at(-1)).toMatchObject({ type: 'paid', forId: d.id });
    expect(await staff.accountant.getSpendingReport({ query: { by: 'person' } })).toEqual({
      rows: [{ id: c.id, name: 'C', amount: '450.00' }],
      total: '450.00',
    });
    expect(await noticesTo(a)).toEqual(['confirmed', 'step_approved', 'approved', 'paid']);
    expect(await noticesTo(b)).toEqual(['confirmation_needed', 'step_approved', 'approved', 'paid']);
    expect(await noticesTo(c)).toEqual(['charged_to_you']);
    expect(await noticesTo(d)).toEqual(['payable_to_you', 'approved', 'you_were_paid']);
    expect(await noticesTo(staff.leader)).toEqual(['approval_needed']);
    expect(await noticesTo(staff.cashier)).toEqual(['payment_needed']);
  });

  test('someone who is three of the four is told once', async () => {
    await submitClaim(a, { applicantId: b.id });
    expect(await noticesTo(b)).toEqual(['filed_in_your_name']);
    expect((await b.getHome()).unreadNotifications).toBe(1);
    await b.readNotifications({ body: { upToId: (await b.listNotifications()).items[0].id } });
    expect((await b.getHome()).unreadNotifications).toBe(0);
  });

  test('a member of another company cannot be named', async () => {
    const { employee: stranger } = await staffedCompany(server.url);
    for (const field of ['applicantId', 'chargeToId', 'payeeId']) {
      await expect(a.saveClaim({ body: { [field]: stranger.id } })).rejects.toMatchObject({
        code: 'member_unknown',
        field,
      });
    }
    await expect(recordExpense(a, { ownerId: stranger.id })).rejects.toMatchObject({ code: 'member_unknown' });
  });

  test('only an accountant names someone who has left, and an admin confirms in their place', async () => {
    const leftBehind = await draftClaim(b);
    await staff.admin.removeMember({ params: { userId: b.id } });
    for (const field of ['applicantId', 'chargeToId', 'payeeId']) {
      await expect(a.saveClaim({ body: { [field]: b.id } })).rejects.toMatchObject({ code: 'member_left', field });
    }
    expect((await staff.accountant.listDocuments({ query: { box: 'filed_for_others' } })).items).toMatchObject([
      { id: leftBehind.id },
    ]);
    await staff.accountant.updateClaim(on(leftBehind, { payeeId: a.id }));
    const claim = await staff.accountant.submitDocument(on(leftBehind));
    expect(claim).toMatchObject({ status: 'submitted', waitingOn: [staff.admin.id] });
    expect(claim.steps.flatMap(({ approverIds }) => approverIds)).not.toContain(staff.accountant.id);
    expect((await staff.admin.confirmDocument(on(claim))).timeline.at(-1)).toMatchObject({
      type: 'confirmed',
      forId: b.id,
    });
  });
});

describe('who approves', () => {
  test('C6: leaders who are filer, applicant or payee are passed over', async () => {
    await staff.admin.removeMember({ params: { userId: staff.leader.id } });
    for (const { id: userId } of [a, b, c, d])
      await staff.admin.updateMember({ params: { userId }, body: { roles: ['leader'] } });
    const claim = await b.confirmDocument(
      on(await submitClaim(a, { applicantId: b.id, payeeId: c.id }, { amount: 200 })),
    );
    for (const involved of [a, b, c])
      await expect(involved.approveDocument(on(claim))).rejects.toMatchObject({ status: 403 });
    expect((await d.approveDocument(on(claim))).waitingRole).toBe('accountant');
  });

  test('C7, C20: a removed approver’s step moves on, and their token stops working', async () => {
    await staff.admin.updateMember({ params: { userId: a.id }, body: { leaderUserId: b.id } });
    const claim = await submitClaim(a);
    expect(claim.waitingOn).toEqual([b.id]);
    await staff.admin.removeMember({ params: { userId: b.id } });
    expect((await a.getDocument(on(claim))).waitingOn).toEqual([staff.leader.id]);
    expect(await noticesTo(staff.leader)).toEqual(['approval_needed']);
    await expect(b.approveDocument(on(claim))).rejects.toMatchObject({ status: 404 });
  });

  test('a cashier’s own claim is paid by an admin', async () => {
    const claim = await approveAll(await submitClaim(staff.cashier), everyone);
    await expect(staff.cashier.payDocument(on(claim))).rejects.toMatchObject({ status: 403 });
    expect((await staff.admin.payDocument(on(claim))).status).toBe('paid');
  });
});

describe('confirmations and objections', () => {
  test('the payee confirms details that someone else typed, in every round, and then keeps them', async () => {
    const number = accountNumber('7777');
    const claim = await submitClaim(a, { payeeId: c.id, payeeAccount: { bank: 'CMB', number } });
    expect(claim).toMatchObject({ status: 'submitted', waitingOn: [c.id], payeeAccount: '···· 7777' });
    expect((await c.listBankAccounts()).items).toEqual([]);
    expect((await c.listDocuments({ query: { box: 'inbox' } })).items).toHaveLength(1);
    await expect(staff.leader.approveDocument(on(claim))).rejects.toMatchObject({ code: 'wrong_status' });

    expect(await c.confirmDocument(on(claim))).toMatchObject({ status: 'in_approval', payeeAccount: number });
    expect((await c.listBankAccounts()).items).toMatchObject([{ holder: 'C', bank: 'CMB', number }]);
    await a.withdrawDocument(on(claim));
    expect((await a.submitDocument(on(claim))).waitingOn).toEqual([c.id]);
  });

  test('everyone asked must confirm, in any order, once the company asks the charge-to person too', async () => {
    await staff.admin.updateCompany({ body: { confirmChargeTo: true } });
    const claim = await submitClaim(a, { applicantId: b.id, chargeToId: c.id, payeeId: a.id });
    expect(await c.confirmDocument(on(claim))).toMatchObject({ status: 'submitted', waitingOn: [b.id] });
    expect((await b.confirmDocument(on(claim))).status).toBe('in_approval');
    expect(await noticesTo(b)).toEqual(['confirmation_needed']);
  });

  test('an objection returns even an approved claim to draft', async () => {
    const claim = await approveAll(await submitClaim(a, { chargeToId: c.id }), everyone);
    await expect(a.objectToDocument(on(claim, { comment: 'Mine' }))).rejects.toMatchObject({ status: 403 });
    expect((await c.objectToDocument(on(claim, { comment: 'Not my deal' }))).status).toBe('draft');
    expect((await staff.cashier.getHome()).toPay).toBe(0);
  });
});

describe('bank accounts', () => {
  test('C10: a submitted claim keeps its account when the saved one changes', async () => {
    const claim = await submitClaim(b, {}, { amount: 640 });
    await b.updateBankAccount(on((await b.listBankAccounts()).items[0], { number: accountNumber('3333') }));
    await approveAll(claim, everyone);
    expect((await staff.cashier.listDocuments({ query: { box: 'to_pay' } })).items).toMatchObject([
      { payeeBank: { last4: '2222' } },
    ]);
    expect((await staff.cashier.payDocument(on(claim))).payeeBank?.last4).toBe('2222');
  });

  test('the cashier sees a mark on an account that is new or shared', async () => {
    const marksOnNextClaim = async () => {
      const claim = await approveAll(await submitClaim(b), everyone);
      const [{ flags }] = (await staff.cashier.listDocuments({ query: { box: 'to_pay' } })).items;
      await staff.cashier.payDocument(on(claim));
      return flags;
    };
    expect(await marksOnNextClaim()).toEqual(['missing_receipt', 'new_account']);
    expect(await marksOnNextClaim()).toEqual(['missing_receipt']);
    await c.addBankAccount({ body: { number: String((await b.listBankAccounts()).items[0].number) } });
    expect(await marksOnNextClaim()).toEqual(['missing_receipt', 'shared_account']);
  });

  test('a pasted IBAN is accepted, a mistyped one is not, and one account is always the default', async () => {
    await expect(a.addBankAccount({ body: { number: 'DE89 3704 0044 0532 0130 01' } })).rejects.toMatchObject({
      code: 'iban_invalid',
    });
    const iban = await a.addBankAccount({ body: { number: ' de89 3704\u00a00044-0532 0130 00', isDefault: true } });
    expect(iban).toMatchObject({ number: 'DE89370400440532013000', isDefault: true });
    await expect(a.addBankAccount({ body: { number: 'DE89370400440532013000' } })).rejects.toMatchObject({
      code: 'account_exists',
    });
    await expect(b.removeBankAccount(on(iban))).rejects.toMatchObject({ status: 404 });
    await expect(draftClaim(b, { payeeAccount: { accountId: iban.id } })).rejects.toMatchObject({
      code: 'account_unknown',
    });
    await a.removeBankAccount(on(iban));
    expect((await a.listBankAccounts()).items).toMatchObject([{ last4: '1111', isDefault: true }]);
  });

  test('no table holds a number in the clear', async () => {
    const number = accountNumber();
    await submitClaim(a, { payeeAccount: number });
    const names = await server.db.rows<{ tablename: string }>(
      sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
    );
    const tables = await Promise.all(names.map(({ tablename }) => server.db.rows(raw(`TABLE ${tablename}`))));
    expect(JSON.stringify(tables)).toContain(a.email);
    expect(JSON.stringify(tables)).not.toContain(number);
  });
});

describe('delegations', () => {
  test('a delegate sees and claims the person’s expenses, until the delegation is ended', async () => {
    const [snapped, other] = [await recordExpense(b), await recordExpense(b)];
    const draft = await draftClaim(b);
    await expect(draftClaim(a, { applicantId: b.id, lineIds: [snapped.id] })).rejects.toMatchObject({
      code: 'line_unknown',
    });

    const delegation = await b.giveDelegation({ body: { delegateId: a.id } });
    expect((await a.listLines()).items).toHaveLength(2);
    expect((await a.getDocument(on(draft))).actions).toEqual(['edit']);
    await expect(a.saveLine(on(other, { amount: 100, ownerId: a.id }))).rejects.toMatchObject({ status: 403 });
    const claim = await submitClaim(a, { applicantId: b.id, payeeId: a.id, lineIds: [snapped.id] });
    await expect(a.confirmDocument(on(claim))).rejects.toMatchObject({ status: 403 });

    await b.endDelegation(on(delegation));
    expect((await a.listLines()).items).toEqual([]);
    await expect(a.getDocument(on(draft))).rejects.toMatchObject({ status: 404 });
  });

  test('an admin may set one, and both people are told', async () => {
    await expect(a.giveDelegation({ body: { ownerId: b.id, delegateId: a.id } })).rejects.toMatchObject({
      status: 403,
    });
    await staff.admin.giveDelegation({ body: { ownerId: b.id, delegateId: a.id } });
    expect(await noticesTo(a)).toEqual(['delegation_received']);
    expect(await noticesTo(b)).toEqual(['delegation_set_for_you']);
    expect((await c.listDelegations()).items).toEqual([]);
  });

  test('a company can leave filing for others to delegates and accountants, and a delegation runs out', async () => {
    await staff.admin.updateCompany({ body: { delegatesOnly: true } });
    await expect(recordExpense(a, { ownerId: b.id })).rejects.toMatchObject({ code: 'delegation_required' });
    const { lines } = await draftClaim(staff.accountant, { applicantId: b.id });

    await b.giveDelegation({ body: { delegateId: a.id, endsOn: lines[0].date } });
    const draft = await draftClaim(a, { applicantId: b.id });
    server.clock.advance(DAY_MS);
    a.session = await a.refresh({ body: a.session });
    await expect(a.submitDocument(on(draft))).rejects.toMatchObject({ code: 'delegation_required' });
  });
});
