import { api, type Grade } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { confirm } from '@/components/ui';
import { MemberField } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { useChange } from '@/lib/query';

export function GradeSheet({ grade, onClose }: { grade?: Grade; onClose: () => void }) {
  const { t } = useTranslation();
  const { members } = useDirectory();
  const create = useChange('createGrade');
  const update = useChange('updateGrade');
  const remove = useChange('deleteGrade');
  const holders = members.filter(({ gradeId, status }) => gradeId === grade?.id && status === 'active');
  const sheet = useSheetForm({
    schema: api.createGrade.body.required(),
    defaultValues: { name: grade?.name ?? '', memberIds: holders.map(({ userId }) => userId) },
    send: (body) => (grade ? update.mutateAsync({ params: { id: grade.id }, body }) : create.mutateAsync({ body })),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;

  async function deleteGrade({ id, name }: Grade) {
    const question = { title: t('standards.deleteQuestion', { name }), message: t('standards.deleteEffect') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))
      await sheet.attempt(() => remove.mutateAsync({ params: { id } }), t('standards.deleted'));
  }

  return (
    <FormSheet
      {...sheet}
      title={t(grade ? 'standards.grade' : 'standards.addGrade')}
      other={grade && { variant: 'danger', label: t('common.delete'), onPress: () => deleteGrade(grade) }}
    >
      <form.AppField name="name">
        {(field) => (
          <field.Text label={t('standards.gradeName')} placeholder={t('standards.gradeExample')} autoFocus={!grade} />
        )}
      </form.AppField>
      <form.AppField name="memberIds">
        {(field) => (
          <MemberField
            multiple
            label={t('standards.members')}
            hint={t('standards.membersHint')}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
