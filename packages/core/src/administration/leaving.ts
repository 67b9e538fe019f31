import type { Refusal } from '../refusals';
import type { Departure } from './contract';

export function refusalOfLeaving({ owed, inApproval, beingPaid, lastAdmin }: Departure): Refusal | undefined {
  if (owed[0]) return { code: 'leave_advance_owed', params: { number: owed[0].number, amount: owed[0].amount } };
  if (inApproval[0]) return { code: 'leave_in_approval', params: { number: inApproval[0].number } };
  if (beingPaid[0]) return { code: 'leave_being_paid', params: { number: beingPaid[0].number } };
  return lastAdmin ? { code: 'last_admin' } : undefined;
}
