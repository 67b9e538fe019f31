import type { Leg } from '@defray/core';
import { compact } from 'es-toolkit';
import type { TripFields } from '@/lib/sync';

export type Itinerary = Pick<TripFields, 'legs' | 'start' | 'end'>;
export type Route = Pick<Leg, 'from' | 'to' | 'date'>;

export const SHAPES = ['return', 'one_way', 'multi_city'] as const;
export type Shape = (typeof SHAPES)[number];

export const BLANK_LEG: Leg = { from: '', to: '', date: null, quotes: [], choice: null, reason: '', estimate: null };

export function shapeOf([out, back, further]: readonly Leg[]): Shape {
  if (!back) return 'one_way';
  return !further && out?.from === back.to && out.to === back.from ? 'return' : 'multi_city';
}

/** A fare holds for one route on one day. Quotes carry their own day, so they outlast a change of date. */
function reroute(leg: Leg, changes: Partial<Route>): Leg {
  const next = { ...leg, ...changes };
  if (next.from !== leg.from || next.to !== leg.to)
    return { ...BLANK_LEG, from: next.from, to: next.to, date: next.date };
  return next.date === leg.date ? leg : { ...next, choice: null, reason: '' };
}

/** The trip starts with its first leg. It ends with its last if that leads home, and never before it. */
export function through(legs: Leg[], { start, end }: Omit<Itinerary, 'legs'>): Itinerary {
  const [first, last] = [legs[0], legs.at(-1)];
  const leadsHome = legs.length > 1 && last?.to === first?.from;
  return {
    legs,
    start: first?.date ?? start,
    end:
      compact([last?.date, (!leadsHome || !last?.date) && end])
        .sort()
        .at(-1) ?? null,
  };
}

export const withLeg = (trip: Itinerary, index: number, change: (leg: Leg) => Leg) =>
  through(
    trip.legs.map((leg, at) => (at === index ? change(leg) : leg)),
    trip,
  );

/** Changes the route of the leg at `legIndex`. If the next leg started at its destination, that leg follows. */
export function rerouteLeg(trip: Itinerary, legIndex: number, changes: Partial<Route>): Itinerary {
  const rerouted = withLeg(trip, legIndex, (leg) => reroute(leg, changes));
  const isConnected = trip.legs[legIndex + 1]?.from === trip.legs[legIndex]?.to;
  if (changes.to === undefined || !isConnected) return rerouted;
  return withLeg(rerouted, legIndex + 1, (leg) => reroute(leg, { from: changes.to }));
}

/** The date that Flight compare opens on: the leg's own, but not before the previous leg's. */
export function getSearchDate({ legs, end }: Itinerary, legIndex: number): string | null {
  const date = legs[legIndex]?.date ?? end;
  const previousDate = legs[legIndex - 1]?.date;
  return date && previousDate && date < previousDate ? previousDate : date;
}

/** The way back follows the way out. */
export function asReturn(trip: Itinerary): Itinerary {
  const [out = BLANK_LEG, ...later] = trip.legs;
  const back = later.at(-1) ?? { ...BLANK_LEG, date: trip.end };
  return through([out, reroute(back, { from: out.to, to: out.from })], trip);
}

export function reshape(trip: Itinerary, shape: Shape): Itinerary {
  if (shape === 'return') return asReturn(trip);
  return through(shape === 'one_way' ? trip.legs.slice(0, 1) : trip.legs, trip);
}

/** The flight numbers of the choices and quotes that a change takes off the trip. */
export function faresLost(before: Itinerary, after: Itinerary): string[] {
  const faresOf = ({ legs }: Itinerary) => legs.flatMap(({ choice, quotes }) => compact([choice?.flight, ...quotes]));
  const kept = faresOf(after);
  return [...new Set(faresOf(before).flatMap((fare) => (kept.includes(fare) ? [] : fare.flightNo)))];
}
