import Big from 'big.js';
import { uniqBy } from 'es-toolkit';
import type { DocumentKind } from '../documents/kinds';
import type { Actor, People } from '../documents/people';
import type { Directory } from '../members/directory';
import type { Refusal } from '../refusals';
import { assign, isInvolved, mayBeChosen, type Parties, type StepRule } from './assignment';
import type { ApprovalFlow, FlowStep, Step } from './contract';

type Flow = Pick<ApprovalFlow, 'mode' | 'steps'>;

export interface Submission extends People {
  kind: DocumentKind;
  round: number;
  /** Who typed the bank details. Null for cash, and for an account that the payee saved. */
  accountTypedById: string | null;
  /** In the home currency. */
  total: string;
  /** The departments that bear the cost. */
  costDepartmentIds?: readonly (string | null | undefined)[];
  /** The submitter's choice, which only a flexible flow heeds. */
  approverIds?: readonly string[];
}

/** Money is never redirected without its owner's word. Each person is asked once, and never the submitter. */
function confirmations(submitter: Actor, { kind, applicantId, chargeToId, payeeId, accountTypedById }: Submission) {
  const candidates = [
    {
      basis: 'applicant',
      personId: applicantId,
      needed: kind === 'advance' || (kind === 'claim' && payeeId !== applicantId),
    },
    { basis: 'payee', personId: payeeId, needed: accountTypedById !== null && accountTypedById !== payeeId },
    { basis: 'charge_to', personId: chargeToId, needed: submitter.company.confirmChargeTo },
  ] as const;
  const asked = candidates.filter(({ needed, personId }) => needed && personId !== submitter.userId);
  return uniqBy(asked, ({ personId }) => personId).map(({ basis, personId }): StepRule => ({
    kind: 'confirm',
    basis,
    personId,
    role: null,
  }));
}

const approval = (basis: Step['basis'], personId: string | null, role: Step['role'] = null): StepRule => ({
  kind: 'approve',
  basis,
  personId,
  role,
});

function otherHeads({ chargeToId, costDepartmentIds = [] }: Submission, { members, departments }: Directory) {
  const others = costDepartmentIds.filter((id) => id !== members.get(chargeToId)?.departmentId);
  const heads = new Set(others.flatMap((id) => departments.get(id ?? '')?.headUserId ?? []));
  return [...heads].filter((userId) => members.get(userId)?.status === 'active');
}

function rulesOf(step: FlowStep, submission: Submission, directory: Directory): StepRule[] {
  if (step.by === 'role') return [approval('role', null, step.role)];
  if (step.by === 'member') return [approval('member', step.userId)];
  if (step.by === 'leader') return [approval('leader', submission.applicantId)];
  const heads = otherHeads(submission, directory).map((userId) => approval('department_head', userId));
  return [approval('cost_owners', submission.chargeToId), ...heads];
}

function approvals({ mode, steps }: Flow, submission: Submission, directory: Directory): StepRule[] {
  const rules =
    mode === 'flexible'
      ? [...new Set(submission.approverIds)].map((userId) => approval('chosen', userId))
      : steps
          .filter(({ above }) => above === undefined || Big(submission.total).gt(above))
          .flatMap((step) => rulesOf(step, submission, directory));
  return rules.length > 0 ? rules : [approval('leader', submission.applicantId)];
}

/** Why a member cannot be handed a step of this document. */
export function refusalOfApprover(
  userId: string,
  parties: Parties,
  directory: Directory,
  field: string,
): Refusal | undefined {
  const params = { name: directory.nameOf(userId) };
  return (
    directory.refusalOfMember(userId, field) ??
    (isInvolved(userId, parties) ? { code: 'approver_involved', field, params } : undefined)
  );
}

/** A flexible flow needs a choice, unless the company has nobody to choose from. */
export function refusalOfChoice(
  approverIds: readonly string[],
  parties: Parties,
  directory: Directory,
): Refusal | undefined {
  const field = 'approverIds';
  for (const userId of approverIds) {
    if (mayBeChosen(userId, parties, directory)) continue;
    const params = { name: directory.nameOf(userId) };
    return refusalOfApprover(userId, parties, directory, field) ?? { code: 'approver_without_role', field, params };
  }
  const isOwed =
    approverIds.length === 0 && [...directory.members.keys()].some((id) => mayBeChosen(id, parties, directory));
  return isOwed ? { code: 'approvers_required', field } : undefined;
}

/** Who will confirm and approve, in order, if `submitter` submits now. The form previews it; the server freezes it. */
export function planRound(submitter: Actor, submission: Submission, flow: Flow): Step[] {
  const parties = { ...submission, submittedById: submitter.userId };
  const rules = [...confirmations(submitter, submission), ...approvals(flow, submission, submitter.directory)];
  const steps = rules.map((rule) => ({
    ...rule,
    ...assign(rule, parties, submitter.directory),
  }));

  const applicantsLeaders = steps.find(({ basis }) => basis === 'leader')?.approverIds.join();
  return steps
    .filter(({ basis, approverIds }) => basis !== 'cost_owners' || approverIds.join() !== applicantsLeaders)
    .map((step, index) => ({
      ...step,
      round: submission.round,
      order: index + 1,
      decision: 'pending',
      comment: null,
      at: null,
    }));
}
