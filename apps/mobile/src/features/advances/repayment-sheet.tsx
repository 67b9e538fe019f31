import { REPAYMENT_METHODS, type Advance, type RepaymentInput } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { SideBySide } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { MethodField, PaidOnField, PayingAccountField, ReferenceField } from '@/features/payments/payment-fields';
import { blankTerms, termsSchema } from '@/features/payments/payment-terms';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import { useAmountSchema } from '@/lib/use-amount-schema';
import { useSums } from '@/lib/use-sums';
import { useSettling } from './use-settling';

type RepaymentSheetProps = {
  advance: Pick<Advance, 'applicantId' | 'number' | 'outstanding' | 'reserved' | 'due'>;
  send: (repayment: RepaymentInput) => Promise<unknown>;
  sent?: string;
  onClose: () => void;
};

export function RepaymentSheet({ advance, ...options }: RepaymentSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { homeCurrency } = useCompany();
  const { nameOf, actor } = useDirectory();
  const { minorOf, decimalOf } = useSums();
  const { availableOf, refusalOf } = useSettling();
  const sheet = useSheetForm({
    ...options,
    schema: termsSchema.omit({ proofs: true }).extend({
      amount: useAmountSchema((amount) => refusalOf(amount, advance)),
      method: z.enum(REPAYMENT_METHODS),
    }),
    defaultValues: {
      ...blankTerms(actor.today),
      amount: decimalOf(Math.min(minorOf(advance.due) || Infinity, availableOf(advance))),
      method: 'cash',
    },
  });
  const { form } = sheet;
  const values = useStore(form.store, (state) => state.values);
  const amount = money(readAmount(values.amount, homeCurrency).amount ?? 0);

  return (
    <FormSheet
      {...sheet}
      title={t('documents.actions.repay.label')}
      subtitle={`${nameOf(advance.applicantId)} · ${advance.number}`}
      submit={{ label: t('payments.record', { amount }) }}
    >
      <form.AppField name="amount">
        {(field) => (
          <field.Text
            label={t('payments.amountIn', { currency: homeCurrency })}
            hint={t('advances.isOutstanding', { amount: money(advance.outstanding) })}
            inputMode="decimal"
            selectTextOnFocus
          />
        )}
      </form.AppField>
      <form.AppField name="method">{() => <MethodField methods={REPAYMENT_METHODS} />}</form.AppField>
      {values.method === 'transfer' && (
        <form.AppField name="payingAccountId">{() => <PayingAccountField label={t('payments.into')} />}</form.AppField>
      )}
      <SideBySide>
        <form.AppField name="paidOn">{() => <PaidOnField label={t('advances.repaidOn')} />}</form.AppField>
        <form.AppField name="reference">{() => <ReferenceField />}</form.AppField>
      </SideBySide>
    </FormSheet>
  );
}
