import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import sql, { raw } from 'sql-template-tag';
import type { Database } from '../database/database';
import { refuse } from '../refused';
import { carries } from './bearer';

const BACKLOGS = { events: raw('outbox'), messages: raw('deliveries WHERE run_at IS NOT NULL') };

/** `GET /metrics` for Prometheus, which sends `token` as its bearer token. */
export function serveMetrics(server: FastifyInstance, db: Database, token: string): void {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: 'defray_request_duration_seconds',
    help: 'How long requests took',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  new Gauge({
    name: 'defray_backlog',
    help: 'Events that wait to be handled, and email and SMS that wait to be sent',
    labelNames: ['queue'],
    registers: [register],
    async collect() {
      for (const [queue, rows] of Object.entries(BACKLOGS)) {
        // The other figures matter most while the database is away.
        const { count } = await db
          .row<{ count: number }>(sql`SELECT count(*) FROM ${rows}`)
          .catch(() => ({ count: NaN }));
        this.set({ queue }, count);
      }
    },
  });

  server.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    durations.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / 1000);
    done();
  });
  server.get('/metrics', async ({ headers }, reply) => {
    if (!carries(headers.authorization, token)) refuse('unauthenticated');
    return reply.type(register.contentType).send(await register.metrics());
  });
}
