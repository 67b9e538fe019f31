import { isDelegateOf, windsUpFor, type Actor } from '../documents/people';
import { refusalOfAmount, toMinor } from '../money/money';
import type { Refusal } from '../refusals';
import type { ExpenseLine } from './contract';

/** Who may see an unfiled expense, change it and put it on a claim. */
export const mayHandleLine = (actor: Actor, { ownerId, createdById }: Pick<ExpenseLine, 'ownerId' | 'createdById'>) =>
  actor.userId === ownerId ||
  actor.userId === createdById ||
  isDelegateOf(actor, ownerId) ||
  windsUpFor(actor, ownerId);

/** What stops an expense from being saved at all. */
export function refusalOfLineAmounts({
  amount,
  taxAmount,
  currency,
}: Pick<ExpenseLine, 'amount' | 'taxAmount' | 'currency'>): Refusal | undefined {
  const refusal = refusalOfAmount(amount, currency) ?? refusalOfAmount(taxAmount ?? '0', currency, 'taxAmount');
  if (refusal) return refusal;
  const [gross, tax] = [toMinor(amount, currency), toMinor(taxAmount ?? '0', currency)];
  return tax < Math.min(gross, 0) || tax > Math.max(gross, 0)
    ? { code: 'tax_above_amount', field: 'taxAmount' }
    : undefined;
}

export type LineToCheck = Pick<ExpenseLine, 'amount' | 'currency' | 'ratePending' | 'overStandard' | 'overReason'>;

export interface TypeToCheck {
  name: string;
  archived: boolean;
}

/** What a saved expense still lacks before its claim can be submitted. */
export function refusalOfLine(line: LineToCheck, type: TypeToCheck | undefined): Refusal | undefined {
  if (toMinor(line.amount, line.currency) === 0) return { code: 'amount_required', field: 'amount' };
  if (!type) return { code: 'type_required', field: 'typeId' };
  if (type.archived) return { code: 'type_archived', field: 'typeId', params: { name: type.name } };
  if (line.overStandard && !line.overReason) return { code: 'over_reason_required', field: 'overReason' };
  if (line.ratePending) return { code: 'rate_pending', field: 'currency', params: { currency: line.currency } };
  return undefined;
}
