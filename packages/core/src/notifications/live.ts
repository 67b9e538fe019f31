import { z } from 'zod';
import { id } from '../http/fields';

/** The server writes something this often, so that proxies keep the stream open and the app can tell a dead one. */
export const HEARTBEAT_MS = 25_000;

const tag = z.string().describe('A later notification with the same tag takes the place of this one');

const pushMessage = z.object({ companyId: id, tag, title: z.string(), body: z.string(), path: z.string() });
export type PushMessage = z.infer<typeof pushMessage>;

export const liveEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }).describe('Nothing is replayed: read again whatever may have changed'),
  z.object({ type: z.literal('changed'), companyId: id, subject: z.string(), id: z.string() }),
  pushMessage.extend({ type: z.literal('push') }),
  z.object({ type: z.literal('cleared'), tag }).describe('What a notification asked for has been done'),
]);
export type LiveEvent = z.infer<typeof liveEvent>;
