import { compact, uniq } from 'es-toolkit';
import type { XmlElement } from '../../platform/xml';

/** Follows references, of which one element may hold several with spaces between. */
type Resolve = (references: XmlElement[]) => XmlElement[];

export const idsIn = (references: XmlElement[]) => uniq(references.flatMap(({ text }) => text.split(/\s+/)));

/** An id is an attribute in 17.2, and a child element since. */
function resolver(elements: XmlElement[], ...idNames: string[]): Resolve {
  const idOf = (element: XmlElement) =>
    idNames.map((name) => element.attribute(name) ?? element.textAt(name)).find(Boolean);
  const byId = new Map(elements.map((element) => [idOf(element), element]));
  return (references) => compact(idsIn(references).map((id) => byId.get(id)));
}

/** What offers refer to. Wherever these readers give several paths, they are in the order 17.2, 19.2, 21.3. */
export function dataListsOf(response: XmlElement) {
  const list = (...names: string[]) => response.all(...names.map((name) => `DataLists/${name}List/${name}`));
  return {
    passengers: list('Passenger', 'Pax').length,
    journeys: resolver(list('Flight', 'PaxJourney'), 'FlightKey', 'PaxJourneyID'),
    segments: resolver(list('FlightSegment', 'PaxSegment'), 'SegmentKey', 'PaxSegmentID'),
    marketing: resolver(list('DatedMarketingSegment'), 'DatedMarketingSegmentId'),
    operating: resolver(list('DatedOperatingSegment'), 'DatedOperatingSegmentId'),
    priceClasses: resolver(list('PriceClass'), 'PriceClassID'),
    services: resolver(list('ServiceDefinition'), 'ServiceDefinitionID'),
    baggage: resolver(list('BaggageAllowance'), 'BaggageAllowanceID'),
  };
}

export type DataLists = ReturnType<typeof dataListsOf>;
