import type { ComponentProps } from 'react';
import type { TextInput } from 'react-native';
import { useBoundField } from '@/components/form';
import { FigureField } from '@/components/ui';

export function AmountField(props: Omit<ComponentProps<typeof FigureField>, 'value' | 'onChangeText'>) {
  const { value, onChange, error, ref } = useBoundField<string, TextInput>();
  return <FigureField {...props} {...{ value, error, ref }} onChangeText={onChange} />;
}
