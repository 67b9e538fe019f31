import type { Chart } from '@defray/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { PickerField } from '@/components/ui';
import { optionOf } from './subject-use';

/** Where a subject may stand: under any that is not posted to, except itself. An empty value is the top level. */
export function ParentField({ chart, subjectId = '' }: { chart: Chart; subjectId?: string }) {
  const { t } = useTranslation();
  const parents = useMemo(
    () =>
      [...chart.subjects.values()]
        .filter((parent) => chart.mayBeParent(parent) && !chart.chainOf(parent.id).includes(subjectId))
        .map((parent) => optionOf(chart, parent)),
    [chart, subjectId],
  );
  return (
    <PickerField
      {...useBoundField<string, View>()}
      label={t('chart.settings.parentId')}
      searchLabel={t('chart.search')}
      options={[{ value: '', label: t('chart.subject.topLevel') }, ...parents]}
    />
  );
}
