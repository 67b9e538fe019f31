import { resolve } from 'node:path';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { fareEndpoints } from './fare-endpoints';
import { StartupError } from './startup-error';

const NOT_A_PORT = 'expected a port number from 0 to 65535';

const address = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected IP addresses or ranges, with commas between',
);

const webAddress = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' });

const schema = z.object({
  PORT: z.coerce.number(NOT_A_PORT).int(NOT_A_PORT).min(0, NOT_A_PORT).max(65_535, NOT_A_PORT).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DEFRAY_DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address')
    .optional(),
  DEFRAY_SECRET: z.string().min(32, 'expected at least 32 characters').optional(),
  DEFRAY_S3_URL: webAddress.transform((address) => address.replace(/\/+$/, '')).optional(),
  DEFRAY_S3_ACCESS_KEY: z.string().default(''),
  DEFRAY_S3_SECRET_KEY: z.string().default(''),
  DEFRAY_S3_REGION: z.string().default('us-east-1'),
  DEFRAY_BACKUP_DIR: z.string().optional(),
  DEFRAY_BACKUPS_KEPT: z.coerce.number().int().min(0).default(7),
  DEFRAY_LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('warn'),
  DEFRAY_METRICS_TOKEN: z.string().min(16, 'expected at least 16 characters').optional(),
  DEFRAY_FARE_SOURCES: fareEndpoints.default([]),
  DEFRAY_FARE_MODULE: z.string().optional(),
  // The app gives up on any call after 15 s.
  DEFRAY_FARE_DEADLINE_MS: z.coerce.number().int().min(100).max(12_000).default(6000),
  DEFRAY_FARE_CACHE_SECONDS: z.coerce.number().int().min(0).max(3600).default(300),
  DEFRAY_RATE_FEED: webAddress.optional(),
  DEFRAY_RATE_MODULE: z.string().optional(),
  DEFRAY_CRM_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(webAddress.transform((address) => new URL(address).origin)))
    .default([]),
  DEFRAY_PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an address such as https://defray.example.com' })
    .transform((address) => new URL(address).origin)
    .optional(),
  DEFRAY_SIGN_UP: z.enum(['open', 'invited'], 'expected open or invited').default('open'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// address' }).optional(),
  DEFRAY_MAIL_FROM: z.string().includes('@', 'expected an email address').optional(),
  DEFRAY_SMS_URL: webAddress.optional(),
  DEFRAY_SMS_MODULE: z.string().optional(),
  DEFRAY_TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(address))
    .optional(),
  DEFRAY_CORS_ORIGIN: z.url('expected an origin such as https://app.example.com').optional(),
});

export type Settings = z.output<typeof schema>;

export const SETTINGS = Symbol('Settings');

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = schema.safeParse(pickBy(environment, Boolean));
  if (data?.DEFRAY_S3_URL && !(data.DEFRAY_S3_ACCESS_KEY && data.DEFRAY_S3_SECRET_KEY))
    throw new StartupError('DEFRAY_S3_URL needs DEFRAY_S3_ACCESS_KEY and DEFRAY_S3_SECRET_KEY');
  if (data) return data;
  throw new StartupError(
    error.issues.map(({ path, message }) => `${String(path[0])} is not valid: ${message}`).join('; '),
  );
}

/** Whether no other device can reach the server. One with a public address is reached through a proxy. */
export const isLoopbackOnly = ({ HOST, DEFRAY_PUBLIC_URL }: Settings) =>
  !DEFRAY_PUBLIC_URL && /^(localhost$|127\.|::1$)/.test(HOST);
