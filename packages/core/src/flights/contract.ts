import { z } from 'zod';
import { calendarDate, decimal, name, page, pageQuery, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS } from '../members/roles';
import { readFlightNumber } from './flight-number';

/** From the lowest to the highest. */
export const CABINS = ['economy', 'premium_economy', 'business', 'first'] as const;
export const cabin = z.enum(CABINS);
export type Cabin = z.infer<typeof cabin>;

/** Baggage and refund terms are a source's own words, except these, which the app translates. */
export const FARE_TERMS = ['no_checked_bag', 'refundable', 'refundable_with_fee', 'non_refundable'] as const;
export type FareTerm = (typeof FARE_TERMS)[number];

/** The clock at the airport, `2025-03-04T08:00`. It never passes through a `Date` on its way to a screen. */
export const airportTime = z.iso
  .datetime({ local: true, precision: -1 })
  .length(16, 'Expected the airport’s local time, such as 2025-03-04T08:00');

export const flightNumber = text(60)
  .overwrite((typed) => readFlightNumber(typed) ?? typed)
  .refine((typed) => readFlightNumber(typed), 'Expected a flight number such as CA1501');

export const offer = z.object({
  id: z.string().describe('Stays the same when only the price changes'),
  platform: z.string(),
  price: z.number().describe('For one traveller, with taxes'),
  currency: z.string(),
  homePrice: decimal.nullable().describe('In the home currency. Null while there is no rate'),
  flightNo: z.string().describe('The number under which this platform sells the flight'),
  cabin,
  baggage: z.string().nullable(),
  refund: z.string().nullable(),
  source: z.string(),
  selfReported: z.boolean(),
});
export type Offer = z.infer<typeof offer>;

export const flight = z.object({
  carrier: z.string(),
  flightNo: z.string(),
  operatedBy: z.string().nullable().describe('For a codeshare, the operating flight’s number or its airline’s code'),
  depart: airportTime,
  arrive: airportTime.nullable(),
  from: z.string().nullable().describe('The airport’s code'),
  to: z.string().nullable(),
  stops: z.int(),
  durationMinutes: z.int().nullable(),
  offers: z.array(offer).describe('The cheapest first, and those without a home price last'),
});
export type Flight = z.infer<typeof flight>;

const place = name.describe('A city’s or an airport’s code, or its name');
const flightQuery = z.object({ from: place, to: place, date: calendarDate });
export type FlightQuery = z.infer<typeof flightQuery>;

const SOURCE_STATUSES = ['answered', 'timed_out', 'failed', 'malformed'] as const;

const sourceAnswer = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['sheet', 'http', 'ndc', 'module']),
  status: z.enum(SOURCE_STATUSES),
  at: timestamp.describe('When it was asked, which for a cached answer is some minutes ago'),
});
export type SourceAnswer = z.infer<typeof sourceAnswer>;

const flightSearch = z.object({
  items: z.array(flight).describe('One for each flight, the earliest first'),
  sources: z.array(sourceAnswer).describe('Empty while the company has no source switched on'),
});
export type FlightSearch = z.infer<typeof flightSearch>;

export const farePolicy = z.object({
  cabin: cabin.describe('The highest cabin that needs no reason'),
  marginPercent: z.int().min(0).max(1000).describe('How far above the lowest comparable fare needs no reason'),
});
export type FarePolicy = z.infer<typeof farePolicy>;

const sourceHealth = sourceAnswer.pick({ status: true, at: true }).extend({
  elapsedMs: z.int(),
  offers: z.int(),
  skipped: z.int().describe('Records that could not be read, or were for another route or day'),
  detail: z.string().nullable().describe('What went wrong, for whoever runs the source'),
});
export type SourceHealth = z.infer<typeof sourceHealth>;

const fareSource = sourceAnswer.pick({ id: true, name: true, kind: true }).extend({
  enabled: z.boolean(),
  health: sourceHealth.nullable().describe('Its last answer to this company since the server started'),
});
export type FareSourceState = z.infer<typeof fareSource>;

const sourceId = text(100);

const sheetFare = z.object({
  position: z.int(),
  from: z.string(),
  to: z.string(),
  flightNo: z.string(),
  operatedBy: z.string().nullable(),
  departTime: z.string(),
  arriveTime: z.string().nullable(),
  arriveDays: z.int().nullable().describe('Days after the departure. Null where the time zones settle it'),
  stops: z.int().nullable(),
  validFrom: calendarDate.nullable(),
  validTo: calendarDate.nullable(),
  weekdays: z.string().describe('The days it flies, from 1 for Monday to 7'),
  platform: z.string(),
  price: decimal,
  currency: z.string(),
  cabin,
  baggage: z.string().nullable(),
  refund: z.string().nullable(),
});
export type SheetFare = z.infer<typeof sheetFare>;

export const flightRoutes = defineRoutes({
  searchFlights: {
    method: 'GET',
    path: '/flights',
    summary: 'Compare a day’s flights across the company’s fare sources',
    access: 'member',
    query: flightQuery,
    reply: flightSearch,
  },
  getNeighbouringDays: {
    method: 'GET',
    path: '/flights/days',
    summary: 'Find the lowest home price of the day before, the day itself and the day after',
    access: 'member',
    query: flightQuery.extend({ cabin: cabin.optional() }),
    reply: z.object({ items: z.array(z.object({ date: calendarDate, lowest: decimal.nullable() })) }),
  },
  getFarePolicy: {
    method: 'GET',
    path: '/fare-policy',
    summary: 'Read which fares need no reason',
    access: 'member',
    reply: farePolicy,
  },
  saveFarePolicy: {
    method: 'PUT',
    path: '/fare-policy',
    summary: 'Set which fares need no reason',
    access: ADMINS,
    body: farePolicy,
    reply: farePolicy,
  },
  listFareSources: {
    method: 'GET',
    path: '/fare-sources',
    summary: 'List the fare sources that this server knows, with their health',
    access: ADMINS,
    query: pageQuery(100),
    reply: page(fareSource),
  },
  switchFareSource: {
    method: 'POST',
    path: '/fare-sources/switch',
    summary: 'Switch a fare source on or off for the company',
    access: ADMINS,
    body: z.object({ id: sourceId, enabled: z.boolean() }),
    reply: fareSource,
  },
  checkFareSource: {
    method: 'POST',
    path: '/fare-sources/check',
    summary: 'Ask one source afresh, and see how it answers',
    access: ADMINS,
    body: flightQuery.extend({ id: sourceId }),
    reply: fareSource,
  },
  listSheetFares: {
    method: 'GET',
    path: '/sheet-fares',
    summary: 'List the fare sheet, in its own order',
    access: ADMINS,
    query: pageQuery(200).extend({ search: text(100).optional().describe('A place, a flight number or a platform') }),
    reply: page(sheetFare).extend({ total: z.int(), expired: z.int() }),
  },
  removeSheetFares: {
    method: 'DELETE',
    path: '/sheet-fares',
    summary: 'Take one platform’s fares off the fare sheet',
    access: ADMINS,
    query: z.object({ platform: name }),
  },
});
