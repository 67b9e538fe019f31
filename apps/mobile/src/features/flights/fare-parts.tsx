import type { FareBreach, Offer } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Badge, Text } from '@/components/ui';
import { useFareTerms } from '@/features/places/use-fare-terms';
import { useCompany } from '@/lib/session';
import { useFareText } from './use-fare-text';

type FareBadgeProps = { breaches: readonly FareBreach[]; isLowest: boolean; isChosen?: boolean };

export function FareBadge({ breaches, isLowest, isChosen }: FareBadgeProps) {
  const { t } = useTranslation();
  if (breaches.length === 0) return <Badge tone="accent" label={t(isLowest ? 'compare.lowest' : 'compare.inPolicy')} />;
  const outside = isChosen ? 'compare.outsidePolicy' : 'compare.needsReason';
  return <Badge tone="warning" label={t(breaches.includes('no_rate') ? 'compare.noRate' : outside)} />;
}

/** An offer's small print: its cabin and terms, its price where that is foreign, and on whose word it stands. */
export function OfferText({ offer, withPlatform }: { offer: Offer; withPlatform?: boolean }) {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const { money } = useFareText();
  const { cabinName, termsOf } = useFareTerms();
  const parts = compact([
    withPlatform && offer.platform,
    offer.cabin !== 'economy' && cabinName(offer.cabin),
    termsOf(offer),
    offer.currency !== homeCurrency && (offer.homePrice ? money(offer.price, offer.currency) : t('compare.noRate')),
    offer.selfReported && t('compare.selfReported'),
  ]);
  return parts.length > 0 ? <Text variant="secondary">{parts.join(' · ')}</Text> : null;
}
