import { NO_ROW, type Figure, type ReportRow } from '@defray/core';
import { pickBy } from 'es-toolkit';
import { router } from 'expo-router';
import { getComparedPart } from './periods';
import type { Choices, ReportView } from './use-report-view';

function earlierFigure({ period: { current, previous }, query }: ReportView, row?: ReportRow): Partial<Choices> {
  if (!current || !previous) return {};
  const month = query.by === 'month' && row?.id;
  return { ...(month ? getComparedPart(month, current, previous) : previous), period: 'custom', compare: 'none' };
}

/** Opens the lines behind a row's figure, or behind the total. */
export function openLines(view: ReportView, row?: ReportRow, opens?: Figure['opens']) {
  const params: Partial<Choices> = {
    ...view.chosen,
    row: row && (row.id ?? NO_ROW),
    ...(opens === 'earlier' ? earlierFigure(view, row) : opens === 'spending' ? { side: opens } : { stage: opens }),
  };
  router.push({ pathname: '/reports/lines', params: pickBy(params, (value) => value !== undefined) });
}
