import { randomUUID } from 'node:crypto';
import { sumOf, type Posting } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../platform/clock';
import { Counters } from '../platform/database/counters';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';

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

  /** Each posting keeps its subject's code and name of the day, so that editing the chart never changes a voucher. */
  async post({ companyId, userId }: Caller, { kind, date, documentId, memo, postings }: NewEntry): Promise<string> {
    if (sumOf(postings.map(({ amount }) => amount)) !== 0)
      throw new Error(`The entry for ${documentId} does not balance`);
    const id = randomUUID();
    const number = await this.counters.next(companyId, 'journal');
    const numbered = postings.map((posting, index) => ({ ...posting, position: index + 1 }));

    await this.db.rows(sql`
      WITH entry AS (
        INSERT INTO journal_entries (company_id, id, number, date, kind, document_id, memo, posted_by_id, posted_at)
        VALUES (${companyId}, ${id}, ${number}, ${date}, ${kind}, ${documentId}, ${memo}, ${userId}, ${this.clock.now()})
        RETURNING company_id, id
      )
      INSERT INTO postings (company_id, entry_id, position, subject_id, subject_code, subject_name, amount,
        department_id, project_id, person_id)
      SELECT entry.company_id, entry.id, p.position, p.subject_id, s.code, s.name, p.amount,
        p.department_id, p.project_id, p.person_id
      FROM entry CROSS JOIN ${rowsOf('postings', numbered)} p
      LEFT JOIN subjects s ON s.company_id = entry.company_id AND s.id = p.subject_id`);
    return id;
  }
}
