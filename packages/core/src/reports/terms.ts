import type { Wording } from '../language';

// A report is worded here, and not in the app, so that its screen and its files cannot come to differ.

export const GROUPING_WORDS = {
  type: { en: 'Type', zh: '类型' },
  department: { en: 'Department', zh: '部门' },
  project: { en: 'Project', zh: '项目' },
  person: { en: 'Person', zh: '人员' },
  subject: { en: 'Subject', zh: '科目' },
  month: { en: 'Month', zh: '月份' },
  vendor: { en: 'Vendor', zh: '供应商' },
  customer: { en: 'Customer', zh: '客户' },
} satisfies Record<string, Wording>;
export type Grouping = keyof typeof GROUPING_WORDS;
export const GROUPINGS = Object.keys(GROUPING_WORDS) as Grouping[];

export const REPORT_FILTERS = ['type', 'department', 'project', 'person'] as const;
export type ReportFilter = (typeof REPORT_FILTERS)[number];

export const PERSON_ROLES = ['chargeTo', 'applicant', 'payee'] as const;

export const PERSON_WORDS: Record<(typeof PERSON_ROLES)[number], Wording> = {
  chargeTo: { en: 'Charge-to person', zh: '费用承担人' },
  applicant: { en: 'Applicant', zh: '申请人' },
  payee: { en: 'Payee', zh: '收款人' },
};

/** What can be counted beside paid claims. */
export const EXTRAS = ['approved', 'pending', 'vendor'] as const;
export type Extra = (typeof EXTRAS)[number];

export const STAGE_WORDS = {
  paid: { en: 'Paid', zh: '已付款' },
  approved: { en: 'Approved', zh: '已批准' },
  pending: { en: 'Pending', zh: '审批中' },
} satisfies Record<string, Wording>;

export const SIDE_WORDS = {
  earning: { en: 'Earning', zh: '收入' },
  spending: { en: 'Spending', zh: '费用' },
} satisfies Record<string, Wording>;
export const SIDES = ['earning', 'spending'] as const;

/** Names the row without an id, in a request for its lines. */
export const NO_ROW = '-';
