import { escape } from 'es-toolkit';
import type { NdcEndpoint } from '../../platform/fare-endpoints';
import type { FareRequest } from '../sources/fare-source';

const IATA = 'http://www.iata.org/IATA';

const ONE_ADULT = '<Pax><PaxID>PAX1</PaxID><PTC>ADT</PTC></Pax>';

const criteria = ({ from, to, date }: FareRequest) => `
  <OriginDestCriteria>
    <DestArrivalCriteria><IATA_LocationCode>${to.code}</IATA_LocationCode></DestArrivalCriteria>
    <OriginDepCriteria><Date>${date}</Date><IATA_LocationCode>${from.code}</IATA_LocationCode></OriginDepCriteria>
  </OriginDestCriteria>`;

const chainLink = (ordinal: number, role: string, id: string) => `
  <DistributionChainLink>
    <Ordinal>${ordinal}</Ordinal>
    <OrgRole>${role}</OrgRole>
    <ParticipatingOrg><OrgID>${escape(id)}</OrgID></ParticipatingOrg>
  </DistributionChainLink>`;

const MESSAGES: Record<NdcEndpoint['version'], (endpoint: NdcEndpoint, request: FareRequest) => string> = {
  '17.2': ({ agencyId }, { from, to, date }) => `
    <AirShoppingRQ xmlns="${IATA}/EDIST/2017.2" Version="17.2">
      <Document><Name>Defray</Name></Document>
      <Party><Sender><TravelAgencySender><AgencyID>${escape(agencyId)}</AgencyID></TravelAgencySender></Sender></Party>
      <CoreQuery>
        <OriginDestinations>
          <OriginDestination>
            <Departure><AirportCode>${from.code}</AirportCode><Date>${date}</Date></Departure>
            <Arrival><AirportCode>${to.code}</AirportCode></Arrival>
          </OriginDestination>
        </OriginDestinations>
      </CoreQuery>
      <DataLists><PassengerList><Passenger PassengerID="PAX1"><PTC>ADT</PTC></Passenger></PassengerList></DataLists>
    </AirShoppingRQ>`,

  '19.2': ({ agencyId }, request) => `
    <IATA_AirShoppingRQ xmlns="${IATA}/2015/00/2019.2/IATA_AirShoppingRQ">
      <Party><Sender><TravelAgency><AgencyID>${escape(agencyId)}</AgencyID></TravelAgency></Sender></Party>
      <PayloadAttributes><VersionNumber>19.2</VersionNumber></PayloadAttributes>
      <Request>
        <FlightCriteria>${criteria(request)}</FlightCriteria>
        <Paxs>${ONE_ADULT}</Paxs>
      </Request>
    </IATA_AirShoppingRQ>`,

  '21.3': ({ agencyId, airline }, request) => `
    <m:IATA_AirShoppingRQ xmlns:m="${IATA}/2015/EASD/00/IATA_OffersAndOrdersMessage"
      xmlns="${IATA}/2015/EASD/00/IATA_OffersAndOrdersCommonTypes">
      <m:DistributionChain>
        ${chainLink(1, 'Seller', agencyId)}${airline ? chainLink(2, 'Carrier', airline) : ''}
      </m:DistributionChain>
      <m:PayloadAttributes><VersionNumber>21.3</VersionNumber></m:PayloadAttributes>
      <m:Request>
        <FlightRequest>
          <FlightRequestOriginDestinationsCriteria>${criteria(request)}</FlightRequestOriginDestinationsCriteria>
        </FlightRequest>
        <PaxList>${ONE_ADULT}</PaxList>
      </m:Request>
    </m:IATA_AirShoppingRQ>`,
};

const inEnvelope = (header: string, message: string) => `
  <soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
    <soap:Header>${header}</soap:Header>
    <soap:Body>${message}</soap:Body>
  </soap:Envelope>`;

/** Asks for one adult, one way, in any cabin. */
export function airShoppingRequest(endpoint: NdcEndpoint, request: FareRequest): string {
  const message = MESSAGES[endpoint.version](endpoint, request);
  return `<?xml version="1.0" encoding="UTF-8"?>${endpoint.soap ? inEnvelope(endpoint.soapHeader, message) : message}`;
}
