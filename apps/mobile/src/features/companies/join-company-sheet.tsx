import { api, type Company } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { useChange } from '@/lib/query';

export function JoinCompanySheet({ onJoined, onClose }: { onJoined: (company: Company) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const join = useChange('joinCompany');
  const sheet = useSheetForm({
    schema: api.joinCompany.body,
    defaultValues: { inviteCode: '' },
    send: (body) => join.mutateAsync({ body }).then(onJoined),
    onClose,
  });
  const { form } = sheet;
  return (
    <FormSheet {...sheet} title={t('companies.join.title')} submit={{ label: t('companies.join.action') }}>
      <form.AppField name="inviteCode">
        {(field) => (
          <field.Text
            label={t('companies.inviteCode')}
            hint={t('companies.join.where')}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
