import { noop, TimeoutError, withTimeout } from 'es-toolkit';
import pg from 'pg';
import { Outage } from '../outage';
import type { PreparingClient } from './preparing-client';

const LOOK_MS = 1000;
const SILENCE_MS = 2000;
const PROBE_MS = 8000;

/**
 * Fails the statements that wait for a PostgreSQL that has stopped answering. A time limit could not tell them from a
 * migration or a backup, so after a silence a new connection asks whether the server is there. While it is, they wait.
 */
export class HangWatch {
  private readonly clients = new Set<PreparingClient>();
  private readonly timer: NodeJS.Timeout;
  private isProbing = false;

  constructor(private readonly url: string) {
    this.timer = setInterval(() => void this.look(), LOOK_MS).unref();
  }

  add(client: PreparingClient): void {
    this.clients.add(client);
    client.once('end', () => this.clients.delete(client));
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private unanswered() {
    return [...this.clients].filter(({ askedAt = Infinity }) => performance.now() - askedAt > SILENCE_MS);
  }

  private async look() {
    if (this.isProbing || this.unanswered().length === 0) return;
    this.isProbing = true;
    const hangs = await this.hangs();
    this.isProbing = false;
    if (!hangs) return;
    const outage = new Outage('database_unavailable', new Error('PostgreSQL has stopped answering'));
    for (const { connection } of this.unanswered()) connection.stream.destroy(outage);
  }

  /** A refusal, such as for too many connections, is an answer too. */
  private async hangs() {
    const probe = new pg.Client(this.url).on('error', noop);
    try {
      await withTimeout(() => probe.connect().then(() => probe.query('SELECT 1')), PROBE_MS);
      void probe.end();
      return false;
    } catch (error) {
      probe.connection.stream.destroy();
      return error instanceof TimeoutError;
    }
  }
}
