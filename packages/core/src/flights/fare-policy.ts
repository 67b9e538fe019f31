import Big from 'big.js';
import { toDecimal, toMinor } from '../money/money';
import { CABINS, type FarePolicy, type Flight } from './contract';
import { lowestFare, type Fare } from './ranking';

export const DEFAULT_FARE_POLICY: FarePolicy = { cabin: 'economy', marginPercent: 20 };

const COMPARABLE_WITHIN_MS = 2 * 3_600_000;

export const FARE_BREACHES = ['cabin', 'price', 'no_rate'] as const;
export type FareBreach = (typeof FARE_BREACHES)[number];

export interface FareVerdict {
  /** The lowest comparable fare, which is the choice itself when nothing beats it. */
  lowest: Fare | undefined;
  /** For one traveller, in the home currency. Null when the choice has no home price. */
  aboveLowest: string | null;
  /** The choice needs a reason unless this is empty. */
  breaches: FareBreach[];
}

const clockOf = ({ depart }: Flight) => Date.parse(`${depart}:00Z`);

/** Comparable fares are in the same cabin, have no more stops, and leave within two hours of the choice. */
export function judgeFare(
  choice: Fare,
  flights: readonly Flight[],
  policy: FarePolicy,
  homeCurrency: string,
): FareVerdict {
  const leaves = clockOf(choice.flight);
  const comparable = flights.filter(
    (flight) => flight.stops <= choice.flight.stops && Math.abs(clockOf(flight) - leaves) <= COMPARABLE_WITHIN_MS,
  );
  const rival = lowestFare(comparable, ({ offer }) => offer.cabin === choice.offer.cabin);
  const breaches: FareBreach[] = CABINS.indexOf(choice.offer.cabin) > CABINS.indexOf(policy.cabin) ? ['cabin'] : [];
  if (choice.offer.homePrice === null) return { lowest: rival, aboveLowest: null, breaches: [...breaches, 'no_rate'] };

  const chosen = toMinor(choice.offer.homePrice, homeCurrency);
  const least = Math.min(chosen, toMinor(rival?.offer.homePrice ?? choice.offer.homePrice, homeCurrency));
  const margin = Big(least).times(policy.marginPercent).div(100);
  if (margin.lt(chosen - least)) breaches.push('price');
  return { lowest: least < chosen ? rival : choice, aboveLowest: toDecimal(chosen - least, homeCurrency), breaches };
}
