import type { Report } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format';
import { markup, printedTable, type Printout } from '@/lib/print';
import { shapesFor, type Shape } from './chart-shapes';
import { useFilterOptions } from './use-filter-options';
import type { ReportView } from './use-report-view';
import { useReportWords } from './use-report-words';

const CHART_ROWS = 15;

const INKS: Record<Shape['ink'], string> = {
  accent: '#0b6b57',
  warning: '#854a00',
  danger: '#b3261e',
  ink: '#111312',
  edge: '#8b918f',
  rule: '#dfe0dd',
};

const rectOf = ({ ink, x = 0, y, width, height, opacity = 1 }: Shape) =>
  markup`<rect x="${x}%" y="${y}" width="${width}%" height="${height}" rx="2" fill="${INKS[ink]}" opacity="${opacity}"/>`;

const svgOf = ({ shapes, height }: { shapes: Shape[]; height: number }, width = '100%') =>
  markup`<svg width="${width}" height="${height}">${shapes.map(rectOf)}</svg>`;

export const fileNameOf = ({ text, periodName }: ReportView) => `${text.title} ${periodName}`;

export function useReportPrintout(view: ReportView) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { filterName } = useFilterOptions();
  const { nameOf, legendOf, comparisonOf, figureText } = useReportWords(view);
  const { text, currency } = view;

  function chartOf(report: Report) {
    const shapesOf = shapesFor(view, report.rows);
    const bars = report.rows.slice(0, CHART_ROWS).map(
      (row) => markup`<div class="bar">
        <span style="padding-left: ${row.depth ?? 0}em">${nameOf(row)}</span>
        ${svgOf(shapesOf(row))}<span class="number">${money(row.amount)}</span></div>`,
    );
    const legend = legendOf(report).map(
      ({ label, shape }) => markup`${svgOf({ shapes: [shape], height: 10 }, '14')} ${label}&emsp;`,
    );
    const more = report.rows.length > CHART_ROWS && t('reports.export.first', { count: CHART_ROWS });
    return markup`<div class="chart">${bars}<p class="muted">${legend}${more}</p></div>`;
  }

  function tableOf(report: Report) {
    const rows = text
      .tableOf(report, currency)
      .map(({ row, name, cells }) => [
        markup`<p style="padding-left: ${row?.depth ?? 0}em">${row ? nameOf(row) : name}</p>`,
        ...text.columns.map(({ unit }, index) => figureText(cells[index], unit)),
      ]);
    const figures = text.columns.map(({ heading }) => ({ heading, look: 'number' as const }));
    return printedTable([{ heading: text.termFor(view.query.by) }, ...figures], rows.slice(0, -1), rows.at(-1));
  }

  return (report: Report): Printout => ({
    name: fileNameOf(view),
    title: text.title,
    figure: { label: view.periodName, amount: money(report.total) },
    body: markup`
      <p class="muted">${[...text.notesOf(currency, filterName), t('reports.export.made', { date: view.today })].join(' · ')}</p>
      <p>${comparisonOf(report)}</p><p>${text.warningOf(report, currency)}</p>${chartOf(report)}${tableOf(report)}`,
  });
}
