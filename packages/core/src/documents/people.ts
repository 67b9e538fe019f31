import type { Directory } from '../members/directory';
import type { Refusal } from '../refusals';
import type { DocumentKind } from './kinds';

/** The four people on a document. Nothing reads one of them in place of another. */
export interface People {
  filedById: string;
  applicantId: string;
  chargeToId: string;
  payeeId: string;
}

/** Who is acting, in which company, on which day. */
export interface Actor {
  userId: string;
  today: string;
  directory: Directory;
  company: { delegatesOnly: boolean; confirmChargeTo: boolean };
}

/** The applicant follows the filer, and the other two follow the applicant, unless they were chosen by hand. */
export function resolvePeople(filedById: string, chosen: Partial<Record<keyof People, string | null>>): People {
  const applicantId = chosen.applicantId ?? filedById;
  return {
    filedById,
    applicantId,
    chargeToId: chosen.chargeToId ?? applicantId,
    payeeId: chosen.payeeId ?? applicantId,
  };
}

export const isDelegateOf = ({ userId, directory, today }: Actor, ownerId: string) =>
  directory.ownersServedBy(userId, today).includes(ownerId);

/** An accountant winds up the expenses of a member who has left. */
export const windsUpFor = ({ userId, directory }: Actor, personId: string) =>
  directory.members.get(personId)?.status === 'left' && directory.actsAs(userId, 'accountant');

/** The others whose unfiled expenses and drafts the actor sees. */
export const peopleServedBy = (actor: Actor) => [
  ...actor.directory.ownersServedBy(actor.userId, actor.today),
  ...[...actor.directory.members.keys()].filter((personId) => windsUpFor(actor, personId)),
];

/** Whether the actor may file a document, or record an expense, in `personId`'s name. */
export function refusalOfFilingFor(actor: Actor, personId: string, field: string): Refusal | undefined {
  const { userId, directory, company } = actor;
  const isAccountant = directory.actsAs(userId, 'accountant');
  const refusal = directory.refusalOfMember(personId, field, { mayHaveLeft: isAccountant });
  if (refusal) return refusal;
  if (personId === userId || !company.delegatesOnly || isAccountant || isDelegateOf(actor, personId)) return undefined;
  return { code: 'delegation_required', field, params: { name: directory.nameOf(personId) } };
}

/** Only a claim winds up what someone who has left spent. They take no new advance, and go on no trip. */
export function refusalOfPeople(actor: Actor, people: People, kind: DocumentKind): Refusal | undefined {
  const leeway = { mayHaveLeft: kind === 'claim' && actor.directory.actsAs(actor.userId, 'accountant') };
  return (
    actor.directory.refusalOfMember(people.applicantId, 'applicantId', leeway) ??
    refusalOfFilingFor(actor, people.applicantId, 'applicantId') ??
    actor.directory.refusalOfMember(people.chargeToId, 'chargeToId', leeway) ??
    actor.directory.refusalOfMember(people.payeeId, 'payeeId', leeway)
  );
}
