import { randomUUID } from 'node:crypto';
import type { FailedDelivery } from '@defray/core';
import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock, DAY_MS } from '../clock';
import { Database } from '../database/database';
import { rowsOf } from '../database/rows-of';
import { backOff } from '../jobs/back-off';
import { BackgroundLoop } from '../jobs/background-loop';
import { Jobs } from '../jobs/jobs';
import { Keys } from '../keys';

const AT_ONCE = 5;
const POLL_MS = 10_000;
const TRIED_FOR_MS = DAY_MS;
const LISTED_FOR_MS = 30 * DAY_MS;
/** Shorter than the first pause between tries, so that no other server sends again what is still being sent. */
export const SEND_LIMIT_MS = 20_000;

type Channel = FailedDelivery['channel'];

export interface Parcel {
  /** Whose admins see it if it fails. Without one, those of the user's companies do. */
  companyId?: string;
  userId?: string;
  /** How long it is worth sending. */
  lifeMs?: number;
}

/** The other side said no for good, so trying again is of no use. */
export class Undeliverable extends Error {}

/** Email and SMS on their way out. Each channel has its own loop, so that a slow one holds nothing else up. */
@Injectable()
export class Deliveries implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly loops: BackgroundLoop[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly keys: Keys,
  ) {}

  /** Gives the channel's queue. It joins the open transaction, and encrypts what it holds, which may be a code. */
  open<Content extends Parcel>(channel: Channel, send: (content: Content) => Promise<unknown>) {
    const loop = new BackgroundLoop(channel, () => this.sendDue(channel, send));
    this.loops.push(loop);
    return async (contents: readonly Content[]): Promise<void> => {
      if (contents.length === 0) return;
      const rows = contents.map((content) => ({
        id: randomUUID(),
        companyId: content.companyId,
        userId: content.userId,
        channel,
        sealed: this.keys.seal(JSON.stringify(content)),
        attempts: 0,
        runAt: this.clock.now(),
        createdAt: this.clock.now(),
        expiresAt: this.clock.after(content.lifeMs ?? TRIED_FOR_MS),
      }));
      await this.db.transaction(async () => {
        await this.db.rows(sql`INSERT INTO deliveries SELECT * FROM ${rowsOf('deliveries', rows)}`);
        this.db.afterCommit(() => void loop.run());
      });
    };
  }

  async drain(): Promise<void> {
    await Promise.all(this.loops.map((loop) => loop.run()));
  }

  onApplicationBootstrap() {
    for (const loop of this.loops) loop.start(POLL_MS);
    this.jobs.every('forget failed deliveries', DAY_MS, () =>
      this.db.rows(sql`DELETE FROM deliveries WHERE expires_at < ${this.clock.after(-LISTED_FOR_MS)}`),
    );
  }

  async onModuleDestroy() {
    await Promise.all(this.loops.splice(0).map((loop) => loop.stop()));
  }

  private async sendDue<Content>(channel: Channel, send: (content: Content) => Promise<unknown>) {
    const now = this.clock.now();
    const due = await this.db.rows<{ id: string; sealed: string }>(sql`
      UPDATE deliveries SET ${backOff(now)}
      WHERE id = ANY(ARRAY(
        SELECT id FROM deliveries WHERE channel = ${channel} AND run_at <= ${now} AND expires_at > ${now}
        ORDER BY run_at LIMIT ${AT_ONCE} FOR UPDATE SKIP LOCKED))
      RETURNING id, sealed`);
    await Promise.all(
      due.map(({ id, sealed }) =>
        send(JSON.parse(this.keys.unseal(sealed))).then(
          () => this.db.rows(sql`DELETE FROM deliveries WHERE id = ${id}`),
          (error: Error) => this.noteFailure(id, channel, error),
        ),
      ),
    );
    if (due.length === AT_ONCE && this.loops.length > 0) await this.sendDue(channel, send);
  }

  private noteFailure(id: string, channel: Channel, error: Error) {
    Logger.warn(`An ${channel} was not sent: ${error.message}`, 'Deliveries');
    return this.db.rows(sql`
      UPDATE deliveries SET last_error = ${error.message.slice(0, 300)},
        run_at = CASE WHEN NOT ${error instanceof Undeliverable} THEN run_at END
      WHERE id = ${id}`);
  }
}
