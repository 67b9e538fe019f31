import { convert, sumOf, type Minor } from '../money/money';

/** An `opening` entry brings in an advance that the company's books already hold. It is never exported. */
export const ENTRY_KINDS = ['payment', 'advance', 'repayment', 'write_off', 'vendor_payment', 'opening'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** One side of a voucher. A debit is positive and a credit negative, so that a voucher sums to zero. */
export interface Posting {
  subjectId: string;
  amount: Minor;
  departmentId: string | null;
  projectId: string | null;
  personId: string | null;
  /** The advance whose balance it changes. */
  advanceId?: string | null;
}

/** A posting that is no cost, and so has no department or project. */
export const personPosting = (subjectId: string, amount: Minor, personId: string | null): Posting => ({
  subjectId,
  amount,
  departmentId: null,
  projectId: null,
  personId,
});

export interface Cost extends Posting {
  /** The part of `amount` that is deductible tax. */
  tax: Minor;
}

interface TaxedLine {
  taxDeductible: boolean;
  taxAmount: Minor | null;
  currency: string;
  rate: string | null;
}

/** The tax converts at its line's rate and the expense is what remains, so the two always add up to the line. */
export const deductibleTaxOf = ({ taxDeductible, taxAmount, currency, rate }: TaxedLine, home: string): Minor =>
  taxDeductible && taxAmount && rate ? convert(taxAmount, currency, rate, home) : 0;

/** The expenses, then their input tax. Costs that the books cannot tell apart become one posting. */
export function costPostings(costs: readonly Cost[], inputTaxSubjectId: string): Posting[] {
  const merged = new Map<string, Posting>();
  for (const posting of [
    ...costs.map(({ tax, ...cost }) => ({ ...cost, amount: cost.amount - tax })),
    ...costs.map(({ tax, ...cost }) => ({ ...cost, amount: tax, subjectId: inputTaxSubjectId })),
  ]) {
    const key = [posting.subjectId, posting.departmentId, posting.projectId, posting.personId].join();
    merged.set(key, { ...posting, amount: posting.amount + (merged.get(key)?.amount ?? 0) });
  }
  return [...merged.values()].filter(({ amount }) => amount !== 0);
}

interface Payout {
  sourceSubjectId: string;
  inputTaxSubjectId: string;
  payeeId: string | null;
  /** The credits to the payee's advances. The source pays what they leave. */
  offsets?: readonly Posting[];
}

export function paymentVoucher(
  costs: readonly Cost[],
  { sourceSubjectId, inputTaxSubjectId, payeeId, offsets = [] }: Payout,
): Posting[] {
  const paid = sumOf([...costs, ...offsets].map(({ amount }) => amount));
  const credits = [...offsets, personPosting(sourceSubjectId, -paid, payeeId)];
  return [...costPostings(costs, inputTaxSubjectId), ...credits.filter(({ amount }) => amount !== 0)];
}
