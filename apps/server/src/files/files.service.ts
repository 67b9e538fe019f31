import { subtle } from 'node:crypto';
import { fileIdOf, filePathOf, type StoredFile } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { BlobStore } from '../platform/files/blob-store';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { FileEntity } from './file.entity';

/** Whether the caller may read some record that holds the file. */
type Holder = (caller: Caller, fileId: string) => Promise<boolean>;

const present = ({ id, name, mimeType, size }: FileEntity): StoredFile => ({
  id,
  path: filePathOf(id),
  name,
  mimeType,
  size,
});

@Injectable()
export class FilesService {
  private readonly holders: Holder[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly blobs: BlobStore,
  ) {}

  /** A feature whose records hold files says here who may read them. */
  addHolder(holder: Holder): void {
    this.holders.push(holder);
  }

  /** Sending the same file to the same id again changes nothing. The bytes are safe on disk before the row exists. */
  async store({ companyId, userId }: Caller, id: string, name: string, bytes: Buffer): Promise<StoredFile> {
    if (bytes.length === 0) refuse('file_empty');
    const hash = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
    const mimeType = (await fileTypeFromBuffer(bytes))?.mime ?? 'application/octet-stream';
    await this.blobs.put(hash, bytes);

    const file = {
      companyId,
      id,
      hash,
      name,
      mimeType,
      size: bytes.length,
      uploadedById: userId,
      createdAt: this.clock.now(),
    };
    await this.db.manager.createQueryBuilder().insert().into(FileEntity).values(file).orIgnore().execute();
    return present(
      (await this.db.manager.findOneBy(FileEntity, { companyId, id, hash, uploadedById: userId })) ??
        refuse('id_taken'),
    );
  }

  async open(caller: Caller, id: string) {
    const file = (await this.readable(caller, id)) ?? refuse('not_found');
    return { ...present(file), content: await this.blobs.read(file.hash) };
  }

  /** For putting files on a record. Only those that the caller may read, or attaching would be a way to read them. */
  async attachable(
    caller: Caller,
    paths: readonly string[],
    field: string,
    held: readonly StoredFile[] = [],
  ): Promise<StoredFile[]> {
    const files = [];
    for (const path of new Set(paths)) {
      files.push(
        held.find((file) => file.path === path) ??
          present((await this.readable(caller, fileIdOf(path))) ?? refuse('file_unknown', { field })),
      );
    }
    return files;
  }

  private async readable(caller: Caller, id: string) {
    const file = await this.db.manager.findOneBy(FileEntity, { companyId: caller.companyId, id });
    if (!file || file.uploadedById === caller.userId) return file;
    for (const holds of this.holders) if (await holds(caller, id)) return file;
    return null;
  }
}
