import { subtle } from 'node:crypto';
import { fileIdOf, FINANCE, type FileReading, type StoredFile } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import sql, { empty, raw } from 'sql-template-tag';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { BlobStore } from '../platform/files/blob-store';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { FileReadings, READING_LEASE_MS } from './file-readings';
import { FileEntity } from './file.entity';
import { ReleasedFiles } from './released-files';
import { holdsFile, storedFileOf } from './stored-file';

/** Whether the caller may read some record that holds the file. */
type Holder = (caller: Caller, fileId: string) => Promise<boolean>;

@Injectable()
export class FilesService {
  private readonly holders: Holder[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly blobs: BlobStore,
    private readonly readings: FileReadings,
    private readonly released: ReleasedFiles,
  ) {}

  /** A feature whose records hold files says here who may read them. */
  addHolder(holder: Holder): void {
    this.holders.push(holder);
  }

  /** For records that cashiers, accountants and admins may all read, and nobody else. */
  addFinanceHolder(table: string, column: string): void {
    this.addHolder(async ({ companyId, userId, directory }, fileId) => {
      if (!directory.hasAnyRole(userId, FINANCE)) return false;
      const holders = await this.db.rows(
        sql`SELECT id FROM ${raw(table)} WHERE company_id = ${companyId} AND ${holdsFile(column, fileId)} LIMIT 1`,
      );
      return holders.length > 0;
    });
  }

  /** Sending the same file to the same id again changes nothing. The bytes are safe on disk before the row exists. */
  async store({ companyId, userId }: Caller, id: string, name: string, bytes: Buffer): Promise<StoredFile> {
    if (bytes.length === 0) refuse('file_empty');
    const hash = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
    const mimeType = (await fileTypeFromBuffer(bytes))?.mime ?? 'application/octet-stream';
    await this.released.keep(hash);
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
      readDueAt: this.clock.after(READING_LEASE_MS),
    };
    await this.db.manager.createQueryBuilder().insert().into(FileEntity).values(file).orIgnore().execute();
    const stored =
      (await this.db.manager.findOneBy(FileEntity, { companyId, id, hash, uploadedById: userId })) ??
      refuse('id_taken');
    if (stored.readDueAt) this.readings.check(stored);
    return storedFileOf(stored);
  }

  async open(caller: Caller, id: string) {
    const file = (await this.readable(caller, id)) ?? refuse('not_found');
    return { ...storedFileOf(file), content: await this.blobs.read(file.hash) };
  }

  async reading(caller: Caller, id: string): Promise<FileReading> {
    return this.readings.of((await this.readable(caller, id)) ?? refuse('not_found'));
  }

  async page(caller: Caller, id: string, page: number): Promise<Buffer> {
    return this.readings.page((await this.readable(caller, id)) ?? refuse('not_found'), page);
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
          storedFileOf(
            (await this.readable(caller, fileIdOf(path), sql`FOR SHARE`)) ?? refuse('file_unknown', { field }),
          ),
      );
    }
    return files;
  }

  private async readable(caller: Caller, id: string, lock = empty) {
    const [file] = await this.db.rows<FileEntity>(
      sql`SELECT * FROM files WHERE company_id = ${caller.companyId} AND id = ${id} ${lock}`,
    );
    if (!file || file.uploadedById === caller.userId) return file;
    for (const holds of this.holders) if (await holds(caller, id)) return file;
    return null;
  }
}
