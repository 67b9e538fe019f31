import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { forceGarbageCollection } from '../../../test/force-garbage-collection';
import { readSettings } from '../settings';
import { S3BlobStore } from './s3-blob-store';

async function createStore(handleRequest: RequestListener, timeoutMs?: number) {
  const bucket = createServer(handleRequest);
  await once(bucket.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => bucket.close().closeAllConnections());
  return new S3BlobStore(`http://127.0.0.1:${bucket.address().port}/receipts`, readSettings({}), timeoutMs);
}

test.each([
  ['headers', () => {}],
  ['body', (_, response) => response.write('partial')],
])('times out waiting for the response %s, even after a garbage collection', async (_, handleRequest) => {
  const store = await createStore(handleRequest, 1000);
  forceGarbageCollection();

  await expect(store.read('ab12')).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('resends the whole body after a 503', async () => {
  const requestBodies = [];
  const store = await createStore(async (request, response) => {
    requestBodies.push(await text(request));
    response.writeHead(requestBodies.length === 1 ? 503 : 200).end();
  });

  await store.put('ab12', Buffer.from('receipt'));

  expect(requestBodies).toEqual(['receipt', 'receipt']);
});

test('sends Content-Length with an upload, which S3 requires', async () => {
  let contentLength;
  const store = await createStore((request, response) => {
    contentLength = request.headers['content-length'];
    response.end();
  });

  await store.put('ab12', Buffer.from('receipt'));

  expect(contentLength).toBe('7');
});

test('fails on a redirect instead of following it', async () => {
  const store = await createStore((_, response) => response.writeHead(307, { Location: '/elsewhere' }).end());

  await expect(store.read('ab12')).rejects.toMatchObject({ status: 307 });
});
