import { z } from 'zod';
import { calendarDate, currency, decimal, decimalInput, page, pageQuery } from '../http/fields';
import { defineRoutes } from '../http/route';
import { BOOKKEEPERS } from '../members/roles';

const pair = z.object({
  from: currency,
  to: currency.optional().describe('The home currency by default'),
  date: calendarDate.optional().describe('Today by default'),
});

const rate = z.object({
  from: z.string(),
  to: z.string(),
  date: calendarDate,
  rate: decimal.describe('The units of `to` that one `from` buys'),
});
export type Rate = z.infer<typeof rate>;

const currentRate = rate.extend({ fromFeed: z.boolean() });
export type CurrentRate = z.infer<typeof currentRate>;

const missingRate = z.object({
  currency: z.string(),
  date: calendarDate.describe('Of the earliest expense that waits'),
  expenses: z.int(),
});
export type MissingRate = z.infer<typeof missingRate>;

export const rateRoutes = defineRoutes({
  getRate: {
    method: 'GET',
    path: '/rates',
    summary: 'Find the latest rate on or before a date. With none, `rate` and `date` are null',
    access: 'member',
    query: pair,
    reply: rate.extend({ date: calendarDate.nullable(), rate: decimal.nullable() }),
  },
  getCurrentRates: {
    method: 'GET',
    path: '/rates/current',
    summary: 'List today’s rate of each currency that has one, in the home currency',
    access: 'member',
    reply: z.object({ date: calendarDate, items: z.array(currentRate) }),
  },
  getMissingRates: {
    method: 'GET',
    path: '/rates/missing',
    summary: 'List the currencies that “rate pending” expenses wait for',
    access: BOOKKEEPERS,
    reply: z.object({ items: z.array(missingRate) }),
  },
  listRates: {
    method: 'GET',
    path: '/rates/table',
    summary: 'List the rates as they were entered, the newest first',
    access: 'member',
    query: pageQuery(200).extend({ currency: currency.optional() }),
    reply: page(rate),
  },
  saveRate: {
    method: 'POST',
    path: '/rates',
    summary: 'Enter or correct a day’s rate. Submitted claims keep theirs',
    access: BOOKKEEPERS,
    creates: true,
    body: pair.extend({ rate: decimalInput }),
    reply: rate,
  },
  removeRate: {
    method: 'DELETE',
    path: '/rates',
    summary: 'Remove a rate that was entered by mistake. Submitted claims keep theirs',
    access: BOOKKEEPERS,
    query: pair.required(),
  },
});
