import type { FarePolicy, FlightSearch } from '../flights/contract';
import { judgeFare } from '../flights/fare-policy';
import { mergeFlights, quotedFlight } from '../flights/merge';
import { cheapestFirst, faresOf, type Fare } from '../flights/ranking';
import { toMinor, type Minor } from '../money/money';
import type { FareChoice, FrozenFare, Leg, LegInput } from './contract';

const OTHERS_KEPT = 12;

/** A search, with the traveller's quotes for that day among its offers. */
export function withQuotes(search: FlightSearch | undefined, { date, quotes }: Pick<Leg, 'date' | 'quotes'>) {
  const quoted = quotes.filter(({ depart }) => depart.slice(0, 10) === date).map(quotedFlight);
  return { items: mergeFlights([...(search?.items ?? []), ...quoted]), sources: search?.sources ?? [] };
}

const frozen = ({ flight: { offers, ...flight }, offer }: Fare): FrozenFare => ({ flight, offer });

/** The choice and what it was chosen from. The form previews this; only the server's is kept. */
export function freezeChoice(
  offerId: string,
  { items, sources }: FlightSearch,
  { policy, homeCurrency, now }: { policy: FarePolicy; homeCurrency: string; now: Date },
): FareChoice | undefined {
  const fares = faresOf(items).sort((a, b) => cheapestFirst(a.offer, b.offer));
  const chosen = fares.find(({ offer }) => offer.id === offerId);
  if (!chosen) return undefined;
  const { lowest, ...verdict } = judgeFare(chosen, items, policy, homeCurrency);
  return {
    ...frozen(chosen),
    ...verdict,
    lowest: lowest ? frozen(lowest) : null,
    others: fares
      .filter((fare) => fare !== chosen)
      .slice(0, OTHERS_KEPT)
      .map(frozen),
    offerCount: fares.length,
    sources: { asked: sources.length, answered: sources.filter(({ status }) => status === 'answered').length },
    chosenAt: now.toISOString(),
  };
}

/** How far a choice is above the whole day's lowest fare. Undefined where there was nothing to compare. */
export function aboveDaysLowest({ offer, others }: FareChoice, homeCurrency: string): Minor | undefined {
  const rival = others[0]?.offer.homePrice;
  if (!offer.homePrice || !rival) return undefined;
  return Math.max(0, toMinor(offer.homePrice, homeCurrency) - toMinor(rival, homeCurrency));
}

/** A leg as a client sends it: a choice is named, never priced. */
export const inputOfLeg = ({ choice, quotes, ...leg }: Leg): LegInput => ({
  ...leg,
  offerId: choice?.offer.id ?? null,
  chosenAt: choice?.chosenAt,
  quotes: quotes.map(({ homePrice, screenshot, ...quote }) => ({ ...quote, screenshotPath: screenshot?.path ?? null })),
});

export const screenshotsOf = (legs: readonly Leg[]) =>
  legs.flatMap(({ quotes }) => quotes.flatMap(({ screenshot }) => screenshot ?? []));
