import type { Flight, Offer } from './contract';

/** One platform's offer for one flight. */
export interface Fare {
  flight: Flight;
  offer: Offer;
}

export const FLIGHT_ORDERS = ['time', 'price', 'duration'] as const;
export type FlightOrder = (typeof FLIGHT_ORDERS)[number];

const UNKNOWN = Number.MAX_SAFE_INTEGER;

// Only for ordering, for which a double is exact at any amount that Defray accepts.
const costOf = (offer: Offer | undefined) => Number(offer?.homePrice ?? UNKNOWN);

/** At one price, a source's word comes before a traveller's. */
export const cheapestFirst = (a: Offer, b: Offer) =>
  costOf(a) - costOf(b) || Number(a.selfReported) - Number(b.selfReported);

const COMPARE: Record<FlightOrder, (a: Flight, b: Flight) => number> = {
  time: (a, b) => Number(a.depart > b.depart) - Number(a.depart < b.depart),
  price: (a, b) => costOf(a.offers[0]) - costOf(b.offers[0]),
  duration: (a, b) => (a.durationMinutes ?? UNKNOWN) - (b.durationMinutes ?? UNKNOWN),
};

/** Orders merged flights. What has no home price or no duration comes last. */
export const rankFlights = (flights: readonly Flight[], order: FlightOrder): Flight[] =>
  [...flights].sort((a, b) => COMPARE[order](a, b) || COMPARE.price(a, b) || COMPARE.time(a, b));

export const faresOf = (flights: readonly Flight[]): Fare[] =>
  flights.flatMap((flight) => flight.offers.map((offer) => ({ flight, offer })));

export const findFare = (flights: readonly Flight[], offerId: string) =>
  faresOf(flights).find(({ offer }) => offer.id === offerId);

/** An offer without a home price is never the lowest. */
export function lowestFare(flights: readonly Flight[], counts: (fare: Fare) => boolean = () => true) {
  return faresOf(flights)
    .filter((fare) => fare.offer.homePrice !== null && counts(fare))
    .reduce<Fare | undefined>(
      (lowest, fare) => (lowest && cheapestFirst(lowest.offer, fare.offer) <= 0 ? lowest : fare),
      undefined,
    );
}
