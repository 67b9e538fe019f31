import { refusalOfFilingFor } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Avatar, FieldFrame, Text, TextLink } from '@/components/ui';
import { MemberPicker } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';

/** Whose expense it is. On a claim that is settled by the claim's applicant, so it is `fixed`. */
export function OwnerLine({ fixed }: { fixed: boolean }) {
  const { t } = useTranslation();
  const { value, onChange, error, ref } = useBoundField<string, View>();
  const { actor, members, nameOf } = useDirectory({});
  const [open, setOpen] = useState(false);

  const isMine = value === actor.userId;
  const mayFileFor = ({ userId }: { userId: string }) => !refusalOfFilingFor(actor, userId, 'ownerId');
  const canChange = !fixed && members.some((member) => member.userId !== value && mayFileFor(member));
  if (isMine && !canChange) return null;

  return (
    <FieldFrame error={error}>
      <View ref={ref} tabIndex={-1} className="-my-1 min-h-11 flex-row items-center gap-2 px-0.5 web:outline-none">
        <Avatar id={value} name={nameOf(value)} size="small" />
        <Text
          variant="secondary"
          tone={isMine ? 'muted' : 'ink'}
          weight={isMine ? 'normal' : 'semibold'}
          className="flex-1"
        >
          {isMine ? t('lines.owner.mine') : t('lines.owner.theirs', { name: nameOf(value) })}
        </Text>
        {canChange && <TextLink label={t('common.change')} onPress={() => setOpen(true)} className="items-end" />}
      </View>
      <MemberPicker
        open={open}
        onClose={() => setOpen(false)}
        title={t('lines.owner.question')}
        subtitle={t('lines.owner.effect')}
        filter={mayFileFor}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
