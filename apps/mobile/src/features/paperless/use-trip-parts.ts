import type { TravelRequest } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useTargets } from '@/features/allocation/use-targets';
import { useFareText } from '@/features/flights/use-fare-text';
import { useDirectory } from '@/features/members/use-directory';
import { usePlaceNames } from '@/features/places/use-places';
import { useFormat } from '@/lib/format';
import { printedTable, type PrintedColumn } from '@/lib/print';
import { section, withNotes, type Fact } from './parts';

/** What a travel request adds to a voucher: its itinerary and who bears it. */
export function useTripParts() {
  const { t } = useTranslation();
  const { money, list } = useFormat();
  const { nameOf, departmentsById } = useDirectory();
  const { projects } = useTargets();
  const { timesOf, priceOf } = useFareText();
  const { cityName } = usePlaceNames();

  return (trip: TravelRequest) => {
    const bearers = [departmentsById.get(trip.deptId ?? ''), projects.find(({ id }) => id === trip.projectId)];
    const columns: PrintedColumn[] = [
      { heading: t('documents.line.date'), look: 'short' },
      { heading: t('voucher.route'), look: 'narrow' },
      { heading: t('voucher.flight') },
      { heading: t('voucher.lowest'), look: 'number' },
      { heading: t('voucher.fare'), look: 'number' },
    ];
    const rows = trip.legs.map(({ date, from, to, choice, estimate, reason }) => [
      date,
      compact([from, to]).map(cityName).join(' → '),
      choice && withNotes(`${choice.flight.flightNo} · ${timesOf(choice.flight)}`, [choice.offer.platform, reason]),
      choice?.lowest && priceOf(choice.lowest.offer),
      choice ? priceOf(choice.offer) : estimate && money(estimate),
    ]);
    return {
      facts: [
        [t('documents.line.start'), trip.start],
        [t('documents.line.end'), trip.end],
        [t('documents.line.travellers'), list(trip.travellerIds.map(nameOf)), 'wide'],
        [t('voucher.borneBy'), list(compact(bearers).map(({ name }) => name))],
        [t('voucher.otherCosts'), money(trip.otherCosts)],
      ] satisfies Fact[],
      details: section(t('documents.line.flights'), printedTable(columns, rows)),
    };
  };
}
