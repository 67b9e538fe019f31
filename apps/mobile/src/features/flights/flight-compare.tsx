import {
  departsBeforeArrival,
  findFare,
  FLIGHT_ORDERS,
  judgeFare,
  lowestFare,
  rankFlights,
  TRIP_LIMITS,
} from '@defray/core';
import type { FareChoice, FlightOrder, Leg, Minor, Quote } from '@defray/core';
import { compact, pick } from 'es-toolkit';
import type { Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, EmptyState, IconButton, List, Screen, toast } from '@/components/ui';
import { useFareTerms } from '@/features/places/use-fare-terms';
import { useCompany } from '@/lib/session';
import { CompareFooter } from './compare-footer';
import { DayStrip } from './day-strip';
import { FilterSheet } from './filter-sheet';
import { FlightCard } from './flight-card';
import { filterFlights, NO_FILTER, type FlightFilter } from './flight-filter';
import { QuoteSheet } from './quote-sheet';
import { SettleSheet, type LegFare } from './settle-sheet';
import { LackBanner, LackState, SourcesNote } from './source-states';
import { useFareText } from './use-fare-text';
import { useFares } from './use-fares';

type FlightCompareProps = {
  /** With the day that is shown, which becomes the leg's own once it is settled. */
  leg: Leg & { date: string };
  about: string[];
  back: Href;
  /** Choose waits, so that a second tap that was meant for the leg before takes no fare. */
  held?: boolean;
  /** Arrival time of the previous leg. A flight that departs earlier cannot be chosen. */
  previousArrival?: string;
  totalWith: (choice: FareChoice | null) => Minor;
  onDate: (date: string) => void;
  onChange: (changes: Pick<Leg, 'quotes' | 'choice'>) => void;
  onSettle: (fare: LegFare) => void;
};

type OpenSheet = { name: 'filter' } | { name: 'quote'; quote?: Quote } | { name: 'settle'; choice: FareChoice | null };

export function FlightCompare(props: FlightCompareProps) {
  const { leg, about, back, held, previousArrival, totalWith, onDate, onChange, onSettle } = props;
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const { routeOf } = useFareText();
  const { cabinName } = useFareTerms();
  const query = pick(leg, ['from', 'to', 'date']);
  const { items, sources, policy, lack, isLoading, refetch, choose } = useFares(query, leg.quotes);
  const [order, setOrder] = useState<FlightOrder>('time');
  const [filter, setFilter] = useState<FlightFilter>({ ...NO_FILTER, cabin: leg.choice?.offer.cabin ?? 'economy' });
  const [pickedId, setPickedId] = useState(leg.choice?.offer.id);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = () => setSheet(undefined);

  const { cabin, mostStops, dayParts, carriers } = filter;
  const flights = rankFlights(filterFlights(items, filter), order);
  const lowestPrice = lowestFare(filterFlights(items, { ...NO_FILTER, cabin }))?.offer.homePrice;
  const reachableFlights = flights.filter((flight) => !departsBeforeArrival(flight, previousArrival));
  // Only a fare that is on the screen can be chosen, and the cheapest of them is the one to beat.
  const selectedId = (findFare(flights, pickedId ?? '') ?? lowestFare(reachableFlights))?.offer.id;
  const selected = selectedId === undefined ? undefined : choose(selectedId);

  /** Quotes are part of the comparison, so a choice that was made before is judged again. */
  function replaceQuote(id: string | undefined, quote?: Quote) {
    const quotes = compact([...leg.quotes.filter((other) => other.id !== id), quote]);
    const { choice } = leg;
    const isOfThisDay = choice?.flight.depart.startsWith(leg.date);
    const judged = choice && isOfThisDay ? choose(choice.offer.id, quotes) : undefined;
    onChange({ quotes, choice: judged ?? (choice?.offer.id === id ? null : choice) });
    if (!quote) return;
    setPickedId(quote.id);
    setFilter({ ...NO_FILTER, cabin: quote.cabin });
  }

  function addQuote() {
    if (leg.quotes.length < TRIP_LIMITS.quotes) setSheet({ name: 'quote' });
    else toast(t('compare.quote.tooMany', { limit: TRIP_LIMITS.quotes }), { tone: 'danger' });
  }

  return (
    <Screen
      title={routeOf(leg)}
      subtitle={compact([...about, cabin && cabinName(cabin)]).join(' · ')}
      back={back}
      scroll={false}
      actions={
        items.length > 0 && (
          <IconButton
            icon="sliders-horizontal"
            label={t('compare.filter.title')}
            count={compact([mostStops !== undefined, dayParts.length, carriers.length]).length}
            onPress={() => setSheet({ name: 'filter' })}
            className="-mr-2"
          />
        )
      }
      toolbar={
        <>
          <DayStrip query={query} cabin={cabin} lowest={lowestPrice} onDate={onDate} />
          {(items.length > 0 || isLoading) && (
            <ChipRow>
              {FLIGHT_ORDERS.map((value) => (
                <Chip
                  key={value}
                  label={t(`compare.orders.${value}`)}
                  selected={value === order}
                  onPress={() => setOrder(value)}
                />
              ))}
              <Chip
                label={t('compare.direct')}
                selected={mostStops === 0}
                onPress={() => setFilter({ ...filter, mostStops: mostStops === 0 ? undefined : 0 })}
              />
            </ChipRow>
          )}
        </>
      }
      footer={
        items.length > 0 && (
          <CompareFooter
            choice={selected}
            held={held}
            previousArrival={previousArrival}
            total={totalWith(selected ?? null)}
            onChoose={(choice) =>
              choice.breaches.length > 0
                ? setSheet({ name: 'settle', choice })
                : onSettle({ choice, reason: '', estimate: null })
            }
          />
        )
      }
    >
      <List
        key={`${leg.date} ${order}`}
        items={isLoading ? undefined : flights}
        keyOf={({ flightNo }) => flightNo}
        onRefresh={refetch}
        header={lack && items.length > 0 && <LackBanner lack={lack} onRetry={refetch} />}
        renderItem={(flight) => (
          <FlightCard
            {...{ flight, selectedId, lowestPrice }}
            breachesOf={(offer) => judgeFare({ flight, offer }, items, policy, homeCurrency).breaches}
            onSelect={setPickedId}
            onEditQuote={(quoteId) => setSheet({ name: 'quote', quote: leg.quotes.find(({ id }) => id === quoteId) })}
          />
        )}
        empty={
          lack && items.length === 0 ? (
            <LackState lack={lack} onRetry={refetch} />
          ) : (
            <EmptyState
              icon="search"
              tone="muted"
              title={t('compare.filter.nothing')}
              action={{ label: t('documents.filter.clear'), onPress: () => setFilter(NO_FILTER) }}
            />
          )
        }
        footer={
          <View className={flights.length > 0 && !isLoading ? '-mt-3 gap-3' : 'gap-3'}>
            <SourcesNote sources={sources} />
            <View className="flex-row flex-wrap gap-2.5">
              <Button compact variant="secondary" label={t('compare.quote.add')} onPress={addQuote} className="grow" />
              <Button
                compact
                variant="secondary"
                label={t('compare.estimate.enter')}
                onPress={() => setSheet({ name: 'settle', choice: null })}
                className="grow"
              />
            </View>
          </View>
        }
      />
      {sheet?.name === 'filter' && <FilterSheet flights={items} filter={filter} onChange={setFilter} onClose={close} />}
      {sheet?.name === 'settle' && <SettleSheet leg={leg} choice={sheet.choice} onSettle={onSettle} onClose={close} />}
      {sheet?.name === 'quote' && (
        <QuoteSheet
          date={leg.date}
          quote={sheet.quote}
          flight={selectedId === pickedId ? selected?.flight : undefined}
          onSave={(quote) => replaceQuote(quote.id, quote)}
          onRemove={() => replaceQuote(sheet.quote?.id)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
