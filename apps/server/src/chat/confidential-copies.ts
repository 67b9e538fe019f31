import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { Outbox } from '../platform/events/outbox';
import type { Caller } from '../platform/http/caller';
import { Keys } from '../platform/keys';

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
  ) {}

  onModuleInit() {
    this.outbox.subscribe('confidential copies', {
      subjects: ['member'],
      handle: ({ companyId }) => this.burnThoseOfLeavers(companyId),
    });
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

  private async burnThoseOfLeavers(companyId: string) {
    await this.db.rows(sql`
      WITH burned AS (
        DELETE FROM confidential_copies c USING members
        WHERE c.company_id = ${companyId} AND members.company_id = c.company_id AND user_id = reader_id AND status <> 'active'
        RETURNING message_id, reader_id
      )
      UPDATE messages SET read_by = read_by || leavers.ids
      FROM (SELECT message_id, array_agg(reader_id) AS ids FROM burned GROUP BY message_id) leavers
      WHERE company_id = ${companyId} AND id = leavers.message_id`);
  }
}
