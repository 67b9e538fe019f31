import { getComparisonDayOffset, shiftDate, type LinesQuery, type PageQuery, type ReportQuery } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../platform/http/caller';
import { monthAt, monthNumberOf } from './months';
import { presentReport } from './present-report';
import { ReportNames } from './report-names';
import { ReportsService, type ReportSource } from './reports.service';
import { selectionOf, type Selection } from './selection';
import { ShareLines } from './share-lines';
import { ShareSums, type Sum } from './share-sums';

type DateRange = Pick<Selection, 'from' | 'to'>;

/** Maps a `date` of `earlier` into the month of `current` that it is compared with. */
function getComparedDate(date: string, current: DateRange, earlier: DateRange) {
  const dayOffset = getComparisonDayOffset(current, earlier);
  if (dayOffset) return shiftDate(date, dayOffset);
  return monthAt(monthNumberOf(date) + monthNumberOf(current.from) - monthNumberOf(earlier.from));
}

/** The reports that are sums of cost shares. */
@Injectable()
export class SpendingReport implements ReportSource, OnModuleInit {
  constructor(
    private readonly reports: ReportsService,
    private readonly sums: ShareSums,
    private readonly lines: ShareLines,
    private readonly names: ReportNames,
  ) {}

  onModuleInit() {
    for (const name of ['spending', 'vendors', 'over_standard'] as const) this.reports.register(name, this);
  }

  async summarize(caller: Caller, query: ReportQuery) {
    const { compareFrom: from, compareTo: to } = query;
    const selection = selectionOf(caller, query);
    const [current, earlier] = await Promise.all([
      this.sums.of(caller.companyId, selection, query),
      from && to ? this.sums.of(caller.companyId, { ...selection, from, to }, query) : [],
    ]);
    const compared = earlier.map(({ id, name, amount }): Sum => ({
      id: id && from && to && query.by === 'month' ? getComparedDate(id, selection, { from, to }) : id,
      name,
      amount: 0,
      against: amount,
    }));
    return presentReport(caller, query, [...current, ...compared], await this.names.of(caller));
  }

  list(caller: Caller, query: LinesQuery & PageQuery) {
    const selection = selectionOf(caller, query);
    const stages = selection.stages.filter((stage) => stage === (query.stage ?? stage));
    return this.lines.list(caller, { ...selection, stages }, query);
  }
}
