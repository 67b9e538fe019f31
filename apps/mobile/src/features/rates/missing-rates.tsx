import { BOOKKEEPERS, hasAnyRole } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { RateSheet, type RateStart } from './rate-sheet';

export const useMayEnterRates = () => hasAnyRole(useCompany().roles, BOOKKEEPERS);

/** Shows those who may enter rates which ones are holding expenses up. */
export function MissingRates() {
  const { t } = useTranslation();
  const format = useFormat();
  const enabled = useMayEnterRates();
  const { data } = useRoute('getMissingRates', {}, { enabled });
  const [open, setOpen] = useState<RateStart>();
  if (!enabled) return null;
  return (
    <>
      {data?.items.map(({ currency, date, expenses }) => (
        <Banner
          key={currency}
          tone="warning"
          icon="arrow-left-right"
          action={{ label: t('rates.enterMissing'), onPress: () => setOpen({ from: currency, date }) }}
        >
          {t('rates.missing', { count: expenses, currency, date: format.shortDate(date) })}
        </Banner>
      ))}
      {open && <RateSheet start={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
