import { bankDetails, type BankDetails } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { AccountNumberField, checkAccountNumber } from '@/features/bank-accounts/account-number-field';
import { useChange } from '@/lib/query';
import { useNames } from '../use-names';

const schema = bankDetails.required().superRefine(checkAccountNumber);

type NewAccountSheetProps = {
  payeeId: string;
  onSaved: (accountId: string) => void;
  onType: (details: BankDetails) => Promise<unknown>;
  onClose: () => void;
};

/** The user's own account is saved for next time. Anyone else's is for this document, and they confirm it. */
export function NewAccountSheet({ payeeId, onSaved, onType, onClose }: NewAccountSheetProps) {
  const { t } = useTranslation();
  const { myId, nameOf } = useNames();
  const add = useChange('addBankAccount');
  const whose = payeeId === myId ? 'mine' : 'theirs';
  const name = nameOf(payeeId);

  const sheet = useSheetForm({
    schema,
    defaultValues: { number: '', bank: '', holder: name },
    send: async (body) => (whose === 'mine' ? onSaved((await add.mutateAsync({ body })).id) : onType(body)),
    onClose,
  });
  const { form } = sheet;

  return (
    <FormSheet
      {...sheet}
      title={t(`people.payout.${whose}.add`)}
      subtitle={t(`people.payout.${whose}.addEffect`, { name })}
    >
      <form.AppField name="number">{() => <AccountNumberField autoFocus />}</form.AppField>
      <form.AppField name="bank">{(field) => <field.Text label={t('bankAccounts.bank')} />}</form.AppField>
      <form.AppField name="holder">{(field) => <field.Text label={t('bankAccounts.holder')} />}</form.AppField>
    </FormSheet>
  );
}
