import { z } from 'zod';
import { DOCUMENT_KINDS } from '../documents/kinds';
import { decimal, id, page, pageQuery, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { NOTICE_KINDS, type NotificationKind } from './kinds';
import { liveEvent } from './live';

const notification = z.object({
  id: z.int(),
  kind: z.enum(Object.keys(NOTICE_KINDS) as NotificationKind[]),
  actorId: id,
  personId: id.nullable().describe('The applicant; for a payment the payee; for a delegation the other party'),
  document: z.object({ id, kind: z.enum(DOCUMENT_KINDS), title: z.string(), amount: decimal }).nullable(),
  comment: z.string().nullable(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).describe('What else its wording names'),
  createdAt: timestamp,
  read: z.boolean(),
  settled: z.boolean().describe('It asked for an action that is no longer needed'),
});
export type Notification = z.infer<typeof notification>;

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List the caller’s notifications, newest first',
    access: 'member',
    query: pageQuery(200),
    reply: page(notification),
  },
  streamEvents: {
    method: 'GET',
    path: '/events',
    summary: 'Follow what happens in all of the caller’s companies',
    access: 'user',
    events: liveEvent,
  },
  readNotifications: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the caller’s notifications read, up to and including one',
    access: 'member',
    body: z.object({ upToId: z.int() }),
  },
});
