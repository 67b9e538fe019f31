import { checkAgainstQuotes, isOutsideTrip, toDecimal, type ExpenseLine, type TripSummary } from '@defray/core';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import type { LineRemark } from '@/features/lines/line-row';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';

/** By expense id: quoted against claimed for a flight, and a date that is outside the trip. */
export function useTripRemarks(lines: readonly ExpenseLine[], trip: TripSummary | null | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const { typesById } = useExpenseTypes();

  return useMemo(() => {
    const money = (minor: number) => format.shortMoney(toDecimal(Math.abs(minor), homeCurrency));
    const remarks = new Map<string, LineRemark>();
    for (const [id, { quoted, above }] of trip ? checkAgainstQuotes(lines, trip, typesById, homeCurrency) : []) {
      const outcome = above > 0 ? 'above' : above < 0 ? 'below' : 'same';
      const text = t(`trips.quoted.${quoted === 0 ? 'none' : outcome}`, {
        amount: money(above),
        quoted: money(quoted),
      });
      remarks.set(id, { text, tone: above > 0 ? 'warning' : 'accent' });
    }
    for (const line of lines) {
      if (!isOutsideTrip(line, typesById.get(line.typeId ?? ''), trip)) continue;
      const text = compact([t('documents.flags.outside_trip_dates'), remarks.get(line.id)?.text]).join(' · ');
      remarks.set(line.id, { text, tone: 'warning' });
    }
    return remarks;
  }, [lines, trip, typesById, homeCurrency, format, t]);
}
