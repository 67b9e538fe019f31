import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { AwsClient } from 'aws4fetch';
import { noop } from 'es-toolkit';
import { scratchDatabase } from '../../apps/server/test/scratch-database';
import { freePort, scratchFolder, type Environment } from '../../dev/servers';

const SEAWEED_PARTS = ['master', 'volume', 'filer', 's3'];

/** Lends the settings of a new PostgreSQL database, and of a new bucket in a SeaweedFS of its own. */
export async function withCluster(use: (settings: Environment) => Promise<void>) {
  const database = await scratchDatabase();
  if (!database) throw new Error('Set DATABASE_URL, or run this through scripts/with-postgres.sh');
  const [accessKeyId, secretAccessKey] = [randomUUID(), randomUUID()];
  const ports: Record<string, number> = {};
  for (const part of SEAWEED_PARTS)
    for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await freePort();
  const options = {
    ...ports,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    dir: scratchFolder(),
    'master.telemetry': false,
    's3.port.iceberg': 0,
  };
  const store = spawn(
    'weed',
    ['server', '-s3', ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)],
    {
      env: { ...process.env, AWS_ACCESS_KEY_ID: accessKeyId, AWS_SECRET_ACCESS_KEY: secretAccessKey },
      stdio: 'ignore',
    },
  );

  try {
    await once(store, 'spawn');
    const bucket = `http://127.0.0.1:${ports['s3.port']}/receipts`;
    const client = new AwsClient({ service: 's3', accessKeyId, secretAccessKey, retries: 0 });
    const putUntilAccepted = (url: string, body?: string) =>
      expect(async () => expect((await client.fetch(url, { method: 'PUT', body })).status).toBe(200)).toPass();
    await putUntilAccepted(bucket);
    // SeaweedFS stores its first object at once, then blocks writes for about 15 seconds while it creates volumes.
    await putUntilAccepted(`${bucket}/readiness-probe-1`, 'probe');
    await putUntilAccepted(`${bucket}/readiness-probe-2`, 'probe');
    await use({
      DATABASE_URL: database.url,
      DEFRAY_S3_URL: bucket,
      DEFRAY_S3_ACCESS_KEY: accessKeyId,
      DEFRAY_S3_SECRET_KEY: secretAccessKey,
    });
  } finally {
    store.kill('SIGKILL');
    await database.drop();
  }
}

/** Sends each request to the next server in turn, and on to another if that one does not answer, as nginx would. */
export async function startBalancer(servers: string[]) {
  const answered = servers.map(() => 0);
  let turn = 0;
  const balancer = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const [first, body] = [turn++, await buffer(incoming).catch(noop)];
    for (const place of servers.map((_, offset) => (first + offset) % servers.length)) {
      const sent = request(`${servers[place]}${url}`, { method, headers, agent: false }).on('error', noop);
      const [reply] = (await once(sent.end(body), 'response').catch(() => [])) as IncomingMessage[];
      if (!reply) continue;
      answered[place] = (answered[place] ?? 0) + 1;
      return void pipeline(reply, response.writeHead(reply.statusCode ?? 502, reply.headers), noop);
    }
    response.writeHead(502).end();
  });
  await once(balancer.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${(balancer.address() as AddressInfo).port}`, answered };
}
