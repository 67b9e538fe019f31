import { z } from 'zod';
import { emailAddress } from '../accounts/contract';
import { byId, bytes, id, page, referencePageQuery, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { tableLanguage } from '../imports/contract';
import { ADMINS, ROLES } from '../members/roles';

export const INVITATION_DAYS = 30;
export const MAX_OPEN_INVITATIONS = 2000;

/** The link names the server and the code, so whoever opens it types neither. */
export const joinPathOf = (code: string) => `/join?code=${encodeURIComponent(code)}`;
export const joinLinkOf = (address: string, code: string) => `${address}/app${joinPathOf(code)}`;

const roles = z.array(z.enum(ROLES)).max(20);

const invitation = z.object({
  id,
  email: z.string(),
  name: z.string(),
  code: z.string().describe('Works once, and only for the account with this email'),
  roles,
  departmentId: id.nullable(),
  expiresAt: timestamp,
  expired: z.boolean(),
});
export type Invitation = z.infer<typeof invitation>;

export const invitationRoutes = defineRoutes({
  previewInvitation: {
    method: 'POST',
    path: '/auth/invitation',
    summary: 'Learn which company an invite code opens, and whom it is for',
    access: 'public',
    body: z.object({ inviteCode: text(400).min(1) }),
    reply: z.object({ companyName: z.string(), email: z.string().nullable(), name: z.string() }),
  },
  listInvitations: {
    method: 'GET',
    path: '/invitations',
    summary: 'List the invitations that have not been used',
    access: ADMINS,
    query: referencePageQuery,
    reply: page(invitation),
  },
  invite: {
    method: 'POST',
    path: '/invitations',
    summary: 'Invite people by email. Each gets these settings on joining',
    access: ADMINS,
    creates: true,
    body: z.object({
      emails: z.array(emailAddress).min(1).max(200),
      roles: roles.default([]),
      departmentId: id.nullable().default(null),
      leaderUserId: id.nullable().default(null),
    }),
    reply: page(invitation),
  },
  exportInvitations: {
    method: 'GET',
    path: '/invitations/export',
    summary: 'Get the open invitations and their links as an XLSX file',
    access: ADMINS,
    query: z.object({ address: text(300).default('').describe('Where the links start'), language: tableLanguage }),
    reply: bytes,
  },
  renewInvitation: {
    method: 'POST',
    path: '/invitations/:id/renew',
    summary: 'Give an invitation a new code, and send it again',
    access: ADMINS,
    params: byId,
    reply: invitation,
  },
  withdrawInvitation: {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Withdraw an invitation',
    access: ADMINS,
    params: byId,
  },
});
