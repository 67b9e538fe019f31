import { randomUUID } from 'node:crypto';
import { sumOf, type EntryKind, type Posting } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../platform/clock';
import { Counters } from '../platform/database/counters';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { postingRows } from './vouchers';

interface NewEntry {
  kind: EntryKind;
  date: string;
  documentId: string | null;
  memo: string;
  postings: Posting[];
  reversesId?: string;
  reason?: string;
}

export const memoOf = ({ number, title }: { number: string | null; title: string }) => `${number} ${title}`;

/**
 * The only writer of the journal. The database refuses to change or delete what is posted. A caller holds the
 * company's settings, so that the period cannot close meanwhile.
 */
@Injectable()
export class LedgerService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly counters: Counters,
  ) {}

  async post(caller: Caller, entry: NewEntry): Promise<string> {
    const id = randomUUID();
    await this.postAll(caller, [{ ...entry, id }]);
    return id;
  }

  async postAll(
    { companyId, userId, company: { closedThrough } }: Caller,
    entries: readonly (NewEntry & { id: string })[],
  ): Promise<void> {
    for (const { kind, date, memo, postings } of entries) {
      // An opening balance is already in the company's books, and changes no subject's total.
      if (closedThrough && date <= closedThrough && kind !== 'opening')
        refuse('period_closed', {
          field: kind === 'vendor_payment' ? 'paidAt' : 'paidOn',
          params: { date: closedThrough },
        });
      if (sumOf(postings.map(({ amount }) => amount)) !== 0) throw new Error(`The entry for ${memo} does not balance`);
    }
    const first = await this.counters.next(companyId, 'journal', entries.length);
    const heads = entries.map(({ postings, ...entry }, index) => ({ ...entry, number: first + index }));

    await this.db.rows(sql`
      WITH entries AS (
        INSERT INTO journal_entries (company_id, id, number, date, kind, document_id, memo, reverses_id, reason,
          posted_by_id, posted_at)
        SELECT ${companyId}, id, number, date, kind, document_id, memo, reverses_id, reason, ${userId}, ${this.clock.now()}
        FROM ${rowsOf('journal_entries', heads)}
      )
      INSERT INTO postings (company_id, entry_id, position, subject_id, subject_code, subject_name, amount,
        department_id, project_id, person_id, advance_id)
      SELECT ${companyId}, p.* FROM ${postingRows(companyId, entries)} p`);
  }

  /** Posts an entry's mirror image today, so that no past period changes. */
  async reverse(caller: Caller, entryId: string, reason: string): Promise<void> {
    const { companyId, today } = caller;
    const entry = await this.db.row<Pick<NewEntry, 'kind' | 'date' | 'documentId' | 'memo'>>(
      sql`SELECT kind, date, document_id, memo FROM journal_entries WHERE company_id = ${companyId} AND id = ${entryId}`,
    );
    // A change of the company's time zone can move `today` before the entry's date.
    if (today < entry.date) refuse('dated_too_early', { params: { number: entry.memo, date: entry.date } });
    const posted = await this.db.rows<Posting>(
      sql`SELECT * FROM postings WHERE company_id = ${companyId} AND entry_id = ${entryId} ORDER BY amount > 0, position`,
    );
    const postings = posted.map((posting) => ({ ...posting, amount: -posting.amount }));
    await this.post(caller, { ...entry, date: today, postings, reversesId: entryId, reason });
  }
}
