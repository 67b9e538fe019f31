import type { Member, Role } from '@defray/core';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Button, CheckboxRow, FieldFrame, Panel, SectionHeader, Sheet } from '@/components/ui';
import { useMe } from '@/lib/session';
import { MemberField } from './member-picker';
import { useDirectory } from './use-directory';
import { useMemberForm } from './use-member-form';
import { GRANTED_ROLES } from './use-role-names';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  const { form, remove, removing } = useMemberForm(member, onClose);
  const departments = useDirectory()
    .departments.filter(({ id, archived }) => !archived || id === member.departmentId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const active = member.status === 'active';

  return (
    <Sheet
      open
      onClose={onClose}
      title={member.displayName}
      subtitle={member.email}
      footer={
        <form.AppForm>
          {active && member.userId !== me.id && (
            <Button variant="danger" label={t('common.remove')} loading={removing} onPress={remove} />
          )}
          <form.Submit label={t(active ? 'common.save' : 'members.letBackIn')} className="flex-1" />
        </form.AppForm>
      }
    >
      <form.AppForm>
        <form.Refusal />
      </form.AppForm>
      <form.AppField name="departmentId">
        {(field) => <field.Picker label={t('members.department')} options={departments} />}
      </form.AppField>
      <form.AppField name="leaderUserId">{() => <LeaderField userId={member.userId} />}</form.AppField>
      <SectionHeader title={t('members.rolesTitle')} />
      <form.AppField name="roles">{() => <RolesField />}</form.AppField>
    </Sheet>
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
