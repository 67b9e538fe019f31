import { z } from 'zod';
import { id, page, pageQuery, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS } from '../members/roles';

const failedDelivery = z.object({
  id,
  channel: z.enum(['email', 'sms']),
  userId: id.nullable(),
  attempts: z.int(),
  error: z.string(),
  createdAt: timestamp,
  nextTryAt: timestamp.nullable().describe('Null once it has been given up'),
});
export type FailedDelivery = z.infer<typeof failedDelivery>;

export const deliveryRoutes = defineRoutes({
  listFailedDeliveries: {
    method: 'GET',
    path: '/deliveries',
    summary: 'List the email and SMS that could not be sent, newest first',
    access: ADMINS,
    query: pageQuery(200),
    reply: page(failedDelivery),
  },
  retryDeliveries: {
    method: 'POST',
    path: '/deliveries/retry',
    summary: 'Try the failed email and SMS again now, unless they are out of date',
    access: ADMINS,
  },
});
