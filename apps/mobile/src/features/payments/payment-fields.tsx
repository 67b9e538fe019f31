import type { RepaymentMethod } from '@defray/core';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { BoundDate, BoundText } from '@/components/form/fields';
import { FieldFrame, PickerField, Segmented } from '@/components/ui';
import { maskedAccount } from '@/features/documents/account-text';
import { useDirectory } from '@/features/members/use-directory';
import { useAll } from '@/lib/query';

// What every form that moves money asks. Each field stands inside a `form.AppField`.

export const usePayingAccounts = () => useAll('listPayingAccounts').data?.filter(({ archived }) => !archived) ?? [];

/** Null is the company's first account. A company with none is not asked. */
export function PayingAccountField({ label }: { label?: string }) {
  const { t } = useTranslation();
  const accounts = usePayingAccounts();
  const { value, ...field } = useBoundField<string | null, View>();
  if (!accounts[0]) return null;
  const options = accounts.map((account) => ({
    value: account.id,
    label: maskedAccount(account),
    subtitle: account.holder,
  }));
  return (
    <PickerField {...field} label={label ?? t('payments.from')} options={options} value={value ?? accounts[0].id} />
  );
}

export function MethodField({ methods = ['transfer', 'cash'] }: { methods?: readonly RepaymentMethod[] }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField<RepaymentMethod, View>();
  const options = methods.map((method) => ({ value: method, label: t(`payments.methods.${method}`) }));
  return (
    <FieldFrame error={error}>
      <Segmented label={t('payments.method')} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function PaidOnField({ label }: { label?: string }) {
  const { t } = useTranslation();
  return <BoundDate label={label ?? t('documents.pay.date')} max={useDirectory().actor.today} className="flex-1" />;
}

export function ReferenceField() {
  const { t } = useTranslation();
  return (
    <BoundText
      label={t('documents.pay.reference')}
      placeholder={t('common.optional')}
      autoCorrect={false}
      className="flex-1"
    />
  );
}
