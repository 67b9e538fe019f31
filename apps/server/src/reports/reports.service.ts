import { fields, NO_ROW, REPORTS, settledQuery } from '@defray/core';
import type {
  AskedReport,
  LinesQuery,
  Page,
  PageQuery,
  Report,
  ReportLine,
  ReportName,
  ReportQuery,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';

/** Gives the figures of a row of core's `REPORTS`, and only those that the caller may see. */
export interface ReportSource {
  summarize(caller: Caller, query: ReportQuery): Promise<Report>;
  list(caller: Caller, query: LinesQuery & PageQuery): Promise<Page<ReportLine>>;
}

type AskedLines = AskedReport & Pick<LinesQuery, 'row' | 'stage'>;

const target = fields.id.or(z.literal(NO_ROW));

/** Any other grouping names its rows by a text. */
const ROW_IDS: Partial<Record<ReportQuery['by'], z.ZodType>> = {
  ...{ type: target, subject: target, department: target, project: target, person: target },
  month: fields.calendarDate,
};

const malformed = (field: string, reason: string) =>
  refuse('malformed', { field, params: { reason: `${field}: ${reason}` } });

function checked<Asked extends AskedLines>(asked: Asked) {
  const query = settledQuery(asked);
  const { report, by, row, from, to, compareFrom, compareTo } = query;
  const { groupings } = REPORTS[report];
  if (!groupings.includes(by)) malformed('by', `Expected one of ${groupings.join(', ')}`);
  if (from && to && from > to) malformed('to', 'Expected a day on or after `from`');
  if ((compareFrom || compareTo) && !(from && compareFrom && compareTo && compareFrom <= compareTo))
    malformed('compareFrom', 'A comparison needs `from`, and `compareFrom` on or before `compareTo`');
  if (row !== undefined && ROW_IDS[by]?.safeParse(row).error) malformed('row', 'Expected the id of a row');
  return query;
}

@Injectable()
export class ReportsService {
  private readonly sources = new Map<ReportName, ReportSource>();

  register(name: ReportName, source: ReportSource): void {
    this.sources.set(name, source);
  }

  async summarize(caller: Caller, asked: AskedReport): Promise<Report> {
    return this.sourceOf(asked).summarize(caller, checked(asked));
  }

  async list(caller: Caller, asked: AskedLines & PageQuery): Promise<Page<ReportLine>> {
    return this.sourceOf(asked).list(caller, checked(asked));
  }

  private sourceOf({ report }: AskedReport) {
    return this.sources.get(report) ?? refuse('not_found');
  }
}
