import type { Member } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Avatar, PickerField, PickerSheet } from '@/components/ui';
import type { PickerChoice, PickerFieldFrame, PickerFrame, PickerSource } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useCompany, useMe } from '@/lib/session';
import { useDirectory } from './use-directory';
import { useSortedMembers } from './use-sorted-members';

type MemberSource = Pick<PickerSource, 'action'> & {
  /** Who can be chosen. By default, everyone who has not left. */
  filter?: (member: Member) => boolean;
};

const isActive = (member: Member) => member.status === 'active';

function useMemberSource({ filter = isActive, value }: MemberSource & PickerChoice): PickerSource {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const me = useMe();
  const company = useCompany();
  const { departmentOf } = useDirectory();
  const { members, error, refetch } = useSortedMembers();
  const chosen = [value].flat();

  function noteOn(member: Member) {
    if (member.userId === me.id) return t('common.you');
    return isActive(member) ? undefined : t('members.left');
  }

  return {
    // Whoever is chosen stays in the list, so that the field can name them.
    options: members
      ?.filter((member) => filter(member) || chosen.includes(member.userId))
      .map((member) => ({
        value: member.userId,
        label: member.displayName,
        subtitle: compact([departmentOf(member.userId)?.name, member.email]).join(' · '),
        keywords: member.pinyin,
        leading: <Avatar id={member.userId} name={member.displayName} />,
        badge: noteOn(member),
      })),
    recentKey: `members ${company.id}`,
    searchLabel: t('members.search'),
    loadError: error ? errorText(error) : undefined,
    onRetry: refetch,
  };
}

/** Finds members by name, pinyin, email and department. Its values are user ids. */
export function MemberPicker(props: PickerFrame & MemberSource & PickerChoice) {
  return <PickerSheet {...useMemberSource(props)} {...props} />;
}

export function MemberField(props: PickerFieldFrame & MemberSource & PickerChoice) {
  return <PickerField {...useMemberSource(props)} {...props} />;
}

/** A form's field for one active member. */
export function BoundMember({ label, exceptId }: { label: string; exceptId?: string }) {
  return (
    <MemberField
      {...useBoundField<string, View>()}
      label={label}
      filter={(member) => isActive(member) && member.userId !== exceptId}
    />
  );
}
