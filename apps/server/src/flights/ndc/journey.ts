import { sumBy } from 'es-toolkit';
import type { XmlElement } from '../../platform/xml';
import type { FareRecord } from '../sources/records';
import { idsIn, type DataLists } from './data-lists';

export type Journey = Omit<FareRecord, 'offers'>;

const endOf = (end: XmlElement | undefined) => ({
  airport: end?.textAt('AirportCode', 'IATA_LocationCode'),
  // The standard's times are local, also where a sender adds a Z.
  time: end?.first('Time')
    ? `${end.textAt('Date')?.slice(0, 10)}T${end.textAt('Time')?.slice(0, 5)}`
    : end?.textAt('AircraftScheduledDateTime')?.slice(0, 16),
});

const numberOf = (carrier: XmlElement | undefined) =>
  [
    carrier?.textAt('AirlineID', 'CarrierDesigCode'),
    carrier?.textAt('FlightNumber', 'MarketingCarrierFlightNumberText', 'OperatingCarrierFlightNumberText'),
  ].join('');

function readSegment(segment: XmlElement, lists: DataLists) {
  const [dated = segment] = lists.marketing(segment.all('DatedMarketingSegmentRefId'));
  const [operating] = lists.operating(dated.all('DatedOperatingSegmentRefId'));
  const legs = (operating ?? segment).all('DatedOperatingLeg', 'DatedOperatingLegRefID').length;
  return {
    leaves: endOf(dated.first('Departure', 'Dep')),
    lands: endOf(dated.first('Arrival')),
    flightNo: numberOf(dated.first('MarketingCarrier', 'MarketingCarrierInfo') ?? dated),
    operatedBy: numberOf(segment.first('OperatingCarrier', 'OperatingCarrierInfo') ?? operating),
    stops: Number(segment.textAt('FlightDetail/Stops/StopQuantity') ?? Math.max(0, legs - 1)),
  };
}

/** One direction, with its connections. It is undefined if the reply leaves one of its segments out. */
export function readJourney(journey: XmlElement, lists: DataLists): Journey | undefined {
  const references = journey.all('SegmentReferences', 'PaxSegmentRefID');
  const segments = lists.segments(references).map((segment) => readSegment(segment, lists));
  const [first, last] = [segments[0], segments.at(-1)];
  if (!first?.leaves.time || !last || segments.length < idsIn(references).length) return undefined;
  const flownAs = segments.map(({ operatedBy, flightNo }) => (operatedBy.length > 2 ? operatedBy : flightNo));
  return {
    flightNo: segments.map(({ flightNo }) => flightNo).join('+'),
    operatedBy: first === last ? first.operatedBy : flownAs.join('+'),
    from: first.leaves.airport,
    to: last.lands.airport,
    depart: first.leaves.time,
    arrive: last.lands.time,
    stops: segments.length - 1 + sumBy(segments, ({ stops }) => stops),
  };
}
