import { rateFlagOf, type ExpenseLine } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, Text, TextLink } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useMayEnterRates } from './missing-rates';
import { RateSheet } from './rate-sheet';
import { rateText } from './rate-text';
import type { Conversion } from './use-conversion';

export function ConversionNote({ conversion, line }: { conversion: Conversion; line: ExpenseLine }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mayEnter = useMayEnterRates();
  const [entering, setEntering] = useState(false);
  if (conversion.state === 'home') return null;

  const { currency, date, rate, rateDate, homeAmount } = line;
  const state = rateFlagOf(line) ?? conversion.state;
  const isMine = state === 'pending' && mayEnter;
  const tone = state === 'pending' || state === 'stale_rate' ? 'warning' : 'muted';
  return (
    <>
      <Text role="status" variant="secondary" tone={tone} className="text-center">
        {homeAmount !== null && <Money amount={homeAmount} variant="secondary" weight="bold" tone="ink" />}{' '}
        {t(`rates.${isMine ? 'pendingMine' : state}`, {
          currency,
          rate: rate && rateText(rate),
          date: rateDate && format.shortDate(rateDate),
        })}
      </Text>
      {isMine && (
        <TextLink label={t('rates.enterMissing')} onPress={() => setEntering(true)} className="-my-2 self-center" />
      )}
      {entering && <RateSheet start={{ from: currency, date }} onClose={() => setEntering(false)} />}
    </>
  );
}
