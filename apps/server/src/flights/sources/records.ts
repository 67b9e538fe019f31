import { hash } from 'node:crypto';
import {
  airportTime,
  cabin,
  carrierOf,
  changesOf,
  fields,
  minutesBetween,
  readFlightNumber,
  readOperator,
  refusalOfAmount,
  toDecimal,
  toMinor,
  type Flight,
  type Offer,
  type Place,
} from '@defray/core';
import { compact, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { Unreadable } from '../../platform/unreadable';
import type { FareRequest } from './fare-source';

const MAX_OFFERS = 10_000;

// Seconds and a numeric offset change nothing on the airport's clock. A time in UTC (`Z`) is another clock.
const localTime = z
  .string()
  .transform((time) => time.replace(/^(.{10})[T ](\d\d:\d\d)(:[\d.]+)?([+-]\d\d:?\d\d)?$/, '$1T$2'))
  .pipe(airportTime);

const airport = z.string().trim().toUpperCase().nullish();

const flightRecord = z.object({
  carrier: z.string().nullish(),
  flightNo: z.union([z.string().max(60), z.int()]).transform(String),
  operatedBy: z.string().max(60).nullish(),
  depart: localTime,
  arrive: localTime.nullish(),
  from: airport,
  to: airport,
  stops: z.int().min(0).max(9).nullish(),
  offers: z.array(z.unknown()),
});

const offerRecord = z.object({
  platform: fields.text(100).nullish(),
  price: fields.decimalInput,
  currency: fields.currency,
  cabin: z.string().toLowerCase().pipe(cabin).nullish(),
  baggage: fields.text(200).nullish(),
  refund: fields.text(200).nullish(),
});

export type FareRecord = Omit<z.input<typeof flightRecord>, 'offers'> & { offers: z.input<typeof offerRecord>[] };

interface Origin {
  id: string;
  name: string;
}

function readOffer(record: unknown, flightNo: string, source: Origin): Offer | undefined {
  const { data } = offerRecord.safeParse(record);
  if (!data || refusalOfAmount(data.price, data.currency)?.code === 'amount_too_large') return undefined;
  const minor = toMinor(data.price, data.currency);
  if (minor <= 0) return undefined;
  const identity = {
    source: source.id,
    platform: data.platform || source.name,
    flightNo,
    cabin: data.cabin ?? 'economy',
    currency: data.currency,
    baggage: data.baggage || null,
    refund: data.refund || null,
  };
  const price = Number(toDecimal(minor, data.currency));
  const id = hash('sha1', JSON.stringify(identity), 'base64url');
  return { id, ...identity, price, homePrice: null, selfReported: false };
}

const serves = (place: Place, code: string | null | undefined) =>
  !code || code === place.code || place.airports.includes(code);

const airportOf = ({ airports }: Place, code: string | null | undefined) =>
  airports.find((airport) => airport === code) ?? null;

function readFlight(record: z.output<typeof flightRecord>, request: FareRequest): Omit<Flight, 'offers'> | undefined {
  const { from, to, date } = request;
  const flightNo = readFlightNumber(record.flightNo, record.carrier ?? '');
  if (!flightNo || !record.depart.startsWith(date) || !serves(from, record.from) || !serves(to, record.to))
    return undefined;
  const minutes = record.arrive ? minutesBetween(record.depart, from.timeZone, record.arrive, to.timeZone) : 0;
  return {
    carrier: carrierOf(flightNo),
    flightNo,
    operatedBy: readOperator(record.operatedBy ?? '') ?? null,
    depart: record.depart,
    arrive: (minutes > 0 && record.arrive) || null,
    from: airportOf(from, record.from),
    to: airportOf(to, record.to),
    stops: Math.max(record.stops ?? 0, changesOf(flightNo)),
    durationMinutes: minutes > 0 ? minutes : null,
  };
}

/** Checks a source's reply. A bad record, or one for another route or day, is counted and costs only itself. */
export function readRecords(
  reply: unknown,
  request: FareRequest,
  source: Origin,
): { flights: Flight[]; skipped: number } {
  if (!Array.isArray(reply)) throw new Unreadable('The reply is not a list of flights');
  if (sumBy(reply, (record) => record?.offers?.length || 1) > MAX_OFFERS)
    throw new Unreadable(`The reply has more than ${MAX_OFFERS} offers`);

  const flights: Flight[] = [];
  let skipped = 0;
  for (const item of reply) {
    const { data: record } = flightRecord.safeParse(item);
    const flight = record && readFlight(record, request);
    const offers = flight ? compact(record.offers.map((offer) => readOffer(offer, flight.flightNo, source))) : [];
    skipped += flight ? record.offers.length - offers.length : 1;
    if (flight && offers.length > 0) flights.push({ ...flight, offers });
  }
  if (skipped > 0 && flights.length === 0)
    throw new Unreadable('No record in the reply is a valid fare for this route and day');
  return { flights, skipped };
}
