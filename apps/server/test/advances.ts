import type { Api, RequestOf } from '@defray/core';
import { approveAll, on, submitClaim } from './claims';
import type { Staff } from './company';
import type { Person } from './person';

type Office = Pick<Staff, 'leader' | 'accountant' | 'cashier'>;
type AdvanceFields = RequestOf<Api['saveAdvance']>['body'];
type ClaimFields = RequestOf<Api['saveClaim']>['body'];

export async function submitAdvance(filer: Person, amount: string, fields?: AdvanceFields) {
  return filer.submitDocument(on(await filer.saveAdvance({ body: { amount, reason: 'Trade fair', ...fields } })));
}

export async function approvedAdvance({ leader }: Office, holder: Person, amount: string, fields?: AdvanceFields) {
  return approveAll(await submitAdvance(holder, amount, fields), [leader]);
}

export async function paidAdvance(office: Office, holder: Person, amount: string, fields?: AdvanceFields) {
  return office.cashier.payDocument(on(await approvedAdvance(office, holder, amount, fields)));
}

export async function approvedClaim(
  { leader, accountant }: Office,
  filer: Person,
  amount: string,
  fields?: ClaimFields,
) {
  return approveAll(await submitClaim(filer, fields, { amount }), [leader, accountant]);
}

/** The part of a claim, or of its payment, that offsets one advance. */
export const offsetting = ({ id }: { id: string }, amount: string) => ({ offsets: [{ advanceId: id, amount }] });
