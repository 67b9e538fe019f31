import { existsSync } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { syncFolder } from '../sync-folder';
import type { BlobStore } from './blob-store';

export class FolderBlobStore implements BlobStore {
  /** Folders whose own names are known to be on disk. */
  private readonly durable = new Set<string>();

  constructor(private readonly dataFolder: string) {}

  async put(hash: string, bytes: Buffer) {
    const path = this.pathOf(hash);
    const folder = dirname(path);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFileAtomic(path, bytes, { mode: 0o600 });
    await syncFolder(folder);
    if (this.durable.has(folder)) return;
    await Promise.all([dirname(folder), this.dataFolder].map(syncFolder));
    this.durable.add(folder);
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
