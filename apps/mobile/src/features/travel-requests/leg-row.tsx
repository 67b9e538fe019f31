import { aboveDaysLowest, type Leg } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { IconTile, Row, type RowProps } from '@/components/ui';
import { FareBadge, OfferText } from '@/features/flights/fare-parts';
import { useFareText } from '@/features/flights/use-fare-text';
import { useCompany } from '@/lib/session';

type LegRowProps = Partial<RowProps> & { leg: Leg; unchosen: Pick<RowProps, 'title' | 'subtitle'> };

/** A leg with its fare for one traveller: the chosen flight, or else the estimate. */
export function LegRow({ leg, unchosen, ...row }: LegRowProps) {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const { timesOf, priceOf, money } = useFareText();
  const { choice, estimate } = leg;

  const fare: RowProps = choice
    ? {
        title: `${choice.flight.flightNo} · ${timesOf(choice.flight)}`,
        subtitle: <OfferText offer={choice.offer} withPlatform />,
        value: priceOf(choice.offer),
        badge: <FareBadge breaches={choice.breaches} isLowest={aboveDaysLowest(choice, homeCurrency) === 0} isChosen />,
      }
    : { ...unchosen, ...(estimate !== null && { value: money(estimate), badge: t('trips.estimated') }) };

  return <Row leading={<IconTile name="plane" tone={choice ? 'info' : 'muted'} />} {...fare} {...row} />;
}
