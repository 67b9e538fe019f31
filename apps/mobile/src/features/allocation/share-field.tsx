import { readTypedAmount, type Allocation } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Swatch, Text, TextField, type Tone } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import { useTargets } from './use-targets';

const RATIO = /^\d{1,4}(\.\d{1,16})?$/;

type ShareFieldProps = { entry: Allocation; tone: Tone; onChange: (value: string) => void; onRemove: () => void };

/** One target's ratio or amount. What cannot be read counts as nothing, and says so. */
export function ShareField({ entry, tone, onChange, onRemove }: ShareFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { homeCurrency } = useCompany();
  const { nameOf, isUsable } = useTargets();
  const start = entry.ratio ?? entry.amount.replace('-', '');
  const [text, setText] = useState(Number(start) === 0 ? '' : start);
  const name = nameOf(entry);

  function read(typed: string): { value?: string; error?: string } {
    if (entry.ratio === null) {
      const { amount, refusal } = readAmount(typed, homeCurrency);
      return { value: amount, error: refusal && errorText(refusal) };
    }
    const value = readTypedAmount(typed.replace(/[%％]/, '').trim() || '0', Infinity);
    return value && RATIO.test(value) ? { value } : { error: t('allocation.notARatio') };
  }

  return (
    <View className="flex-row items-start">
      <TextField
        label={name}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          onChange(read(typed).value ?? '0');
        }}
        error={isUsable(entry) ? read(text).error : t('allocation.closed')}
        placeholder="0"
        inputMode="decimal"
        selectTextOnFocus
        className="flex-1"
        trailing={
          <>
            <Text variant="secondary" tabular className="max-w-[55%] text-right">
              {entry.ratio === null ? homeCurrency : `% · ${format.money(entry.amount)}`}
            </Text>
            <Swatch tone={tone} />
          </>
        }
      />
      <IconButton
        icon="x"
        tone="muted"
        label={t('allocation.remove', { name })}
        onPress={onRemove}
        className="mt-1.25 -mr-2.5"
      />
    </View>
  );
}
