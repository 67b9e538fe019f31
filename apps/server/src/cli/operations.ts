import { Readable } from 'node:stream';
import type { INestApplicationContext } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { SETTINGS } from '../platform/settings';
import { verify } from '../verify/verify';

const asJson = (value: unknown) => Readable.from(JSON.stringify(value));

/** What the operator's commands need from the database. Each runs inside a server, and gives bytes to its command. */
const OPERATIONS = {
  verify: async (app) => asJson(await verify(app)),
  backup: async (app) => (await import('../backup/write-backup')).streamBackup(app.get(Database), app.get(SETTINGS)),
} satisfies Record<string, Operation>;

type Operation = (app: INestApplicationContext, argument: string) => Promise<Readable>;
export interface Order {
  operation: keyof typeof OPERATIONS;
  argument?: string;
}

export function perform(app: INestApplicationContext, { operation, argument = '' }: Order): Promise<Readable> {
  const run: Operation = OPERATIONS[operation];
  return run(app, argument);
}
