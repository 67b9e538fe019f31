import { api, type BankAccount } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { confirm, Panel } from '@/components/ui';
import { groupedNumber, maskedAccount } from '@/features/documents/account-text';
import { useChange } from '@/lib/query';
import { useMe } from '@/lib/session';
import { AccountNumberField, checkAccountNumber } from './account-number-field';

const schema = api.addBankAccount.body.required().superRefine(checkAccountNumber);

type BankAccountSheetProps = { account?: BankAccount; first: boolean; onClose: () => void };

export function BankAccountSheet({ account, first, onClose }: BankAccountSheetProps) {
  const { t } = useTranslation();
  const me = useMe();
  const add = useChange('addBankAccount');
  const update = useChange('updateBankAccount');
  const removal = useChange('removeBankAccount');
  const isDefault = account?.isDefault ?? first;
  const sheet = useSheetForm({
    schema,
    defaultValues: {
      number: groupedNumber(account?.number ?? ''),
      bank: account?.bank ?? '',
      holder: account?.holder ?? me.displayName,
      isDefault,
    },
    send: (body) => (account ? update.mutateAsync({ params: { id: account.id }, body }) : add.mutateAsync({ body })),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;

  async function remove(saved: BankAccount) {
    const agreed = await confirm({
      title: t('bankAccounts.removeTitle', { account: maskedAccount(saved) }),
      message: t('bankAccounts.removeEffect'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (agreed) await sheet.attempt(() => removal.mutateAsync({ params: { id: saved.id } }), t('bankAccounts.removed'));
  }

  return (
    <FormSheet
      {...sheet}
      title={t(account ? 'bankAccounts.edit' : 'bankAccounts.add')}
      other={
        account && {
          label: t('common.remove'),
          variant: 'danger',
          loading: removal.isPending,
          onPress: () => remove(account),
        }
      }
    >
      <form.AppField name="number">{() => <AccountNumberField autoFocus={!account} />}</form.AppField>
      <form.AppField name="bank">{(field) => <field.Text label={t('bankAccounts.bank')} />}</form.AppField>
      <form.AppField name="holder">{(field) => <field.Text label={t('bankAccounts.holder')} />}</form.AppField>
      {!isDefault && (
        <Panel>
          <form.AppField name="isDefault">
            {(field) => <field.Switch title={t('bankAccounts.makeDefault')} subtitle={t('bankAccounts.defaultHint')} />}
          </form.AppField>
        </Panel>
      )}
    </FormSheet>
  );
}
