import { BOOKKEEPERS, type Target } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { IconButton, List, NoMatch, Note, Row, Screen, SearchField } from '@/components/ui';
import { useTargets } from '@/features/allocation/use-targets';
import { pathOf, treeOf } from '@/features/departments/department-tree';
import { ImportScreen } from '@/features/imports/import-screen';
import { RoleGate } from '@/features/settings/role-gate';
import { useFormat } from '@/lib/format';
import { useAll, useChange, useListProps } from '@/lib/query';
import { search } from '@/lib/search';
import { useCompany } from '@/lib/session';
import { useOptionalAmount } from '@/lib/use-optional-amount';
import { LevelBadge } from './budget-panel';

type Holder = Target & { name: string; path?: string; budget: string | null };

export function BudgetsScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('budgets.title')} roles={BOOKKEEPERS}>
      <Budgets />
    </RoleGate>
  );
}

function Budgets() {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useCompany().roles.includes('admin');
  const { departments, projects } = useTargets();
  const { items, ...list } = useListProps(useAll('listBudgets'));
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState<Holder>();
  const uses = new Map(items?.map((use) => [use.targetId, use]));
  const holders = [
    ...treeOf(departments).map((branch): Holder => ({
      targetType: 'dept',
      targetId: branch.id,
      name: branch.name,
      path: pathOf(branch),
      budget: branch.budgetAnnual,
    })),
    ...projects
      .filter(({ active }) => active)
      .map(({ id, name, budget }): Holder => ({ targetType: 'project', targetId: id, name, budget })),
  ];

  return (
    <Screen
      title={t('budgets.title')}
      back="/settings"
      scroll={false}
      actions={
        <IconButton
          icon="file-up"
          label={t('budgets.importTitle')}
          onPress={() => router.push('/settings/import-budget-used')}
          className="-mr-2"
        />
      }
      toolbar={<SearchField label={t('budgets.search')} value={query} onChangeText={setQuery} />}
    >
      <List
        {...list}
        items={items && search(holders, query, ({ name, path = '' }) => `${name} ${path}`)}
        keyOf={({ targetId }) => targetId}
        sectionOf={({ targetType }) => t(`budgets.sections.${targetType}`)}
        header={<Note icon="gauge">{t('budgets.how')}</Note>}
        renderItem={(holder, position) => {
          const use = uses.get(holder.targetId);
          return (
            <Row
              position={position}
              overline={holder.path}
              title={holder.name}
              subtitle={use && t('budgets.usedAmount', { amount: format.money(use.used) })}
              value={holder.budget && format.shortMoney(holder.budget)}
              badge={use ? <LevelBadge {...use} /> : !holder.budget && t('departments.noBudget')}
              chevron={isAdmin}
              onPress={isAdmin ? () => setOpen(holder) : undefined}
            />
          );
        }}
        empty={<NoMatch query={query} />}
      />
      {open && <BudgetSheet holder={open} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}

function BudgetSheet({ holder, onClose }: { holder: Holder; onClose: () => void }) {
  const { t } = useTranslation();
  const { schema, currency, input } = useOptionalAmount();
  const updateDepartment = useChange('updateDepartment');
  const updateProject = useChange('updateProject');
  const params = { id: holder.targetId };
  const sheet = useSheetForm({
    schema: z.object({ amount: schema }),
    defaultValues: { amount: holder.budget ?? '' },
    send: ({ amount }) =>
      holder.targetType === 'dept'
        ? updateDepartment.mutateAsync({ params, body: { budgetAnnual: amount } })
        : updateProject.mutateAsync({ params, body: { budget: amount } }),
    sent: t('common.saved'),
    onClose,
  });
  return (
    <FormSheet {...sheet} title={holder.name}>
      <sheet.form.AppField name="amount">
        {(field) => (
          <field.Text
            {...input}
            autoFocus
            label={t('budgets.field', { currency })}
            hint={t(`budgets.hints.${holder.targetType}`)}
          />
        )}
      </sheet.form.AppField>
    </FormSheet>
  );
}

export function BudgetImportScreen() {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="budget-used"
      title={t('budgets.importTitle')}
      intro={t('budgets.importIntro')}
      back="/settings/budgets"
      roles={BOOKKEEPERS}
    />
  );
}
