import type { Grouping, ReportRow } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { RevisionCache } from '../companies/revisions';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';

type Label = Pick<ReportRow, 'name' | 'code'>;

export type Labeller = (id: string | null, by?: Grouping) => Label;

/** Names whatever a report groups or filters by. */
@Injectable()
export class ReportNames {
  private readonly cache = new RevisionCache(async (companyId) => {
    const named = await this.db.rows<{ id: string; name: string; code: string | null }>(sql`
      SELECT id, name, code FROM subjects WHERE company_id = ${companyId}
      UNION ALL SELECT id, name, NULL FROM expense_types WHERE company_id = ${companyId}
      UNION ALL SELECT id, name, NULL FROM departments WHERE company_id = ${companyId}
      UNION ALL SELECT id, name, NULL FROM projects WHERE company_id = ${companyId}`);
    return new Map(named.map(({ id, name, code }): [string, Label] => [id, code ? { name, code } : { name }]));
  });

  constructor(private readonly db: Database) {}

  async of({ company, directory }: Caller): Promise<Labeller> {
    const labels = await this.cache.of(company);
    return (id, by) => {
      if (id === null || by === 'month') return { name: id?.slice(0, 7) ?? null };
      return labels.get(id) ?? { name: directory.nameOf(id) || id };
    };
  }
}
