import type { Role } from '@defray/core';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { CheckboxRow, FieldFrame, namedOption, Panel, PickerField } from '@/components/ui';
import { useAll } from '@/lib/query';
import { MemberField } from './member-picker';
import { useDirectory } from './use-directory';
import { GRANTED_ROLES } from './use-role-names';

/** Null is "none". Undefined, in a form for several members, leaves each as they are. */
function useChoice(none: string) {
  const { t } = useTranslation();
  const field = useBoundField<string | null | undefined, View>();
  const clearing = (label: string) =>
    field.value === null ? undefined : { label, onPress: () => field.onChange(null) };
  return { field: { ...field, placeholder: field.value === undefined ? t('members.several.keep') : none }, clearing };
}

export function DepartmentField() {
  const { t } = useTranslation();
  const { field } = useChoice(t('common.optional'));
  const { departments, departmentsById } = useDirectory();
  const options = departments
    .filter(({ id, archived }) => !archived || id === field.value)
    .map(({ id, name, parentId }) => ({ value: id, label: name, subtitle: departmentsById.get(parentId ?? '')?.name }));
  return <PickerField {...field} label={t('members.department')} options={options} />;
}

export function LeaderField({ exceptId }: { exceptId?: string }) {
  const { t } = useTranslation();
  const { field, clearing } = useChoice(t('members.departmentHead'));
  return (
    <MemberField
      {...field}
      label={t('members.leader')}
      hint={t('members.leaderHint')}
      filter={(other) => other.status === 'active' && other.userId !== exceptId}
      action={clearing(t('members.useDepartmentHead'))}
    />
  );
}

/** Shown once the company has grades. */
export function GradeField() {
  const { t } = useTranslation();
  const { field, clearing } = useChoice(t('members.noGrade'));
  const options = useAll('listGrades').data?.map(namedOption);
  if (!options?.length) return null;
  return (
    <PickerField {...field} label={t('members.grade')} options={options} action={clearing(t('members.noGrade'))} />
  );
}

export function RolesField() {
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
