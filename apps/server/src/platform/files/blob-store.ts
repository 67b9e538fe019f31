import type { Readable } from 'node:stream';

/** Where files' bytes live, each under the SHA-256 of its content. */
export abstract class BlobStore {
  abstract put(hash: string, bytes: Buffer): Promise<void>;
  abstract has(hash: string): Promise<boolean>;
  abstract read(hash: string): Promise<Readable>;
  abstract remove(hash: string): Promise<void>;
}
