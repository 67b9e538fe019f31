import { aboveEstimate, toDecimal, type TripSummary } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';

/** What a trip has to say against a claim, where it has anything. */
export function useTripNotices() {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  return {
    estimate(trip: TripSummary | null | undefined, drafted?: string) {
      const above = trip && aboveEstimate(trip, homeCurrency, drafted);
      if (!above) return undefined;
      const amount = format.money(toDecimal(above, homeCurrency));
      return t('documents.notices.aboveEstimate', { amount, estimate: format.money(trip.estCost) });
    },
    dates(trip: TripSummary | null) {
      if (!trip?.start || !trip.end) return undefined;
      return t('documents.notices.outsideTrip', { dates: format.dateRange(trip.start, trip.end) });
    },
  };
}
