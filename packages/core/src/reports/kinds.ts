import type { Wording } from '../language';
import { toDecimal, toMinor } from '../money/money';
import type { ReportLine, ReportRow } from './contract';
import { EXTRAS, REPORT_FILTERS, SIDE_WORDS, STAGE_WORDS, type Extra, type Grouping, type ReportFilter } from './terms';

export type Figures = Pick<ReportRow, 'amount' | 'against' | 'budget'>;

/** One column of numbers, on the screen and in every export. */
export interface Figure {
  heading: Wording;
  unit: 'money' | 'percent';
  /** A decimal, or undefined where there is none to give. */
  of: (row: Figures, whole: { total: string; currency: string }) => string | undefined;
  /** The lines that it opens, where they are not simply those of its row. */
  opens?: 'earlier' | 'spending' | ReportLine['stage'];
}

export interface ReportKind {
  title: Wording;
  /** What it counts, unless it has `extras`: then that is the user's choice. */
  counts?: Wording;
  extras?: readonly Extra[];
  groupings: readonly [Grouping, ...Grouping[]];
  filters: readonly ReportFilter[];
  amount: Wording;
  /** What `amount` is always held against. A report without it can be compared with an earlier period. */
  against?: Wording;
  /** The columns beside those two. */
  figures: readonly Figure[];
}

export const percentOf = (part: number, whole: string | undefined) =>
  Number(whole) > 0 ? (Math.round((part / Number(whole)) * 1000) / 10).toFixed(1) : undefined;

/** Spending as a percentage of earning. */
export const costShareOf = ({ amount, against }: Figures) => percentOf(Number(against), amount);

const SHARE: Figure = {
  heading: { en: 'Share', zh: '占比' },
  unit: 'percent',
  of: ({ amount }, { total }) => percentOf(Number(amount), total),
};

const DIFFERENCE: Figure = {
  heading: { en: 'Difference', zh: '差额' },
  unit: 'money',
  of: ({ amount, against = '0' }, { currency }) =>
    toDecimal(toMinor(amount, currency) - toMinor(against, currency), currency),
};

const ofBudget = (part: ReportLine['stage'] | 'opening' | 'left', heading: Wording): Figure => ({
  heading,
  unit: 'money',
  of: ({ budget }) => budget?.[part],
});

const AMOUNT = { en: 'Amount', zh: '金额' };

const TRAVEL = {
  groupings: ['person', 'department', 'project', 'month'],
  filters: ['department', 'project', 'person'],
  figures: [DIFFERENCE],
} as const;

const KINDS = {
  spending: {
    title: { en: 'Spending', zh: '费用支出' },
    extras: EXTRAS,
    groupings: ['type', 'department', 'project', 'person', 'subject', 'month'],
    filters: REPORT_FILTERS,
    amount: AMOUNT,
    figures: [SHARE],
  },
  budgets: {
    title: { en: 'Budgets', zh: '预算执行' },
    counts: {
      en: 'Claims, vendor payments and open trips, by expense date',
      zh: '已提交的报销单、对公付款和未结束的出差，按费用日期',
    },
    groupings: ['department', 'project'],
    filters: [],
    amount: { en: 'Used', zh: '已使用' },
    against: { en: 'Budget', zh: '预算' },
    figures: [
      ...(['paid', 'approved', 'pending'] as const).map((opens) => ({ ...ofBudget(opens, STAGE_WORDS[opens]), opens })),
      ofBudget('opening', { en: 'Opening', zh: '期初已用' }),
      ofBudget('left', { en: 'Left', zh: '剩余' }),
      { heading: { en: 'Use', zh: '执行率' }, unit: 'percent', of: ({ budget }) => budget?.percent?.toString() },
    ],
  },
  vendors: {
    title: { en: 'Vendor payments', zh: '对公付款' },
    counts: { en: 'Paid straight to vendors, by payment date', zh: '公司直接付给供应商的款项，按付款日期' },
    groupings: ['vendor', 'type', 'department', 'project', 'month'],
    filters: ['type', 'department', 'project'],
    amount: AMOUNT,
    figures: [SHARE],
  },
  sales: {
    title: { en: 'Sales', zh: '销售收支' },
    extras: EXTRAS,
    groupings: ['person', 'project', 'customer', 'month'],
    filters: ['department', 'project', 'person'],
    amount: SIDE_WORDS.earning,
    against: SIDE_WORDS.spending,
    figures: [{ heading: { en: 'Cost share', zh: '费用率' }, unit: 'percent', of: costShareOf, opens: 'spending' }],
  },
  trips: {
    ...TRAVEL,
    title: { en: 'Trips', zh: '出差费用' },
    counts: {
      en: 'Approved trips by first day, with their submitted claims and vendor payments',
      zh: '已批准的出差及其已提交的报销单和对公付款，按出发日期',
    },
    amount: { en: 'Actual', zh: '实际费用' },
    against: { en: 'Estimate', zh: '预估费用' },
  },
  fares: {
    ...TRAVEL,
    title: { en: 'Fares', zh: '机票比价' },
    counts: {
      en: 'Flights chosen on approved trips, for all travellers, by first day',
      zh: '已批准的出差所选航班，含全部出差人，按出发日期',
    },
    amount: { en: 'Chosen', zh: '所选票价' },
    against: { en: 'Lowest', zh: '最低票价' },
  },
  over_standard: {
    title: { en: 'Over standard', zh: '超标费用' },
    extras: ['approved', 'pending'],
    groupings: ['person', 'type', 'department', 'month'],
    filters: REPORT_FILTERS,
    amount: { en: 'Over by', zh: '超标金额' },
    figures: [SHARE],
  },
} satisfies Record<string, ReportKind>;

export type ReportName = keyof typeof KINDS;
export const REPORTS: Record<ReportName, ReportKind> = KINDS;
export const REPORT_NAMES = Object.keys(KINDS) as ReportName[];
