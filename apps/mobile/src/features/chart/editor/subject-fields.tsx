import type { Chart, ExpenseType } from '@defray/core';
import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Banner, PickerSheet, SelectField, SideBySide } from '@/components/ui';
import { ParentField } from '../parent-field';
import { labelOf, nextCodeUnder, usualParentId } from '../subject-tree';
import { optionOf } from '../subject-use';
import { NEW_SUBJECT } from './type-values';
import type { TypeFormState } from './use-type-form';

export type SubjectFieldsProps = Pick<TypeFormState, 'form' | 'values'> & { chart: Chart; stored: ExpenseType };

export function SubjectFields(props: SubjectFieldsProps) {
  const { form, values, chart } = props;
  const { t } = useTranslation();

  function suggestCode(parentId: string) {
    const isUsersOwn = values.code !== '' && values.code !== nextCodeUnder(chart, values.parentId);
    if (!isUsersOwn) form.setFieldValue('code', nextCodeUnder(chart, parentId));
  }

  return (
    <>
      <form.AppField name="subjectId">{() => <SubjectChoice {...props} />}</form.AppField>
      {values.subjectId === NEW_SUBJECT && (
        <>
          <form.AppField name="parentId" listeners={{ onChange: ({ value }) => suggestCode(value) }}>
            {() => <ParentField chart={chart} />}
          </form.AppField>
          <SideBySide>
            <form.AppField name="code">
              {(field) => (
                <field.Text
                  label={t('chart.settings.code')}
                  autoCapitalize="characters"
                  autoCorrect={false}
                  className="flex-2"
                />
              )}
            </form.AppField>
            <form.AppField name="subjectName">
              {(field) => (
                <field.Text
                  label={t('chart.settings.subjectName')}
                  placeholder={values.name || t('chart.editor.sameName')}
                  className="flex-3"
                />
              )}
            </form.AppField>
          </SideBySide>
        </>
      )}
    </>
  );
}

/** The neighbours of the type's subject come first, since a chart begins with its assets. */
function optionsFor(chart: Chart, { id, subjectId }: Pick<ExpenseType, 'id' | 'subjectId'>) {
  const home = chart.subjects.get(subjectId)?.parentId ?? usualParentId(chart);
  const pairable = [...chart.subjects.values()].filter((subject) => chart.isPairable(subject));
  // A new type has no subject to give in return.
  const isClosed = (candidateId: string) => !id && chart.holderOf(candidateId) !== undefined;
  return sortBy(pairable, [(subject) => Number(isClosed(subject.id)), ({ parentId }) => Number(parentId !== home)]).map(
    (subject) => ({
      ...optionOf(chart, subject),
      disabled: isClosed(subject.id),
    }),
  );
}

function SubjectChoice({ form, values, chart, stored: { id, subjectId } }: SubjectFieldsProps) {
  const { t } = useTranslation();
  const { value, onChange, ...field } = useBoundField<string, View>();
  const [open, setOpen] = useState(false);
  const options = useMemo(() => optionsFor(chart, { id, subjectId }), [chart, id, subjectId]);
  const rivalFor = (wantedId: string) => (id && wantedId !== subjectId ? chart.holderOf(wantedId) : undefined);
  const rival = rivalFor(value);
  const isAgreed = rival?.id === values.swapWith;

  function take(wantedId: string) {
    form.setFieldValue('swapWith', rivalFor(wantedId)?.id ?? null);
    onChange(wantedId);
  }

  return (
    <>
      <SelectField
        {...field}
        label={t('chart.settings.subjectId')}
        value={value === NEW_SUBJECT ? t('chart.subject.add') : labelOf(chart.subjects.get(value))}
        onPress={() => setOpen(true)}
      />
      {rival && (
        <Banner
          tone="warning"
          icon="arrow-left-right"
          action={isAgreed ? undefined : { label: t('chart.remap.swap'), onPress: () => take(value) }}
        >
          {t(isAgreed ? 'chart.remap.willSwap' : 'chart.remap.maySwap', {
            holder: rival.name,
            subject: labelOf(chart.subjects.get(subjectId)),
          })}
        </Banner>
      )}
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('chart.settings.subjectId')}
        subtitle={t(id ? 'chart.remap.pickHint' : 'chart.summary')}
        searchLabel={t('chart.search')}
        options={options}
        value={value}
        onChange={take}
        action={{ label: t('chart.subject.add'), onPress: () => take(NEW_SUBJECT) }}
      />
    </>
  );
}
