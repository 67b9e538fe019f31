import type { Cabin, Flight } from '@defray/core';

/** Six hours each, from midnight on the departure airport's clock. */
export const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
type DayPart = (typeof DAY_PARTS)[number];

/** An empty list, like a value left out, lets everything through. */
export interface FlightFilter {
  mostStops?: number;
  dayParts: DayPart[];
  carriers: string[];
  cabin?: Cabin;
}

export const NO_FILTER: FlightFilter = { dayParts: [], carriers: [] };

const dayPartOf = ({ depart }: Flight) => DAY_PARTS[Math.floor(Number(depart.slice(11, 13)) / 6)];

const allows = <Value>(wanted: readonly Value[], value: Value) => wanted.length === 0 || wanted.includes(value);

export const filterFlights = (
  flights: readonly Flight[],
  { mostStops = Infinity, dayParts, carriers, cabin }: FlightFilter,
) =>
  flights
    .filter(
      (flight) => flight.stops <= mostStops && allows(dayParts, dayPartOf(flight)) && allows(carriers, flight.carrier),
    )
    .map((flight) => ({ ...flight, offers: flight.offers.filter((offer) => (cabin ?? offer.cabin) === offer.cabin) }))
    .filter(({ offers }) => offers.length > 0);
