import type { Flag } from '../documents/flags';
import type { Flight } from '../flights/contract';
import type { Directory } from '../members/directory';
import { sumOf, toMinor, type Minor } from '../money/money';
import type { Refusal } from '../refusals';
import type { Leg, TravelRequest, TripSummary } from './contract';
import { aboveDaysLowest } from './fare-choice';

export type TripPlan = Pick<TravelRequest, 'purpose' | 'start' | 'end' | 'legs' | 'travellerIds' | 'otherCosts'>;

/** An approved trip that nobody marked finished counts as finished this many days after its end. */
export const TRIP_LAPSES_AFTER_DAYS = 60;

export function faresTotal(
  { legs, travellerIds }: Pick<TripPlan, 'legs' | 'travellerIds'>,
  homeCurrency: string,
): Minor {
  const fares = legs.map(({ choice, estimate }) => toMinor(choice?.offer.homePrice ?? estimate ?? '0', homeCurrency));
  return sumOf(fares) * travellerIds.length;
}

export const tripEstimate = (plan: TripPlan, homeCurrency: string): Minor =>
  faresTotal(plan, homeCurrency) + toMinor(plan.otherCosts, homeCurrency);

/** What a trip draws on its budgets. Its claims and vendor payments, which total `spent`, count by themselves. */
export const getUnspentEstimate = (estimate: Minor, spent: Minor): Minor => Math.max(0, estimate - spent);

export function fareFlags(legs: readonly Leg[], homeCurrency: string): Flag[] {
  const choices = legs.flatMap(({ choice }) => choice ?? []);
  const flags: Flag[] = [];
  if (choices.some(({ breaches }) => breaches.length > 0)) flags.push('fare_outside_policy');
  if (choices.some(({ offer }) => offer.selfReported)) flags.push('self_reported_fare');
  const allLowest = choices.length > 0 && choices.every((choice) => aboveDaysLowest(choice, homeCurrency) === 0);
  return flags.length === 0 && allLowest ? ['lowest_fare'] : flags;
}

/**
 * The arrival time of the flight chosen for the leg before `legIndex`. Undefined unless that leg ends where this one
 * starts, because airport times compare only within one time zone.
 */
export function getPreviousArrival(legs: readonly Leg[], legIndex: number): string | undefined {
  const previous = legs[legIndex - 1];
  if (previous?.to !== legs[legIndex]?.from) return undefined;
  return previous?.choice?.flight.arrive ?? undefined;
}

export const departsBeforeArrival = (flight: Pick<Flight, 'depart'>, arrival: string | undefined) =>
  arrival !== undefined && flight.depart < arrival;

function* faultsOf({ purpose, start, end, legs, travellerIds }: TripPlan, directory: Directory): Generator<Refusal> {
  if (!purpose.trim()) yield { code: 'purpose_required', field: 'purpose' };
  if (legs.length === 0) yield { code: 'destination_required', field: 'cities' };
  for (const [index, { from, to }] of legs.entries()) {
    if (!from && legs.length > 1) yield { code: 'origin_required', field: `legs.${index}.from` };
    if (!to) yield { code: 'destination_required', field: `legs.${index}.to` };
    if (from === to) yield { code: 'leg_goes_nowhere', field: `legs.${index}.to` };
  }
  if (!start || !end) return yield { code: 'trip_dates_required', field: start ? 'end' : 'start' };
  if (end < start) yield { code: 'trip_ends_early', field: 'end' };

  let reached = start;
  for (const [index, { date, choice, reason, estimate }] of legs.entries()) {
    if (date && (date < reached || date > end)) yield { code: 'leg_out_of_order', field: `legs.${index}.date` };
    reached = date ?? reached;
    if (choice && departsBeforeArrival(choice.flight, getPreviousArrival(legs, index)))
      yield { code: 'flights_overlap', field: `legs.${index}.date`, params: { flightNo: choice.flight.flightNo } };
    if (choice?.offer.homePrice === null && estimate === null)
      yield { code: 'fare_estimate_required', field: `legs.${index}.estimate` };
    if (choice?.breaches.length && !reason.trim())
      yield { code: 'fare_reason_required', field: `legs.${index}.reason` };
  }
  yield* travellerIds.flatMap((userId) => directory.refusalOfMember(userId, 'travellerIds') ?? []);
}

/** The first thing in a trip that blocks submitting it. */
export function refusalOfTrip(plan: TripPlan, directory: Directory): Refusal | undefined {
  const [first] = faultsOf(plan, directory);
  return first;
}

type Party = Pick<TripSummary, 'applicantId' | 'travellerIds'>;

export const isOnTrip = (trip: Party, userId: string) =>
  trip.applicantId === userId || trip.travellerIds.includes(userId);

/** Whether a claim or an advance of `applicantId` may link to the trip. */
export function refusalOfLink(trip: Party & Pick<TripSummary, 'status'>, applicantId: string): Refusal | undefined {
  if (trip.status !== 'approved') return { code: 'trip_not_approved', field: 'travelRequestId' };
  return isOnTrip(trip, applicantId) ? undefined : { code: 'trip_of_another', field: 'travelRequestId' };
}
