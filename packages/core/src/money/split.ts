import Big from 'big.js';
import { sumOf, type Minor } from './money';

/** Splits `amount` in proportion to `weights`. Rounding the running total keeps the parts' sum exact. */
export function splitBy(amount: Minor, weights: readonly number[]): Minor[] {
  const whole = sumOf(weights);
  const upTo = (count: number) => {
    if (count === weights.length) return amount;
    const weight = sumOf(weights.slice(0, count));
    return whole === 0 ? 0 : Big(amount).times(weight).div(whole).round(0, Big.roundHalfUp).toNumber();
  };
  return weights.map((_, index) => upTo(index + 1) - upTo(index) + 0);
}
