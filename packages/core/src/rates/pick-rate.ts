import Big from 'big.js';
import type { Rate } from './contract';

const SIGNIFICANT_DIGITS = 12;

export const roundRate = (rate: Big.BigSource) => Big(rate).prec(SIGNIFICANT_DIGITS, Big.roundHalfUp).toFixed();

/** A rate as a fraction, so that inverting and crossing round only once. */
interface Ratio {
  date: string;
  over: Big;
  under: Big;
}

/** On one day, the earlier entry wins. */
const newest = (ratios: (Ratio | undefined)[]) =>
  ratios.reduce((best, ratio) => (ratio && ratio.date > (best?.date ?? '') ? ratio : best), undefined);

/**
 * The newest rate on or before `date`: direct, inverted, or crossed through one currency, preferred in that order.
 * A crossed rate is as old as its older half.
 */
export function pickRate(table: readonly Rate[], from: string, to: string, date: string): Rate | undefined {
  if (from === to) return { from, to, date, rate: '1' };
  const known = table.filter((rate) => rate.date <= date);
  const quoted = (a: string, b: string) => known.filter((rate) => rate.from === a && rate.to === b);
  const between = (a: string, b: string) =>
    newest([
      ...quoted(a, b).map((rate) => ({ date: rate.date, over: Big(rate.rate), under: Big(1) })),
      ...quoted(b, a).map((rate) => ({ date: rate.date, over: Big(1), under: Big(rate.rate) })),
    ]);
  const through = (middle: string) => {
    const [first, second] = [between(from, middle), between(middle, to)];
    if (!first || !second) return undefined;
    return {
      date: first.date < second.date ? first.date : second.date,
      over: first.over.times(second.over),
      under: first.under.times(second.under),
    };
  };

  const middles = [...new Set(known.flatMap((rate) => [rate.from, rate.to]))].sort();
  const best = newest([between(from, to), ...middles.map(through)]);
  return best && { from, to, date: best.date, rate: roundRate(best.over.div(best.under)) };
}
