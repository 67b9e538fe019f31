import type { Href } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Chip, ChipRow, goBack, IconButton, Screen, toast } from '@/components/ui';
import { SharedBill } from '@/features/allocation/shared-bill';
import { useAttachFiles } from '@/features/files/use-attach-files';
import { useDirectory } from '@/features/members/use-directory';
import { PolicyChip } from '@/features/policy/policy-links';
import { useOnline } from '@/lib/api';
import { ExpenseFields } from './expense-fields';
import type { ExpenseValues } from './expense-values';
import { OwnerLine } from './owner-line';
import { TypeChips } from './type-chips';
import { useExpenseForm, type ExpenseSource } from './use-expense-form';
import { useFilling } from './use-filling';
import { useTypeChoice } from './use-type-choice';
import { UsedInvoice } from './used-invoice';

type ExpenseFormProps = ExpenseSource & {
  opensCamera?: boolean;
  notice?: ReactNode;
  /** Starts the form again from `start`. */
  onReset: () => void;
  onNext?: (saved: ExpenseValues) => void;
};

export function ExpenseForm({ opensCamera = false, notice, onReset, onNext, ...source }: ExpenseFormProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { actor, nameOf } = useDirectory();
  const expense = useExpenseForm(source);
  const { form, line } = expense;
  const types = useTypeChoice(expense, !source.saved);
  const attaching = useAttachFiles(line.receipts.length, expense.attach, source.saved ? undefined : expense.setApart);
  const filling = useFilling(expense, source);
  const parent: Href = source.claimId ? `/claims/${source.claimId}` : '/';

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
        <>
          <PolicyChip />
          {expense.isKept && <IconButton icon="trash" label={t('lines.delete')} onPress={remove} className="-mr-2" />}
        </>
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
      <UsedInvoice
        refusal={source.saved?.refusal}
        onNumber={(invoiceNo) => {
          form.setFieldValue('invoiceNo', invoiceNo);
          return save();
        }}
      />
      {expense.wasRestored && (
        <Banner action={{ label: t('lines.discard'), onPress: discardRestored }}>{t('lines.restored')}</Banner>
      )}
      <form.AppForm>
        <form.Refusal />
      </form.AppForm>

      <ExpenseFields
        {...expense}
        attaching={attaching}
        filling={filling}
        saved={source.saved}
        autoFocus={!opensCamera && source.start.amount === ''}
        onSubmit={() => save()}
        typeChoice={
          <form.AppField name="typeId">
            {() => <TypeChips ownerId={line.ownerId} offered={types.offered} onChoose={types.choose} />}
          </form.AppField>
        }
        onMerchant={types.followMerchant}
        merchantSuggestions={
          types.suggestions.length > 0 && (
            <ChipRow>
              {types.suggestions.map(({ merchant, type }) => (
                <Chip
                  key={merchant}
                  icon={type.icon}
                  label={`${merchant} · ${type.name}`}
                  onPress={() => {
                    form.setFieldValue('merchant', merchant);
                    types.choose(type.id);
                  }}
                />
              ))}
            </ChipRow>
          )
        }
      />
      <SharedBill form={form} line={line} />
      <form.AppField name="ownerId">{() => <OwnerLine fixed={source.claimId !== null} />}</form.AppField>
    </Screen>
  );
}
