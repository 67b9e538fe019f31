import { type Cabin, FARE_TERMS, type Offer } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

export function useFareTerms() {
  const { t } = useTranslation();
  const worded = (text: string) => {
    const term = FARE_TERMS.find((known) => known === text);
    return term ? t(`places.terms.${term}`) : text;
  };
  return {
    cabinName: (cabin: Cabin) => t(`places.cabins.${cabin}`),
    /** "20 kg, refundable" */
    termsOf: ({ baggage, refund }: Pick<Offer, 'baggage' | 'refund'>) =>
      compact([baggage, refund]).map(worded).join(t('common.listSeparator')),
  };
}
