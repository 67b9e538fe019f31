import { beforeEach, describe, expect, test } from 'vitest';
import { accountNumber, approvedClaim, draftClaim, on, staffedCompany, submitAdvance, submitClaim } from '../../test';
import type { Person, Staff } from '../../test';
import { startServer } from '../../test/server';
import { MINUTE_MS } from '../platform/clock';
import { Jobs } from '../platform/jobs/jobs';

const server = await startServer();

let staff: Staff;
beforeEach(async () => {
  staff = await staffedCompany(server.url);
});

const expectNotFound = (call: Promise<unknown>) => expect(call).rejects.toMatchObject({ status: 404 });

const nameStandIn = (approver: Person, standIn: Person) =>
  approver.nameStandIn({ body: { standInId: standIn.id, endsOn: '2199-01-01' } });

const endStandIn = (approver: Person) => approver.endStandIn({ params: { userId: approver.id } });

const removeRoles = ({ id }: Person) =>
  staff.admin.updateMember({ params: { userId: id }, body: { roles: ['employee'] } });

async function listNotifications(person: Person) {
  await server.deliverEvents();
  return (await person.listNotifications()).items;
}

describe('an accountant who loses the role', () => {
  let former: Person;
  beforeEach(async () => {
    former = await staff.hire('Mei Chen', { roles: ['accountant'] });
  });

  test('cannot read a claim that the other accountant approved', async () => {
    const claim = await approvedClaim(staff, staff.employee, '100');
    await removeRoles(former);
    await expectNotFound(former.getDocument(on(claim)));
  });

  test('cannot read a claim that was rejected before it reached the accountants', async () => {
    const claim = await submitClaim(staff.employee);
    await staff.leader.rejectDocument(on(claim, { comment: 'Private' }));
    await removeRoles(former);
    await expectNotFound(former.getDocument(on(claim)));
  });

  test('still reads a claim that they approved', async () => {
    const claim = await approvedClaim({ ...staff, accountant: former }, staff.employee, '100');
    await removeRoles(former);
    expect((await former.getDocument(on(claim))).status).toBe('approved');
  });

  test('has their request to approve settled', async () => {
    await staff.leader.approveDocument(on(await submitClaim(staff.employee)));
    await server.deliverEvents();
    await removeRoles(former);
    expect(await listNotifications(former)).toMatchObject([{ kind: 'approval_needed', settled: true, read: true }]);
  });
});

describe('a stand-in', () => {
  let standIn: Person;
  beforeEach(async () => {
    standIn = await staff.hire('Omar Haddad');
    await nameStandIn(staff.leader, standIn);
  });

  test('reads a claim that the leader approved, while the arrangement lasts', async () => {
    const claim = await staff.leader.approveDocument(on(await submitClaim(staff.employee)));
    expect((await standIn.getDocument(on(claim))).id).toBe(claim.id);
  });

  test('cannot read a claim that the leader approved, once the arrangement has ended', async () => {
    const claim = await staff.leader.approveDocument(on(await submitClaim(staff.employee)));
    await endStandIn(staff.leader);
    await expectNotFound(standIn.getDocument(on(claim)));
  });

  test('cannot read a withdrawn claim, once the arrangement has ended', async () => {
    const claim = await staff.employee.withdrawDocument(on(await submitClaim(staff.employee)));
    await endStandIn(staff.leader);
    await expectNotFound(standIn.getDocument(on(claim)));
  });

  test('approves a claim, which the leader can still read after the arrangement', async () => {
    const claim = await standIn.approveDocument(on(await submitClaim(staff.employee)));
    await endStandIn(staff.leader);
    expect((await staff.leader.getDocument(on(claim))).id).toBe(claim.id);
  });

  test('has their request to approve settled when the arrangement ends', async () => {
    await submitClaim(staff.employee);
    await server.deliverEvents();
    await endStandIn(staff.leader);
    const [latest] = await listNotifications(standIn);
    expect(latest).toMatchObject({ kind: 'approval_needed', settled: true, read: true });
  });
});

describe('an advance that was filed for the wrong person, who objected', () => {
  async function resubmitForEmployee() {
    const [filer, wrongApplicant] = [await staff.hire('Omar Haddad'), await staff.hire('Lin Xu')];
    const advance = await submitAdvance(filer, '500', { applicantId: wrongApplicant.id });
    await wrongApplicant.objectToDocument(on(advance, { comment: 'Not mine' }));
    await filer.updateAdvance(on(advance, { applicantId: staff.employee.id }));
    await filer.submitDocument(on(advance));
    return { advance, filer, wrongApplicant };
  }

  test('is hidden from that person once it names another', async () => {
    const { advance, wrongApplicant } = await resubmitForEmployee();
    await expectNotFound(wrongApplicant.getDocument(on(advance)));
  });

  test('does not send that person its confidential messages', async () => {
    const { advance, filer } = await resubmitForEmployee();
    const message = await filer.postMessage(on(advance, { text: 'For the hospital', confidential: true }));
    expect(message.readerIds).toEqual([staff.employee.id]);
  });
});

describe('an unread confidential message', () => {
  const postConfidential = (document: { id: string }, readers: Person[]) =>
    staff.employee.postMessage(
      on(document, { text: 'For the hospital', confidential: true, readerIds: readers.map(({ id }) => id) }),
    );

  async function listMessagesAfterJobs(person: Person, document: { id: string }) {
    server.clock.advance(5 * MINUTE_MS);
    await server.app.get(Jobs).runDue();
    return (await person.listMessages(on(document))).items;
  }

  test('burns when its reader loses the role that gave access', async () => {
    const claim = await staff.leader.approveDocument(on(await submitClaim(staff.employee)));
    await postConfidential(claim, [staff.accountant]);
    await removeRoles(staff.accountant);
    expect(await listMessagesAfterJobs(staff.employee, claim)).toMatchObject([{ burned: true }]);
  });

  test('burns when the document no longer names its reader', async () => {
    const claim = await submitClaim(staff.employee, { chargeToId: staff.cashier.id });
    await postConfidential(claim, [staff.cashier]);
    await staff.leader.rejectDocument(on(claim, { comment: 'Wrong person' }));
    await staff.employee.updateClaim(on(claim, { chargeToId: null }));
    expect(await listMessagesAfterJobs(staff.employee, claim)).toMatchObject([{ burned: true }]);
  });

  test('loses the copy of a former stand-in, and keeps that of the leader', async () => {
    const standIn = await staff.hire('Omar Haddad');
    await nameStandIn(staff.leader, standIn);
    const claim = await submitClaim(staff.employee);
    await postConfidential(claim, [staff.leader, standIn]);
    await endStandIn(staff.leader);
    expect(await listMessagesAfterJobs(staff.leader, claim)).toMatchObject([{ sealed: true, readBy: [standIn.id] }]);
  });
});

test('an admin is asked to confirm for a removed member while another confirmation is open', async () => {
  const [filer, payee] = [await staff.hire('Omar Haddad'), await staff.hire('Mei Chen')];
  await submitClaim(filer, { applicantId: staff.employee.id, payeeId: payee.id, payeeAccount: accountNumber() });
  const otherAdmin = await staff.hire('Grace Ho', { roles: ['admin'] });
  await otherAdmin.removeMember({ params: { userId: payee.id } });
  const [latest] = await listNotifications(staff.admin);
  expect(latest).toMatchObject({ kind: 'confirmation_needed', settled: false });
});

test('a delegate cannot become the applicant of a draft that the owner filed', async () => {
  const { leader, employee: delegate } = staff;
  await leader.giveDelegation({ body: { delegateId: delegate.id } });
  const draft = await draftClaim(leader);
  await expect(delegate.updateClaim(on(draft, { applicantId: delegate.id }))).rejects.toMatchObject({
    code: 'not_allowed',
    field: 'applicantId',
  });
});
