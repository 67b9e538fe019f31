import { dateIn } from '@defray/core';
import { range } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, PickerSheet } from '@/components/ui';
import { spanOf, type Span } from '@/features/reports/periods';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';

const MONTHS_OFFERED = 120;

const keyOf = ({ from }: Span) => from.slice(0, 7);

/** This month and those before it, newest first, and the one that the address names. */
export function useMonths() {
  const { month } = useLocalSearchParams();
  const today = dateIn(useCompany().timeZone, new Date());
  const months = range(MONTHS_OFFERED).map((ago) => spanOf('month', today, ago));
  return { months, lastMonth: spanOf('month', today, 1), chosen: months.find((span) => keyOf(span) === month) };
}

export function MonthChip({ months, chosen }: { months: Span[]; chosen?: Span }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        dropdown
        selected={Boolean(chosen)}
        label={chosen ? format.month(chosen.from) : t('journal.byMonth')}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('journal.month')}
        options={months.map((span) => ({ value: keyOf(span), label: format.month(span.from) }))}
        value={chosen && keyOf(chosen)}
        onChange={(month) => router.setParams({ month })}
      />
    </>
  );
}
