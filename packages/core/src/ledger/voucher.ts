import { sumOf, type Minor } from '../money/money';

/** One side of a voucher. A debit is positive and a credit negative, so that a voucher sums to zero. */
export interface Posting {
  subjectId: string;
  amount: Minor;
  departmentId: string | null;
  projectId: string | null;
  personId: string | null;
}

/** The voucher for paying `costs` out of `sourceSubjectId`. Costs that the books cannot tell apart become one posting. */
export function paymentVoucher(costs: readonly Posting[], sourceSubjectId: string, payeeId: string): Posting[] {
  const merged = new Map<string, Posting>();
  for (const cost of costs) {
    const key = [cost.subjectId, cost.departmentId, cost.projectId, cost.personId].join();
    merged.set(key, { ...cost, amount: cost.amount + (merged.get(key)?.amount ?? 0) });
  }
  const paid = sumOf(costs.map(({ amount }) => amount));
  const source = { subjectId: sourceSubjectId, amount: -paid, departmentId: null, projectId: null, personId: payeeId };
  return [...merged.values(), source].filter(({ amount }) => amount !== 0);
}
