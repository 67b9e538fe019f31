import { api, type Project } from '@defray/core';
import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Panel } from '@/components/ui';
import { useAccounts } from '@/features/crm/use-accounts';
import { useChange } from '@/lib/query';
import { useOptionalAmount } from '@/lib/use-optional-amount';

export function ProjectSheet({ project, onClose }: { project?: Project; onClose: () => void }) {
  const { t } = useTranslation();
  const budget = useOptionalAmount();
  const { data: accounts = [], nameOf } = useAccounts();
  const optionOf = (id: string) => ({ value: id, label: nameOf(id) });
  const create = useChange('createProject');
  const update = useChange('updateProject');
  const sheet = useSheetForm({
    schema: api.createProject.body.extend({ budget: budget.schema }),
    defaultValues: {
      name: project?.name ?? '',
      budget: project?.budget ?? '',
      crmAccountId: project?.crmAccountId ?? '',
      active: project?.active ?? true,
    },
    send(values) {
      const body = { ...values, crmAccountId: values.crmAccountId || null };
      return project ? update.mutateAsync({ params: { id: project.id }, body }) : create.mutateAsync({ body });
    },
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;

  return (
    <FormSheet {...sheet} title={t(project ? 'projects.edit' : 'projects.add')}>
      <form.AppField name="name">
        {(field) => <field.Text label={t('projects.name')} autoFocus={!project} />}
      </form.AppField>
      <form.AppField name="budget">
        {(field) => (
          <field.Text
            {...budget.input}
            label={t('projects.budget', { currency: budget.currency })}
            hint={t('projects.budgetHint')}
          />
        )}
      </form.AppField>
      <form.AppField name="crmAccountId">
        {(field) => (
          <field.Picker
            label={t('projects.crm')}
            placeholder={t('common.optional')}
            hint={t('projects.crmHint')}
            searchLabel={t('projects.crmSearch')}
            options={uniq(compact([field.state.value, ...accounts.map(({ id }) => id)])).map(optionOf)}
            typedOption={optionOf}
            action={{ label: t('projects.crmNone'), onPress: () => field.handleChange('') }}
          />
        )}
      </form.AppField>
      {project && (
        <Panel>
          <form.AppField name="active">
            {(field) => <field.Switch title={t('projects.active')} subtitle={t('projects.activeHint')} />}
          </form.AppField>
        </Panel>
      )}
    </FormSheet>
  );
}
