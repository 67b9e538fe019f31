import { useState } from 'react';
import { type TextInputProps, View } from 'react-native';
import { type FieldProps, outline } from './field';
import { Input } from './input';
import { Text } from './text';

type UnitFieldProps = Omit<FieldProps, 'hint'> & Pick<TextInputProps, 'value' | 'onChangeText'> & { unit: string };

/** A number and its unit, at the end of a row that shows the label and the error. */
export function UnitField({ label, unit, error, className, ...props }: UnitFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View className={outline({ focused, invalid: Boolean(error), className: ['min-h-11 gap-1.5', className] })}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? unit}
        placeholder="0"
        inputMode="decimal"
        selectTextOnFocus
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-h-11 flex-1 text-right tabular-nums"
        {...props}
      />
      <Text variant="secondary">{unit}</Text>
    </View>
  );
}
