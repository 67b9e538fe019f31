import { customField, FIELD_KINDS, MAX_CUSTOM_FIELDS, type CustomField } from '@defray/core';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { z } from 'zod';
import { useBoundField } from '@/components/form';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { MoveButtons } from '@/components/move-buttons';
import { Icon, Panel, Row } from '@/components/ui';
import { newId } from '@/lib/ids';

export function CustomFieldList() {
  const { t } = useTranslation();
  const { value: all, onChange } = useBoundField<CustomField[], View>();
  const [open, setOpen] = useState<{ edited?: CustomField }>();
  const replace = (...fields: CustomField[]) =>
    onChange(
      open?.edited ? all.flatMap((field) => (field.id === open.edited?.id ? fields : field)) : [...all, ...fields],
    );

  return (
    <>
      <Panel>
        {all.map((field, index) => (
          <Row
            key={field.id}
            title={field.label}
            subtitle={compact([
              t(`chart.fields.kinds.${field.kind}`),
              field.required && t('chart.fields.required'),
            ]).join(' · ')}
            trailing={
              all.length > 1 && <MoveButtons name={field.label} items={all} index={index} onChange={onChange} />
            }
            chevron={all.length === 1}
            onPress={() => setOpen({ edited: field })}
          />
        ))}
        {all.length < MAX_CUSTOM_FIELDS && (
          <Row
            leading={<Icon name="plus" tone="accent" />}
            title={t('chart.fields.add')}
            subtitle={all.length === 0 && t('chart.fields.examples')}
            onPress={() => setOpen({})}
          />
        )}
      </Panel>
      {open && (
        <FieldSheet
          {...open}
          takenLabels={all.filter(({ id }) => id !== open.edited?.id).map(({ label }) => label.toLowerCase())}
          onDone={replace}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

const choicesIn = (lines: string) => uniq(compact(lines.split('\n').map((line) => line.trim())));

const schemaFor = (takenLabels: string[]) =>
  customField
    .omit({ id: true })
    .extend({ choices: z.string() })
    .refine(({ label }) => !takenLabels.includes(label.toLowerCase()), {
      path: ['label'],
      message: 'chart.fields.labelTaken',
    })
    .refine(
      ({ kind, choices }) =>
        kind !== 'choice' || customField.shape.choices.unwrap().min(1).safeParse(choicesIn(choices)).success,
      {
        path: ['choices'],
        message: 'chart.fields.choicesInvalid',
      },
    );

type FieldSheetProps = {
  edited?: CustomField;
  takenLabels: string[];
  /** Gets the field, or nothing if it is removed. */
  onDone: (...fields: CustomField[]) => void;
  onClose: () => void;
};

function FieldSheet({ edited, takenLabels, onDone, onClose }: FieldSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheetForm({
    schema: schemaFor(takenLabels),
    defaultValues: {
      label: '',
      kind: 'text',
      required: false,
      ...edited,
      choices: edited?.choices.join('\n') ?? '',
    },
    send: async (field) =>
      onDone({
        ...field,
        id: edited?.kind === field.kind ? edited.id : newId(),
        choices: field.kind === 'choice' ? choicesIn(field.choices) : [],
      }),
    onClose,
  });
  const { form } = sheet;

  return (
    <FormSheet
      {...sheet}
      title={t(edited ? 'chart.fields.edit' : 'chart.fields.add')}
      submit={{ label: t('common.done') }}
      other={
        edited && { variant: 'danger', label: t('common.remove'), onPress: () => sheet.attempt(async () => onDone()) }
      }
    >
      <form.AppField name="label">
        {(field) => <field.Text label={t('chart.fields.label')} autoFocus={!edited} />}
      </form.AppField>
      <form.AppField name="kind">
        {(field) => (
          <field.Picker
            label={t('chart.fields.kind')}
            options={FIELD_KINDS.map((value) => ({ value, label: t(`chart.fields.kinds.${value}`) }))}
          />
        )}
      </form.AppField>
      <form.Subscribe selector={({ values }) => values.kind}>
        {(kind) => (
          <>
            {kind === 'choice' && (
              <form.AppField name="choices">
                {(field) => (
                  <field.Text
                    label={t('chart.fields.choices')}
                    hint={t('chart.fields.choicesHint')}
                    multiline
                    numberOfLines={4}
                  />
                )}
              </form.AppField>
            )}
            <Panel>
              <form.AppField name="required">
                {(field) => <field.Switch title={t('chart.fields.required')} />}
              </form.AppField>
            </Panel>
          </>
        )}
      </form.Subscribe>
    </FormSheet>
  );
}
