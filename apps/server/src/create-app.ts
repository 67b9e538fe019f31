import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { Tokens } from './accounts/tokens';
import { AppModule } from './app.module';
import { keepBackup } from './backup/automatic-backups';
import { ENTITIES } from './entities';
import { Clock } from './platform/clock';
import { createDataFolder } from './platform/data-folder';
import { openDatabase } from './platform/database/open-database';
import { readBodiesAsBytes, screenBodies } from './platform/http/bodies';
import { logOptions, nestLoggerOver, sendRequestIds } from './platform/http/logging';
import { sendSecurityHeaders, serveWebApp } from './platform/http/web-app';
import { sendProblem } from './platform/http/problem.filter';
import { PlatformModule } from './platform/platform.module';
import type { Settings } from './platform/settings';

export interface AppOptions {
  clock?: Clock;
  /** Keeps the embedded database in memory instead of the data folder: a new one, or a copy of this image. */
  inMemory?: boolean | Blob;
  /** The exported web app. Without it, only the API is served. */
  webRoot?: string;
}

/** The whole server, ready to listen. Closing it closes its database. */
export async function createApp(
  settings: Settings,
  { clock = new Clock(), inMemory, webRoot }: AppOptions = {},
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    ...logOptions(settings),
    trustProxy: settings.DEFRAY_TRUST_PROXY,
    frameworkErrors: sendProblem,
    skipMiddie: true,
    forceCloseConnections: 'idle',
  });
  const server = adapter.getInstance();
  readBodiesAsBytes(server);
  sendRequestIds(server);
  sendSecurityHeaders(server, settings.DEFRAY_PUBLIC_URL);
  if (webRoot) await serveWebApp(server, webRoot);

  createDataFolder(settings.DEFRAY_DATA_DIR);
  const database = await openDatabase(settings, {
    entities: ENTITIES,
    inMemory,
    beforeUpgrade: (db) => keepBackup(db, settings, 'before-upgrade', clock.now()),
  });
  if (settings.DEFRAY_METRICS_TOKEN)
    (await import('./platform/http/metrics')).serveMetrics(server, database, settings.DEFRAY_METRICS_TOKEN);

  const root = { module: AppModule, imports: [PlatformModule.with(settings, database, clock)] };
  const app = await NestFactory.create<NestFastifyApplication>(root, adapter, {
    logger: nestLoggerOver(server.log),
    bodyParser: false,
    abortOnError: false,
  });
  const tokens = app.get(Tokens);
  screenBodies(server, (authorization) => tokens.readBearer(authorization) !== undefined);
  if (settings.DEFRAY_CORS_ORIGIN) app.enableCors({ origin: settings.DEFRAY_CORS_ORIGIN, methods: '*', maxAge: 3600 });
  return app;
}
