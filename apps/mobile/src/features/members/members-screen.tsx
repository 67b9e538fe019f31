import { ADMINS, type Member } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, List, Row, type RowProps, Screen, SearchField } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { search } from '@/lib/search';
import { InvitePanel } from './invite-panel';
import { MemberSheet } from './member-sheet';
import { useDirectory } from './use-directory';
import { useRoleNames } from './use-role-names';
import { useSortedMembers } from './use-sorted-members';

/** An admin often keeps this open while colleagues join. */
const REFRESH_MS = 10_000;

export function MembersScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('members.title')} roles={ADMINS}>
      <Members />
    </RoleGate>
  );
}

function Members() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { departmentOf, memberOf } = useDirectory();
  const { members, error, refetch } = useSortedMembers({ refetchInterval: REFRESH_MS });
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState<string>();

  const open = memberOf(openId);
  const textOf = ({ userId, displayName, pinyin, email }: Member) =>
    [displayName, pinyin, email, departmentOf(userId)?.name].join(' ');

  return (
    <Screen
      title={t('members.title')}
      subtitle={members && t('members.count', { count: members.filter(({ status }) => status === 'active').length })}
      back="/settings"
      scroll={false}
      toolbar={<SearchField label={t('members.search')} value={query} onChangeText={setQuery} />}
    >
      <List
        items={members && search(members, query, textOf)}
        keyOf={(member) => member.userId}
        sectionOf={(member) => (member.status === 'left' ? t('members.former') : undefined)}
        renderItem={(member, position) => (
          <MemberRow member={member} position={position} onPress={() => setOpenId(member.userId)} />
        )}
        header={query === '' && <InvitePanel />}
        empty={<EmptyState icon="search" tone="muted" title={t('common.noMatch', { query })} />}
        error={error ? errorText(error) : undefined}
        onRefresh={refetch}
      />
      {open && <MemberSheet member={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

function MemberRow({ member, ...row }: { member: Member } & Pick<RowProps, 'position' | 'onPress'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const roleNames = useRoleNames();
  const { departmentOf, nameOf } = useDirectory();
  const leader = nameOf(member.leaderUserId);
  const facts = [
    format.list(roleNames(member.roles)),
    departmentOf(member.userId)?.name,
    leader && t('members.reportsTo', { name: leader }),
  ];
  return (
    <Row
      leading={<Avatar id={member.userId} name={member.displayName} />}
      title={member.displayName}
      subtitle={member.status === 'left' ? member.email : compact(facts).join(' · ')}
      chevron
      {...row}
    />
  );
}
