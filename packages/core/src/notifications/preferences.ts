import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { LANGUAGE_CODES } from '../language';
import { TOPICS, type Topic } from './kinds';

/** The digits of a code that someone types. */
export const CODE_LENGTH = 6;

const channels = z.strictObject({ push: z.boolean(), email: z.boolean(), sms: z.boolean() });
export type Channels = z.infer<typeof channels>;

const topicChoices = z.partialRecord(z.enum(TOPICS), channels.partial());
export type TopicChoices = z.infer<typeof topicChoices>;

const USUAL: Channels = { push: true, email: true, sms: false };

const DEFAULTS: Record<Topic, Channels> = {
  requests: USUAL,
  progress: USUAL,
  messages: USUAL,
  budgets: USUAL,
  company: USUAL,
  // Nothing is sent until the user has verified a number, which is how they ask for it.
  reminders: { ...USUAL, sms: true },
};

export const channelsByTopic = (chosen: TopicChoices) =>
  mapValues(DEFAULTS, (usual, topic): Channels => ({ ...usual, ...chosen[topic] }));

const preferences = z.object({
  language: z.enum(LANGUAGE_CODES).describe('Of push, email and SMS'),
  phone: z.string().nullable().describe('Verified, in E.164'),
  pushTokens: z.array(z.string()),
  topics: z.record(z.enum(TOPICS), channels),
  available: z.object({ email: z.boolean(), sms: z.boolean() }).describe('What this server is set up to send'),
});
export type Preferences = z.infer<typeof preferences>;

export const preferenceRoutes = defineRoutes({
  getPreferences: {
    method: 'GET',
    path: '/preferences',
    summary: 'Read how the caller is reached',
    access: 'user',
    reply: preferences,
  },
  updatePreferences: {
    method: 'PATCH',
    path: '/preferences',
    summary: 'Set the caller’s language, or switch a topic’s channels',
    access: 'user',
    body: z.strictObject({ language: z.enum(LANGUAGE_CODES), topics: topicChoices }).partial(),
    reply: preferences,
  },
  sendPhoneCode: {
    method: 'POST',
    path: '/preferences/phone',
    summary: 'Send a code to a mobile number',
    access: 'user',
    body: z.object({
      phone: text(40).min(1),
      region: text(3).toUpperCase().optional().describe('The country, such as CN, of a number that names none'),
    }),
    reply: z.object({ phone: z.string() }),
  },
  verifyPhone: {
    method: 'POST',
    path: '/preferences/phone/verify',
    summary: 'Make the number that a code was sent to the caller’s own',
    access: 'user',
    body: z.object({ code: text(20).min(1) }),
    reply: preferences,
  },
  removePhone: { method: 'DELETE', path: '/preferences/phone', summary: 'Forget the caller’s number', access: 'user' },
  addPushToken: {
    method: 'POST',
    path: '/preferences/push-tokens',
    summary: 'Store the push token of one of the caller’s devices',
    access: 'user',
    body: z.object({ token: text(1000).min(1) }),
  },
});
