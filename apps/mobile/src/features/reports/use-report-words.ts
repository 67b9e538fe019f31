import { costShareOf, STAGE_WORDS, toDecimal, toMinor, type Figure, type Report, type ReportRow } from '@defray/core';
import { compact, upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format';
import { hasAgainst, STAGE_OPACITY, yearGone, type Shape } from './chart-shapes';
import { changeOf } from './periods';
import type { ReportView } from './use-report-view';

type LegendKey = { label: string; shape: Shape };

const THICK: Shape = { ink: 'accent', y: 1, width: 100, height: 10 };
const THIN: Shape = { ink: 'edge', y: 3.5, width: 100, height: 5 };

/** What the screen and the printed page both say of a report. */
export function useReportWords(view: ReportView) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, query, text, periodName, earlierName, currency } = view;

  function changeText({ total, against }: Report) {
    const change = changeOf(total, against);
    if (change === undefined || !earlierName) return '';
    const words = { percent: Math.abs(change).toLocaleString('en'), period: earlierName };
    return change === 0 ? t('reports.same', words) : t(change > 0 ? 'reports.more' : 'reports.less', words);
  }

  function costOf(figures: Pick<ReportRow, 'amount' | 'against'>) {
    const percent = costShareOf(figures);
    const spent = kind.against && { label: text.words(kind.against), amount: format.money(figures.against ?? 0) };
    return compact([spent && t('reports.against', spent), percent && t('crm.costShare', { percent })]).join(' · ');
  }

  function comparisonOf(report: Report) {
    if (!kind.against) return changeText(report);
    if (query.report === 'sales') return costOf({ ...report, amount: report.total });
    if (!report.against) return '';
    const excess = toMinor(report.total, currency) - toMinor(report.against, currency);
    const amount = format.money(toDecimal(Math.abs(excess), currency));
    const gone = yearGone(view);
    return compact([
      t('reports.against', { label: text.words(kind.against), amount: format.money(report.against) }),
      view.isBudgets
        ? t(excess > 0 ? 'reports.budgets.over' : 'reports.budgets.left', { amount })
        : excess !== 0 && t(excess > 0 ? 'reports.above' : 'reports.below', { amount }),
      gone !== undefined && t('reports.budgets.yearGone', { percent: Math.round(gone * 100) }),
    ]).join(' · ');
  }

  function legendOf({ rows }: Report): LegendKey[] {
    if (view.isBudgets) {
      return compact<LegendKey | false>([
        ...(['paid', 'approved', 'pending'] as const).map((stage) => ({
          label: text.words(STAGE_WORDS[stage]),
          shape: { ...THICK, opacity: STAGE_OPACITY[stage] },
        })),
        { label: t('reports.budgets.marks'), shape: { ink: 'ink', x: 43, y: 0, width: 14, height: 12 } },
        yearGone(view) !== undefined && { label: t('reports.budgets.today'), shape: THIN },
      ]);
    }
    if (!hasAgainst(rows)) return [];
    return [
      { label: kind.against ? text.words(kind.amount) : periodName, shape: THICK },
      { label: kind.against ? text.words(kind.against) : upperFirst(earlierName ?? ''), shape: THIN },
    ];
  }

  return {
    comparisonOf,
    costOf,
    legendOf,
    nameOf: (row: ReportRow) =>
      query.by === 'month' && row.id ? format.month(row.id) : compact([row.code, text.nameOf(row)]).join(' '),
    figureText(cell: string | undefined, unit: Figure['unit']) {
      if (cell === undefined) return '–';
      return unit === 'money' ? format.money(cell) : `${cell.replace('-', '−')}%`;
    },
  };
}
