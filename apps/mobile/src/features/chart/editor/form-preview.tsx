import type { ExpenseType } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useForm } from '@/components/form';
import { Banner, Chip, toast } from '@/components/ui';
import { useAttachFiles } from '@/features/files/use-attach-files';
import { ExpenseFields } from '@/features/lines/expense-fields';
import { BLANK_VALUES, expenseSchema, previewLine } from '@/features/lines/expense-values';
import { useConversion } from '@/features/rates/use-conversion';
import { today } from '@/lib/format';
import { useCompany, useMe } from '@/lib/session';

/** The employees' own form for the type as edited so far. It can be tried, and keeps nothing. */
export function FormPreview({ type }: { type: ExpenseType }) {
  const { t } = useTranslation();
  const { id: ownerId } = useMe();
  const { homeCurrency } = useCompany();
  const form = useForm({
    schema: expenseSchema(() => type),
    defaultValues: { ...BLANK_VALUES, ownerId, typeId: type.id, currency: homeCurrency, date: today() },
    onSubmit: noop,
  });
  const values = useStore(form.store, (state) => state.values);
  const conversion = useConversion(type.entry === 'quantity' ? homeCurrency : values.currency, values.date);
  const attaching = { ...useAttachFiles(0, noop), attachFrom: async () => toast(t('chart.editor.noFiles')) };
  const alone = { id: '', claimId: null, createdById: ownerId, others: [], checked: undefined };

  return (
    <>
      <Banner icon="eye">{t('chart.editor.previewHint')}</Banner>
      <ExpenseFields
        {...previewLine(values, { ...conversion, ...alone, homeCurrency, type })}
        {...{ form, type, conversion, attaching }}
        typeChoice={
          <View className="-my-1 flex-row">
            <Chip selected label={type.name} icon={type.icon} onPress={noop} />
          </View>
        }
      />
    </>
  );
}
