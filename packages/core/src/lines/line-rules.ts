import Big from 'big.js';
import type { ExpenseType } from '../chart/contract';
import { unansweredField } from '../chart/custom-fields';
import { isDelegateOf, windsUpFor, type Actor } from '../documents/people';
import type { Directory } from '../members/directory';
import { refusalOfAmount, toMinor } from '../money/money';
import type { Refusal } from '../refusals';
import type { ExpenseLine } from './contract';
import { invoiceKeyOf } from './invoice-key';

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

const isAbove = ({ homeAmount }: ExpenseLine, threshold: string | null) =>
  threshold !== null &&
  (Big(threshold).eq(0) ||
    Big(homeAmount ?? 0)
      .abs()
      .gt(threshold));

/** The proof that its type asks of an expense of this size. */
export const proofFor = (line: ExpenseLine, type: ExpenseType | undefined) => ({
  receipt: isAbove(line, type?.receiptAbove ?? null),
  invoiceNo: isAbove(line, type?.invoiceNoAbove ?? null),
});

/** Someone whom a phone's directory does not know yet is left for the server to judge. */
export function mayUseType(
  directory: Directory,
  userId: string,
  { departmentIds }: Pick<ExpenseType, 'departmentIds'>,
) {
  const member = directory.members.get(userId);
  if (!member || departmentIds.length === 0) return true;
  return directory.departmentChain(member.departmentId).some((id) => departmentIds.includes(id));
}

export function refusalOfTypeChoice(
  ownerId: string,
  type: ExpenseType | undefined,
  directory: Directory,
): Refusal | undefined {
  if (!type) return { code: 'type_required', field: 'typeId' };
  const about = { field: 'typeId', params: { name: type.name } };
  if (type.archived) return { code: 'type_archived', ...about };
  return mayUseType(directory, ownerId, type) ? undefined : { code: 'type_not_for_department', ...about };
}

/** What a saved expense still lacks before its claim can be submitted. What may have yet to arrive comes last. */
export function refusalOfLine(
  line: ExpenseLine,
  type: ExpenseType | undefined,
  directory: Directory,
): Refusal | undefined {
  const isZero = toMinor(line.amount, line.currency) === 0;
  if (type?.entry === 'quantity' && (isZero || line.quantity === null))
    return { code: 'quantity_required', field: 'quantity' };
  if (isZero) return { code: 'amount_required', field: 'amount' };
  const unusable = refusalOfTypeChoice(line.ownerId, type, directory);
  if (unusable || !type) return unusable;
  if (line.overStandard && !line.overReason) return { code: 'over_reason_required', field: 'overReason' };

  const open = unansweredField(type.customFields, line.customValues);
  if (open) return { code: 'custom_value_required', field: `custom.${open.id}`, params: { label: open.label } };
  if (line.ratePending) return { code: 'rate_pending', field: 'currency', params: { currency: line.currency } };

  const proof = proofFor(line, type);
  const params = { name: type.name };
  if (proof.receipt && line.receipts.length === 0) return { code: 'receipt_required', field: 'receiptPaths', params };
  if (proof.invoiceNo && !invoiceKeyOf(line.invoiceNo))
    return { code: 'invoice_no_required', field: 'invoiceNo', params };
  return undefined;
}
