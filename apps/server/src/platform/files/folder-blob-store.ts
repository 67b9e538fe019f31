import { existsSync } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { BlobStore } from './blob-store';

export class FolderBlobStore implements BlobStore {
  constructor(private readonly dataFolder: string) {}

  async put(hash: string, bytes: Buffer) {
    const path = this.pathOf(hash);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFileAtomic(path, bytes, { mode: 0o600 });
  }

  async has(hash: string) {
    return existsSync(this.pathOf(hash));
  }

  async read(hash: string) {
    return (await open(this.pathOf(hash))).createReadStream();
  }

  remove(hash: string) {
    return rm(this.pathOf(hash), { force: true });
  }

  private pathOf(hash: string) {
    return join(this.dataFolder, 'files', hash.slice(0, 2), hash);
  }
}
