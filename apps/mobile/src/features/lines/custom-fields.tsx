import { MAX_CUSTOM_TEXT, type CustomField, type ExpenseType } from '@defray/core';
import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { TextInput, View } from 'react-native';
import { useBoundField } from '@/components/form';
import { DateField, IconButton, Panel, PickerField, Row, TextField } from '@/components/ui';
import { useTypeText } from '@/features/chart/use-type-text';
import { MemberField } from '@/features/members/member-picker';
import { leftOver } from './custom-values';
import type { ExpenseFormState } from './use-expense-form';

function CustomControl({ label, kind, required, choices }: CustomField) {
  const { t } = useTranslation();
  const { value = '', onChange, ...bound } = useBoundField<string | string[] | undefined, TextInput & View>();
  const frame = { ...bound, label: required ? t('lines.requiredLabel', { label }) : label };
  const placeholder = required ? undefined : t('common.optional');
  const text = String(value);

  switch (kind) {
    case 'members':
      return (
        <MemberField {...{ ...frame, placeholder, onChange }} multiple value={Array.isArray(value) ? value : []} />
      );
    case 'choice':
      return (
        <PickerField
          {...{ ...frame, placeholder, onChange }}
          value={text}
          options={choices.map((choice) => ({ value: choice, label: choice }))}
          action={text && !required ? { label: t('common.clear'), onPress: () => onChange('') } : undefined}
        />
      );
    case 'date':
      return <DateField {...frame} value={text} onChange={onChange} />;
    default:
      return (
        <TextField
          {...{ ...frame, placeholder }}
          value={text}
          onChangeText={onChange}
          maxLength={MAX_CUSTOM_TEXT}
          inputMode={kind === 'number' ? 'decimal' : 'text'}
        />
      );
  }
}

/** The type's own fields, then whatever the expense holds for fields that the type does not have. */
export function CustomFields({ form, type }: Pick<ExpenseFormState, 'form'> & { type: ExpenseType | undefined }) {
  const { t } = useTranslation();
  const { valueText } = useTypeText();
  const kept = leftOver(form.state.values, type?.customFields);
  return (
    <>
      {type?.customFields.map((field) => (
        <form.AppField key={field.id} name={`custom.${field.id}`}>
          {() => <CustomControl {...field} />}
        </form.AppField>
      ))}
      {kept.length > 0 && (
        <Panel>
          {kept.map((value) => (
            <Row
              key={value.id}
              overline={t('lines.keptValue', { label: value.label })}
              title={valueText(value)}
              trailing={
                <IconButton
                  icon="x"
                  tone="muted"
                  label={t('lines.removeValue', { label: value.label })}
                  onPress={() => form.setFieldValue('earlier', (earlier) => without(earlier, value))}
                />
              }
            />
          ))}
        </Panel>
      )}
    </>
  );
}
