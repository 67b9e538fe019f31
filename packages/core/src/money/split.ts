import { sumOf, type Minor } from './money';

/** `amount × part / whole`, exactly, and rounded half away from zero. */
function scaled(amount: Minor, part: number, whole: number): Minor {
  if (whole === 0) return 0;
  const divisor = BigInt(Math.abs(whole));
  const size = (BigInt(Math.abs(amount)) * BigInt(Math.abs(part)) + divisor / 2n) / divisor;
  return Math.sign(amount * part * whole) * Number(size);
}

/** Splits `amount` in proportion to whole-number `weights`. Rounding the running total keeps the parts' sum exact. */
export function splitBy(amount: Minor, weights: readonly number[]): Minor[] {
  const whole = sumOf(weights);
  let [weightSoFar, given] = [0, 0];
  return weights.map((weight, index) => {
    weightSoFar += weight;
    const part = (index === weights.length - 1 ? amount : scaled(amount, weightSoFar, whole)) - given;
    given += part;
    return part + 0;
  });
}
