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

export const rateRoutes = defineRoutes({
  getRate: {
    method: 'GET',
    path: '/rates',
    summary: 'Find the latest rate on or before a date. With none, `rate` and `date` are null',
    access: 'member',
    query: pair,
    reply: rate.extend({ date: calendarDate.nullable(), rate: decimal.nullable() }),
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
});
