import type { Refusal, RepaymentMethod, StoredFile } from '@defray/core';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { z } from 'zod';
import { useBoundField } from '@/components/form';
import { useFieldContext } from '@/components/form/bound-field';
import { BoundDate, BoundText } from '@/components/form/fields';
import { FieldFrame, PickerField, Segmented } from '@/components/ui';
import { maskedAccount } from '@/features/documents/account-text';
import { ReceiptsField } from '@/features/files/receipts-field';
import { useAttachFiles } from '@/features/files/use-attach-files';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useQueue } from '@/lib/sync';
import { readAmount } from '@/lib/typed-amount';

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

export function PaidOnField() {
  const { t } = useTranslation();
  return <BoundDate label={t('documents.pay.date')} max={useDirectory().actor.today} className="flex-1" />;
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

export function FilesField({ label }: { label: string }) {
  const field = useFieldContext<StoredFile[]>();
  return <ReceiptsField {...useAttachFiles(field.state.value.length, (file) => field.pushValue(file))} label={label} />;
}

/** Waits until the server has the files, and gives their paths. */
export function useUpload() {
  const queue = useQueue();
  return async (files: readonly StoredFile[]) => {
    for (const { id } of files) await queue.flush(id);
    return files.map(({ path }) => path);
  };
}

/** An amount in the home currency as people type it. Nothing typed is "0". */
export function useAmountSchema(refusalOf?: (amount: string) => Refusal | undefined) {
  const errorText = useErrorText();
  const { homeCurrency } = useCompany();
  return z.string().transform((typed, context) => {
    const { amount = '0', refusal = refusalOf?.(amount) } = readAmount(typed, homeCurrency);
    if (refusal) context.addIssue(errorText(refusal));
    return amount;
  });
}
