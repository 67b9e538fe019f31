import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  actionsFor,
  currentSteps,
  decide,
  DEFAULT_FLOWS,
  Directory,
  DOCUMENT_KINDS,
  isInvolved,
  mayRead,
  planRound,
  reroute,
  ROLES,
  STEP_ROLES,
  statusOfRound,
  waitingOn,
  type DocumentState,
  type Member,
} from '..';

const IDS = [...'abcdefg'];
const person = fc.constantFrom(...IDS);
const unit = fc.constantFrom('x', 'y', 'z');

/** Leaders, stand-ins and departments may loop here, which routing must survive. `a` is always an active admin. */
const directories = fc
  .record({
    members: fc.tuple(
      ...IDS.map((userId) =>
        fc.record({
          userId: fc.constant(userId),
          roles: fc
            .subarray([...ROLES], { maxLength: 2 })
            .map((roles) => (userId === 'a' ? [...new Set([...roles, 'admin'])] : roles)),
          status: userId === 'a' ? fc.constant('active') : fc.constantFrom('active', 'active', 'left'),
          departmentId: unit,
          leaderUserId: fc.option(person, { freq: 2 }),
          standInId: fc.option(person, { freq: 2 }),
        }),
      ),
    ),
    departments: fc.tuple(
      ...['x', 'y', 'z'].map((id) =>
        fc.record({
          id: fc.constant(id),
          parentId: fc.option(unit),
          headUserId: fc.option(person, { freq: 2 }),
          archived: fc.constant(false),
        }),
      ),
    ),
  })
  .map(({ members, departments }) => new Directory(members as Member[], departments));

const people = fc.record({ filedById: person, applicantId: person, chargeToId: person, payeeId: person });

const flowStep = fc
  .tuple(
    fc.oneof(
      fc.record({ by: fc.constantFrom('leader', 'cost_owners') }),
      fc.record({ by: fc.constant('role'), role: fc.constantFrom(...STEP_ROLES) }),
      fc.record({ by: fc.constant('member'), userId: person }),
    ),
    fc.constantFrom(undefined, '100.00'),
  )
  .map(([step, above]) => ({ ...step, above }));

const flows = fc.oneof(
  fc.constantFrom(...DEFAULT_FLOWS),
  fc.record({
    docType: fc.constantFrom(...DOCUMENT_KINDS),
    mode: fc.constantFrom('fixed', 'flexible'),
    steps: fc.array(flowStep, { maxLength: 4 }),
  }),
);

const contents = fc.record({
  total: fc.constantFrom('100.00', '100.01'),
  costDepartmentIds: fc.array(unit, { maxLength: 3 }),
  approverIds: fc.array(person, { maxLength: 3 }),
});

/** Plays a round to its end. After `changeAfter` decisions, the whole organisation becomes `later`. */
function playRound({ first, later, changeAfter, named, flow, content, confirmChargeTo, pick }) {
  let directory: Directory = first;
  const as = (userId: string) => ({
    userId,
    directory,
    today: '2027-01-07',
    company: { confirmChargeTo, delegatesOnly: false },
  });
  const submission = { ...named, ...content, kind: flow.docType, round: 1, accountTypedById: null };
  const document: DocumentState = {
    ...submission,
    steps: planRound(as(named.filedById), submission, flow),
    status: 'submitted',
    submittedById: named.filedById,
    travellerIds: [],
    everApproved: false,
  };
  const expectIndependent = (userId: string) => {
    const admins = directory.holdersOf('admin');
    const mayActOnOwn = admins.includes(userId) && admins.every((admin) => isInvolved(admin, document));
    expect(!isInvolved(userId, document) || mayActOnOwn).toBe(true);
  };

  let approvals = 0;
  for (let turns = 0; (document.status = statusOfRound(document)) !== 'approved'; turns++) {
    expect(turns).toBeLessThan(document.steps.length);
    const rerouted = () => document.steps.map((step) => reroute(step, document, directory));
    expect(rerouted()).toEqual(document.steps);
    if (turns === changeAfter) {
      directory = later;
      document.steps = rerouted();
    }

    const waited = waitingOn(document, directory);
    expect(waited).not.toEqual([]);
    for (const userId of waited) {
      expect(directory.isActive(userId) && mayRead(as(userId), document)).toBe(true);
      expect(actionsFor(as(userId), document)).toContain(document.status === 'submitted' ? 'confirm' : 'approve');
      if (document.status === 'in_approval') expectIndependent(userId);
    }
    const [{ kind, standIns }] = currentSteps(document);
    if (kind === 'confirm') expect(standIns).toEqual([]);
    else {
      approvals++;
      const holders = waited.filter((userId) => !standIns.some((standIn) => standIn.userId === userId));
      const free = holders.flatMap((id) => directory.standInOf(id) ?? []).filter((id) => !isInvolved(id, document));
      expect(waited).toEqual(expect.arrayContaining(free));
    }
    const approverId = waited[pick % waited.length];
    document.steps = decide(document, { approverId, decision: 'approved', comment: null, at: null });
  }

  expect(approvals).toBeGreaterThan(0);
  const payers = waitingOn(document, directory);
  expect(payers.length > 0).toBe(flow.docType !== 'travel_request');
  payers.forEach(expectIndependent);
}

test('on any organisation and flow a route ends, and nobody decides or pays their own while another could', () => {
  const rounds = fc.record({
    first: directories,
    later: directories,
    changeAfter: fc.nat(4),
    named: people,
    flow: flows,
    content: contents,
    confirmChargeTo: fc.boolean(),
    pick: fc.nat(6),
  });
  fc.assert(
    fc.property(
      rounds.filter(({ first, named }) => first.isActive(named.filedById)),
      playRound,
    ),
    { numRuns: 1000 },
  );
});
