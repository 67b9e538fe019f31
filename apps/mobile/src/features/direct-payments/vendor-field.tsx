import type { Vendor } from '@defray/core';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useBoundField } from '@/components/form';
import { Chip, ChipRow, TextField } from '@/components/ui';
import { useAll } from '@/lib/query';
import { search } from '@/lib/search';

const SUGGESTED = 4;

/** Suggests the vendors that were paid before, so that one vendor stays one. */
export function VendorField({ onKnown }: { onKnown?: (vendor: Vendor) => void }) {
  const { t } = useTranslation();
  const { onChange, ...field } = useBoundField<string, TextInput>();
  const vendors = useAll('listVendors').data ?? [];
  const isKnown = vendors.some(({ vendor }) => vendor === field.value);
  const suggested = isKnown ? [] : search(vendors, field.value, ({ vendor }) => vendor).slice(0, SUGGESTED);

  function choose(known: Vendor) {
    onChange(known.vendor);
    onKnown?.(known);
  }

  return (
    <>
      <TextField {...field} label={t('vendors.vendor')} autoCorrect={false} onChangeText={onChange} />
      {suggested.length > 0 && (
        <ChipRow>
          {suggested.map((known) => (
            <Chip key={known.vendor} label={known.vendor} onPress={() => choose(known)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
