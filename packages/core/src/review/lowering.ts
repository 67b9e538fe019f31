import type { ExpenseLine } from '../lines/contract';
import { priceOfQuantity } from '../lines/follow-type';
import { refusalOfAmount, toMinor } from '../money/money';
import type { Refusal } from '../refusals';
import type { Lowering } from './contract';

type Claimed = Pick<ExpenseLine, 'amount' | 'currency' | 'unitRate'>;

/** An expense that is paid by quantity is lowered by its quantity, at the rate that was frozen. */
export const loweredFieldOf = ({ unitRate }: Claimed) => (unitRate === null ? 'amount' : 'quantity');

/** What an expense comes to once it is lowered, in its own currency. A refund is lowered by growing. */
export function lowerTo(line: Claimed, input: Pick<Lowering, 'amount' | 'quantity'>): { amount: string } | Refusal {
  const { currency, unitRate } = line;
  const field = loweredFieldOf(line);
  const typed = input[field];
  if (typed === undefined) return { code: `${field}_required`, field };

  const amount = unitRate === null ? typed : priceOfQuantity(typed, unitRate, currency);
  const refusal = refusalOfAmount(amount, currency, field);
  if (refusal) return refusal;
  const [before, after] = [toMinor(line.amount, currency), toMinor(amount, currency)];
  if (after >= before) return { code: 'not_lower', field };
  return before > 0 && after <= 0 ? { code: 'lowered_to_nothing', field } : { amount };
}
