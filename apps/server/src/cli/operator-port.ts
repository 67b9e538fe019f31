import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { json, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { Logger, type INestApplicationContext } from '@nestjs/common';
import writeFileAtomic from 'write-file-atomic';
import { createApp } from '../create-app';
import { FolderInUse, OPERATOR_FILE } from '../platform/data-folder';
import { Upkeep } from '../platform/database/upkeep';
import { carries } from '../platform/http/bearer';
import type { Settings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { perform, type Order } from './operations';

/** A command that stops reading must not keep the embedded database's one connection. */
const STALL_MS = 30_000;

const pathOf = ({ DEFRAY_DATA_DIR }: Settings) => join(DEFRAY_DATA_DIR, OPERATOR_FILE);

/**
 * One process at a time can open the embedded database, so a running server performs the operator's commands. It takes
 * them on a loopback port of its own, from whoever can read the token in its data folder.
 */
export async function openOperatorPort(app: INestApplicationContext, settings: Settings): Promise<void> {
  const token = randomUUID();
  const server = createServer(async (incoming, response) => {
    if (!carries(incoming.headers.authorization, token)) return void response.writeHead(401).end();
    try {
      const output = await perform(app, (await json(incoming)) as Order);
      await pipeline(output, response.setTimeout(STALL_MS));
    } catch (error) {
      Logger.warn(String(error), 'Operator');
      if (!response.headersSent) response.writeHead(500).end((error as Error).message);
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  await writeFileAtomic(pathOf(settings), JSON.stringify({ port, token }), { mode: 0o600, fsync: false });
}

async function askServer(settings: Settings, order: Order) {
  const { port, token } = JSON.parse(await readFile(pathOf(settings), 'utf8')) as { port: number; token: string };
  const sent = request({ host: '127.0.0.1', port, method: 'POST', headers: { Authorization: `Bearer ${token}` } });
  const [response] = await once(sent.end(JSON.stringify(order)), 'response');
  return response as IncomingMessage;
}

/** Has an order performed, here or by the server that holds the data folder, and hands its output to `use`. */
export async function operate<Result>(
  settings: Settings,
  order: Order,
  use: (output: Readable) => Promise<Result>,
): Promise<Result> {
  const app = await createApp(settings).catch((error: unknown) =>
    error instanceof FolderInUse ? error : Promise.reject(error),
  );
  if (!(app instanceof FolderInUse))
    return app
      .get(Upkeep)
      .checkSecret()
      .then(() => perform(app, order))
      .then(use)
      .finally(() => app.close());

  const response = await askServer(settings, order).catch(() => Promise.reject(app));
  if (response.statusCode !== 200) throw new StartupError((await text(response)) || app.message);
  return use(response);
}
