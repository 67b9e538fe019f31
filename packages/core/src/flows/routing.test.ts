import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  actionsFor,
  decide,
  DEFAULT_FLOWS,
  Directory,
  isInvolved,
  mayRead,
  planRound,
  ROLES,
  statusOfRound,
  waitingOn,
  type DocumentState,
  type Member,
} from '..';

const IDS = [...'abcdefg'];
const person = fc.constantFrom(...IDS);
const unit = fc.constantFrom('x', 'y', 'z');

/** Leaders and departments may loop here, which routing must survive. `a` is always an active admin. */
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

test('on any organisation a route ends, and nobody decides or pays their own while another could', () => {
  fc.assert(
    fc.property(
      directories,
      people,
      fc.constantFrom(...DEFAULT_FLOWS),
      fc.boolean(),
      (directory, named, flow, confirmChargeTo) => {
        fc.pre(directory.isActive(named.filedById));
        const as = (userId: string) => ({
          userId,
          directory,
          today: '2027-01-07',
          company: { confirmChargeTo, delegatesOnly: false },
        });
        const submission = { ...named, kind: flow.docType, round: 1, accountTypedById: null };
        const document: DocumentState = {
          ...submission,
          steps: planRound(as(named.filedById), submission, flow.steps),
          status: 'submitted',
          submittedById: named.filedById,
          travellerIds: [],
          everApproved: false,
        };
        const expectIndependent = (userId: string) => {
          const mayActOnOwn =
            directory.holdersOf('admin').includes(userId) &&
            directory.holdersOf('admin').every((admin) => isInvolved(admin, document));
          expect(!isInvolved(userId, document) || mayActOnOwn).toBe(true);
        };

        let approvals = 0;
        for (let turns = 0; (document.status = statusOfRound(document)) !== 'approved'; turns++) {
          expect(turns).toBeLessThan(document.steps.length);
          const waited = waitingOn(document, directory);
          expect(waited).not.toEqual([]);
          for (const userId of waited) {
            expect(directory.isActive(userId) && mayRead(as(userId), document)).toBe(true);
            expect(actionsFor(as(userId), document)).toContain(document.status === 'submitted' ? 'confirm' : 'approve');
            if (document.status === 'in_approval') expectIndependent(userId);
          }
          if (document.status === 'in_approval') approvals++;
          document.steps = decide(document, { approverId: waited[0], decision: 'approved', comment: null, at: null });
        }

        expect(approvals).toBeGreaterThan(0);
        const payers = waitingOn(document, directory);
        expect(payers.length > 0).toBe(flow.docType !== 'travel_request');
        payers.forEach(expectIndependent);
      },
    ),
    { numRuns: 1000 },
  );
});
