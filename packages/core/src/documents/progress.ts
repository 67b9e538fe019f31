import { assignRole, type Parties } from '../flows/assignment';
import type { Step } from '../flows/contract';
import type { Directory } from '../members/directory';
import type { Minor } from '../money/money';
import { isPayable, type DocumentKind, type Status } from './kinds';

/** What the workflow's rules know of a document, whatever its kind. */
export interface DocumentState extends Parties {
  kind: DocumentKind;
  status: Status;
  /** How many times it has been submitted. */
  round: number;
  /** The steps of every round. */
  steps: Step[];
  travellerIds: string[];
  everApproved: boolean;
  /** Of a trip: whether it was marked finished. */
  finished?: boolean;
  /** Of a trip: the claims and advances that link to it. */
  linked?: readonly { kind: DocumentKind; status: Status; bookedOn?: string | null }[];
  /** The open pay run that holds it. */
  payRunId?: string | null;
  amount?: Minor;
  /** Of an advance. */
  outstanding?: Minor;
  reserved?: Minor;
  due?: Minor;
}

type Progress = Pick<DocumentState, 'status' | 'round' | 'steps'>;

export const stepsOfRound = ({ steps, round }: Omit<Progress, 'status'>) =>
  steps.filter((step) => step.round === round);

/** Whom the submitter picked for the latest round. */
export const chosenIn = (document: Omit<Progress, 'status'>) =>
  stepsOfRound(document).flatMap(({ basis, personId }) => (basis === 'chosen' && personId ? personId : []));

const pendingSteps = (document: Omit<Progress, 'status'>) =>
  stepsOfRound(document).filter(({ decision }) => decision === 'pending');

/** The steps that can be decided now: every open confirmation at once, then one approval at a time. */
export function currentSteps(document: Progress): Step[] {
  if (document.status === 'submitted') return pendingSteps(document).filter(({ kind }) => kind === 'confirm');
  return document.status === 'in_approval' ? pendingSteps(document).slice(0, 1) : [];
}

/** Where a running round has got to. */
export function statusOfRound(document: Omit<Progress, 'status'>): Status {
  const [next] = pendingSteps(document);
  if (!next) return 'approved';
  return next.kind === 'confirm' ? 'submitted' : 'in_approval';
}

/** Who can move the document on: by confirming, approving or paying. */
export function waitingOn(document: DocumentState, directory: Directory): string[] {
  if (document.status === 'approved' && isPayable(document.kind))
    return assignRole('cashier', document, directory).approverIds;
  return [...new Set(currentSteps(document).flatMap(({ approverIds }) => approverIds))];
}

export interface Decision extends Pick<Step, 'comment' | 'at'> {
  approverId: string;
  decision: 'approved' | 'rejected';
}

/** The approver who is away, if `userId` decides the current step as their stand-in. */
export const standsInFor = (document: Progress, userId: string) =>
  currentSteps(document)[0]?.standIns.find((standIn) => standIn.userId === userId)?.forId;

/** Records a decision. An approval also covers the later steps that only the same person could decide. */
export function decide(document: Progress, decision: Decision): Step[] {
  const mayDecide = ({ approverIds }: Step) => approverIds.includes(decision.approverId);
  const decided = currentSteps(document).filter(mayDecide);
  if (document.status === 'in_approval' && decision.decision === 'approved') {
    const speaksFor: unknown[] = [decision.approverId, standsInFor(document, decision.approverId)];
    decided.push(...pendingSteps(document).filter((step) => mayDecide(step) && speaksFor.includes(step.approverId)));
  }
  return document.steps.map((step) => (decided.includes(step) ? { ...step, ...decision } : step));
}
