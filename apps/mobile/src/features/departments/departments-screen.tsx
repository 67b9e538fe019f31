import { ADMINS, type Department } from '@defray/core';
import { compact, countBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, IconTile, List, NoMatch, Row, Screen, SearchField } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { RoleGate } from '@/features/settings/role-gate';
import { useFormat } from '@/lib/format';
import { useAll, useListProps } from '@/lib/query';
import { search } from '@/lib/search';
import { DepartmentSheet } from './department-sheet';
import { type Branch, pathOf, treeOf } from './department-tree';

const INDENT = 16;
const DEEPEST_INDENT = 3;

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, nameOf } = useDirectory();
  const { items, ...list } = useListProps(useAll('listDepartments'));
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState<{ department?: Department }>();

  const found = (branches: Branch[]) => search(branches, query, ({ name }) => name);
  const archived = items
    ?.filter((department) => department.archived)
    .map((department) => ({ ...department, ancestors: [] }));
  const headcounts = countBy(members, ({ status, departmentId }) => (status === 'active' ? departmentId : ''));

  return (
    <RoleGate title={t('departments.title')} roles={ADMINS}>
      <Screen
        title={t('departments.title')}
        back="/settings"
        scroll={false}
        toolbar={<SearchField label={t('departments.search')} value={query} onChangeText={setQuery} />}
        footer={<Button icon="plus" label={t('departments.add')} onPress={() => setOpen({})} className="flex-1" />}
      >
        <List
          {...list}
          items={items && archived && [...found(treeOf(items)), ...found(archived)]}
          keyOf={({ id }) => id}
          sectionOf={(department) => (department.archived ? t('departments.archived') : undefined)}
          renderItem={(department, position) => (
            <Row
              position={position}
              leading={<Level depth={query ? 0 : department.ancestors.length} archived={department.archived} />}
              overline={query && pathOf(department)}
              title={department.name}
              subtitle={compact([
                nameOf(department.headUserId),
                t('departments.members', { count: headcounts[department.id] ?? 0 }),
              ]).join(' · ')}
              value={department.budgetAnnual && format.shortMoney(department.budgetAnnual)}
              badge={department.budgetAnnual && t('departments.perYear')}
              chevron
              onPress={() => setOpen({ department })}
            />
          )}
          empty={<NoMatch query={query} />}
        />
        {open && <DepartmentSheet {...open} onClose={() => setOpen(undefined)} />}
      </Screen>
    </RoleGate>
  );
}

function Level({ depth, archived }: { depth: number; archived: boolean }) {
  if (archived) return <IconTile name="archive" tone="muted" />;
  if (depth === 0) return <IconTile name="building" tone="violet" />;
  return (
    <View className="w-10 items-center" style={{ marginLeft: Math.min(depth - 1, DEEPEST_INDENT) * INDENT }}>
      <Icon name="corner-down-right" tone="muted" size={18} />
    </View>
  );
}
