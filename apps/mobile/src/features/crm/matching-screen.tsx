import { ADMINS, type CrmAccount, type CrmOwner } from '@defray/core';
import { groupBy, xor } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, EmptyState, IconTile, List, Note, PickerSheet, Row, Screen } from '@/components/ui';
import { SearchField, Segmented } from '@/components/ui';
import { MemberPicker } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useAll, useChange } from '@/lib/query';
import { search } from '@/lib/search';
import { toastError } from '@/lib/toast-error';
import { useAccounts } from './use-accounts';

const TABS = ['owners', 'accounts'] as const;

type Party = CrmAccount & Partial<CrmOwner>;

/** Owners to members, and accounts to projects. */
export function MatchingScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { nameOf } = useDirectory();
  const tab = useLocalSearchParams().tab === 'accounts' ? 'accounts' : 'owners';
  const lists = { owners: useAll('listCrmOwners'), accounts: useAccounts() };
  const projects = useAll('listProjects');
  const matchOwner = useChange('matchCrmOwner');
  const updateProject = useChange('updateProject');
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState<Party>();

  const { data, error, refetch } = lists[tab];
  const byAccount = new Map(Object.entries(groupBy(projects.data ?? [], ({ crmAccountId }) => crmAccountId ?? '')));
  const projectIds = (open && byAccount.get(open.id)?.map(({ id }) => id)) ?? [];
  const matchOf = ({ id, userId }: Party) =>
    tab === 'owners' ? nameOf(userId) : format.list(byAccount.get(id)?.map(({ name }) => name) ?? []);
  const frame = {
    open: true,
    title: open?.name ?? '',
    subtitle: t(`crm.matching.${tab}.question`),
    onClose: () => setOpen(undefined),
  };
  const chooseMember = (userId: string | null) =>
    open && matchOwner.mutate({ body: { id: open.id, userId } }, { onError: toastError });

  function chooseProjects(chosen: string[]) {
    for (const id of xor(projectIds, chosen)) {
      const crmAccountId = chosen.includes(id) ? open?.id : null;
      updateProject.mutate({ params: { id }, body: { crmAccountId } }, { onError: toastError });
    }
  }

  return (
    <RoleGate title={t('crm.matching.title')} roles={ADMINS}>
      <Screen
        title={t('crm.matching.title')}
        back="/settings/crm"
        scroll={false}
        toolbar={
          <>
            <Segmented
              label={t('crm.matching.title')}
              options={TABS.map((value) => ({
                value,
                label: t(`crm.matching.${value}.tab`),
                count: lists[value].data?.length,
              }))}
              value={tab}
              onChange={(value) => router.setParams({ tab: value })}
            />
            <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
          </>
        }
      >
        <List<Party>
          key={tab}
          items={data && search<Party>(data, query, (party) => `${party.name} ${matchOf(party)}`)}
          keyOf={({ id }) => id}
          renderItem={(party, position) => (
            <Row
              position={position}
              leading={
                party.userId ? (
                  <Avatar id={party.userId} name={matchOf(party)} />
                ) : (
                  <IconTile name={tab === 'owners' ? 'user' : 'building'} tone={matchOf(party) ? 'violet' : 'muted'} />
                )
              }
              title={party.name}
              subtitle={
                matchOf(party) ? t(`crm.matching.${tab}.is`, { name: matchOf(party) }) : t(`crm.matching.${tab}.none`)
              }
              badge={
                party.userId === null && party.deals > 0 ? (
                  <Badge tone="warning" label={t('crm.matching.deals', { number: party.deals })} />
                ) : (
                  t('crm.matching.deals', { number: party.deals })
                )
              }
              chevron
              onPress={() => setOpen(party)}
            />
          )}
          footer={Boolean(data?.length) && !query && <Note>{t(`crm.matching.${tab}.hint`)}</Note>}
          empty={
            <EmptyState
              icon="search"
              tone="muted"
              title={query ? t('common.noMatch', { query }) : t(`crm.matching.${tab}.empty`)}
            />
          }
          error={error ? errorText(error) : undefined}
          onRefresh={refetch}
        />
        {open && tab === 'owners' && (
          <MemberPicker
            {...frame}
            filter={() => true}
            value={open.userId}
            onChange={chooseMember}
            action={
              open.userId ? { label: t('crm.matching.owners.none'), onPress: () => chooseMember(null) } : undefined
            }
          />
        )}
        {open && tab === 'accounts' && (
          <PickerSheet
            {...frame}
            multiple
            options={projects.data?.map(({ id, name, crmAccountId, active }) => ({
              value: id,
              label: name,
              subtitle: crmAccountId ? lists.accounts.nameOf(crmAccountId) : undefined,
              badge: active ? undefined : t('projects.closed'),
            }))}
            value={projectIds}
            onChange={chooseProjects}
            action={{ label: t('projects.title'), onPress: () => router.push('/settings/projects') }}
          />
        )}
      </Screen>
    </RoleGate>
  );
}
