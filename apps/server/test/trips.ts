import { faresOf, type Api, type Client, type FlightQuery, type RequestOf } from '@defray/core';
import { approveAll, on } from './claims';
import type { Person } from './person';

type TripFields = RequestOf<Api['saveTravelRequest']>['body'];

/** A complete draft with no flight, unless `fields` says otherwise. */
export const draftTrip = (filer: Person, fields: TripFields = {}) =>
  filer.saveTravelRequest({
    body: {
      purpose: 'Shanghai trade fair',
      cities: ['Beijing', 'Shanghai'],
      start: '2031-03-04',
      end: '2031-03-06',
      ...fields,
    },
  });

export const submitTrip = async (filer: Person, fields?: TripFields) =>
  filer.submitDocument(on(await draftTrip(filer, fields)));

export const approvedTrip = async (filer: Person, approvers: Person[], fields?: TripFields) =>
  approveAll(await submitTrip(filer, fields), approvers);

/** A leg with one platform's offer for a flight. */
export async function legWith(
  person: Pick<Client<never>, 'searchFlights'>,
  query: FlightQuery,
  flightNo: string,
  platform: string,
) {
  const { items } = await person.searchFlights({ query });
  const fare = faresOf(items).find(({ flight, offer }) => flight.flightNo === flightNo && offer.platform === platform);
  if (!fare) throw new Error(`${platform} does not offer ${flightNo}`);
  return { ...query, offerId: fare.offer.id };
}
