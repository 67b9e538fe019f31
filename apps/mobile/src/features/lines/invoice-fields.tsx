import { invoiceKeyOf } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, SwitchRow, TextLink } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import type { DeviceLine } from './device-lines';
import type { ReadField } from './read-values';
import type { ExpenseFormState } from './use-expense-form';

type InvoiceFieldsProps = Pick<ExpenseFormState, 'form'> & {
  saved?: DeviceLine;
  required: boolean;
  markOf: (field: ReadField) => string | undefined;
  /** An amount that the company's rate sets has no tax, and is no refund. */
  hasAmount: boolean;
};

/** What few expenses need stays folded away until one has it. */
export function InvoiceFields({ form, saved, required, markOf, hasAmount }: InvoiceFieldsProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { amount, invoiceNo, taxAmount } = form.state.values;
  const isRefund = amount.startsWith('-');
  const [open, setOpen] = useState(false);
  if (!open && (invoiceNo || taxAmount || isRefund)) setOpen(true);

  if (!open && !required)
    return (
      hasAmount && (
        <TextLink label={t('lines.moreFields')} onPress={() => setOpen(true)} className="-my-2 self-start px-0.5" />
      )
    );

  const isStillRefused =
    saved?.refusal?.code === 'duplicate_invoice' && invoiceKeyOf(saved.invoiceNo) === invoiceKeyOf(invoiceNo);
  return (
    <>
      <form.AppField name="invoiceNo">
        {(field) => (
          <field.Text
            label={t('lines.invoiceNo')}
            hint={markOf('invoiceNo')}
            placeholder={t(required ? 'lines.neededToSubmit' : 'common.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...(isStillRefused && { error: errorText(saved.refusal) })}
          />
        )}
      </form.AppField>
      {hasAmount && (
        <>
          <form.AppField name="taxAmount">
            {(field) => (
              <field.Text
                label={t('lines.tax')}
                hint={markOf('taxAmount')}
                placeholder={t('common.optional')}
                inputMode="decimal"
              />
            )}
          </form.AppField>
          <Panel>
            <SwitchRow
              title={t('lines.refund')}
              subtitle={t('lines.refundEffect')}
              checked={isRefund}
              onChange={(refund) => form.setFieldValue('amount', amount.replace(/^-?/, refund ? '-' : ''))}
            />
          </Panel>
        </>
      )}
    </>
  );
}
