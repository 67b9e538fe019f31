import { api, type Member, type Role } from '@defray/core';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { CheckboxRow, confirm, FieldFrame, Panel, SectionHeader } from '@/components/ui';
import { useChange } from '@/lib/query';
import { useMe } from '@/lib/session';
import { MemberField } from './member-picker';
import { useDirectory } from './use-directory';
import { GRANTED_ROLES } from './use-role-names';

const schema = api.updateMember.body.omit({ status: true, gradeId: true }).required();

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { userId, displayName: name, roles, departmentId, leaderUserId } = member;
  const { t } = useTranslation();
  const me = useMe();
  const update = useChange('updateMember');
  const removal = useChange('removeMember');
  const active = member.status === 'active';
  const sheet = useSheetForm({
    schema,
    defaultValues: { roles, departmentId, leaderUserId },
    send: (values) =>
      update.mutateAsync({ params: { userId }, body: active ? values : { ...values, status: 'active' } }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;
  const departments = useDirectory()
    .departments.filter(({ id, archived }) => !archived || id === departmentId)
    .map((department) => ({ value: department.id, label: department.name }));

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
      subtitle={member.email}
      submit={active ? undefined : { label: t('members.letBackIn') }}
      other={
        active && userId !== me.id
          ? { variant: 'danger', label: t('common.remove'), loading: removal.isPending, onPress: remove }
          : undefined
      }
    >
      <form.AppField name="departmentId">
        {(field) => <field.Picker label={t('members.department')} options={departments} />}
      </form.AppField>
      <form.AppField name="leaderUserId">{() => <LeaderField userId={member.userId} />}</form.AppField>
      <SectionHeader title={t('members.rolesTitle')} />
      <form.AppField name="roles">{() => <RolesField />}</form.AppField>
    </FormSheet>
  );
}

function LeaderField({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { value, onChange, ...field } = useBoundField<string | null, View>();
  return (
    <MemberField
      {...field}
      value={value}
      onChange={onChange}
      label={t('members.leader')}
      placeholder={t('members.departmentHead')}
      hint={t('members.leaderHint')}
      filter={(other) => other.status === 'active' && other.userId !== userId}
      action={value ? { label: t('members.useDepartmentHead'), onPress: () => onChange(null) } : undefined}
    />
  );
}

function RolesField() {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField<Role[], View>();
  return (
    <FieldFrame error={error}>
      <Panel>
        {GRANTED_ROLES.map((role) => (
          <CheckboxRow
            key={role}
            title={t(`members.roles.${role}`)}
            subtitle={t(`members.duties.${role}`)}
            checked={value.includes(role)}
            onChange={() => onChange(xor(value, [role]))}
          />
        ))}
      </Panel>
    </FieldFrame>
  );
}
