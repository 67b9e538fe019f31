import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { blankReading, type FileReading, type StoredFile } from '@defray/core';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Clock, MINUTE_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { BlobStore } from '../platform/files/blob-store';
import { Jobs } from '../platform/jobs/jobs';
import { refuse } from '../platform/refused';
import { Unreadable } from '../platform/unreadable';
import { ReaderProcess } from '../readers/reader-process';
import { FileEntity } from './file.entity';
import { storedFileOf } from './stored-file';

/** How long a server has to read a file before any server may take it over. */
export const READING_LEASE_MS = 2 * MINUTE_MS;
/** Less than the app waits for a reply. */
const WAIT_MS = 8000;
const BATCH_SIZE = 50;
/** A limit of time or memory may have been hit because the machine was busy. */
const RETRY_AFTER_MS = [2 * MINUTE_MS, 15 * MINUTE_MS];

/** Runs in a transaction, at least once for each e-invoice. */
type Follower = (companyId: string, file: StoredFile) => Promise<void>;

const PENDING = blankReading('pending');

const isPhoto = ({ mimeType }: FileEntity) => mimeType.startsWith('image/');

const hitLimit = ({ reason }: Pick<FileReading, 'reason'>) => reason === 'too_demanding';

const ifUnreadable =
  <Result>(instead: (error: Unreadable) => Result) =>
  (error: unknown) =>
    error instanceof Unreadable ? instead(error) : Promise.reject(error);

/** Reads each file once. E-invoices raise flags, and are read unasked. A paper receipt is read when somebody asks. */
@Injectable()
export class FileReadings implements OnModuleInit, OnModuleDestroy {
  // Two, so that an e-invoice never waits behind a pile of photos.
  private readonly photos = new ReaderProcess();
  private readonly documents = new ReaderProcess();
  private readonly underWay = new Map<string, Promise<FileReading>>();
  private readonly followers: Follower[] = [];
  private isStopping = false;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly blobs: BlobStore,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    this.jobs.every('read-files', MINUTE_MS, () => this.resumeOverdue());
  }

  async onModuleDestroy() {
    this.isStopping = true;
    this.photos.close();
    this.documents.close();
    await Promise.all(this.underWay.values());
  }

  addFollower(follower: Follower): void {
    this.followers.push(follower);
  }

  /** Finds out in the background whether a file is an e-invoice. */
  check(file: FileEntity): void {
    void this.once('check', file, async () => {
      const mayBeInvoice =
        file.reading !== null ||
        !isPhoto(file) ||
        (await this.photos.hasInvoiceCode(() => this.bytesOf(file)).catch(ifUnreadable(hitLimit)));
      if (mayBeInvoice) return this.read(file);
      await this.db.manager.update(FileEntity, pick(file, ['companyId', 'id']), { readDueAt: null });
      return PENDING;
    });
  }

  async of(file: FileEntity): Promise<FileReading> {
    if (file.reading && !file.readDueAt) return file.reading;
    const waited = delay(WAIT_MS, PENDING, { ref: false });
    // Asking does not bring the next try forward, or one busy spell would use them all up.
    return file.reading?.tries ? waited : Promise.race([this.read(file), waited]);
  }

  async page(file: FileEntity, page: number): Promise<Buffer> {
    const { kind, pages } = await this.of(file);
    if (kind === 'pending') refuse('file_being_read');
    if (page > pages) refuse('not_found');
    return this.documents.draw(() => this.bytesOf(file), page).catch(ifUnreadable(() => refuse('page_unreadable')));
  }

  private async bytesOf({ hash }: FileEntity) {
    return buffer(await this.blobs.read(hash));
  }

  /** Joins the same work if it is under way. A failure that is not the file's own leaves it pending, for another try. */
  private once(name: string, { companyId, id }: FileEntity, work: () => Promise<FileReading>) {
    const key = `${name} ${companyId} ${id}`;
    const reading =
      this.underWay.get(key) ??
      work()
        .catch((error: Error) => {
          if (!this.isStopping) Logger.error(error.message, error.stack, 'FileReadings');
          return PENDING;
        })
        .finally(() => this.underWay.delete(key));
    this.underWay.set(key, reading);
    return reading;
  }

  private read(file: FileEntity) {
    return this.once('read', file, async () => {
      if (file.reading && !file.reading.tries) return this.keep(file, file.reading);
      const reader = isPhoto(file) ? this.photos : this.documents;
      const asUnread = ifUnreadable(({ reason }) => blankReading('unread', reason));
      const reading = await reader.read(() => this.bytesOf(file)).catch(asUnread);
      const tries = (file.reading?.tries ?? 0) + 1;
      const pauseMs = RETRY_AFTER_MS[tries - 1];
      return hitLimit(reading) && pauseMs ? this.postpone(file, tries, pauseMs) : this.keep(file, reading);
    });
  }

  private async postpone({ companyId, id }: FileEntity, tries: number, pauseMs: number) {
    await this.db.rows(sql`
      UPDATE files SET reading = ${JSON.stringify({ ...PENDING, tries })}, read_due_at = ${this.clock.after(pauseMs)}
      WHERE company_id = ${companyId} AND id = ${id} AND (reading IS NULL OR (reading ->> 'tries')::int < ${tries})`);
    return PENDING;
  }

  /**
   * Whoever attaches a file holds a lock on its row. So once the reading is stored, each record either was given it or
   * has been committed, and the followers find it.
   */
  private async keep(file: FileEntity, reading: FileReading) {
    const { companyId, id } = file;
    await this.db.manager.update(FileEntity, { companyId, id }, { reading });
    const stored = storedFileOf({ ...file, reading });
    if (stored.invoice) for (const follow of this.followers) await this.db.transaction(() => follow(companyId, stored));
    await this.db.manager.update(FileEntity, { companyId, id }, { readDueAt: null });
    return reading;
  }

  private async resumeOverdue() {
    const files = await this.db.rows<FileEntity>(sql`
      UPDATE files SET read_due_at = ${this.clock.after(READING_LEASE_MS)}
      WHERE (company_id, id) IN (
        SELECT company_id, id FROM files WHERE read_due_at <= ${this.clock.now()}
        ORDER BY read_due_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ) RETURNING *`);
    for (const file of files) this.check(file);
  }
}
