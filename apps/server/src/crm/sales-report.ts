import { NO_ROW, type LinesQuery, type PageQuery, type Report, type ReportQuery } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../platform/http/caller';
import { ProjectsService } from '../projects/projects.service';
import { presentReport } from '../reports/present-report';
import { ReportNames, type Labeller } from '../reports/report-names';
import { ReportsService, type ReportSource } from '../reports/reports.service';
import { selectionOf } from '../reports/selection';
import { ShareLines } from '../reports/share-lines';
import { ShareSums, type Sum } from '../reports/share-sums';
import { Earnings } from './earnings';
import { Parties } from './parties';

/** Earning beside spending. What is spent on a customer is what is spent on the projects of its account. */
@Injectable()
export class SalesReport implements ReportSource, OnModuleInit {
  constructor(
    private readonly reports: ReportsService,
    private readonly shareSums: ShareSums,
    private readonly shareLines: ShareLines,
    private readonly names: ReportNames,
    private readonly projects: ProjectsService,
    private readonly earnings: Earnings,
    private readonly parties: Parties,
  ) {}

  onModuleInit() {
    this.reports.register('sales', this);
  }

  async summarize(caller: Caller, query: ReportQuery): Promise<Report> {
    const [earned, spent, unconverted, labelOf] = await Promise.all([
      this.earnings.sums(caller, query),
      this.spending(caller, query),
      this.earnings.unconverted(caller, query),
      this.labeller(caller, query),
    ]);
    return { ...presentReport(caller, query, [...earned, ...spent], labelOf), unconverted };
  }

  async list(caller: Caller, query: LinesQuery & PageQuery) {
    const { side, by, row } = query;
    if (side !== 'spending') return this.earnings.list(caller, query);
    if (by !== 'customer' || row === undefined) return this.shareLines.list(caller, selectionOf(caller, query), query);

    const accountId = row === NO_ROW ? null : row;
    const projectIds = [...(await this.accountsByProject(caller))].flatMap(([id, of]) =>
      of === accountId ? [id] : [],
    );
    const whole = selectionOf(caller, { ...query, row: undefined });
    return this.shareLines.list(caller, { ...whole, matches: [...whole.matches, { project_id: projectIds }] }, query);
  }

  private async spending(caller: Caller, query: ReportQuery): Promise<Sum[]> {
    const accounts = query.by === 'customer' ? await this.accountsByProject(caller) : undefined;
    const by = accounts ? 'project' : query.by;
    const sums = await this.shareSums.of(caller.companyId, selectionOf(caller, query), { ...query, by });
    return sums.map(({ id, amount }) => ({
      id: accounts ? (accounts.get(id) ?? null) : id,
      amount: 0,
      against: amount,
    }));
  }

  private async accountsByProject(caller: Caller) {
    const projects = await this.projects.list(caller);
    const pairs = projects.map(({ id, crmAccountId }) => [id, crmAccountId] as const);
    return new Map<string | null, string | null>([[null, null], ...pairs]);
  }

  private async labeller(caller: Caller, { by }: ReportQuery): Promise<Labeller> {
    if (by !== 'customer') return this.names.of(caller);
    const names = await this.parties.accountNames(caller.companyId);
    return (id) => ({ name: id && (names.get(id) ?? id) });
  }
}
