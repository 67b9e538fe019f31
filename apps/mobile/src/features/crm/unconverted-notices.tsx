import type { UnconvertedDeals } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useMayEnterRates } from '@/features/rates/missing-rates';
import { RateSheet, type RateStart } from '@/features/rates/rate-sheet';
import { useFormat } from '@/lib/format';

export function UnconvertedNotices({ unconverted }: { unconverted: UnconvertedDeals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mayEnter = useMayEnterRates();
  const [open, setOpen] = useState<RateStart>();
  return (
    <>
      {unconverted.map(({ currency: from, amount, deals: count, since: date }) => (
        <Banner
          key={from}
          tone="warning"
          icon="arrow-left-right"
          action={mayEnter ? { label: t('rates.enterMissing'), onPress: () => setOpen({ from, date }) } : undefined}
        >
          {t('crm.unconverted', {
            count,
            currency: from,
            amount: format.money(amount, from),
            date: format.shortDate(date),
          })}
        </Banner>
      ))}
      {open && <RateSheet start={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
