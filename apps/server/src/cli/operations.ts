import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import type { INestApplicationContext } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { Database } from '../platform/database/database';
import { SETTINGS } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { verify } from '../verify/verify';

const asJson = (value: unknown) => Readable.from(JSON.stringify(value));

/** What the operator's commands need from the database. Each runs inside a server, and gives bytes to its command. */
const OPERATIONS = {
  verify: async (app) => asJson(await verify(app)),
  backup: async (app) => (await import('../backup/write-backup')).streamBackup(app.get(Database), app.get(SETTINGS)),
  async resetPassword(app, email) {
    const accounts = app.get(AccountsService);
    const user = await accounts.withEmail(email.trim().toLowerCase());
    if (!user || user.deleted) throw new StartupError(`No account has the email ${email}.`);
    const password = randomBytes(12).toString('base64url');
    await accounts.setPassword(user.id, password);
    return Readable.from(password);
  },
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
