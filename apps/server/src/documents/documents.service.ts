import { mayRead, type DocumentKind, type Thread } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick, uniq } from 'es-toolkit';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { copiedFrom, rowsOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';
import { onViolation, refuse } from '../platform/refused';
import { DocumentEntity, type DocumentChanges } from './document.entity';

/** A document that the caller may not read looks like one that does not exist. */
export const readableBy = (caller: Caller, document: DocumentEntity | undefined) =>
  document && mayRead(caller, document) ? document : refuse('not_found');

/** The rows of the `documents` table, which every kind shares. */
@Injectable()
export class DocumentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async find(companyId: string, id: string, { lock = false } = {}): Promise<DocumentEntity | undefined> {
    const [document] = await this.db.rows<DocumentEntity>(
      sql`SELECT * FROM documents WHERE company_id = ${companyId} AND id = ${id} ${lock ? sql`FOR NO KEY UPDATE` : empty}`,
    );
    return document;
  }

  async findAll(
    companyId: string,
    ids: readonly string[],
    { kind, lock }: { kind?: DocumentKind; lock?: boolean } = {},
  ): Promise<DocumentEntity[]> {
    if (ids.length === 0) return [];
    const condition = sql`id = ANY(${ids}) ${kind ? sql`AND kind = ${kind}` : empty}`;
    return lock
      ? this.lockAll(companyId, condition)
      : this.db.rows(sql`SELECT * FROM documents WHERE company_id = ${companyId} AND ${condition}`);
  }

  async read(caller: Caller, id: string): Promise<DocumentEntity> {
    return readableBy(caller, await this.find(caller.companyId, id));
  }

  async lock(caller: Caller, id: string): Promise<DocumentEntity> {
    return readableBy(caller, await this.find(caller.companyId, id, { lock: true }));
  }

  /** A trip's claims and advances, the oldest first. */
  async linkedTo({ companyId, id, kind, everApproved }: DocumentEntity): Promise<DocumentEntity[]> {
    if (kind !== 'travel_request' || !everApproved) return [];
    return this.db.rows(
      sql`SELECT * FROM documents WHERE company_id = ${companyId} AND travel_request_id = ${id} ORDER BY created_at, id`,
    );
  }

  /** For upkeep on nobody's behalf. Locking in id order keeps two such passes from deadlocking. */
  lockAll(companyId: string, condition: Sql): Promise<DocumentEntity[]> {
    return this.db.rows(
      sql`SELECT * FROM documents WHERE company_id = ${companyId} AND (${condition}) ORDER BY id FOR NO KEY UPDATE`,
    );
  }

  /** Writes the next version of a locked or a new document, and keeps the object in step. */
  async write(document: DocumentEntity, changes: DocumentChanges): Promise<void> {
    const { companyId, id, version } = document;
    const written = { ...changes, version: version + 1, updatedAt: this.clock.now() };
    Object.assign(document, written);
    if (version > 0) await this.db.manager.update(DocumentEntity, { companyId, id }, written);
    else
      await this.db.manager.insert(DocumentEntity, document).catch(onViolation({ documents_id: { code: 'id_taken' } }));
  }

  /** As `write`, in one statement for any number of one company's locked documents. */
  async writeAll(writes: readonly { document: DocumentEntity; changes: DocumentChanges }[]): Promise<void> {
    const [first, second] = writes;
    if (!first) return;
    if (!second) return this.write(first.document, first.changes);

    const updatedAt = this.clock.now();
    const changed = uniq(writes.flatMap(({ changes }) => Object.keys(changes) as (keyof DocumentChanges)[]));
    const properties = [...changed, 'version', 'updatedAt'] as const;
    const rows = writes.map(({ document, changes }) =>
      pick(Object.assign(document, changes, { version: document.version + 1, updatedAt }), ['id', ...properties]),
    );
    await this.db.rows(sql`
      UPDATE documents d SET ${copiedFrom('new', properties)}
      FROM ${rowsOf('documents', rows)} new
      WHERE d.company_id = ${first.document.companyId} AND d.id = new.id AND d.id = ANY(${rows.map(({ id }) => id)})`);
  }

  async insertAll(documents: readonly DocumentEntity[]): Promise<void> {
    for (const document of documents) document.version = 1;
    await this.db.rows(sql`INSERT INTO documents SELECT * FROM ${rowsOf('documents', documents)}`);
  }

  /** Talking about a locked document makes no new version of it, so nobody's decision goes stale. */
  async writeThread({ companyId, id }: DocumentEntity, thread: Thread): Promise<void> {
    await this.db.manager.update(DocumentEntity, { companyId, id }, { thread });
  }

  async remove({ companyId, id }: DocumentEntity): Promise<void> {
    await this.db.manager.delete(DocumentEntity, { companyId, id });
  }
}
