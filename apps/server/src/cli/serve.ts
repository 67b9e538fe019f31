import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createApp } from '../create-app';
import { isLoopbackOnly, type Settings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { openOperatorPort } from './operator-port';

const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

/** Gives the address at which the server can be opened. */
export async function listen(app: NestFastifyApplication, { PORT, HOST }: Settings): Promise<string> {
  await app.init();
  const server = app.getHttpAdapter().getInstance();
  await server.listen({ port: PORT, host: HOST }).catch(async (cause: NodeJS.ErrnoException) => {
    await app.close();
    const reason =
      cause.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT.`
        : `HOST and PORT cannot be used: ${cause.message}`;
    throw new StartupError(reason, { cause });
  });
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST.includes(':') ? `[${HOST}]` : HOST;
  return `http://${host}:${(server.server.address() as AddressInfo).port}`;
}

export async function serve(settings: Settings): Promise<void> {
  const app = await createApp(settings, { webRoot: existsSync(WEB_ROOT) ? WEB_ROOT : undefined });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  const address = await listen(app, settings);
  if (!settings.DATABASE_URL) await openOperatorPort(app, settings);
  const hint = isLoopbackOnly(settings) ? ' (this computer only; start it with HOST=0.0.0.0 to let phones in)' : '';
  console.log(`Defray is ready at ${address}${hint}`);
}
