import { useTranslation } from 'react-i18next';
import { Money, Text } from '@/components/ui';
import { useFormat } from '@/lib/format';
import type { Conversion } from './use-conversion';

/** "7.2" reads as "7.20". */
const padded = (rate: string) => (/\.\d\d/.test(rate) ? rate : Number(rate).toFixed(2));

type ConversionNoteProps = { conversion: Conversion; currency: string; homeAmount: string | null };

export function ConversionNote({ conversion: { state, rate, rateDate }, currency, homeAmount }: ConversionNoteProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (state === 'home') return null;
  return (
    <Text role="status" variant="secondary" tone={state === 'pending' ? 'warning' : 'muted'} className="text-center">
      {homeAmount !== null && <Money amount={homeAmount} variant="secondary" weight="bold" tone="ink" />}{' '}
      {t(`rates.${state}`, { currency, rate: rate && padded(rate), date: rateDate && format.shortDate(rateDate) })}
    </Text>
  );
}
