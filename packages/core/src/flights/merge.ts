import { compact, groupBy, uniq } from 'es-toolkit';
import type { Cabin, Flight, Offer } from './contract';
import { carrierOf, changesOf, readFlightNumber } from './flight-number';
import { cheapestFirst, rankFlights } from './ranking';

/** A price that a traveller found on a booking platform. */
export interface QuotedFare extends Partial<Pick<Flight, 'arrive' | 'from' | 'to' | 'durationMinutes'>> {
  /** Becomes the offer's id. */
  id: string;
  flightNo: string;
  depart: string;
  stops?: number | null;
  platform: string;
  price: string | number;
  currency: string;
  homePrice: string | null;
  cabin?: Cabin;
}

export function quotedFlight({ id, platform, price, currency, homePrice, ...quote }: QuotedFare): Flight {
  const flightNo = readFlightNumber(quote.flightNo) ?? quote.flightNo;
  const terms = { cabin: quote.cabin ?? 'economy', baggage: null, refund: null, source: 'quote', selfReported: true };
  return {
    carrier: carrierOf(flightNo),
    flightNo,
    operatedBy: null,
    depart: quote.depart,
    arrive: quote.arrive ?? null,
    from: quote.from ?? null,
    to: quote.to ?? null,
    stops: quote.stops ?? changesOf(flightNo),
    durationMinutes: quote.durationMinutes ?? null,
    offers: [{ id, platform, price: Number(price), currency, homePrice, flightNo, ...terms }],
  };
}

const operatingNumberOf = ({ operatedBy }: Flight) => (operatedBy && operatedBy.length > 2 ? operatedBy : undefined);

const mayBeSame = (a: string | null, b: string | null) => !a || !b || a === b;

/** For a codeshare that names only its operator: that airline's one flight of the same minute and airports. */
function operatingNumberAmong(leavingTogether: Flight[], { operatedBy, from, to }: Flight) {
  const [only, other] = uniq(
    leavingTogether
      .filter((flight) => flight.carrier === operatedBy && mayBeSame(flight.from, from) && mayBeSame(flight.to, to))
      .filter(({ flightNo }) => changesOf(flightNo) === 0)
      .map(({ flightNo }) => flightNo),
  );
  return other ? undefined : only;
}

/** Listings that share a name are one flight. Equal times alone prove nothing: rivals do leave at the same minute. */
function namesOf(listing: Flight, leavingTogether: Flight[] = []): string[] {
  const { carrier, flightNo, operatedBy, depart, offers } = listing;
  const isCodeshare = operatedBy && operatedBy !== carrier;
  const operating =
    isCodeshare &&
    (operatingNumberOf(listing) ?? (changesOf(flightNo) === 0 && operatingNumberAmong(leavingTogether, listing)));
  const numbers = uniq(compact([flightNo, operating, ...offers.map((offer) => offer.flightNo)]));
  return numbers.map((number) => `${number} ${depart.slice(0, 10)}`);
}

type Listings = [Flight, ...Flight[]];

/** A union-find, because a later listing can show two earlier ones to be the same flight. */
function groupsOf(listings: readonly Flight[]): Listings[] {
  const links = new Map<string, string>();
  const rootOf = (name: string) => {
    let root = name;
    for (let next = links.get(root); next; next = links.get(root)) root = next;
    if (root !== name) links.set(name, root);
    return root;
  };
  const byDeparture = groupBy(listings, ({ depart }) => depart);
  const named = listings.map((listing) => {
    const [name = '', ...others] = namesOf(listing, byDeparture[listing.depart]);
    for (const other of others) if (rootOf(other) !== rootOf(name)) links.set(rootOf(name), rootOf(other));
    return { listing, name };
  });

  const groups = new Map<string, Listings>();
  for (const { listing, name } of named) {
    const group = groups.get(rootOf(name));
    if (group) group.push(listing);
    else groups.set(rootOf(name), [listing]);
  }
  return [...groups.values()];
}

function combine(listings: Listings): Flight {
  // A traveller's quote must not move a source's flight, or it could change what the policy compares it with.
  const sourced = listings.filter(({ offers }) => offers.some((offer) => !offer.selfReported));
  const trusted = sourced.length > 0 ? sourced : listings;
  const schedule = trusted.find(({ arrive }) => arrive) ?? trusted[0] ?? listings[0];
  const operator = trusted.find(({ operatedBy }) => operatedBy)?.operatedBy ?? null;
  const flightNo =
    trusted.map(operatingNumberOf).find(Boolean) ??
    (trusted.find(({ carrier }) => carrier === operator) ?? schedule).flightNo;

  const offers = new Map<string, Offer>();
  for (const offer of listings.flatMap((listing) => listing.offers).sort(cheapestFirst))
    if (!offers.has(offer.id)) offers.set(offer.id, offer);

  return {
    ...schedule,
    carrier: carrierOf(flightNo),
    flightNo,
    operatedBy: operator && carrierOf(operator) !== carrierOf(flightNo) ? operator : null,
    from: trusted.find(({ from }) => from)?.from ?? null,
    to: trusted.find(({ to }) => to)?.to ?? null,
    stops: trusted.reduce((most, { stops }) => Math.max(most, stops), 0),
    offers: [...offers.values()],
  };
}

/**
 * One row for each flight, the earliest first, with its offers from the cheapest. Where listings disagree on the
 * schedule, the first complete one wins. Merged rows can be merged again, with quotes for one.
 */
export const mergeFlights = (listings: readonly Flight[]): Flight[] =>
  rankFlights(groupsOf(listings).map(combine), 'time');
