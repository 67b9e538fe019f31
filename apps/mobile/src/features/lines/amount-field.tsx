import type { ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { cn } from 'tailwind-variants';
import { useBoundField } from '@/components/form';
import { Input, Text } from '@/components/ui';

const MAX_LENGTH = 20;

function sizeFor({ length }: string) {
  if (length <= 7) return 'text-[44px]';
  return length <= 10 ? 'text-[30px]' : 'text-[22px]';
}

type AmountFieldProps = {
  label: string;
  placeholder: string;
  autoFocus: boolean;
  currency?: ReactNode;
  unit?: string;
  onSubmit?: () => void;
};

export function AmountField({ label, placeholder, autoFocus, currency, unit, onSubmit }: AmountFieldProps) {
  const { value, onChange, error, ref } = useBoundField<string, TextInput>();
  const figure = cn('font-bold tracking-[-1px]', sizeFor(value));
  return (
    <View className="items-center">
      <View className="max-w-full flex-row items-center gap-2.5">
        {currency}
        <View className="min-w-11 shrink">
          {/* An input does not grow with its text, so this unseen copy gives it its size. With a line height of its own, iOS would set its text low. */}
          <Text
            aria-hidden
            numberOfLines={1}
            allowFontScaling={false}
            className={cn(figure, 'pr-2 leading-[56px] opacity-0')}
          >
            {value || placeholder}
          </Text>
          <Input
            ref={ref}
            aria-label={label}
            aria-invalid={Boolean(error)}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            placeholder={placeholder}
            autoFocus={autoFocus}
            inputMode="decimal"
            autoComplete="off"
            maxLength={MAX_LENGTH}
            allowFontScaling={false}
            className={cn(figure, 'absolute inset-0 w-full', error && 'text-danger')}
          />
        </View>
        {unit ? (
          <Text variant="title" tone="muted" className="-ml-2 pt-3">
            {unit}
          </Text>
        ) : null}
      </View>
      {error ? (
        <Text role="alert" variant="secondary" tone="danger" className="text-center">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
