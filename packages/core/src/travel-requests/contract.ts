import { z } from 'zod';
import { budgetChecks } from '../budgets/contract';
import { documentBase, documentRow, draftFields } from '../documents/contract';
import { filePath, storedFile } from '../files/contract';
import { airportTime, cabin, flight, flightNumber, offer } from '../flights/contract';
import { FARE_BREACHES } from '../flights/fare-policy';
import { byId, calendarDate, currency, decimal, decimalInput, id, name, page } from '../http/fields';
import { referencePageQuery, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';

export const TRIP_LIMITS = { legs: 12, quotes: 10, travellers: 100, purpose: 200, reason: 500 };

const place = text(100).describe('A city’s or an airport’s code, or a name');

const quoteFields = z.object({
  id,
  flightNo: flightNumber,
  depart: airportTime,
  platform: name,
  price: decimalInput.describe('For one traveller, with taxes'),
  currency,
  cabin: cabin.default('economy'),
});

const legInput = z.strictObject({
  from: place.default(''),
  to: place.default(''),
  date: calendarDate.nullable().default(null),
  quotes: z
    .array(quoteFields.extend({ screenshotPath: filePath.nullable().default(null) }))
    .max(TRIP_LIMITS.quotes)
    .default([])
    .describe('Prices that the traveller found'),
  offerId: text(1000)
    .nullable()
    .default(null)
    .describe('The chosen offer of GET /flights, or one of the quotes. The server looks up its price'),
  chosenAt: timestamp
    .optional()
    .describe('Later than that of the stored choice, it has the same offer compared afresh'),
  reason: text(TRIP_LIMITS.reason).default('').describe('Why the choice is outside the fare policy'),
  estimate: decimalInput.nullable().default(null).describe('For one traveller, where no fare gives a home price'),
});
export type LegInput = z.output<typeof legInput>;

const flightChoice = quoteFields.omit({ id: true, cabin: true }).extend({ carrier: text(100).optional() });

const tripChanges = draftFields
  .extend({
    purpose: text(TRIP_LIMITS.purpose),
    start: calendarDate.nullable().describe('By default the date of the first leg'),
    end: calendarDate.nullable().describe('By default the date of the last leg'),
    travellerIds: z.array(id).max(TRIP_LIMITS.travellers).describe('By default the applicant'),
    deptId: id.nullable().describe('Null follows the charge-to person'),
    projectId: id.nullable(),
    legs: z.array(legInput).max(TRIP_LIMITS.legs),
    otherCosts: decimalInput.describe('All but the fares, for all travellers together'),
    cities: z
      .array(name)
      .max(TRIP_LIMITS.legs + 1)
      .describe('In place of `legs`: one leg from each city to the next'),
    flightChoice: flightChoice
      .extend({ reason: legInput.shape.reason })
      .nullable()
      .describe('In place of `legs`: the first leg’s fare. Unless a source has this price, it is kept as a quote'),
    estCost: decimalInput.describe('In place of `otherCosts`: the whole estimate, which is never below the fares'),
  })
  .partial();
export type TripChanges = z.output<typeof tripChanges>;

const quote = quoteFields.extend({
  price: decimal,
  cabin,
  homePrice: decimal.nullable(),
  screenshot: storedFile.nullable(),
});
export type Quote = z.infer<typeof quote>;

const frozenFare = z.object({ flight: flight.omit({ offers: true }), offer });
export type FrozenFare = z.infer<typeof frozenFare>;

const fareChoice = frozenFare.extend({
  lowest: frozenFare.nullable().describe('The lowest comparable fare'),
  aboveLowest: decimal.nullable(),
  breaches: z.array(z.enum(FARE_BREACHES)).describe('The choice needs a reason unless this is empty'),
  others: z.array(frozenFare).describe('The cheapest of what else was on offer'),
  offerCount: z.int(),
  sources: z.object({ asked: z.int(), answered: z.int() }),
  chosenAt: timestamp,
});
export type FareChoice = z.infer<typeof fareChoice>;

const leg = z.object({
  from: z.string(),
  to: z.string(),
  date: calendarDate.nullable(),
  quotes: z.array(quote),
  choice: fareChoice.nullable().describe('The fare and the comparison as they stood when it was chosen'),
  reason: z.string(),
  estimate: decimal.nullable(),
});
export type Leg = z.infer<typeof leg>;

const tripFacts = {
  purpose: z.string(),
  travellerIds: z.array(id),
  deptId: id.nullable(),
  projectId: id.nullable(),
  estCost: decimal,
  actual: decimal.describe('The total of its claims beyond draft and its vendor payments'),
};

export const travelRequest = documentBase.extend({
  ...tripFacts,
  kind: z.literal('travel_request'),
  cities: z.array(z.string()),
  legs: z.array(leg),
  flightChoice: flightChoice.extend({ carrier: z.string(), price: z.number() }).nullable().describe('The first choice'),
  otherCosts: decimal,
  deptByHand: z.boolean(),
  budgets: budgetChecks,
  linked: z.array(documentRow).describe('Those of its claims and advances that the caller may read'),
});
export type TravelRequest = z.infer<typeof travelRequest>;

/** What a linked document shows of its trip. */
export const tripSummary = documentRow
  .pick({ id: true, number: true, status: true, applicantId: true, chargeToId: true, start: true, end: true })
  .extend({
    ...tripFacts,
    fares: z.array(z.object({ flightNo: z.string(), homePrice: decimal })).describe('Each for one traveller'),
    readable: z.boolean().describe('Whether the caller may open the travel request'),
  });
export type TripSummary = z.infer<typeof tripSummary>;

export const travelRequestRoutes = defineRoutes({
  listTravelRequests: {
    method: 'GET',
    path: '/travel-requests',
    summary: 'List the approved trips that a person’s claims may link to, the latest first',
    access: 'member',
    query: referencePageQuery.extend({ applicantId: id.optional().describe('The caller by default') }),
    reply: page(tripSummary),
  },
  saveTravelRequest: {
    method: 'POST',
    path: '/travel-requests',
    summary: 'Create a draft travel request, or change the draft that has this id',
    access: 'member',
    creates: true,
    body: tripChanges.extend({ id: id.optional() }),
    reply: travelRequest,
  },
  updateTravelRequest: {
    method: 'PATCH',
    path: '/travel-requests/:id',
    summary: 'Change a draft travel request',
    access: 'member',
    params: byId,
    body: tripChanges,
    reply: travelRequest,
  },
});
