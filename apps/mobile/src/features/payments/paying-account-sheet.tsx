import { api, Chart, type PayingAccount, type Subject } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Panel } from '@/components/ui';
import { checkAccountNumber } from '@/features/bank-accounts/account-number-field';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { groupedNumber } from '@/features/documents/account-text';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';

const schema = api.updatePayingAccount.body.required().superRefine(checkAccountNumber);

const CODE = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false } as const;

type PayingAccountSheetProps = {
  account?: PayingAccount;
  accounts: PayingAccount[];
  subjects: Subject[];
  onClose: () => void;
};

export function PayingAccountSheet({ account, accounts, subjects, onClose }: PayingAccountSheetProps) {
  const { t } = useTranslation();
  const company = useCompany();
  const { typesById } = useExpenseTypes();
  const add = useChange('addPayingAccount');
  const update = useChange('updatePayingAccount');
  const chart = new Chart(
    [...typesById.values()],
    subjects,
    accounts.map(({ subjectId }) => subjectId),
  );
  const sheet = useSheetForm({
    schema,
    defaultValues: {
      number: groupedNumber(account?.number ?? ''),
      bank: account?.bank ?? '',
      holder: account?.holder ?? company.name,
      bic: account?.bic ?? '',
      subjectId: account?.subjectId ?? subjects.find(({ control }) => control === 'bank')?.id ?? '',
      archived: account?.archived ?? false,
    },
    send: ({ archived, ...body }) =>
      account
        ? update.mutateAsync({ params: { id: account.id }, body: { ...body, archived } })
        : add.mutateAsync({ body }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;
  const options = subjects
    .filter((subject) => chart.mayBePaidFrom(subject))
    .map(({ id, code, name }) => ({ value: id, label: `${code} ${name}` }));

  return (
    <FormSheet {...sheet} title={t(account ? 'payments.accounts.edit' : 'payments.accounts.add')}>
      <form.AppField name="number">
        {(field) => <field.Text {...CODE} label={t('bankAccounts.number')} autoFocus={!account} />}
      </form.AppField>
      <form.AppField name="bank">{(field) => <field.Text label={t('bankAccounts.bank')} />}</form.AppField>
      <form.AppField name="holder">{(field) => <field.Text label={t('bankAccounts.holder')} />}</form.AppField>
      <form.AppField name="bic">
        {(field) => <field.Text {...CODE} label={t('payments.accounts.bic')} placeholder={t('common.optional')} />}
      </form.AppField>
      <form.AppField name="subjectId">
        {(field) => (
          <field.Picker
            label={t('documents.line.subject')}
            hint={t('payments.accounts.subjectHint')}
            options={options}
          />
        )}
      </form.AppField>
      {account && (
        <Panel>
          <form.AppField name="archived">
            {(field) => (
              <field.Switch title={t('payments.accounts.archived')} subtitle={t('payments.accounts.archivedHint')} />
            )}
          </form.AppField>
        </Panel>
      )}
    </FormSheet>
  );
}
