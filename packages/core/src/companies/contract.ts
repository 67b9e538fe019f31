import { z } from 'zod';
import { isTimeZone } from '../calendar';
import { currency, id, name, page, referencePageQuery, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS, ROLES } from '../members/roles';

export const STARTER_PACKS = ['general', 'cn_small_enterprise'] as const;
export type StarterPack = (typeof STARTER_PACKS)[number];

const timeZone = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone such as Asia/Shanghai');

const switches = {
  delegatesOnly: z.boolean().describe('Only delegates and accountants may file for someone else'),
  confirmChargeTo: z.boolean().describe('The charge-to person confirms before approval starts'),
  cardAmounts: z.boolean().describe('A foreign expense may be claimed at what the card was charged'),
};

const identity = {
  legalName: text(200).describe('As invoices should name the company'),
  taxId: text(40).describe('An e-invoice made out to another is flagged'),
};

const company = z.object({
  id,
  name: z.string(),
  homeCurrency: z.string(),
  timeZone: z.string(),
  ...identity,
  ...switches,
  inviteCode: z.string().nullable().describe('Shown to admins only'),
  roles: z.array(z.enum(ROLES)).describe('The caller’s roles'),
  createdAt: timestamp,
});
export type Company = z.infer<typeof company>;

export const companyRoutes = defineRoutes({
  listCompanies: {
    method: 'GET',
    path: '/companies',
    summary: 'List the caller’s companies',
    access: 'user',
    query: referencePageQuery,
    reply: page(company),
  },
  createCompany: {
    method: 'POST',
    path: '/companies',
    summary: 'Create a company, with the caller as its admin',
    access: 'user',
    creates: true,
    body: z.object({
      name,
      homeCurrency: currency,
      timeZone: timeZone.default('UTC'),
      starterPack: z.enum(STARTER_PACKS).default('general'),
    }),
    reply: company,
  },
  joinCompany: {
    method: 'POST',
    path: '/companies/join',
    summary: 'Join a company: as an employee by its code, or as a personal invitation says',
    access: 'user',
    body: z.object({ inviteCode: text(400).min(1) }),
    reply: company,
  },
  updateCompany: {
    method: 'PATCH',
    path: '/companies/current',
    summary: 'Change the company’s settings',
    access: ADMINS,
    body: z.strictObject({ name, homeCurrency: currency, timeZone, ...identity, ...switches }).partial(),
    reply: company,
  },
  replaceInviteCode: {
    method: 'POST',
    path: '/companies/invite-code',
    summary: 'Replace the invite code',
    access: ADMINS,
    reply: company,
  },
});
