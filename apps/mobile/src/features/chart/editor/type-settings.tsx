import { ENTRIES } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Panel, SectionHeader, SideBySide } from '@/components/ui';
import { pathOf, treeOf } from '@/features/departments/department-tree';
import { useDirectory } from '@/features/members/use-directory';
import { useCompany } from '@/lib/session';
import { CustomFieldList } from './custom-field-list';
import { LookField } from './look-field';
import { ProofField } from './proof-field';
import { SubjectFields, type SubjectFieldsProps } from './subject-fields';
import type { TypeFormState } from './use-type-form';

export function TypeSettings(props: SubjectFieldsProps) {
  const { form, values, stored } = props;
  const { t } = useTranslation();
  const exceptions = Object.values({ ...stored.gradeLimits, ...stored.personLimits });
  return (
    <>
      <View className="flex-row items-start gap-3">
        <form.AppField name="name">
          {(field) => <field.Text label={t('chart.settings.name')} autoFocus={!stored.id} className="flex-1" />}
        </form.AppField>
        <LookField form={form} values={values} />
      </View>
      <form.AppField name="hint">
        {(field) => <field.Text label={t('chart.settings.hint')} placeholder={t('common.optional')} />}
      </form.AppField>

      <SectionHeader title={t('chart.editor.books')} />
      <SubjectFields {...props} />
      <Panel>
        <form.AppField name="taxDeductible">
          {(field) => <field.Switch title={t('chart.settings.taxDeductible')} subtitle={t('chart.editor.taxHint')} />}
        </form.AppField>
      </Panel>

      <Amounts form={form} values={values} />
      {exceptions.some(({ perItemLimit, perDayLimit }) => perItemLimit ?? perDayLimit) && (
        <Banner tone="muted" action={{ label: t('common.seeAll'), onPress: () => router.push('/settings/standards') }}>
          {t('chart.editor.ownLimits')}
        </Banner>
      )}
      <Requirements form={form} values={values} />

      <SectionHeader title={t('chart.settings.customFields')} />
      <form.AppField name="customFields">{() => <CustomFieldList />}</form.AppField>
    </>
  );
}

type PartProps = Pick<TypeFormState, 'form' | 'values'>;

function Amounts({ form, values: { entry } }: PartProps) {
  const { t } = useTranslation();
  const { homeCurrency: currency } = useCompany();
  const limit = { inputMode: 'decimal', placeholder: t('chart.terms.noLimit'), className: 'flex-1' } as const;
  return (
    <>
      <SectionHeader title={t('chart.editor.amounts', { currency })} />
      <form.AppField name="entry">
        {(field) => (
          <field.Picker
            label={t('chart.settings.entry')}
            options={ENTRIES.map((value) => ({
              value,
              label: t(`chart.entries.${value}`),
              subtitle: t(`chart.entryHints.${value}`),
            }))}
          />
        )}
      </form.AppField>
      {entry === 'quantity' && (
        <SideBySide>
          <form.AppField name="unitRate">
            {(field) => <field.Text label={t('chart.settings.unitRate')} inputMode="decimal" className="flex-1" />}
          </form.AppField>
          <form.AppField name="unit">
            {(field) => (
              <field.Text
                label={t('chart.settings.unit')}
                placeholder={t('chart.editor.unitExample')}
                autoCapitalize="none"
                className="flex-1"
              />
            )}
          </form.AppField>
        </SideBySide>
      )}
      <SideBySide>
        <form.AppField name="perItemLimit">
          {(field) => (
            <field.Text
              {...limit}
              label={t(
                entry === 'nights' || entry === 'days'
                  ? `chart.editor.limitPer.${entry}`
                  : 'chart.settings.perItemLimit',
              )}
            />
          )}
        </form.AppField>
        <form.AppField name="perDayLimit">
          {(field) => <field.Text {...limit} label={t('chart.settings.perDayLimit')} />}
        </form.AppField>
      </SideBySide>
    </>
  );
}

function Requirements({ form, values }: PartProps) {
  const { t } = useTranslation();
  const { departments } = useDirectory();
  // One that was archived since it was chosen stays listed, so that it can be taken off.
  const gone = departments.filter(({ id, archived }) => archived && values.departmentIds.includes(id));
  const options = [...gone.map((department) => ({ ...department, ancestors: [] })), ...treeOf(departments)].map(
    (department) => ({
      value: department.id,
      label: department.name,
      subtitle: pathOf(department),
    }),
  );
  return (
    <>
      <SectionHeader title={t('chart.editor.requirements')} />
      {(['receiptAbove', 'invoiceNoAbove'] as const).map((name) => (
        <form.AppField key={name} name={name}>
          {() => <ProofField name={name} />}
        </form.AppField>
      ))}
      <form.AppField name="departmentIds">
        {(field) => (
          <field.MultiPicker
            label={t('chart.settings.departmentIds')}
            placeholder={t('chart.editor.everyone')}
            hint={values.departmentIds.length > 0 ? t('chart.editor.departmentsHint') : undefined}
            options={options}
          />
        )}
      </form.AppField>
    </>
  );
}
