import { mayRead } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import type { DocumentEntity } from '../documents/document.entity';
import { Directories } from '../members/directories';
import { MINUTE_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Outbox } from '../platform/events/outbox';
import type { Caller } from '../platform/http/caller';
import { Jobs } from '../platform/jobs/jobs';
import { Keys } from '../platform/keys';

const ACCESS_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

export interface Secret {
  text: string;
  imageData: string | null;
}

/** The only place where a confidential message's content exists: one encrypted copy for each reader. */
@Injectable()
export class ConfidentialCopies implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly keys: Keys,
    private readonly outbox: Outbox,
    private readonly jobs: Jobs,
    private readonly directories: Directories,
  ) {}

  onModuleInit() {
    this.outbox.subscribe('confidential copies', {
      subjects: ['member'],
      handle: ({ companyId }) => this.burnThoseOfLeavers(companyId),
    });
    this.jobs.every('burn inaccessible confidential copies', ACCESS_CHECK_INTERVAL_MS, () =>
      this.burnInaccessibleCopies(),
    );
  }

  seal(secret: Secret): string {
    return this.keys.seal(JSON.stringify(secret));
  }

  unseal(sealed: string): Secret {
    return JSON.parse(this.keys.unseal(sealed)) as Secret;
  }

  async give(companyId: string, messageId: string, readerIds: readonly string[], sealed: string): Promise<void> {
    await this.db.rows(sql`
      INSERT INTO confidential_copies (company_id, message_id, reader_id, sealed)
      SELECT ${companyId}, ${messageId}, unnest(${readerIds}::uuid[]), ${sealed}`);
  }

  /** Deleting is the only way to read, so of two racing reads one gets nothing. */
  async take({ companyId, userId }: Caller, messageId: string): Promise<string | undefined> {
    const [copy] = await this.db.rows<{ sealed: string }>(sql`
      WITH taken AS (
        DELETE FROM confidential_copies WHERE company_id = ${companyId} AND message_id = ${messageId} AND reader_id = ${userId}
        RETURNING reader_id, sealed
      )
      UPDATE messages SET read_by = read_by || taken.reader_id FROM taken
      WHERE company_id = ${companyId} AND id = ${messageId} RETURNING taken.sealed`);
    return copy?.sealed;
  }

  private burnThoseOfLeavers(companyId: string) {
    const leaverIds = sql`SELECT user_id FROM members WHERE company_id = ${companyId} AND status <> 'active'`;
    return this.burnCopies(companyId, sql`reader_id IN (${leaverIds})`);
  }

  /** Periodic, because access also ends without an event: a stand-in's end date passes, or a draft is edited. */
  private async burnInaccessibleCopies() {
    const rows = await this.db.rows<DocumentEntity & { messageId: string; readerId: string }>(sql`
      SELECT d.*, c.message_id, c.reader_id FROM confidential_copies c
      JOIN messages m ON m.company_id = c.company_id AND m.id = c.message_id
      JOIN documents d ON d.company_id = m.company_id AND d.id = m.document_id`);
    for (const [companyId, companyRows] of Object.entries(groupBy(rows, (row) => row.companyId))) {
      const office = await this.directories.officeOf(companyId);
      for (const { messageId, readerId, ...document } of companyRows) {
        if (mayRead({ ...office, userId: readerId }, document)) continue;
        await this.burnCopies(companyId, sql`message_id = ${messageId} AND reader_id = ${readerId}`);
      }
    }
  }

  /** Deletes the copies that match `condition`, and adds their readers to each message's `read_by`. */
  private async burnCopies(companyId: string, condition: Sql) {
    await this.db.rows(sql`
      WITH burned AS (
        DELETE FROM confidential_copies WHERE company_id = ${companyId} AND ${condition}
        RETURNING message_id, reader_id
      )
      UPDATE messages SET read_by = read_by || readers.ids
      FROM (SELECT message_id, array_agg(reader_id) AS ids FROM burned GROUP BY message_id) readers
      WHERE company_id = ${companyId} AND id = readers.message_id`);
  }
}
