import { dateIn, EXTRAS, fields, PERSON_ROLES, REPORT_NAMES, REPORTS, reportText, settledQuery } from '@defray/core';
import { SIDES, type Language } from '@defray/core';
import { pick } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { COMPARISONS, PERIOD_NAMES, periodOf, type Span } from './periods';

export const BUDGET_PERIODS = ['year', 'lastYear'] as const;

const optional = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

/** All that is chosen lives in the address. Whatever in it makes no sense takes its default. */
const address = z.object({
  report: z.enum(REPORT_NAMES).catch('spending'),
  by: optional(z.string()),
  view: z.enum(['bars', 'table']).catch('bars'),
  period: z.enum(PERIOD_NAMES).catch('quarter'),
  from: optional(fields.calendarDate),
  to: optional(fields.calendarDate),
  compare: z.enum(COMPARISONS).catch('previous'),
  rollUp: z.enum(['true', 'false']).catch('true'),
  personAs: z.enum(PERSON_ROLES).catch('chargeTo'),
  basis: z.enum(['payment', 'expense']).catch('payment'),
  include: z.string().catch(''),
  typeId: optional(fields.id),
  departmentId: optional(fields.id),
  projectId: optional(fields.id),
  personId: optional(fields.id),
  row: optional(z.string()),
  side: optional(z.enum(SIDES)),
  stage: optional(z.enum(['paid', 'approved', 'pending'])),
});
export type Choices = z.output<typeof address>;

/** The report that the address asks for, with its request and its words. */
export function useReportView() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { timeZone, homeCurrency } = useCompany();
  const today = dateIn(timeZone, new Date());
  const asked = address.parse(useLocalSearchParams());
  const kind = REPORTS[asked.report];
  const isBudgets = asked.report === 'budgets';

  const [from = today, to = today] = [asked.from ?? today, asked.to ?? today].sort();
  const chosen = {
    ...asked,
    period: isBudgets ? (BUDGET_PERIODS.find((name) => name === asked.period) ?? 'year') : asked.period,
  };
  const period = periodOf({ ...chosen, from, to, compare: kind.against ? 'none' : asked.compare }, today);
  const query = settledQuery({
    ...pick(asked, ['report', 'rollUp', 'personAs', 'basis', 'typeId', 'departmentId', 'projectId', 'personId']),
    ...period.current,
    ...(period.previous && { compareFrom: period.previous.from, compareTo: period.previous.to }),
    by: kind.groupings.find((grouping) => grouping === asked.by),
    include: EXTRAS.filter((extra) => asked.include.includes(extra)).join(),
  });

  function nameOf(span: Span) {
    const year = span.from.slice(0, 4);
    const quarter = Math.ceil(Number(span.from.slice(5, 7)) / 3);
    if (!period.unit) return format.dateRange(span.from, span.to);
    return period.unit === 'month' ? format.month(span.from) : t(`reports.${period.unit}`, { year, quarter });
  }
  const earlier = period.previous && nameOf(period.previous);
  const periodName = period.current ? nameOf(period.current) : t('reports.periods.all');

  return {
    chosen,
    kind,
    isBudgets,
    period,
    query,
    today,
    currency: homeCurrency,
    text: reportText(query, i18n.language as Language),
    periodName: isBudgets && query.by === 'project' ? t('reports.budgets.life') : periodName,
    earlierName: earlier && period.running ? t('reports.samePart', { period: earlier }) : earlier,
    choose: (changes: Partial<Choices>) => router.setParams(changes),
  };
}

export type ReportView = ReturnType<typeof useReportView>;
