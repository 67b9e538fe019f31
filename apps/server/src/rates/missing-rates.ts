import type { MissingRate } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';

/** The rates that "rate pending" expenses wait for. */
@Injectable()
export class MissingRates {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
  ) {}

  list({ companyId }: Caller): Promise<MissingRate[]> {
    return this.db.rows(sql`
      SELECT currency, min(date) AS date, count(*) AS expenses FROM expense_lines
      WHERE company_id = ${companyId} AND subject_id IS NULL AND rate IS NULL
      GROUP BY currency ORDER BY currency`);
  }

  /** Before a pending expense is stored. The accountants hear of a currency once, however many expenses then wait for it. */
  async report(caller: Caller, { currency, date }: Pick<MissingRate, 'currency' | 'date'>): Promise<void> {
    if ((await this.list(caller)).some((missing) => missing.currency === currency)) return;
    await this.events.append(caller, { subject: 'rate', subjectId: currency, type: 'missing', detail: { date } });
  }
}
