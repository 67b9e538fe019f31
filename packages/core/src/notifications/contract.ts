import { z } from 'zod';
import { DOCUMENT_KINDS } from '../documents/kinds';
import { decimal, id, page, pageQuery, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';

const notification = z.object({
  id: z.int(),
  kind: z.enum([
    'confirmation_needed',
    'approval_needed',
    'payment_needed',
    'filed_in_your_name',
    'payable_to_you',
    'charged_to_you',
    'you_travel',
    'submitted',
    'confirmed',
    'step_approved',
    'approved',
    'rejected',
    'objected',
    'sent_back',
    'withdrawn',
    'cancelled',
    'you_were_paid',
    'paid',
    'delegation_received',
    'delegation_set_for_you',
    'member_joined',
  ]),
  actorId: id,
  personId: id.nullable().describe('The applicant; for a payment the payee; for a delegation the other party'),
  document: z.object({ id, kind: z.enum(DOCUMENT_KINDS), title: z.string(), amount: decimal }).nullable(),
  comment: z.string().nullable(),
  createdAt: timestamp,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;
export type NotificationKind = Notification['kind'];

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List the caller’s notifications, newest first',
    access: 'member',
    query: pageQuery(200),
    reply: page(notification),
  },
  readNotifications: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the caller’s notifications read, up to and including one',
    access: 'member',
    body: z.object({ upToId: z.int() }),
  },
});
