import { z } from 'zod';
import { defineRoutes } from './route';

/** RFC 9457, with a stable `code` to translate, the `params` of its text and the `field` at fault. */
export const problem = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  code: z.string(),
  field: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Problem = z.infer<typeof problem>;

export const serviceRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Read this description of the API',
    access: 'public',
    reply: z.record(z.string(), z.unknown()),
  },
});
