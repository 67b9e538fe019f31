import { ADMINS, api } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useForm, useRefusalReason } from '@/components/form';
import { goBack, Note, Screen, toast } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';

const schema = api.updateCompany.body.pick({ legalName: true, taxId: true }).required();

export function InvoiceDetailsScreen() {
  const { t } = useTranslation();
  const reasonOf = useRefusalReason();
  const { legalName, taxId } = useCompany();
  const update = useChange('updateCompany');
  const form = useForm({
    schema,
    defaultValues: { legalName, taxId },
    async onSubmit(body, refuse) {
      try {
        await update.mutateAsync({ body });
        toast(t('common.saved'));
        goBack('/settings');
      } catch (error) {
        refuse(reasonOf(error));
      }
    },
  });
  const title = t('reading.details.title');

  return (
    <RoleGate title={title} roles={ADMINS}>
      <form.AppForm>
        <Screen title={title} back="/settings" footer={<form.Submit label={t('common.save')} className="flex-1" />}>
          <form.Refusal />
          <form.AppField name="legalName">
            {(field) => <field.Text label={t('reading.details.legalName')} hint={t('reading.details.legalNameHint')} />}
          </form.AppField>
          <form.AppField name="taxId">
            {(field) => (
              <field.Text
                label={t('reading.details.taxId')}
                hint={t('reading.details.taxIdHint')}
                autoCapitalize="characters"
                autoCorrect={false}
              />
            )}
          </form.AppField>
          <Note icon="flag">{t('reading.details.effect')}</Note>
        </Screen>
      </form.AppForm>
    </RoleGate>
  );
}
