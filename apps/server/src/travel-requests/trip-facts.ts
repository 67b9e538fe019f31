import {
  getUnspentEstimate,
  loadPlaces,
  toDecimal,
  type Charge,
  type Leg,
  type Minor,
  type TripPlan,
} from '@defray/core';
import { compact, isEqual, uniq } from 'es-toolkit';
import type { DocumentEntity } from '../documents/document.entity';
import type { Caller } from '../platform/http/caller';
import { enforce } from '../platform/refused';
import type { TravelRequestEntity } from './travel-request.entity';
import { hasLapsed } from './trip-shares';

export const departmentOf = (
  { directory }: Caller,
  { status, chargeToId }: DocumentEntity,
  trip: TravelRequestEntity,
) => (trip.deptByHand || status !== 'draft' ? trip.deptId : (directory.members.get(chargeToId)?.departmentId ?? null));

export function chargesOf(
  caller: Caller,
  document: DocumentEntity,
  trip: TravelRequestEntity & { spent: Minor },
): Charge[] {
  const { startsOn, endsOn } = document;
  const amount = getUnspentEstimate(document.amount, trip.spent);
  const departmentId = departmentOf(caller, document, trip);
  const charge = { departmentId, projectId: trip.projectId, expenseDate: startsOn ?? caller.today, amount };
  return endsOn && hasLapsed(endsOn, caller) ? [] : [charge];
}

export const planOf = ({ company }: Caller, document: DocumentEntity, trip: TravelRequestEntity): TripPlan => ({
  purpose: document.title,
  start: document.startsOn,
  end: document.endsOn,
  travellerIds: document.travellerIds,
  legs: trip.legs,
  otherCosts: toDecimal(trip.otherCosts, company.homeCurrency),
});

/** An applicant who travels alone is replaced together with the applicant. */
export function travellersAfter({ directory }: Caller, before: DocumentEntity, applicantId: string, named?: string[]) {
  for (const userId of named ?? []) enforce(directory.refusalOfMember(userId, 'travellerIds', { mayHaveLeft: true }));
  const kept = named ?? (isEqual(before.travellerIds, [before.applicantId]) ? [] : before.travellerIds);
  return kept.length > 0 ? uniq(kept) : [applicantId];
}

export async function citiesOf(legs: readonly Leg[]) {
  const places = await loadPlaces();
  return compact(legs.flatMap(({ from, to }) => [from, to]))
    .map((place) => places.find(place)?.city ?? place)
    .filter((city, index, cities) => city !== cities[index - 1]);
}
