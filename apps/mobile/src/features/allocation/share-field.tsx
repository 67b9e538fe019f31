import { readTypedAmount, type Allocation } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { FieldFrame, IconButton, Money, Swatch, Text, UnitField, type Tone } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import { useTargets } from './use-targets';

const RATIO = /^\d{1,4}(\.\d{1,16})?$/;

type ShareFieldProps = {
  entry: Allocation;
  isRefund: boolean;
  tone: Tone;
  onChange: (value: string) => void;
  onRemove: () => void;
};

/** One target's ratio or amount. What cannot be read counts as nothing, and says so. */
export function ShareField({ entry, isRefund, tone, onChange, onRemove }: ShareFieldProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { homeCurrency } = useCompany();
  const { nameOf, isUsable } = useTargets();
  const start = entry.ratio ?? (isRefund ? entry.amount.replace('-', '') : entry.amount);
  const isRatio = entry.ratio !== null;
  const [text, setText] = useState(Number(start) === 0 ? '' : start);
  const name = nameOf(entry);

  function read(typed: string): { value?: string; error?: string } {
    if (!isRatio) {
      const { amount, refusal } = readAmount(typed, homeCurrency);
      return { value: amount, error: refusal && errorText(refusal) };
    }
    const value = readTypedAmount(typed.replace(/[%％]/, '').trim() || '0', Infinity);
    return value && RATIO.test(value) ? { value } : { error: t('allocation.notARatio') };
  }

  const error = isUsable(entry) ? read(text).error : t('allocation.closed');
  return (
    <FieldFrame error={error}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pl-0.5">
        <Swatch tone={tone} />
        <View className="min-w-24 flex-1">
          <Text weight="medium" numberOfLines={2}>
            {name}
          </Text>
          {isRatio && <Money amount={entry.amount} variant="secondary" />}
        </View>
        <View className="ml-auto max-w-full flex-row items-center gap-2">
          <UnitField
            label={name}
            unit={isRatio ? '%' : homeCurrency}
            error={error}
            value={text}
            onChangeText={(typed) => {
              setText(typed);
              onChange(read(typed).value ?? '0');
            }}
            className={cn('shrink', isRatio ? 'w-28' : 'w-44')}
          />
          <IconButton
            icon="x"
            tone="muted"
            label={t('allocation.remove', { name })}
            onPress={onRemove}
            className="-mx-2"
          />
        </View>
      </View>
    </FieldFrame>
  );
}
