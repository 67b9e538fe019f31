import type { FareBreach, Flight, Offer } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { IconButton, Panel, RadioRow, Row, Text } from '@/components/ui';
import { FareBadge, OfferText } from './fare-parts';
import { useFareText } from './use-fare-text';

type FlightCardProps = {
  flight: Flight;
  selectedId: string | undefined;
  /** The day's lowest home price. */
  lowestPrice: string | null | undefined;
  breachesOf: (offer: Offer) => FareBreach[];
  onSelect: (offerId: string) => void;
  onEditQuote: (quoteId: string) => void;
};

/** A flight at its best price. Once selected it opens, with each platform's. */
export function FlightCard({ flight, selectedId, lowestPrice, breachesOf, onSelect, onEditQuote }: FlightCardProps) {
  const { t } = useTranslation();
  const { timesOf, nameOf, scheduleOf, priceOf } = useFareText();
  const { offers } = flight;
  const selected = offers.find(({ id }) => id === selectedId);
  const shown = selected ?? offers[0];
  if (!shown) return null;

  const prices = offers.length > 1 ? t('compare.prices', { count: offers.length }) : shown.platform;
  const details = compact([
    scheduleOf(flight),
    !selected && prices,
    !selected && shown.selfReported && t('compare.selfReported'),
  ]);
  return (
    <Panel className="mb-3">
      <Row
        title={
          <Text variant="large" tabular>
            {timesOf(flight)}
          </Text>
        }
        subtitle={compact([nameOf(flight), details.join(' · ')]).join('\n')}
        value={!selected && priceOf(shown)}
        badge={<FareBadge breaches={breachesOf(shown)} isLowest={shown.homePrice === lowestPrice} />}
        onPress={() => onSelect(shown.id)}
      />
      {selected &&
        offers.map((offer) => (
          <RadioRow
            key={offer.id}
            title={offer.platform}
            subtitle={<OfferText offer={offer} />}
            value={priceOf(offer)}
            checked={offer === selected}
            onChange={() => onSelect(offer.id)}
            trailing={
              offer.selfReported && (
                <IconButton
                  icon="pencil-line"
                  tone="muted"
                  label={t('compare.quote.edit')}
                  onPress={() => onEditQuote(offer.id)}
                  className="-ml-3"
                />
              )
            }
          />
        ))}
    </Panel>
  );
}
