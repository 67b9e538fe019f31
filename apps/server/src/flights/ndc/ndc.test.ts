import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { inSoap, NDC_REPLIES } from '../../../test/ndc';
import { printReadings } from '../../cli/read';
import { NDC_VERSIONS } from '../../platform/fare-endpoints';
import { readXml } from '../../platform/xml';
import { airShoppingRequest } from './request';
import { readAirShopping, recordsOf } from './response';

const read = (xml: string) => readAirShopping(readXml(Buffer.from(xml)));

test.each(NDC_VERSIONS)('reads the flights, prices and terms of a %s reply, bare or in SOAP', (version) => {
  const fare = { currency: 'CNY', baggage: '20 kg' };
  expect(recordsOf(read(NDC_REPLIES[version]))).toMatchObject([
    {
      flightNo: 'ZH1501',
      operatedBy: 'CA',
      from: 'PEK',
      to: 'SHA',
      depart: '2027-03-04T08:00',
      arrive: '2027-03-04T10:10',
      stops: 0,
      offers: [{ ...fare, price: '1190.00', cabin: 'economy', refund: 'non_refundable' }],
    },
    {
      flightNo: 'SC0465+SC4661',
      to: 'PVG',
      arrive: '2027-03-04T13:35',
      stops: 1,
      offers: [{ ...fare, price: '3400.50', cabin: 'business', refund: 'refundable' }],
    },
  ]);
  expect(read(inSoap(NDC_REPLIES[version]))).toEqual(read(NDC_REPLIES[version]));
});

test('a total for two passengers is halved, and one for two directions is no fare', () => {
  const forTwo = NDC_REPLIES['19.2'].replace('<DataLists>', '<DataLists><PaxList><Pax/><Pax/></PaxList>');
  expect(recordsOf(read(forTwo))[0].offers[0].price).toBe('595.00');
  expect(recordsOf(read(NDC_REPLIES['17.2'].replace('<FlightRefs>A', '<FlightRefs>A B')))[0]).toBeUndefined();
});

test.each([
  '<AirShoppingRS><Errors><Error ShortText="Unknown agency"/></Errors></AirShoppingRS>',
  '<IATA_AirShoppingRS><Error><DescText>Unknown agency</DescText></Error></IATA_AirShoppingRS>',
  inSoap('<s:Fault><faultstring>Unknown agency</faultstring></s:Fault>'),
])('finds the error in %s', (xml) => {
  expect(read(xml)).toMatchObject({ offers: [], errors: ['Unknown agency'] });
});

test.each([
  [
    '17.2',
    'AirShoppingRQ',
    'Party/Sender/TravelAgencySender/AgencyID',
    'CoreQuery/OriginDestinations/OriginDestination/Departure',
  ],
  [
    '19.2',
    'IATA_AirShoppingRQ',
    'Party/Sender/TravelAgency/AgencyID',
    'Request/FlightCriteria/OriginDestCriteria/OriginDepCriteria',
  ],
  [
    '21.3',
    'IATA_AirShoppingRQ',
    'DistributionChain/DistributionChainLink/ParticipatingOrg/OrgID',
    'Request/FlightRequest/FlightRequestOriginDestinationsCriteria/OriginDestCriteria/OriginDepCriteria',
  ],
])('words a %s request', (version, name, agency, departure) => {
  const endpoint = { version, agencyId: 'A&B <1>', soap: true, soapHeader: '<Login>me</Login>' };
  const xml = airShoppingRequest(endpoint, { from: { code: 'BJS' }, to: { code: 'SHA' }, date: '2027-03-04' });
  const envelope = readXml(Buffer.from(xml));
  const request = envelope.first(`Body/${name}`);
  expect(envelope.textAt('Header/Login')).toBe('me');
  expect(request.textAt(agency)).toBe('A&B <1>');
  expect(new Set(request.first(departure).children.map(({ text }) => text))).toEqual(new Set(['BJS', '2027-03-04']));
});

test('defray read prints a line for each file, and goes on after a bad one', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'defray-'));
  const log = vi.spyOn(console, 'log').mockReturnValue();
  onTestFinished(() => {
    log.mockRestore();
    process.exitCode = 0;
    return rm(folder, { recursive: true });
  });
  const [cut, whole] = [join(folder, 'cut.xml'), join(folder, 'whole.xml')];
  await writeFile(cut, NDC_REPLIES['21.3'].slice(0, 900));
  await writeFile(whole, `\uFEFF${NDC_REPLIES['21.3']}`);

  await printReadings([cut, whole]);
  expect(log.mock.calls.map(([line]) => JSON.parse(line))).toEqual([
    { file: cut, error: expect.stringContaining('not readable XML') },
    { file: whole, offers: 2, lowestTotal: '1190.00', currency: 'CNY' },
  ]);
  expect(process.exitCode).toBe(1);
});
