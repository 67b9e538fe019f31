import { z } from 'zod';
import { calendarDate, decimal, id, page, referencePageQuery, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS } from '../members/roles';

export const CRM_KINDS = ['espocrm', 'feed'] as const;
export const CRM_SYNC_HOURS = [1, 6, 24] as const;
export const MAX_CRM_DEALS = 100_000;

const CRM_FAILURES = [
  'not_allowed',
  'unreachable',
  'timed_out',
  'key_refused',
  'forbidden',
  'not_found',
  'redirected',
  'failed',
  'malformed',
  'too_many',
] as const;

const failure = z.object({ cause: z.enum(CRM_FAILURES), detail: z.string().nullable() });
export type CrmFailure = z.infer<typeof failure>;

const reading = z.object({
  won: z.int(),
  skipped: z.int().describe('Won deals without a usable amount, currency or date'),
  firstSkipped: z.string().nullable().describe('The name of one of them'),
});
export type CrmReading = z.infer<typeof reading>;

const result = z.union([
  reading.extend({ at: timestamp, added: z.int(), changed: z.int(), removed: z.int() }),
  failure.extend({ at: timestamp }),
]);
export type CrmResult = z.infer<typeof result>;

export const unconvertedDeals = z
  .array(z.object({ currency: z.string(), amount: decimal, deals: z.int(), since: calendarDate }))
  .describe('Won deals that count nowhere until their currency has a rate on or before their day');
export type UnconvertedDeals = z.infer<typeof unconvertedDeals>;

const link = z.object({
  kind: z.enum(CRM_KINDS),
  url: z.string(),
  hasKey: z.boolean(),
  everyHours: z.int(),
  syncing: z.boolean(),
  syncedAt: timestamp.nullable().describe('Of the last sync that succeeded'),
  result: result.nullable(),
});
export type CrmLink = z.infer<typeof link>;

const tally = z.object({ all: z.int(), matched: z.int() });

const crm = z.object({
  canLink: z.boolean().describe('Whether the server’s settings allow any address'),
  link: link.nullable(),
  deals: z.int().describe('The won deals that reports go by'),
  unconverted: unconvertedDeals,
  accounts: tally,
  owners: tally,
});
export type Crm = z.infer<typeof crm>;

const connection = z.object({
  kind: z.enum(CRM_KINDS),
  url: text(500).min(1),
  key: text(2000).optional().describe('Left out, the stored key stays if the address does. Empty means none'),
});
export type CrmConnection = z.output<typeof connection>;

const party = z.object({ id: z.string(), name: z.string(), deals: z.int() });
export type CrmAccount = z.infer<typeof party>;

const owner = party.extend({ userId: id.nullable() });
export type CrmOwner = z.infer<typeof owner>;

export const crmRoutes = defineRoutes({
  getCrm: {
    method: 'GET',
    path: '/crm',
    summary: 'Get the CRM link, its last result, and how much is matched',
    access: ADMINS,
    reply: crm,
  },
  saveCrmLink: {
    method: 'PUT',
    path: '/crm/link',
    summary: 'Link a CRM, or change the link, and start a sync',
    access: ADMINS,
    body: connection.extend({ everyHours: z.literal(CRM_SYNC_HOURS).default(1) }),
    reply: crm,
  },
  removeCrmLink: {
    method: 'DELETE',
    path: '/crm/link',
    summary: 'Forget the link, its key, and the deals that came through it',
    access: ADMINS,
  },
  removeImportedDeals: {
    method: 'DELETE',
    path: '/crm/imported',
    summary: 'Forget the deals that came from files',
    access: ADMINS,
  },
  testCrmLink: {
    method: 'POST',
    path: '/crm/test',
    summary: 'Read the first page of a CRM’s deals, and store nothing',
    access: ADMINS,
    body: connection,
    reply: z.union([reading, failure]),
  },
  syncCrm: {
    method: 'POST',
    path: '/crm/sync',
    summary: 'Sync now. If that takes over three seconds, the reply says `syncing` and the sync goes on',
    access: ADMINS,
    reply: crm,
  },
  listCrmAccounts: {
    method: 'GET',
    path: '/crm/accounts',
    summary: 'List the CRM’s accounts. A project is matched to one by its `crmAccountId`',
    access: ADMINS,
    query: referencePageQuery,
    reply: page(party),
  },
  listCrmOwners: {
    method: 'GET',
    path: '/crm/owners',
    summary: 'List the owners of deals',
    access: ADMINS,
    query: referencePageQuery,
    reply: page(owner),
  },
  matchCrmOwner: {
    method: 'PUT',
    path: '/crm/owners',
    summary: 'Say which member an owner is',
    access: ADMINS,
    body: z.object({ id: text(300), userId: id.nullable() }),
  },
});
