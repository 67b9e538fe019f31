import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Chip, PickerSheet } from '@/components/ui';
import { useCurrencyOptions } from '@/lib/use-currency-options';
import { useLastChoices } from './use-last-choices';

export function CurrencyChip() {
  const { t } = useTranslation();
  const { value, onChange } = useBoundField<string, View>();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip dropdown label={value} onPress={() => setOpen(true)} />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('lines.currency')}
        options={useCurrencyOptions()}
        recentKey={useLastChoices().lists.currencies}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
