import { extrasOf, GROUPING_WORDS, type ReportFilter } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, PickerSheet } from '@/components/ui';
import { MemberPicker } from '@/features/members/member-picker';
import { BasisSheet, PeriodSheet } from './choice-sheets';
import { useFilterOptions } from './use-filter-options';
import type { ReportView } from './use-report-view';

export const NO_FILTERS = { typeId: undefined, departmentId: undefined, projectId: undefined, personId: undefined };

export const isFiltered = ({ kind, query }: ReportView) => kind.filters.some((filter) => query[`${filter}Id`]);

export function FilterChips({ view }: { view: ReportView }) {
  const { t } = useTranslation();
  const { query, kind, text, choose } = view;
  const { options, filterName } = useFilterOptions();
  const [open, setOpen] = useState<ReportFilter | 'period' | 'basis'>();
  const onClose = () => setOpen(undefined);
  const count = extrasOf(query).length;

  const pickerOf = (filter: ReportFilter) => ({
    open: open === filter,
    onClose,
    title: text.termFor(filter),
    value: query[`${filter}Id`],
    onChange: (id: string) => choose({ [`${filter}Id`]: id }),
    action: { label: t('reports.any'), onPress: () => choose({ [`${filter}Id`]: undefined }) },
  });

  return (
    <>
      <ChipRow>
        <Chip dropdown selected label={view.periodName} onPress={() => setOpen('period')} />
        {kind.extras && (
          <Chip
            dropdown
            label={count > 0 ? t('reports.basis.chipMore', { count }) : t('reports.basis.chip')}
            selected={count > 0 || query.basis === 'expense'}
            onPress={() => setOpen('basis')}
          />
        )}
        {kind.filters.map((filter) => (
          <Chip
            key={filter}
            dropdown
            label={filterName(filter, query[`${filter}Id`]) || text.words(GROUPING_WORDS[filter])}
            selected={Boolean(query[`${filter}Id`])}
            onPress={() => setOpen(filter)}
          />
        ))}
        {isFiltered(view) && <Chip icon="x" label={t('reports.clear')} onPress={() => choose(NO_FILTERS)} />}
      </ChipRow>
      <PeriodSheet view={view} open={open === 'period'} onClose={onClose} />
      <BasisSheet view={view} open={open === 'basis'} onClose={onClose} />
      {kind.filters.map((filter) =>
        filter === 'person' ? (
          <MemberPicker key={filter} {...pickerOf(filter)} filter={() => true} />
        ) : (
          <PickerSheet key={filter} {...pickerOf(filter)} options={options[filter]} />
        ),
      )}
    </>
  );
}
