import { omit } from 'es-toolkit';
import { say, type Language, type Wording } from '../language';
import { formatMoney } from '../money/format-money';
import type { AskedReport, Report, ReportQuery, ReportRow } from './contract';
import { percentOf, REPORTS, type Figure, type Figures } from './kinds';
import { GROUPING_WORDS, PERSON_WORDS, REPORT_FILTERS, type Extra, type Grouping, type ReportFilter } from './terms';

const COUNTED: Record<Extra | 'paid', Wording> = {
  paid: { en: 'Paid claims', zh: '已付款的报销单' },
  approved: { en: 'approved claims', zh: '已批准的报销单' },
  pending: { en: 'pending claims', zh: '审批中的报销单' },
  vendor: { en: 'vendor payments', zh: '对公付款' },
};

const DATED = {
  payment: { en: '{{counted}}, by payment date', zh: '{{counted}}，按付款日期' },
  expense: { en: '{{counted}}, by expense date', zh: '{{counted}}，按费用日期' },
  mixed: {
    en: '{{counted}}, by payment date (unpaid ones by expense date)',
    zh: '{{counted}}，按付款日期（未付款的按费用日期）',
  },
};

const EARNED = { en: 'Won deals; {{spent}}', zh: '已赢单的商机，对比{{spent}}' };

const UNCONVERTED = {
  en: 'Not counted, for lack of an exchange rate: deals worth {{amounts}}',
  zh: '因缺少汇率而未计入的商机：{{amounts}}',
};

const COMPARISON: Figure[] = [
  { heading: { en: 'Before', zh: '对比期' }, unit: 'money', of: ({ against }) => against, opens: 'earlier' },
  {
    heading: { en: 'Change', zh: '增减' },
    unit: 'percent',
    of: ({ amount, against }) => percentOf(Number(amount) - Number(against), against),
  },
];

export const extrasOf = ({ report, include }: AskedReport) =>
  REPORTS[report].extras?.filter((extra) => include.includes(extra)) ?? [];

/** A request with its grouping settled, and without what its report has no use for. */
export function settledQuery<Asked extends AskedReport>(asked: Asked): Asked & ReportQuery {
  const { groupings, filters, against, extras } = REPORTS[asked.report];
  const unused = [
    ...REPORT_FILTERS.filter((filter) => !filters.includes(filter)).map((filter) => `${filter}Id` as const),
    ...(asked.report === 'budgets' && asked.by === 'project' ? (['from', 'to'] as const) : []),
    ...(against ? (['compareFrom', 'compareTo'] as const) : []),
  ];
  return {
    ...(omit(asked, unused) as Asked),
    by: asked.by ?? groupings[0],
    ...(!extras && { basis: 'payment', personAs: 'chargeTo' }),
  };
}

/** How one report reads in one language. */
export function reportText(query: ReportQuery, language: Language) {
  const kind = REPORTS[query.report];
  const words = (wording: Wording, params?: Record<string, string>) => say(language, wording, params);
  const termFor = (by: Grouping) => words(by === 'person' ? PERSON_WORDS[query.personAs] : GROUPING_WORDS[by]);
  const span = (from = '…', to = '…') => `${from} – ${to}`;

  const extras = extrasOf(query);
  const isMixed = query.basis === 'payment' && extras.some((extra) => extra !== 'vendor');
  const counted = ['paid' as const, ...extras].map((part) => words(COUNTED[part])).join(' + ');
  const spent = words(kind.counts ?? DATED[isMixed ? 'mixed' : query.basis], { counted });
  const isSales = query.report === 'sales';
  const counts = isSales ? words(EARNED, { spent: spent.toLowerCase() }) : spent;
  const opens = isSales ? 'spending' : undefined;

  const figures: Figure[] = [
    { heading: kind.amount, unit: 'money', of: ({ amount }) => amount },
    ...(kind.against
      ? [{ heading: kind.against, unit: 'money', of: ({ against }: Figures) => against, opens } as const]
      : []),
    ...kind.figures,
    ...(query.compareFrom ? COMPARISON : []),
  ];

  const nameOf = ({ name }: Pick<ReportRow, 'name'>) =>
    name ?? words({ en: 'No {{by}}', zh: '无{{by}}' }, { by: words(GROUPING_WORDS[query.by]).toLowerCase() });

  return {
    words,
    counts,
    nameOf,
    termFor,
    title: words(
      { en: '{{title}} by {{by}}', zh: '{{title}}（按{{by}}）' },
      { title: words(kind.title), by: termFor(query.by).toLowerCase() },
    ),
    columns: figures.map(({ heading, unit, opens }) => ({ heading: words(heading), unit, opens })),

    /** The rows, and then the total, which has no `row`. */
    tableOf: (report: Report, currency: string) =>
      [...report.rows, undefined].map((row) => ({
        row,
        name: row ? nameOf(row) : words({ en: 'Total', zh: '合计' }),
        cells: figures.map(({ of }) => of(row ?? { ...report, amount: report.total }, { ...report, currency })),
      })),

    /** What the figures leave out. */
    warningOf({ unconverted = [] }: Report, home: string) {
      const amounts = unconverted.map(({ amount, currency }) => formatMoney(amount, currency, { home, trim: false }));
      return amounts.length > 0 ? words(UNCONVERTED, { amounts: amounts.join(' + ') }) : undefined;
    },

    /** All that a reader needs to get the same figures again. */
    notesOf: (currency: string, filterName: (filter: ReportFilter, id: string) => string) => [
      query.from || query.to ? span(query.from, query.to) : words({ en: 'All time', zh: '全部期间' }),
      ...(query.compareFrom
        ? [
            words(
              { en: 'Before: {{span}}', zh: '对比期：{{span}}' },
              { span: span(query.compareFrom, query.compareTo) },
            ),
          ]
        : []),
      counts,
      ...kind.filters.flatMap((filter) => {
        const id = query[`${filter}Id`];
        const named = id && { term: termFor(filter), name: filterName(filter, id) };
        return named ? [words({ en: '{{term}}: {{name}}', zh: '{{term}}：{{name}}' }, named)] : [];
      }),
      words({ en: 'Amounts in {{currency}}', zh: '币种：{{currency}}' }, { currency }),
    ],
  };
}

export type ReportText = ReturnType<typeof reportText>;
