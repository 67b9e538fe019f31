import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';
import type { Settings } from '../settings';
import type { BlobStore } from './blob-store';

/** Covers all retries, and is shorter than the app's request timeout. */
const TIMEOUT_MS = 12_000;

class S3Error extends Error {
  constructor(
    readonly status: number,
    responseBody: string,
  ) {
    super(`S3 responded with status ${status} ${/<Code>(\w+)/.exec(responseBody)?.[1] ?? ''}`);
  }
}

const isRetryable = (error: unknown) => error instanceof S3Error && (error.status >= 500 || error.status === 429);

export class S3BlobStore implements BlobStore {
  private readonly client: AwsClient;

  constructor(
    private readonly bucketUrl: string,
    { DEFRAY_S3_ACCESS_KEY: accessKeyId, DEFRAY_S3_SECRET_KEY: secretAccessKey, DEFRAY_S3_REGION: region }: Settings,
    private readonly timeoutMs = TIMEOUT_MS,
  ) {
    this.client = new AwsClient({ service: 's3', accessKeyId, secretAccessKey, region });
  }

  async put(hash: string, bytes: Buffer) {
    // S3 verifies the received bytes against this hash.
    const headers = { 'X-Amz-Content-Sha256': hash };
    await this.sendWithRetries(hash, { method: 'PUT', body: new Uint8Array(bytes), headers });
  }

  async has(hash: string) {
    return (await this.sendWithRetries(hash, { method: 'HEAD' })).ok;
  }

  /** Buffers the whole blob, so that the timeout does not abort a download to a slow phone. */
  async read(hash: string) {
    const response = await this.sendWithRetries(hash, { method: 'GET' });
    return Readable.from(Buffer.from(await response.arrayBuffer()));
  }

  async remove(hash: string) {
    await this.sendWithRetries(hash, { method: 'DELETE' });
  }

  private sendWithRetries(hash: string, init: RequestInit) {
    const signal = AbortSignal.timeout(this.timeoutMs);
    return retry(() => this.sendRequest(hash, init, signal), {
      retries: 3,
      delay: (attempt) => 50 * 2 ** attempt,
      shouldRetry: isRetryable,
    });
  }

  private async sendRequest(hash: string, init: RequestInit, signal: AbortSignal) {
    const request = await this.client.sign(`${this.bucketUrl}/${hash}`, init);
    // With `client.fetch` or `redirect: 'error'`, Node 20 ignores `signal` after a garbage collection.
    const response = await fetch(request, { signal, redirect: 'manual' });
    if (response.ok || (response.status === 404 && init.method === 'HEAD')) return response;
    throw new S3Error(response.status, await response.text());
  }
}
