import { once } from 'node:events';
import type { Flight, SourceHealth } from '@defray/core';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { Clock } from '../../platform/clock';
import { failureCodeOf, SourceRefusal } from '../../platform/download';
import { SETTINGS, type Settings } from '../../platform/settings';
import { Unreadable } from '../../platform/unreadable';
import type { FareRequest, FareSource } from './fare-source';
import { readRecords } from './records';

export interface Answer {
  flights: Flight[];
  health: SourceHealth;
}

/** Long enough that a traveller waits for a hanging source once, short enough that trying again soon means it. */
const FAILURE_KEPT_MS = 30_000;
const MAX_CACHED_OFFERS = 100_000;

/** Asks a source within its deadline, never fails, and remembers the answer for a while. */
@Injectable()
export class SourceAnswers {
  private readonly logger = new Logger('Fares');
  private readonly underWay = new Map<string, Promise<Answer>>();
  private readonly lastHealth = new LRUCache<string, SourceHealth>({ max: 5000 });
  private readonly cache = new LRUCache<string, Answer>({
    maxSize: MAX_CACHED_OFFERS,
    sizeCalculation: ({ health }) => health.offers + 1,
  });

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  healthOf(companyId: string, source: FareSource): SourceHealth | null {
    return this.lastHealth.get(`${companyId} ${source.id}`) ?? null;
  }

  async recent(source: FareSource, request: FareRequest): Promise<Answer> {
    const cached = this.cache.get(keyOf(source, request));
    return cached && this.isRecent(cached.health) ? cached : this.fresh(source, request);
  }

  /** Searches that overlap share one call. */
  async fresh(source: FareSource, request: FareRequest): Promise<Answer> {
    const key = keyOf(source, request);
    const asking = this.underWay.get(key) ?? this.ask(source, request).finally(() => this.underWay.delete(key));
    this.underWay.set(key, asking);
    const answer = await asking;
    // The sheet is in the database, so that an import shows at once on every server.
    if (source.kind !== 'sheet') this.cache.set(key, answer);
    this.lastHealth.set(`${request.companyId} ${source.id}`, answer.health);
    return answer;
  }

  private isRecent({ status, at }: SourceHealth) {
    const ageMs = this.clock.now().getTime() - Date.parse(at);
    return ageMs < this.settings.DEFRAY_FARE_CACHE_SECONDS * 1000 && (status === 'answered' || ageMs < FAILURE_KEPT_MS);
  }

  private async ask(source: FareSource, request: FareRequest): Promise<Answer> {
    const started = performance.now();
    const signal = AbortSignal.timeout(this.settings.DEFRAY_FARE_DEADLINE_MS);
    const answer = (status: SourceHealth['status'], detail: string | null, flights: Flight[] = [], skipped = 0) => ({
      flights,
      health: {
        status,
        at: this.clock.now().toISOString(),
        elapsedMs: Math.round(performance.now() - started),
        offers: sumBy(flights, ({ offers }) => offers.length),
        skipped,
        detail: detail?.slice(0, 300) ?? null,
      },
    });

    try {
      // The race holds the deadline for a source that ignores its signal.
      const reply = await Promise.race([source.search(request, signal), once(signal, 'abort')]);
      signal.throwIfAborted();
      const { flights, skipped } = readRecords(reply, request, source);
      return answer('answered', null, flights, skipped);
    } catch (error) {
      if (signal.aborted) return answer('timed_out', null);
      if (error instanceof Unreadable) return answer('malformed', error.message);
      if (error instanceof SourceRefusal) return answer('failed', error.message);
      const code = failureCodeOf(error);
      this.logger.warn(`${source.name} failed: ${code ?? String(error)}`);
      return answer('failed', code ? String(code) : null);
    }
  }
}

const keyOf = ({ id }: FareSource, { companyId, from, to, date, currency }: FareRequest) =>
  [companyId, from.code, to.code, date, currency, id].join(' ');
