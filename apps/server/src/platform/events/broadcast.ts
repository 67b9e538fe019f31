import { randomUUID } from 'node:crypto';
import { Inject, Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { noop } from 'es-toolkit';
import pg from 'pg';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { SETTINGS, type Settings } from '../settings';

const CHANNEL = 'defray';
/** Lets a burst share one statement. */
const GATHER_MS = 10;

interface Receiver<Signal> {
  onSignal: (signal: Signal) => void;
  /** Signals from other servers may have been missed. */
  onGap: () => void;
}

/**
 * Tells every server, this one included. Nothing is stored, and a signal must stay under NOTIFY's 8,000 bytes.
 * The embedded database has only this server, so there a signal never leaves the process.
 */
@Injectable()
export class Broadcast<Signal> implements OnModuleDestroy {
  private readonly origin = randomUUID();
  private readonly unsent: string[] = [];
  private receiver?: Receiver<Signal>;
  private connection?: Promise<pg.Client>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
  ) {}

  /** After the commit of whatever the signal is about. */
  publish(signal: Signal): void {
    this.receiver?.onSignal(signal);
    if (!this.settings.DATABASE_URL) return;
    if (this.unsent.push(JSON.stringify([this.origin, signal])) === 1)
      setTimeout(() => this.flush(), GATHER_MS).unref();
  }

  /** Resolves once other servers are heard. Until the first call, this server holds no connection for them. */
  async listen(receiver: Receiver<Signal>): Promise<void> {
    this.receiver = receiver;
    if (this.settings.DATABASE_URL) await (this.connection ??= this.connect());
  }

  async onModuleDestroy() {
    await this.flush();
    await this.connection?.then((client) => client.end(), noop);
  }

  private async flush() {
    if (this.unsent.length === 0) return;
    await this.db
      .rows(sql`SELECT pg_notify(${CHANNEL}, unnest(${this.unsent.splice(0)}::text[]))`)
      .catch((error: Error) => Logger.warn(error.message, 'Broadcast'));
  }

  private async connect() {
    const client = new pg.Client({
      connectionString: this.settings.DATABASE_URL,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    client.on('notification', ({ payload = '[]' }) => {
      const [origin, signal] = JSON.parse(payload) as [string, Signal];
      if (origin !== this.origin) this.receiver?.onSignal(signal);
    });
    client.on('error', (error) => Logger.warn(error.message, 'Broadcast'));
    client.once('end', () => {
      this.connection = undefined;
      this.receiver?.onGap();
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      this.connection = undefined;
      throw error;
    }
  }
}
