import { fields, type LinesQuery, type PageQuery, type ReportQuery } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { empty, raw } from 'sql-template-tag';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { presentReport } from './present-report';
import { ReportNames } from './report-names';
import { ReportsService, type ReportSource } from './reports.service';
import { columnFor, matchesOf, meetsAll, spanOf } from './selection';
import { ShareLines, type LineRow } from './share-lines';
import type { Sum } from './share-sums';

const position = z.tuple([fields.calendarDate, fields.id]);

/** The approved trips that a request chooses, with the columns that a cost share has. */
function tripsIn(caller: Caller, query: LinesQuery) {
  const { from, to } = spanOf(query);
  const [amount, against] = query.report === 'fares' ? [sql`fares`, sql`lowest_fares`] : [sql`spent`, sql`estimate`];
  return sql`(
      SELECT *, ${amount} AS amount, ${against} AS against, 'trip' AS source, NULL::uuid AS payee_id FROM trip_figures) trips
    WHERE company_id = ${caller.companyId} AND approved AND starts_on BETWEEN ${from} AND ${to}
      AND (amount <> 0 OR against <> 0) AND ${meetsAll(matchesOf(caller, query))}`;
}

/** Estimates against what was spent, and chosen fares against the lowest. */
@Injectable()
export class TravelReport implements ReportSource, OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly reports: ReportsService,
    private readonly lines: ShareLines,
    private readonly names: ReportNames,
  ) {}

  onModuleInit() {
    for (const name of ['trips', 'fares'] as const) this.reports.register(name, this);
  }

  async summarize(caller: Caller, query: ReportQuery) {
    const sums = await this.db.rows<Sum>(sql`
      SELECT ${raw(query.by === 'month' ? 'starts_on' : columnFor(query.by, query))} AS id,
        sum(amount)::bigint AS amount, sum(against)::bigint AS against
      FROM ${tripsIn(caller, query)} GROUP BY 1`);
    return presentReport(caller, query, sums, await this.names.of(caller));
  }

  async list(caller: Caller, query: LinesQuery & PageQuery) {
    const last = readCursor(position, query.cursor);
    const rows = await this.db.rows<LineRow>(sql`
      SELECT id, id AS record_id, source, 'approved' AS stage, false AS reversal, t.starts_on AS date, d.number, d.title,
        t.department_id, t.project_id, t.applicant_id, t.charge_to_id, t.payee_id, t.amount, t.against,
        NULL AS paid_on, NULL AS type_id, NULL AS subject_id, NULL AS invoice_no
      FROM (
        SELECT * FROM ${tripsIn(caller, query)} ${last ? sql`AND (starts_on, id) < (${last[0]}, ${last[1]})` : empty}
        ORDER BY starts_on DESC, id DESC LIMIT ${query.limit + 1}
      ) t JOIN documents d USING (company_id, id) ORDER BY t.starts_on DESC, id DESC`);
    return this.lines.present(
      caller,
      pageOf(rows, query.limit, ({ date, id }) => [date, id]),
    );
  }
}
