import { randomUUID } from 'node:crypto';
import { sumOf, type Posting } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../platform/clock';
import { Counters } from '../platform/database/counters';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { postingRows } from './vouchers';

interface NewEntry {
  kind: 'payment';
  date: string;
  documentId: string | null;
  memo: string;
  postings: Posting[];
}

/** The only writer of the journal. The database refuses to change or delete what is posted. */
@Injectable()
export class LedgerService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly counters: Counters,
  ) {}

  /** The caller holds the company's settings, so that the period cannot close meanwhile. */
  async post(
    { companyId, userId, company: { closedThrough } }: Caller,
    { kind, date, documentId, memo, postings }: NewEntry,
  ): Promise<string> {
    if (closedThrough && date <= closedThrough)
      refuse('period_closed', { field: 'paidOn', params: { date: closedThrough } });
    if (sumOf(postings.map(({ amount }) => amount)) !== 0)
      throw new Error(`The entry for ${documentId} does not balance`);
    const id = randomUUID();
    const number = await this.counters.next(companyId, 'journal');

    await this.db.rows(sql`
      WITH entry AS (
        INSERT INTO journal_entries (company_id, id, number, date, kind, document_id, memo, posted_by_id, posted_at)
        VALUES (${companyId}, ${id}, ${number}, ${date}, ${kind}, ${documentId}, ${memo}, ${userId}, ${this.clock.now()})
        RETURNING company_id, id
      )
      INSERT INTO postings (company_id, entry_id, position, subject_id, subject_code, subject_name, amount,
        department_id, project_id, person_id)
      SELECT entry.company_id, entry.id, p.* FROM entry, ${postingRows(companyId, postings)} p`);
    return id;
  }
}
