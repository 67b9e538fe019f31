import { api, type Company } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useForm } from '@/components/form';
import { Sheet } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useChange } from '@/lib/query';

type Props = { open: boolean; onClose: () => void; onJoined: (company: Company) => void };

export function JoinCompanySheet({ onJoined, ...sheet }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const join = useChange('joinCompany');
  const form = useForm({
    schema: api.joinCompany.body,
    defaultValues: { inviteCode: '' },
    onSubmit: (body, refuse) =>
      join
        .mutateAsync({ body })
        .then(onJoined, (error: unknown) => refuse({ field: 'inviteCode', message: errorText(error) })),
  });
  return (
    <Sheet
      {...sheet}
      title={t('companies.join.title')}
      footer={
        <form.AppForm>
          <form.Submit label={t('companies.join.action')} className="flex-1" />
        </form.AppForm>
      }
    >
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
    </Sheet>
  );
}
