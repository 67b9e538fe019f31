import { ADMINS, type Project } from '@defray/core';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconTile, List, NoMatch, Row, Screen, SearchField } from '@/components/ui';
import { useAccounts } from '@/features/crm/use-accounts';
import { RoleGate } from '@/features/settings/role-gate';
import { useFormat } from '@/lib/format';
import { useAll, useListProps } from '@/lib/query';
import { search } from '@/lib/search';
import { ProjectSheet } from './project-sheet';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { items: projects, ...list } = useListProps(useAll('listProjects'));
  const { nameOf } = useAccounts();
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState<{ project?: Project }>();
  const found =
    projects && search(projects, query, ({ name, crmAccountId }) => `${name} ${nameOf(crmAccountId ?? '')}`);
  const add = { label: t('projects.add'), onPress: () => setOpen({}) };
  const any = Boolean(projects?.length);

  return (
    <RoleGate title={t('projects.title')} roles={ADMINS}>
      <Screen
        title={t('projects.title')}
        back="/settings"
        scroll={false}
        toolbar={any && <SearchField label={t('projects.search')} value={query} onChangeText={setQuery} />}
        footer={any && <Button {...add} icon="plus" className="flex-1" />}
      >
        <List
          {...list}
          items={found && partition(found, ({ active }) => active).flat()}
          keyOf={({ id }) => id}
          sectionOf={({ active }) => (active ? undefined : t('projects.closed'))}
          renderItem={(project, position) => (
            <Row
              position={position}
              leading={<IconTile name="folder-kanban" tone={project.active ? 'info' : 'muted'} />}
              title={project.name}
              subtitle={project.crmAccountId && nameOf(project.crmAccountId)}
              value={project.budget && format.shortMoney(project.budget)}
              badge={!project.budget && t('departments.noBudget')}
              chevron
              onPress={() => setOpen({ project })}
            />
          )}
          empty={
            any ? (
              <NoMatch query={query} />
            ) : (
              <EmptyState icon="folder-kanban" title={t('projects.empty')} message={t('projects.hint')} action={add} />
            )
          }
        />
        {open && <ProjectSheet {...open} onClose={() => setOpen(undefined)} />}
      </Screen>
    </RoleGate>
  );
}
