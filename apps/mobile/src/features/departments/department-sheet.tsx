import { api, type Department } from '@defray/core';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { z } from 'zod';
import { useBoundField } from '@/components/form';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { toast } from '@/components/ui';
import { MemberField } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { useChange } from '@/lib/query';
import { toastError } from '@/lib/toast-error';
import { useOptionalAmount } from '@/lib/use-optional-amount';
import { pathOf, possibleParents } from './department-tree';

const fields = api.createDepartment.body
  .pick({ name: true, headUserId: true })
  .extend({ parentId: z.string().transform((id) => id || null) });

export function DepartmentSheet({ department, onClose }: { department?: Department; onClose: () => void }) {
  const { t } = useTranslation();
  const { departments } = useDirectory();
  const budget = useOptionalAmount();
  const create = useChange('createDepartment');
  const update = useChange('updateDepartment');
  const archive = useChange('updateDepartment');
  const sheet = useSheetForm({
    schema: fields.extend({ budgetAnnual: budget.schema }),
    defaultValues: {
      name: department?.name ?? '',
      parentId: department?.parentId ?? '',
      headUserId: department?.headUserId ?? null,
      budgetAnnual: department?.budgetAnnual ?? '',
    },
    send: (body) =>
      department ? update.mutateAsync({ params: { id: department.id }, body }) : create.mutateAsync({ body }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;

  async function toggleArchived({ id, name, archived }: Department) {
    const set = (to: boolean) => archive.mutateAsync({ params: { id }, body: { archived: to } });
    await set(!archived);
    toast(t(archived ? 'departments.wasRestored' : 'departments.wasArchived', { name }), {
      undo: () => set(archived).catch(toastError),
    });
  }

  const parents = possibleParents(departments, department?.id).map((parent) => ({
    value: parent.id,
    label: parent.name,
    subtitle: pathOf(parent),
  }));

  return (
    <FormSheet
      {...sheet}
      title={t(department ? 'departments.edit' : 'departments.add')}
      other={
        department && {
          label: t(department.archived ? 'departments.restore' : 'departments.archive'),
          loading: archive.isPending,
          onPress: () => sheet.attempt(() => toggleArchived(department)),
        }
      }
    >
      <form.AppField name="name">
        {(field) => <field.Text label={t('departments.name')} autoFocus={!department} />}
      </form.AppField>
      <form.AppField name="parentId">
        {(field) => (
          <field.Picker
            label={t('departments.parent')}
            options={[{ value: '', label: t('departments.topLevel') }, ...parents]}
          />
        )}
      </form.AppField>
      <form.AppField name="headUserId">{() => <HeadField />}</form.AppField>
      <form.AppField name="budgetAnnual">
        {(field) => (
          <field.Text
            {...budget.input}
            label={t('departments.budget', { currency: budget.currency })}
            hint={t('departments.budgetHint')}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

function HeadField() {
  const { t } = useTranslation();
  const field = useBoundField<string | null, View>();
  const { value, onChange } = field;
  return (
    <MemberField
      {...field}
      label={t('departments.head')}
      placeholder={t('departments.noHead')}
      hint={t('departments.headHint')}
      action={value ? { label: t('departments.noHead'), onPress: () => onChange(null) } : undefined}
    />
  );
}
