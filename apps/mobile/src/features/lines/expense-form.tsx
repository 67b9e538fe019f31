import { toDecimal } from '@defray/core';
import type { Href } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, goBack, IconButton, Screen, toast } from '@/components/ui';
import { ReceiptsField } from '@/features/files/receipts-field';
import { useAttachFiles } from '@/features/files/use-attach-files';
import { useDirectory } from '@/features/members/use-directory';
import { ConversionNote } from '@/features/rates/conversion-note';
import { useOnline } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { AmountField } from './amount-field';
import { CurrencyChip } from './currency-chip';
import type { ExpenseValues } from './expense-values';
import { InvoiceFields } from './invoice-fields';
import { OwnerLine } from './owner-line';
import { TypeChips } from './type-chips';
import { useExpenseForm, type ExpenseSource } from './use-expense-form';

type ExpenseFormProps = ExpenseSource & {
  opensCamera?: boolean;
  notice?: ReactNode;
  /** Starts the form again from `start`. */
  onReset: () => void;
  onNext?: (saved: ExpenseValues) => void;
};

export function ExpenseForm({ opensCamera = false, notice, onReset, onNext, ...source }: ExpenseFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { homeCurrency } = useCompany();
  const { actor, nameOf } = useDirectory();
  const { form, line, excess, type, conversion, ...expense } = useExpenseForm(source);
  const attaching = useAttachFiles(line.receipts.length, expense.attach);
  const parent: Href = source.claimId ? `/claims/${source.claimId}` : '/';
  const money = (minor: number) => format.money(toDecimal(minor, homeCurrency));

  const openCamera = useEffectEvent(() => attaching.attachFrom('camera'));
  useEffect(() => {
    if (opensCamera) void openCamera();
  }, [opensCamera]);

  async function save(then: () => void = () => goBack(parent)) {
    if (attaching.isBusy || !(await expense.save())) return;
    toast(t(online ? 'lines.saved' : 'lines.savedOffline'));
    then();
  }

  function remove() {
    expense.remove();
    goBack(parent);
  }

  function discardRestored() {
    expense.forgetUnsaved();
    onReset();
  }

  return (
    <Screen
      title={t(source.saved ? 'lines.editTitle' : 'lines.newTitle')}
      subtitle={line.ownerId === actor.userId ? undefined : t('lines.owner.for', { name: nameOf(line.ownerId) })}
      close={parent}
      actions={
        expense.isKept && <IconButton icon="trash" label={t('lines.delete')} onPress={remove} className="-mr-2" />
      }
      footer={
        <>
          {onNext && (
            <Button
              variant="secondary"
              label={t('lines.saveAndNext')}
              onPress={() => save(() => onNext(form.state.values))}
              className="shrink"
            />
          )}
          <Button label={t('common.save')} loading={attaching.isBusy} onPress={() => save()} className="grow" />
        </>
      }
    >
      {notice}
      {expense.wasRestored && (
        <Banner action={{ label: t('lines.discard'), onPress: discardRestored }}>{t('lines.restored')}</Banner>
      )}
      <form.AppForm>
        <form.Refusal />
      </form.AppForm>

      <View className="gap-1 pb-2">
        <form.AppField name="amount">
          {() => (
            <AmountField
              placeholder={toDecimal(0, line.currency)}
              autoFocus={!opensCamera && source.start.amount === ''}
              currency={<form.AppField name="currency">{() => <CurrencyChip />}</form.AppField>}
              onSubmit={() => save()}
            />
          )}
        </form.AppField>
        <ConversionNote conversion={conversion} currency={line.currency} homeAmount={line.homeAmount} />
      </View>
      <form.AppField name="typeId">{() => <TypeChips />}</form.AppField>

      {excess && (
        <>
          <Banner tone="danger" icon="flag">
            {t(`lines.over.${excess.per}`, {
              amount: money(excess.overBy),
              limit: money(excess.limit),
              type: type?.name,
            })}
          </Banner>
          <form.AppField name="overReason">{(field) => <field.Text label={t('lines.reason')} />}</form.AppField>
        </>
      )}

      <View className="gap-3 wide:flex-row">
        <form.AppField name="date">
          {(field) => <field.Date label={t('lines.date')} className="wide:flex-1" />}
        </form.AppField>
        <form.AppField name="merchant">
          {(field) => (
            <field.Text label={t('lines.merchant')} placeholder={t('common.optional')} className="wide:flex-2" />
          )}
        </form.AppField>
      </View>
      <form.AppField name="note">
        {(field) => <field.Text label={t('lines.note')} placeholder={t('common.optional')} />}
      </form.AppField>
      <form.AppField name="receipts">{() => <ReceiptsField {...attaching} />}</form.AppField>
      <InvoiceFields form={form} saved={source.saved} />
      <form.AppField name="ownerId">{() => <OwnerLine fixed={source.claimId !== null} />}</form.AppField>
    </Screen>
  );
}
