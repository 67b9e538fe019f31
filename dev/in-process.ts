import { createApp, listen, readSettings, type AppOptions } from '@defray/server';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { ISOLATED, type Environment } from './servers';
import { STUB_SETTINGS } from './stub-settings';

/** Runs the server inside this process for as long as `work` takes, for tools that need its clock or its database. */
export async function withServer<Result>(
  environment: Environment,
  options: AppOptions,
  work: (url: string, app: NestFastifyApplication) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings({ ...ISOLATED, ...STUB_SETTINGS, ...environment });
  const app = await createApp(settings, options);
  return work(await listen(app, settings), app).finally(() => app.close());
}
