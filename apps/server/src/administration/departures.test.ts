import { hash, randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import {
  accountNumber,
  approveAll,
  approvedAdvance,
  approvedClaim,
  draftClaim,
  foundCompany,
  offsetting,
  on,
  paidAdvance,
  recordExpense,
  signIn,
  signUp,
  staffedCompany,
  submitAdvance,
  submitClaim,
  type Person,
} from '../../test';
import { startServer } from '../../test/server';
import { HOUR_MS } from '../platform/clock';
import { BlobStore } from '../platform/files/blob-store';
import { Jobs } from '../platform/jobs/jobs';
import { tablesOf } from './company-tables';

const server = await startServer();
const staff = await staffedCompany(server.url);
const { company, admin, leader, accountant, cashier } = staff;
const inviteCode = String(company.inviteCode);

async function hire(name: string, leaderUserId = leader.id) {
  const person = await staff.hire(name, { leaderUserId });
  await person.addBankAccount({ body: { number: accountNumber() } });
  return person;
}

const remove = ({ id }: Person, by = admin) => by.removeMember({ params: { userId: id } });
const read = (document: { id: string }) => admin.getDocument(on(document));
const upload = (person: Person, text: string) =>
  person.uploadFile({ params: { id: randomUUID() }, query: { name: '../receipt.txt' }, body: Buffer.from(text) });

describe('removal', () => {
  test('C7: the step of a removed leader moves to another leader', async () => {
    const b = await staff.hire('B', { roles: ['leader'] });
    const claim = await submitClaim(await hire('A', b.id), {}, { amount: '400' });
    expect(claim.waitingOn).toEqual([b.id]);
    await remove(b);
    expect(await read(claim)).toMatchObject({ status: 'in_approval', waitingOn: [leader.id] });
    expect((await leader.approveDocument(on(claim))).waitingOn).toEqual([accountant.id]);
  });

  test('C20: a leaver’s token is refused, and the timeline still names them', async () => {
    const b = await staff.hire('Bea Former', { roles: ['leader'] });
    const claim = await submitClaim(await hire('A', b.id), {}, { amount: '300' });
    await b.approveDocument(on(claim));
    await b.leaveCompany();
    await expect(b.getDocument(on(claim))).rejects.toMatchObject({ status: 404 });
    await expect(b.rejectDocument(on(claim, { comment: 'No' }))).rejects.toMatchObject({ status: 404 });
    expect((await read(claim)).timeline).toContainEqual(expect.objectContaining({ type: 'approved', actorId: b.id }));
    expect((await admin.listMembers()).items).toContainEqual(
      expect.objectContaining({ userId: b.id, displayName: 'Bea Former', status: 'left' }),
    );
    await server.deliverEvents();
    expect((await admin.listNotifications()).items[0]).toMatchObject({ kind: 'member_left', actorId: b.id });
  });

  test('debts and approved claims stay, unpaid advances are cancelled, and only an admin lets them back', async () => {
    const person = await hire('Removed');
    const owed = await paidAdvance(staff, person, '500');
    const unpaid = [await approvedAdvance(staff, person, '60'), await submitAdvance(person, '70')];
    const inRun = await approvedAdvance(staff, person, '80');
    const run = await cashier.createPayRun({ body: { items: [{ id: inRun.id }] } });
    const claim = await approvedClaim(staff, person, '90');
    await remove(person);

    for (const advance of unpaid) expect((await read(advance)).status).toBe('closed');
    expect((await read(inRun)).status).toBe('approved');
    await cashier.cancelPayRun(on(run));
    await server.deliverEvents();
    expect((await read(inRun)).status).toBe('closed');
    await cashier.payDocument(on(claim, offsetting(owed, '90')));
    expect((await cashier.listAdvances({ query: { applicantId: person.id } })).total).toBe('410.00');

    await expect(person.joinCompany({ body: { inviteCode } })).rejects.toMatchObject({ code: 'removed_from_company' });
    await expect(admin.invite({ body: { emails: [person.email] } })).rejects.toMatchObject({ code: 'member_removed' });
    await admin.updateMember({ params: { userId: person.id }, body: { status: 'active' } });
    expect((await person.getDocument(on(claim))).status).toBe('paid');
  });
});

describe('leaving', () => {
  test('C27: 800 is outstanding, an unpaid advance cannot be offset, and leaving is blocked', async () => {
    const a = await hire('A');
    const paid = [await paidAdvance(staff, a, '1000'), await paidAdvance(staff, a, '1000')];
    const repay = (index: number, amount: string) =>
      cashier.recordRepayment(on(paid[index], { amount, method: 'cash' }));
    await repay(0, '500');
    await repay(1, '700');
    const third = await approvedAdvance(staff, a, '1000');

    expect((await cashier.listAdvances({ query: { applicantId: a.id } })).total).toBe('800.00');
    const claim = await approvedClaim(staff, a, '100');
    await expect(cashier.payDocument(on(claim, offsetting(third, '100')))).rejects.toMatchObject({ status: 422 });
    await expect(a.leaveCompany()).rejects.toMatchObject({ status: 422, code: 'leave_advance_owed' });
    expect(await a.getDeparture()).toMatchObject({
      owed: [{ amount: '500.00' }, { amount: '300.00' }],
      unpaid: [{ id: third.id }],
      inApproval: [],
    });

    await repay(0, '500');
    await repay(1, '300');
    await a.leaveCompany();
    expect([(await read(third)).status, (await read(claim)).status]).toEqual(['closed', 'approved']);
  });

  test('a document in approval blocks it, and so does being the last admin', async () => {
    const person = await hire('Waiting');
    const claim = await submitClaim(person);
    await expect(person.leaveCompany()).rejects.toMatchObject({ code: 'leave_in_approval' });
    await person.withdrawDocument(on(claim));
    await person.leaveCompany();
    await expect(admin.leaveCompany()).rejects.toMatchObject({ code: 'last_admin' });
  });

  test('a leaver who comes back with the code is a plain employee, and nobody’s leader or delegate', async () => {
    const boss = await staff.hire('Boss', { roles: ['leader', 'admin'] });
    const report = await hire('Report', boss.id);
    await report.giveDelegation({ body: { delegateId: boss.id } });
    await boss.leaveCompany();
    expect((await boss.joinCompany({ body: { inviteCode } })).roles).toEqual(['employee']);
    expect((await boss.listDelegations()).items).toEqual([]);
    expect((await submitClaim(report)).waitingOn).toEqual([leader.id]);
  });

  test('a leaver who comes back with the code is no longer a stand-in', async () => {
    const boss = await staff.hire('Boss', { roles: ['leader'] });
    const [report, standIn] = [await hire('Report', boss.id), await hire('Stand-in')];
    await boss.nameStandIn({ body: { standInId: standIn.id, endsOn: '2199-01-01' } });
    await standIn.leaveCompany();
    await standIn.joinCompany({ body: { inviteCode } });
    expect((await submitClaim(report)).waitingOn).toEqual([boss.id]);
  });

  test('the delegate of a removed member can leave', async () => {
    const [owner, delegate] = [await hire('Owner'), await hire('Delegate')];
    await owner.giveDelegation({ body: { delegateId: delegate.id } });
    await remove(owner);
    await delegate.leaveCompany();
    expect((await delegate.listCompanies()).items).toEqual([]);
  });

  test('a leaver is no longer the stand-in of a removed member who is let back in', async () => {
    const [boss, standIn] = [await hire('Boss'), await hire('Stand-in')];
    await boss.nameStandIn({ body: { standInId: standIn.id, endsOn: '2199-01-01' } });
    await remove(boss);
    await standIn.leaveCompany();
    await standIn.joinCompany({ body: { inviteCode } });
    await admin.updateMember({ params: { userId: boss.id }, body: { status: 'active' } });
    expect((await standIn.listStandIns()).items).toEqual([]);
  });

  test('deleting an account keeps the company’s records whole, and frees the address', async () => {
    const person = await hire('Gone Away');
    const body = { currentPassword: person.password };
    const waiting = await submitClaim(person);
    await expect(person.deleteAccount({ body })).rejects.toMatchObject({ code: 'company_holds_account' });
    const claim = await approveAll(waiting, [leader, accountant]);
    await expect(person.deleteAccount({ body: { currentPassword: 'x' } })).rejects.toMatchObject({
      code: 'password_wrong',
    });
    await person.deleteAccount({ body });

    await expect(person.getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(signIn(server.url, person)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect((await cashier.payDocument(on(claim))).status).toBe('paid');
    expect((await admin.listMembers()).items).toContainEqual(
      expect.objectContaining({ userId: person.id, displayName: 'Gone Away', email: '' }),
    );
    await expect(
      admin.updateMember({ params: { userId: person.id }, body: { status: 'active' } }),
    ).rejects.toMatchObject({ code: 'account_deleted' });
    expect((await (await signUp(server.url, 'New', person)).listCompanies()).items).toEqual([]);
  });
});

describe('a member whom the flow names, and who leaves and comes back with the code', () => {
  async function createCompanyWithNamedApprover({ hasLeader }: { hasLeader: boolean }) {
    const office = await staffedCompany(server.url);
    const approver = await office.hire('Named', { leaderUserId: hasLeader ? office.cashier.id : null });
    const steps = [{ userId: approver.id, above: '50' }];
    await office.admin.saveFlow({ params: { docType: 'claim' }, body: { steps } });
    async function leaveAndRejoin() {
      await approver.leaveCompany();
      await office.admit(approver);
    }
    return { ...office, leaveAndRejoin };
  }

  test('gets no new claim', async () => {
    const office = await createCompanyWithNamedApprover({ hasLeader: false });
    await office.leaveAndRejoin();
    expect((await submitClaim(office.employee)).waitingOn).toEqual([office.leader.id]);
  });

  test('does not get back a claim that was waiting', async () => {
    const office = await createCompanyWithNamedApprover({ hasLeader: false });
    const claim = await submitClaim(office.employee);
    await office.leaveAndRejoin();
    expect((await office.employee.getDocument(on(claim))).waitingOn).toEqual([office.leader.id]);
  });

  test('is replaced in the flow by their leader, above the same amount', async () => {
    const office = await createCompanyWithNamedApprover({ hasLeader: true });
    await office.leaveAndRejoin();
    const [claimFlow] = (await office.admin.listFlows()).items;
    expect(claimFlow.steps).toEqual([{ by: 'member', userId: office.cashier.id, order: 1, above: '50.00' }]);
  });
});

describe('a whole company', async () => {
  const trial = await staffedCompany(server.url, { name: 'Trial Co' });
  const number = accountNumber();
  await trial.employee.addBankAccount({ body: { number } });
  await trial.admin.publishPolicy({ body: { body: 'Keep receipts' } });
  const [invitation] = (await trial.admin.invite({ body: { emails: ['new@example.com'] } })).items;
  const [shared, own] = [await upload(trial.employee, 'shared bytes'), await upload(trial.employee, 'private bytes')];
  await recordExpense(trial.employee, { merchant: 'Unfiled shop', receiptPaths: [own.path] });
  await draftClaim(trial.employee, { title: 'Private draft' }, { merchant: 'Drafted shop' });
  const claim = await submitClaim(trial.employee, {}, { amount: '12.34', receiptPaths: [shared.path] });
  await trial.employee.postMessage(on(claim, { text: 'Between us', confidential: true }));
  await trial.employee.postMessage(on(claim, { text: 'In the open' }));
  await approveAll(claim, [trial.leader, trial.accountant]);
  await trial.cashier.payDocument(on(claim, offsetting(await paidAdvance(trial, trial.employee, '5'), '5')));
  await trial.cashier.createPayRun({ body: { items: [{ id: (await approvedClaim(trial, trial.employee, '7')).id }] } });
  await trial.admin.createJournalBatch();

  test('its export has the records and their files, and no secret or private draft', async () => {
    const zip = unzipSync((await trial.admin.exportCompany()) as Buffer);
    const textOf = (name: string) => Buffer.from(zip[name]).toString();
    const rowsOf = (table: string) =>
      textOf(`tables/${table}.jsonl`)
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    expect(rowsOf('documents')).toContainEqual(expect.objectContaining({ number: claim.number, amount: 1234 }));
    expect(rowsOf('people')).toHaveLength(5);
    expect(rowsOf('bank_accounts')).toContainEqual(expect.objectContaining({ last4: number.slice(-4) }));
    expect(textOf(`files/${shared.id}.txt`)).toBe('shared bytes');

    const everything = Object.keys(zip).map(textOf).join();
    expect(everything).toContain('In the open');
    const sealed = await server.db.rows<{ sealedNumber: string }>(sql`SELECT sealed_number FROM bank_accounts`);
    const secrets = [
      number,
      ...sealed.map(({ sealedNumber }) => sealedNumber),
      trial.company.inviteCode,
      invitation.code,
    ];
    const others = [
      'argon2',
      'Between us',
      'Private draft',
      'Drafted shop',
      'Unfiled shop',
      'private bytes',
      company.id,
    ];
    for (const kept of [...secrets, ...others]) expect(everything).not.toContain(kept);
    expect((await trial.accountant.listAuditEntries()).items[0]).toMatchObject({ type: 'exported' });
  });

  test('only its last member can delete it; every row goes, and every file that nobody else holds', async () => {
    const erase = (name = 'trial co') => trial.admin.deleteCompany({ body: { name } });
    const { admin: neighbour } = await foundCompany(await signUp(server.url, 'Neighbour'));
    await upload(neighbour, 'shared bytes');
    await upload(trial.employee, 'wanted again');
    await expect(erase()).rejects.toMatchObject({ code: 'company_has_members' });
    for (const role of ['employee', 'leader', 'accountant', 'cashier'] as const) await remove(trial[role], trial.admin);
    await expect(erase('Test Co')).rejects.toMatchObject({ code: 'company_name_differs' });
    await server.deliverEvents();
    await erase();

    expect((await trial.admin.listCompanies()).items).toEqual([]);
    for (const { name, rows } of await tablesOf(server.db, trial.company.id))
      expect(await server.db.rows(sql`SELECT * FROM ${rows}`), name).toEqual([]);
    await expect(server.db.rows(sql`DELETE FROM postings`)).rejects.toThrow('append-only');

    await upload(neighbour, 'wanted again');
    server.clock.advance(2 * HOUR_MS);
    await server.app.get(Jobs).runDue();
    const isStored = (text: string) => server.app.get(BlobStore).has(hash('sha256', text));
    expect(await Promise.all(['shared bytes', 'wanted again', 'private bytes'].map(isStored))).toEqual([
      true,
      true,
      false,
    ]);
  });
});
