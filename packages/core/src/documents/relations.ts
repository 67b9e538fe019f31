import { assignRole } from '../flows/assignment';
import type { Step } from '../flows/contract';
import { BOOKKEEPERS, hasAnyRole, type Role } from '../members/roles';
import { isDelegateOf, windsUpFor, type Actor } from './people';
import { currentSteps, stepsOfRound, type DocumentState } from './progress';

type Test = (actor: Actor, document: DocumentState) => boolean;

const worksOnItAs =
  (role: Role): Test =>
  ({ userId, directory }, document) =>
    assignRole(role, document, directory).approverIds.includes(userId);

const isAskedTo =
  (kind: Step['kind']): Test =>
  ({ userId }, document) =>
    currentSteps(document).some((step) => step.kind === kind && step.approverIds.includes(userId));

const isNamed: Test = ({ userId }, { filedById, applicantId, chargeToId, payeeId }) =>
  [filedById, applicantId, chargeToId, payeeId].includes(userId);

/** The ways in which a member can stand to a document. */
export const RELATIONS = {
  /** Its filer or its applicant, or an accountant in place of an applicant who has left. */
  author: (actor, { filedById, applicantId }) =>
    [filedById, applicantId].includes(actor.userId) || windsUpFor(actor, applicantId),
  delegate: (actor, { status, applicantId }) => status === 'draft' && isDelegateOf(actor, applicantId),
  namedByAnother: (actor, document) => isNamed(actor, document) && actor.userId !== document.submittedById,
  traveller: ({ userId }, { travellerIds }) => travellerIds.includes(userId),
  payee: ({ userId }, { payeeId }) => userId === payeeId,
  confirmer: isAskedTo('confirm'),
  approver: isAskedTo('approve'),
  cashier: worksOnItAs('cashier'),
  accountant: worksOnItAs('accountant'),
  admin: worksOnItAs('admin'),
} satisfies Record<string, Test>;

export type Relation = keyof typeof RELATIONS;

/**
 * Whether the actor was given an approval step of the latest round, and still has the role or the stand-in arrangement
 * by which they got it. Only the pending steps of a running round are routed again, so any other step may list a
 * former holder.
 */
function holdsStep({ userId, directory }: Actor, { status }: DocumentState, step: Step): boolean {
  if (step.kind !== 'approve' || !step.approverIds.includes(userId)) return false;
  if (step.decision === 'pending' && (status === 'submitted' || status === 'in_approval')) return true;
  const standIn = step.standIns.find((candidate) => candidate.userId === userId);
  if (standIn) return directory.standInOf(standIn.forId) === userId;
  return step.pool === null || directory.rolesOf(userId).includes(step.pool);
}

/** A confirmation does not count: its person reads the document only for as long as it names them. */
const hasDecided: Test = ({ userId }, { steps }) =>
  steps.some(({ kind, decision, approverId }) => kind === 'approve' && decision !== 'pending' && approverId === userId);

export function mayRead(actor: Actor, document: DocumentState): boolean {
  const { userId, directory } = actor;
  if (RELATIONS.author(actor, document) || RELATIONS.delegate(actor, document)) return true;
  if (document.round === 0) return false;

  const roles = directory.rolesOf(userId);
  return (
    isNamed(actor, document) ||
    RELATIONS.traveller(actor, document) ||
    stepsOfRound(document).some((step) => holdsStep(actor, document, step)) ||
    hasDecided(actor, document) ||
    hasAnyRole(roles, BOOKKEEPERS) ||
    (roles.includes('cashier') && document.everApproved)
  );
}
