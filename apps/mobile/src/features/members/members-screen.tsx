import { ADMINS, type Member } from '@defray/core';
import { compact, difference, union, xor } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  CheckboxRow,
  Chip,
  List,
  NoMatch,
  Row,
  Screen,
  SearchField,
  Segmented,
  SideBySide,
} from '@/components/ui';
import { InvitationList } from '@/features/invitations/invitation-list';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useAll } from '@/lib/query';
import { search } from '@/lib/search';
import { MemberSheet } from './member-sheet';
import { SeveralSheet } from './several-sheet';
import { useDirectory } from './use-directory';
import { useRoleNames } from './use-role-names';
import { useSortedMembers } from './use-sorted-members';

const isActive = ({ status }: Member) => status === 'active';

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
  const rowOf = useMemberRow();
  const { departmentOf, memberOf } = useDirectory();
  const roleNames = useRoleNames();
  const { members, error, refetch } = useSortedMembers({});
  const invited = useAll('listInvitations').data?.length ?? 0;
  const tab = useLocalSearchParams().tab === 'invited' ? 'invited' : 'members';
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState<string>();
  const [selection, setSelection] = useState<string[]>();

  const open = memberOf(openId);
  const textOf = ({ userId, displayName, pinyin, email, roles }: Member) =>
    [displayName, pinyin, email, departmentOf(userId)?.name, ...roleNames(roles)].join(' ');
  const found = members && search(selection ? members.filter(isActive) : members, query, textOf);
  const count = members?.filter(isActive).length;
  const tabs = [
    { value: 'members', label: t('members.joined'), count },
    { value: 'invited', label: t('members.invited'), count: invited },
  ];

  return (
    <Screen
      title={t('members.title')}
      subtitle={count !== undefined && t('members.count', { count })}
      back="/settings"
      scroll={false}
      actions={
        tab === 'members' && (
          <Chip
            label={t(selection ? 'common.cancel' : 'members.several.select')}
            onPress={() => setSelection(selection ? undefined : [])}
          />
        )
      }
      toolbar={
        <>
          <SearchField label={t('members.search')} value={query} onChangeText={setQuery} />
          {!selection && (invited > 0 || tab === 'invited') && (
            <Segmented
              label={t('members.title')}
              options={tabs}
              value={tab}
              onChange={(to) => router.setParams({ tab: to })}
            />
          )}
        </>
      }
      footer={
        selection ? (
          <SelectionBar
            selection={selection}
            shown={found?.map(({ userId }) => userId) ?? []}
            onChange={setSelection}
          />
        ) : (
          <Button
            icon="user-plus"
            label={t('invitations.title')}
            onPress={() => router.push('/settings/invite')}
            className="flex-1"
          />
        )
      }
    >
      {tab === 'invited' ? (
        <InvitationList query={query} />
      ) : (
        <List
          items={found}
          keyOf={(member) => member.userId}
          sectionOf={(member) => (isActive(member) ? undefined : t('members.former'))}
          renderItem={(member, position) =>
            selection ? (
              <CheckboxRow
                {...rowOf(member)}
                position={position}
                checked={selection.includes(member.userId)}
                onChange={() => setSelection(xor(selection, [member.userId]))}
              />
            ) : (
              <Row
                {...rowOf(member)}
                position={position}
                chevron
                onPress={() => setOpenId(member.userId)}
                disabled={!member.email}
              />
            )
          }
          empty={<NoMatch query={query} />}
          error={error ? errorText(error) : undefined}
          onRefresh={refetch}
        />
      )}
      {open && <MemberSheet member={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

type SelectionBarProps = { selection: string[]; shown: string[]; onChange: (selection?: string[]) => void };

function SelectionBar({ selection, shown, onChange }: SelectionBarProps) {
  const { t } = useTranslation();
  const [isChanging, setChanging] = useState(false);
  const hasAll = difference(shown, selection).length === 0;
  const count = selection.length;
  return (
    <View className="flex-1">
      <SideBySide>
        <Button
          variant="secondary"
          label={t(hasAll ? 'common.clear' : 'members.several.all')}
          onPress={() => onChange(hasAll ? [] : union(selection, shown))}
        />
        <Button
          label={count > 0 ? t('members.several.change', { count }) : t('members.several.none')}
          disabled={count === 0}
          onPress={() => setChanging(true)}
          className="flex-1"
        />
      </SideBySide>
      {isChanging && (
        <SeveralSheet userIds={selection} onChanged={() => onChange()} onClose={() => setChanging(false)} />
      )}
    </View>
  );
}

function useMemberRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const roleNames = useRoleNames();
  const { directory, departmentOf, nameOf } = useDirectory();
  return (member: Member) => {
    const { userId, displayName, leaderUserId, email } = member;
    const facts = [
      format.list(roleNames(member.roles)),
      departmentOf(userId)?.name,
      directory.isActive(leaderUserId) && t('members.reportsTo', { name: nameOf(leaderUserId) }),
    ];
    return {
      leading: <Avatar id={userId} name={displayName} />,
      title: displayName,
      subtitle: isActive(member) ? compact(facts).join(' · ') : email || t('members.accountDeleted'),
      badge: member.removed && <Badge label={t('members.wasRemoved')} />,
    };
  };
}
