import { attempt } from 'es-toolkit';
import { download, SourceRefusal } from '../../platform/download';
import type { HttpEndpoint, NdcEndpoint } from '../../platform/fare-endpoints';
import { readXmlAside } from '../../platform/processes/parsing';
import { Unreadable } from '../../platform/unreadable';
import { airShoppingRequest } from '../ndc/request';
import { readAirShopping, recordsOf } from '../ndc/response';
import type { FareSource, SearchFares } from './fare-source';

function headersOf(defaults: Record<string, string>, own: Record<string, string>) {
  const headers = new Headers(defaults);
  for (const [name, value] of Object.entries(own)) headers.set(name, value);
  return headers;
}

const searchHttp =
  (endpoint: HttpEndpoint): SearchFares =>
  async ({ from, to, date, currency }, signal) => {
    const url = new URL(endpoint.url);
    const airports = { fromAirports: from.airports.join(), toAirports: to.airports.join() };
    for (const [name, value] of Object.entries({ from: from.code, to: to.code, date, currency, ...airports }))
      url.searchParams.set(name, value);
    const bytes = await download(url, { headers: headersOf({ accept: 'application/json' }, endpoint.headers), signal });
    const [error, reply] = attempt<{ items?: unknown } | null, Error>(() =>
      JSON.parse(new TextDecoder().decode(bytes)),
    );
    if (error) throw new Unreadable('The reply is not JSON');
    return reply?.items ?? reply;
  };

const searchNdc =
  (endpoint: NdcEndpoint): SearchFares =>
  async (request, signal) => {
    const type = `${endpoint.soap ? 'text' : 'application'}/xml; charset=utf-8`;
    // SOAP 1.1 requires this header, though it may be empty, and sends its faults with the status 500.
    const headers = headersOf({ 'content-type': type, ...(endpoint.soap && { soapaction: '""' }) }, endpoint.headers);
    const body = airShoppingRequest(endpoint, request);
    const isFault = (response: Response) =>
      endpoint.soap && response.status === 500 && /^text\/xml/.test(response.headers.get('content-type') ?? '');
    const bytes = await download(endpoint.url, { method: 'POST', headers, body, signal }, isFault);
    const reply = readAirShopping(await readXmlAside(bytes));
    if (!reply) throw new Unreadable('The reply is not an AirShoppingRS');
    if (reply.offers.length === 0 && reply.errors.length > 0) throw new SourceRefusal(reply.errors.join('; '));
    return recordsOf(reply);
  };

export const endpointSource = (endpoint: HttpEndpoint | NdcEndpoint): FareSource => ({
  id: `${endpoint.kind}:${endpoint.name}`,
  name: endpoint.name,
  kind: endpoint.kind,
  companies: endpoint.companies,
  search: endpoint.kind === 'http' ? searchHttp(endpoint) : searchNdc(endpoint),
});
