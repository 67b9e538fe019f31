import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { cn } from 'tailwind-variants';
import { Input } from './input';
import { Text } from './text';

const MAX_LENGTH = 20;

function sizeFor({ length }: string) {
  if (length <= 7) return 'text-[44px]';
  return length <= 10 ? 'text-[30px]' : 'text-[22px]';
}

type FigureFieldProps = {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  error?: string;
  ref?: Ref<TextInput>;
  autoFocus?: boolean;
  currency?: ReactNode;
  unit?: string;
  onSubmit?: () => void;
};

/** The one large number of a form. */
export function FigureField({
  label,
  placeholder,
  value,
  error,
  currency,
  unit,
  onSubmit,
  ...input
}: FigureFieldProps) {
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
            {...input}
            aria-label={label}
            aria-invalid={Boolean(error)}
            value={value}
            onSubmitEditing={onSubmit}
            placeholder={placeholder}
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
