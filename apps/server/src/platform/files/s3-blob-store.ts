import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import type { Settings } from '../settings';
import type { BlobStore } from './blob-store';

/** Less than the app waits for a reply. */
const DEADLINE_MS = 12_000;

export class S3BlobStore implements BlobStore {
  private readonly client: AwsClient;

  constructor(
    private readonly bucketUrl: string,
    { DEFRAY_S3_ACCESS_KEY: accessKeyId, DEFRAY_S3_SECRET_KEY: secretAccessKey, DEFRAY_S3_REGION: region }: Settings,
  ) {
    this.client = new AwsClient({ service: 's3', accessKeyId, secretAccessKey, region, retries: 3 });
  }

  async put(hash: string, bytes: Buffer) {
    // The store checks what it received against this hash.
    await this.ask(hash, { method: 'PUT', body: new Uint8Array(bytes), headers: { 'X-Amz-Content-Sha256': hash } });
  }

  async has(hash: string) {
    return (await this.ask(hash, { method: 'HEAD' })).ok;
  }

  /** Read whole, so that the deadline does not cut off a slow phone. */
  async read(hash: string) {
    return Readable.from(Buffer.from(await (await this.ask(hash, { method: 'GET' })).arrayBuffer()));
  }

  async remove(hash: string) {
    await this.ask(hash, { method: 'DELETE' });
  }

  private async ask(hash: string, request: RequestInit) {
    const response = await this.client.fetch(`${this.bucketUrl}/${hash}`, {
      ...request,
      redirect: 'error',
      signal: AbortSignal.timeout(DEADLINE_MS),
    });
    if (response.ok || (response.status === 404 && request.method === 'HEAD')) return response;
    throw new Error(
      `The file store answered ${response.status} ${/<Code>(\w+)/.exec(await response.text())?.[1] ?? ''}`,
    );
  }
}
