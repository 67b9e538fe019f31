import type { ExpenseType } from '../chart/contract';
import type { ExpenseLine } from '../lines/contract';
import { sumOf, toMinor, type Minor } from '../money/money';
import type { TravelRequest, TripSummary } from './contract';

type Line = Pick<ExpenseLine, 'id' | 'typeId' | 'merchant' | 'note' | 'homeAmount'>;

export interface QuoteCheck {
  /** Zero when every quoted seat has gone to another expense. */
  quoted: Minor;
  /** Negative when less is claimed. */
  above: Minor;
}

interface Seats {
  flightNo: string;
  price: Minor;
  left: number;
}

const names = ({ merchant, note }: Line, { flightNo }: { flightNo: string }) =>
  new RegExp(`(${flightNo.replaceAll('+', '|').replace(/\b\w\w/g, '$&[ -]?')})(?!\\d)`, 'i').test(
    `${merchant} ${note}`,
  );

/** An expense of the trip's dates, or the ticket for one of its flights, which is usually bought before them. */
export const belongsToTrip = (line: ExpenseLine, { start, end, legs }: Pick<TravelRequest, 'start' | 'end' | 'legs'>) =>
  (start !== null && end !== null && line.date >= start && line.date <= end) ||
  legs.some(({ choice }) => choice && names(line, choice.offer));

/** A ticket is for one leg or for all of them, and for one or more of the travellers. */
function readingsOf(lineId: string, claimed: Minor, fares: Seats[], named: boolean) {
  return [...fares.map((fare) => [fare]), fares].flatMap((legs) => {
    const price = sumOf(legs.map((fare) => fare.price));
    const seats = Math.min(Math.max(1, Math.round(claimed / price)), ...legs.map(({ left }) => left));
    return seats > 0 ? { lineId, named, legs, seats, quoted: price * seats, above: claimed - price * seats } : [];
  });
}

/**
 * Sets a claim's flight expenses against the fares on its trip, by expense id. An expense is a flight if its type has
 * the plane icon, or if it names a chosen flight and costs at least half its fare, which the taxi to it does not. The
 * closest fit goes first, and each seat counts once.
 */
export function checkAgainstQuotes(
  lines: readonly Line[],
  trip: Pick<TripSummary, 'fares' | 'travellerIds'>,
  types: ReadonlyMap<string, Pick<ExpenseType, 'icon'>>,
  homeCurrency: string,
): Map<string, QuoteCheck> {
  const fares = trip.fares.map(({ flightNo, homePrice }) => ({
    flightNo,
    price: toMinor(homePrice, homeCurrency),
    left: trip.travellerIds.length,
  }));
  if (fares.length === 0) return new Map();

  let tickets = lines
    .map((line) => ({
      line,
      claimed: toMinor(line.homeAmount ?? '0', homeCurrency),
      named: fares.filter((fare) => names(line, fare)),
    }))
    .filter(
      ({ line, claimed, named }) =>
        claimed > 0 &&
        (named.some(({ price }) => claimed * 2 >= price) || types.get(line.typeId ?? '')?.icon === 'plane'),
    );
  const checks = new Map(tickets.map(({ line, claimed }) => [line.id, { quoted: 0, above: claimed }]));

  for (;;) {
    const [best] = tickets
      .flatMap(({ line, claimed, named }) =>
        readingsOf(line.id, claimed, named.length > 0 ? named : fares, named.length > 0),
      )
      .sort((a, b) => Number(b.named) - Number(a.named) || Math.abs(a.above) - Math.abs(b.above));
    if (!best) return checks;
    checks.set(best.lineId, { quoted: best.quoted, above: best.above });
    for (const fare of best.legs) fare.left -= best.seats;
    tickets = tickets.filter(({ line }) => line.id !== best.lineId);
  }
}
