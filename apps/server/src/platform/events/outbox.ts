import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { backOff } from '../jobs/back-off';
import { BackgroundLoop } from '../jobs/background-loop';
import type { CompanyEvent, EventSubject } from './event';

const BATCH_SIZE = 100;
const POLL_MS = 5000;
/** Lets the request that caused an event finish first, and lets a burst share one batch. */
const GATHER_MS = 20;

interface Consumer {
  subjects: readonly EventSubject[];
  /** Runs outside any transaction, and at least once: it must bear being repeated. */
  handle: (event: CompanyEvent) => Promise<void>;
}

type Delivery = CompanyEvent & { deliveryId: number; consumer: string };

/** Hands committed events to those who act on them, and tries again, ever more slowly, until they succeed. */
@Injectable()
export class Outbox implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly consumers = new Map<string, Consumer>();
  private readonly loop = new BackgroundLoop('Outbox', () => this.deliverDue());
  private gathering?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  subscribe(name: string, consumer: Consumer): void {
    this.consumers.set(name, consumer);
  }

  consumersOf(subject: EventSubject): string[] {
    return [...this.consumers].filter(([, { subjects }]) => subjects.includes(subject)).map(([name]) => name);
  }

  wake(): void {
    this.gathering ??= setTimeout(() => {
      this.gathering = undefined;
      void this.drain();
    }, GATHER_MS).unref();
  }

  drain(): Promise<void> {
    return this.loop.run();
  }

  onApplicationBootstrap() {
    this.loop.start(POLL_MS);
  }

  onModuleDestroy() {
    return this.loop.stop();
  }

  private async deliverDue() {
    const deliveries = await this.claim();
    const done: number[] = [];
    for (const { deliveryId, consumer, ...event } of deliveries) {
      try {
        await this.consumers.get(consumer)?.handle(event);
        done.push(deliveryId);
      } catch (error) {
        Logger.warn(`${consumer} failed on event ${event.id}: ${String(error)}`, 'Outbox');
        await this.db.rows(sql`UPDATE outbox SET last_error = ${String(error)} WHERE id = ${deliveryId}`);
      }
    }
    if (done.length > 0) await this.db.rows(sql`DELETE FROM outbox WHERE id = ANY(${done})`);
    if (deliveries.length === BATCH_SIZE) await this.deliverDue();
  }

  /** Claiming books the next try, so a delivery outlives a server that dies while making it. */
  private claim() {
    const now = this.clock.now();
    return this.db.rows<Delivery>(sql`
      WITH claimed AS (
        UPDATE outbox SET ${backOff(now)}
        WHERE id = ANY(ARRAY(SELECT id FROM outbox WHERE run_at <= ${now} ORDER BY id LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
        RETURNING id, company_id, event_id, consumer
      )
      SELECT claimed.id AS delivery_id, claimed.consumer, events.*
      FROM claimed JOIN events ON events.company_id = claimed.company_id AND events.id = claimed.event_id
      ORDER BY claimed.id`);
  }
}
