import { useStore } from '@tanstack/react-form';
import type { ComponentProps } from 'react';
import type { TextInput, View } from 'react-native';
import {
  Banner,
  Button,
  DateField,
  type DateFieldProps,
  PickerField,
  type PickerFieldFrame,
  type PickerSource,
  SwitchRow,
  TextField,
  type TextFieldProps,
} from '@/components/ui';
import { useBoundField, useFormContext } from './bound-field';

export function BoundText(props: TextFieldProps) {
  const { onChange, ...field } = useBoundField<string, TextInput>();
  return <TextField {...field} onChangeText={onChange} {...props} />;
}

export function BoundDate(props: Omit<DateFieldProps, 'value' | 'onChange'>) {
  return <DateField {...useBoundField<string, View>()} {...props} />;
}

export function BoundPicker(props: PickerFieldFrame & PickerSource) {
  return <PickerField {...useBoundField<string | null, View>()} {...props} />;
}

export function BoundMultiPicker(props: PickerFieldFrame & PickerSource) {
  return <PickerField multiple {...useBoundField<string[], View>()} {...props} />;
}

export function BoundSwitch(props: Omit<ComponentProps<typeof SwitchRow>, 'checked' | 'onChange'>) {
  const { value, onChange } = useBoundField<boolean, View>();
  return <SwitchRow checked={value} onChange={onChange} {...props} />;
}

/** Stays pressable while the form is invalid: a press leads to the first fault. */
export function SubmitButton(props: Omit<ComponentProps<typeof Button>, 'onPress'>) {
  const form = useFormContext();
  const submitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button loading={submitting} onPress={() => form.handleSubmit()} {...props} />;
}

/** Shows a refusal that belongs to no field. */
export function FormRefusal() {
  const form = useFormContext();
  const message: unknown = useStore(form.store, (state) => state.errorMap.onSubmit);
  return typeof message === 'string' ? <Banner tone="danger">{message}</Banner> : null;
}
