import { PERSON_ROLES, PERSON_WORDS, type Report } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Checkbox, Chip, EmptyState, PickerSheet, Text, TextLink } from '@/components/ui';
import { useCompany } from '@/lib/session';
import { isFiltered, NO_FILTERS } from './filter-chips';
import { ReportBars } from './report-bars';
import { ReportTable } from './report-table';
import type { ReportView } from './use-report-view';

const FIRST_ROWS = 25;
const MORE_ROWS = 100;

/** A report's rows, as bars or as a table. */
export function ReportBody({ view, report }: { view: ReportView; report: Report }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  if (report.rows.length === 0) return <Nothing view={view} />;

  const Rows = view.chosen.view === 'table' ? ReportTable : ReportBars;
  const count = report.rows.length - shown;
  return (
    <>
      <Rows view={view} report={report} shown={shown} />
      {count > 0 && (
        <Button
          variant="secondary"
          label={t('reports.showMore', { count })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}

function Nothing({ view }: { view: ReportView }) {
  const { t } = useTranslation();
  const { roles } = useCompany();
  const setBudgets = { label: t('reports.budgets.set'), onPress: () => router.push('/settings/budgets') };
  const clear = { label: t('reports.clear'), onPress: () => view.choose(NO_FILTERS) };
  return view.isBudgets ? (
    <EmptyState
      icon="gauge"
      title={t('reports.budgets.empty')}
      message={t('reports.budgets.hint')}
      action={roles.includes('admin') ? setBudgets : undefined}
    />
  ) : (
    <EmptyState
      icon="chart-column"
      title={t('reports.empty', { period: view.periodName })}
      message={t('reports.hint')}
      action={isFiltered(view) ? clear : undefined}
    />
  );
}

/** The choices that only some groupings have, and the switch between bars and table. */
export function RowOptions({ view: { chosen, query, text, kind, isBudgets, choose } }: { view: ReportView }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const other = chosen.view === 'table' ? 'bars' : 'table';
  const rollsUp = query.rollUp === 'true';
  const hasTree = query.by === 'department' && !isBudgets;
  const hasPerson = Boolean(kind.extras && (query.by === 'person' || query.personId));

  return (
    <View className="-my-2 flex-row flex-wrap items-center gap-x-1.5">
      {hasTree && (
        <View className="-ml-3 min-h-11 shrink flex-row items-center">
          <Checkbox label={t('reports.rollUp')} checked={rollsUp} onChange={(on) => choose({ rollUp: `${on}` })} />
          <Text aria-hidden variant="secondary" weight="semibold" className="pointer-events-none -ml-1.5 shrink">
            {t('reports.rollUp')}
          </Text>
        </View>
      )}
      {hasPerson && <Chip dropdown label={text.termFor('person')} onPress={() => setChoosing(true)} />}
      {!hasTree && !hasPerson && (
        <Text role="heading" aria-level={2} variant="secondary" weight="semibold" className="flex-1 px-0.5">
          {text.title}
        </Text>
      )}
      <TextLink
        label={t(`reports.${other}`)}
        onPress={() => choose({ view: other })}
        className="ml-auto items-end px-0.5"
      />
      <PickerSheet
        open={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('reports.personAs')}
        options={PERSON_ROLES.map((value) => ({ value, label: text.words(PERSON_WORDS[value]) }))}
        value={query.personAs}
        onChange={(role) => choose({ personAs: PERSON_ROLES.find((known) => known === role) })}
      />
    </View>
  );
}
