import { randomUUID } from 'node:crypto';
import type { LoggerService } from '@nestjs/common';
import { noop } from 'es-toolkit';
import type { FastifyBaseLogger, FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/** One JSON line an entry, on standard error. A request is named by its route, so no id, query or header is logged. */
export const logOptions = ({ DEFRAY_LOG_LEVEL }: Settings) =>
  ({
    genReqId: () => randomUUID(),
    logger: {
      level: DEFRAY_LOG_LEVEL,
      stream: process.stderr,
      formatters: { level: (level) => ({ level }) },
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  }) satisfies FastifyServerOptions;

export function sendRequestIds(server: FastifyInstance): void {
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('X-Request-Id', request.id);
    done();
  });
}

/** Puts what goes through Nest's `Logger` into the same log, without Nest's own start-up chatter. */
export const nestLoggerOver = (log: FastifyBaseLogger): LoggerService => ({
  log: noop,
  warn: (message: unknown, context?: string) => log.warn({ context }, String(message)),
  error: (message: unknown, stack?: string, context?: string) => log.error({ context, stack }, String(message)),
});
