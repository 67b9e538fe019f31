import { api, type Company } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { InviteCodeField } from '@/features/accounts/account-fields';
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
        {() => <InviteCodeField autoFocus onSubmitEditing={() => form.handleSubmit()} />}
      </form.AppField>
    </FormSheet>
  );
}
