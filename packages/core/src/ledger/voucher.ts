import { convert, sumOf, type Minor } from '../money/money';

/** One side of a voucher. A debit is positive and a credit negative, so that a voucher sums to zero. */
export interface Posting {
  subjectId: string;
  amount: Minor;
  departmentId: string | null;
  projectId: string | null;
  personId: string | null;
}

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
  payeeId: string;
}

export function paymentVoucher(
  costs: readonly Cost[],
  { sourceSubjectId, inputTaxSubjectId, payeeId }: Payout,
): Posting[] {
  const paid = sumOf(costs.map(({ amount }) => amount));
  const source = { subjectId: sourceSubjectId, amount: -paid, departmentId: null, projectId: null, personId: payeeId };
  return [...costPostings(costs, inputTaxSubjectId), ...(paid === 0 ? [] : [source])];
}
