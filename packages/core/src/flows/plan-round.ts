import type { DocumentKind } from '../documents/kinds';
import type { Actor, People } from '../documents/people';
import { assign, type StepRule } from './assignment';
import type { FlowStep, Step } from './contract';

export interface Submission extends People {
  kind: DocumentKind;
  round: number;
  /** Who typed the bank details. Null for cash, and for an account that the payee saved. */
  accountTypedById: string | null;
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
  return candidates
    .filter(({ needed, personId }) => needed && personId !== submitter.userId)
    .filter(({ personId }, index, asked) => asked.findIndex((other) => other.personId === personId) === index)
    .map(({ basis, personId }): StepRule => ({ kind: 'confirm', basis, personId, role: null }));
}

function approval(step: FlowStep, { applicantId, chargeToId }: People): StepRule {
  if (step.by === 'role') return { kind: 'approve', basis: 'role', personId: null, role: step.role };
  return { kind: 'approve', basis: step.by, personId: step.by === 'leader' ? applicantId : chargeToId, role: null };
}

/** Who will confirm and approve, in order, if `submitter` submits now. The form previews it; the server freezes it. */
export function planRound(submitter: Actor, submission: Submission, flow: readonly FlowStep[]): Step[] {
  const parties = { ...submission, submittedById: submitter.userId };
  const approvals = (flow.length > 0 ? flow : [{ by: 'leader' } as const]).map((step) => approval(step, submission));
  const steps = [...confirmations(submitter, submission), ...approvals].map((rule) => ({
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
