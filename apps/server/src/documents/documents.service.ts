import { mayRead, type Thread } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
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

  /** Talking about a locked document makes no new version of it, so nobody's decision goes stale. */
  async writeThread({ companyId, id }: DocumentEntity, thread: Thread): Promise<void> {
    await this.db.manager.update(DocumentEntity, { companyId, id }, { thread });
  }

  async remove({ companyId, id }: DocumentEntity): Promise<void> {
    await this.db.manager.delete(DocumentEntity, { companyId, id });
  }
}
