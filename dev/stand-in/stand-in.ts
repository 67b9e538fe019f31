import { setTimeout } from 'node:timers/promises';
import { api } from '@defray/core';
import { createApp, listen, readSettings, type AppOptions } from '@defray/server';
import { findKey } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { refuse } from '../../apps/server/src/platform/refused';
import { ISOLATED, scratchFolder, type Environment } from '../servers';
import { STUB_SETTINGS } from '../stub-settings';
import { Faults } from './faults';

const REFUSALS = { fail: 'internal', 401: 'unauthenticated', 403: 'not_allowed', 409: 'stale_version' } as const;

// A browser silently repeats a request whose connection ends before any byte, so the reply has to begin.
const UNFINISHED_REPLY = 'HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\n{';

/** The real server on a database in memory, with faults that DEFRAY_FAULTS or `PUT /faults` switches on. */
export async function startStandIn(environment: Environment = {}, options: AppOptions = {}) {
  let faults = new Faults(environment.DEFRAY_FAULTS);
  const settings = readSettings({ ...ISOLATED, ...STUB_SETTINGS, ...environment, DEFRAY_DATA_DIR: scratchFolder() });
  const app = await createApp(settings, { inMemory: true, ...options });
  const server = app.getHttpAdapter().getInstance();
  const toDrop = new WeakSet<FastifyRequest>();

  server.put('/faults', ({ body = '' }, reply) => {
    try {
      faults = new Faults(String(body));
      return reply.status(204).send();
    } catch (error) {
      return reply.status(400).send((error as Error).message);
    }
  });
  server.addHook('preHandler', async (request) => {
    const name = findKey(api, ({ method, path }) => method === request.method && path === request.routeOptions.url);
    const fault = name && faults.take(name);
    if (fault?.kind === 'delay') await setTimeout(fault.delayMs, undefined, { ref: false });
    else if (fault?.kind === 'drop') toDrop.add(request);
    else if (fault) refuse(REFUSALS[fault.kind]);
  });
  server.addHook('onSend', async (request) => {
    if (toDrop.has(request)) request.socket.end(UNFINISHED_REPLY);
  });

  function stop() {
    server.server.closeAllConnections();
    return app.close();
  }
  return { url: await listen(app, settings), app, stop };
}
