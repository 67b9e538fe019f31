import { createHmac } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import sql from 'sql-template-tag';
import { Clock, DAY_MS } from '../clock';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { Keys } from '../keys';
import { refuse } from '../refused';
import type { SignedIn } from './caller';

/** Long enough for a phone that lost a reply and then spent a whole trip offline. */
const KEPT_MS = 30 * DAY_MS;
const MAX_KEY_LENGTH = 200;

/**
 * Runs `work` as the request's one transaction, and gives back the id of the record that it changed. If the request's
 * Idempotency-Key has succeeded before, nothing changes and the id from that time comes back.
 */
export type Change = (work: () => Promise<string>) => Promise<string>;

@Injectable()
export class Changes implements OnModuleInit {
  // Keyed, since a body can hold a bank account number, which a plain hash would give away to guessing.
  private readonly hashKey = this.keys.derive('request hashes');

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly keys: Keys,
  ) {}

  onModuleInit() {
    this.jobs.every('forget idempotency keys', DAY_MS, () =>
      this.db.rows(sql`DELETE FROM idempotency_keys WHERE created_at < ${this.clock.after(-KEPT_MS)}`),
    );
  }

  forRequest({ method, url, headers, body }: FastifyRequest, caller?: SignedIn & { companyId?: string }): Change {
    const key = headers['idempotency-key'];
    if (!key || typeof key !== 'string' || !caller) return (work) => this.db.transaction(work);
    if (key.length > MAX_KEY_LENGTH)
      refuse('malformed', { params: { reason: `an Idempotency-Key has at most ${MAX_KEY_LENGTH} characters` } });

    const hash = createHmac('sha256', this.hashKey)
      .update(`${caller.companyId} ${method} ${url}\n`)
      .update(Buffer.isBuffer(body) ? body : '')
      .digest('base64url');
    return (work) => this.once(caller.userId, key, hash, work);
  }

  /**
   * Repeats are rare, so the key is not looked up first. A repeat either trips over its earlier self's work or fails to
   * store the key; both roll it back, and only then is the first result fetched.
   */
  private async once(userId: string, key: string, hash: string, work: () => Promise<string>) {
    try {
      return await this.db.transaction(async () => {
        const recordId = await work();
        await this.db.rows(sql`
          INSERT INTO idempotency_keys (user_id, key, request_hash, record_id, created_at)
          VALUES (${userId}, ${key}, ${hash}, ${recordId}, ${this.clock.now()})`);
        return recordId;
      });
    } catch (error) {
      const [first] = await this.db.rows<{ requestHash: string; recordId: string }>(
        sql`SELECT request_hash, record_id FROM idempotency_keys WHERE user_id = ${userId} AND key = ${key}`,
      );
      if (!first) throw error;
      return first.requestHash === hash ? first.recordId : refuse('idempotency_key_reused');
    }
  }
}
