import { api } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { useChange } from '@/lib/query';
import { DepartmentField, GradeField, LeaderField } from './member-fields';
import { GRANTED_ROLES } from './use-role-names';

type Props = { userIds: string[]; onChanged: () => void; onClose: () => void };

export function SeveralSheet({ userIds, onChanged, onClose }: Props) {
  const { t } = useTranslation();
  const update = useChange('updateMembers');
  const count = userIds.length;
  const sheet = useSheetForm({
    schema: api.updateMembers.body,
    defaultValues: { userIds, addRoles: [], removeRoles: [] },
    send: (body) => update.mutateAsync({ body }).then(onChanged),
    sent: t('members.several.changed', { count }),
    onClose,
  });
  const { form } = sheet;
  const roles = {
    placeholder: t('common.none'),
    options: GRANTED_ROLES.map((value) => ({ value, label: t(`members.roles.${value}`) })),
  };
  return (
    <FormSheet {...sheet} title={t('members.several.change', { count })}>
      <form.AppField name="departmentId">{() => <DepartmentField />}</form.AppField>
      <form.AppField name="leaderUserId">{() => <LeaderField />}</form.AppField>
      <form.AppField name="gradeId">{() => <GradeField />}</form.AppField>
      {(['addRoles', 'removeRoles'] as const).map((name) => (
        <form.AppField key={name} name={name}>
          {(field) => <field.MultiPicker label={t(`members.several.${name}`)} {...roles} />}
        </form.AppField>
      ))}
    </FormSheet>
  );
}
