import { api, type Member } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { confirm, SectionHeader } from '@/components/ui';
import { useReach } from '@/features/invitations/use-reach';
import { useChange } from '@/lib/query';
import { useMe } from '@/lib/session';
import { DepartmentField, GradeField, LeaderField, RolesField } from './member-fields';

const schema = api.updateMember.body.omit({ status: true }).required();

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { userId, displayName: name, roles, departmentId, leaderUserId, gradeId, email } = member;
  const { t } = useTranslation();
  const me = useMe();
  const update = useChange('updateMember');
  const removal = useChange('removeMember');
  const active = member.status === 'active';
  const sheet = useSheetForm({
    schema,
    defaultValues: { roles, departmentId, leaderUserId, gradeId },
    send: (values) =>
      update.mutateAsync({ params: { userId }, body: active ? values : { ...values, status: 'active' } }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;
  const isUnproved = useReach().sendsMail && !member.emailVerified;

  async function remove() {
    const agreed = await confirm({
      title: t('members.removeQuestion', { name }),
      message: t('members.removeEffect'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (agreed) await sheet.attempt(() => removal.mutateAsync({ params: { userId } }), t('members.removed', { name }));
  }

  return (
    <FormSheet
      {...sheet}
      title={name}
      subtitle={isUnproved ? t('members.unconfirmed', { email }) : email}
      submit={active ? undefined : { label: t('members.letBackIn') }}
      other={
        active && userId !== me.id
          ? { variant: 'danger', label: t('common.remove'), loading: removal.isPending, onPress: remove }
          : undefined
      }
    >
      <form.AppField name="departmentId">{() => <DepartmentField />}</form.AppField>
      <form.AppField name="leaderUserId">{() => <LeaderField exceptId={userId} />}</form.AppField>
      <form.AppField name="gradeId">{() => <GradeField />}</form.AppField>
      <SectionHeader title={t('members.rolesTitle')} />
      <form.AppField name="roles">{() => <RolesField />}</form.AppField>
    </FormSheet>
  );
}
