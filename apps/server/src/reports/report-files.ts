import { Readable } from 'node:stream';
import { GROUPING_WORDS, NO_ROW, PERSON_ROLES, PERSON_WORDS, REPORTS, reportText, STAGE_WORDS } from '@defray/core';
import type { Language, LinesQuery, ReportLine, ReportText } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { compact, omit } from 'es-toolkit';
import type { Caller } from '../platform/http/caller';
import { tableOf, type ExportColumn, type Table } from '../platform/tables';
import { ReportNames, type Labeller } from './report-names';
import { ReportsService } from './reports.service';

/** Few enough to be collected while they are young. Larger batches swell the heap. */
const BATCH_LINES = 250;

export const HEADINGS = {
  paidOn: { en: 'Paid on', zh: '付款日期' },
  date: { en: 'Date', zh: '费用日期' },
  number: { en: 'Document', zh: '单号' },
  title: { en: 'Description', zh: '摘要' },
  invoiceNo: { en: 'Invoice number', zh: '发票号码' },
  code: { en: 'Subject code', zh: '科目编码' },
};

type Query = LinesQuery & { language: Language };

function lineColumns({ report }: Query, { words }: ReportText, labelOf: Labeller) {
  const { amount, against, filters } = REPORTS[report === 'sales' ? 'spending' : report];
  const areExpenses = filters.includes('type') || report === 'budgets';
  const named = (by: 'type' | 'subject' | 'department' | 'project'): ExportColumn<ReportLine> => [
    words(GROUPING_WORDS[by]),
    (line) => labelOf(line[`${by}Id`]).name,
  ];
  const stageOf = ({ stage, reversal }: ReportLine) => (reversal ? { en: 'Reversal', zh: '冲销' } : STAGE_WORDS[stage]);
  const ofExpenses: ExportColumn<ReportLine>[] = [
    [words({ en: 'Status', zh: '状态' }), (line) => words(stageOf(line))],
    [words(HEADINGS.paidOn), ({ paidOn }) => paidOn, 'date'],
    [words(HEADINGS.invoiceNo), ({ invoiceNo }) => invoiceNo],
    named('type'),
    [words(HEADINGS.code), ({ subjectId }) => labelOf(subjectId).code ?? null],
    named('subject'),
  ];
  return compact<ExportColumn<ReportLine> | undefined>([
    [words(HEADINGS.date), ({ date }) => date, 'date'],
    [words(HEADINGS.number), ({ number }) => number],
    [words(HEADINGS.title), ({ title }) => title],
    [words(amount), (line) => line.amount, 'decimal'],
    against && [words(against), (line) => line.against ?? null, 'decimal'],
    ...(areExpenses ? ofExpenses : []),
    named('department'),
    named('project'),
    ...PERSON_ROLES.filter((role) => areExpenses || role !== 'payee').map((role): ExportColumn<ReportLine> => [
      words(PERSON_WORDS[role]),
      (line) => labelOf(line[`${role}Id`]).name,
    ]),
  ]);
}

const dealColumns = ({ words }: ReportText, labelOf: Labeller): ExportColumn<ReportLine>[] => [
  [words({ en: 'Close date', zh: '成交日期' }), ({ date }) => date, 'date'],
  [words({ en: 'Deal', zh: '商机名称' }), ({ title }) => title],
  [words(REPORTS.sales.amount), ({ amount, deal }) => (deal?.hasRate ? amount : null), 'decimal'],
  [words({ en: 'Original amount', zh: '原币金额' }), ({ deal }) => deal?.amount ?? null, 'decimal'],
  [words({ en: 'Currency', zh: '币种' }), ({ deal }) => deal?.currency ?? null],
  [words(GROUPING_WORDS.customer), ({ deal }) => deal?.account ?? null],
  [words(GROUPING_WORDS.project), ({ projectId }) => labelOf(projectId).name],
  [words({ en: 'Owner', zh: '负责人' }), ({ chargeToId, deal }) => labelOf(chargeToId).name ?? deal?.owner ?? null],
];

/** Any report as a table to download. */
@Injectable()
export class ReportFiles {
  constructor(
    private readonly reports: ReportsService,
    private readonly names: ReportNames,
  ) {}

  async rows(caller: Caller, { row, stage, ...query }: Query): Promise<Table> {
    const report = await this.reports.summarize(caller, query);
    const { text, notes } = await this.describe(caller, query);
    const rows = text.tableOf(report, caller.company.homeCurrency);
    type Column = ExportColumn<(typeof rows)[number]>;
    const columns = compact<Column | false>([
      query.by === 'subject' && [text.words(HEADINGS.code), ({ row }) => row?.code ?? null],
      [text.termFor(query.by), ({ name }) => name],
      report.rows.some(({ depth }) => depth) && [
        text.words({ en: 'Level', zh: '层级' }),
        ({ row }) => (row ? String((row.depth ?? 0) + 1) : null),
        'decimal',
      ],
      ...text.columns.map(({ heading, unit }, index): Column => [
        unit === 'percent' ? `${heading} (%)` : heading,
        ({ cells }) => cells[index] ?? null,
        'decimal',
      ]),
    ]);
    return {
      ...tableOf(columns, rows),
      notes: compact([...notes, text.warningOf(report, caller.company.homeCurrency)]),
    };
  }

  /** The first lines are read at once, so that a refusal is still an answer. The others follow as the file is sent. */
  async lines(caller: Caller, { compareFrom, compareTo, ...query }: Query): Promise<Table> {
    const pageAt = (cursor?: string) => this.reports.list(caller, { ...query, limit: BATCH_LINES, cursor });
    const first = await pageAt();
    const vendor = query.by === 'vendor' ? first.items[0]?.title : undefined;
    const { text, notes, labelOf } = await this.describe(caller, { ...query, row: query.row && (vendor ?? query.row) });
    const areDeals = query.report === 'sales' && query.side !== 'spending';
    const columns = areDeals ? dealColumns(text, labelOf) : lineColumns(query, text, labelOf);
    async function* moreRows() {
      for (let page = first; page.nextCursor;) {
        page = await pageAt(page.nextCursor);
        yield tableOf(columns, page.items).rows;
      }
    }
    // The stream reads ahead, so the next page is queried while the current one is serialized.
    return { ...tableOf(columns, first.items), moreRows: Readable.from(moreRows()), notes };
  }

  private async describe(caller: Caller, query: Query) {
    const { by, row, stage, language } = query;
    const labelOf = await this.names.of(caller);
    const text = reportText(query, language);
    const { rows = [] } = row && by === 'customer' ? await this.reports.summarize(caller, omit(query, ['row'])) : {};
    const figure = [
      row && text.nameOf(rows.find(({ id }) => id === row) ?? labelOf(row === NO_ROW ? null : row, by)),
      stage && text.words(STAGE_WORDS[stage]),
    ];
    const notes = [
      compact([caller.company.name, text.title, ...figure]).join(' · '),
      text.notesOf(caller.company.homeCurrency, (_, id) => labelOf(id).name ?? '').join(' · '),
    ];
    return { text, notes, labelOf };
  }
}
