import { isPayable, resolvePeople, type DocumentKind } from '@defray/core';
import type { DraftPayee, DraftPeople } from '@/lib/sync';

export type PersonField = 'applicantId' | 'chargeToId' | 'payeeId';
export type ChosenPeople = DraftPeople & Partial<DraftPayee>;

/** Who can be chosen on each kind. A trip pays nobody, and an advance always pays its applicant. */
export const PERSON_FIELDS: Record<DocumentKind, PersonField[]> = {
  claim: ['applicantId', 'chargeToId', 'payeeId'],
  travel_request: ['applicantId', 'chargeToId'],
  advance: ['applicantId', 'chargeToId'],
};

export interface Effect {
  what: 'rulesMoved' | 'costMoved' | 'costStayed' | 'payMoved' | 'payStayed' | 'accountCleared';
  personId: string;
}

/** Names a person, or with null lets them follow the applicant again. Gives the changes and what they bring about. */
export function changePerson(kind: DocumentKind, chosen: ChosenPeople, field: PersonField, userId: string | null) {
  const named = { [field]: userId } as Partial<ChosenPeople>;
  const before = resolvePeople(chosen.applicantId, chosen);
  const after = resolvePeople(chosen.applicantId, { ...chosen, ...named });
  const moved = (person: PersonField) => before[person] !== after[person];
  const repays = isPayable(kind) && moved('payeeId');

  const effects: (Effect & { applies: boolean })[] = [
    { what: 'rulesMoved', personId: after.applicantId, applies: moved('applicantId') },
    { what: 'costMoved', personId: after.chargeToId, applies: moved('chargeToId') },
    { what: 'costStayed', personId: after.chargeToId, applies: moved('applicantId') && !moved('chargeToId') },
    { what: 'payMoved', personId: after.payeeId, applies: repays },
    { what: 'payStayed', personId: after.payeeId, applies: moved('applicantId') && !moved('payeeId') },
    { what: 'accountCleared', personId: before.payeeId, applies: repays && chosen.payeeAccount === undefined },
  ];
  // One person's account must never be left standing for another.
  const changes: Partial<ChosenPeople> = repays ? { ...named, payMethod: 'transfer', payeeAccount: null } : named;
  return { changes, effects: effects.filter(({ applies }) => applies) as Effect[] };
}
