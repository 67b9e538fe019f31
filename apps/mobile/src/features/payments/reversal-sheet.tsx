import { api } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { useFormat } from '@/lib/format';

type ReversalSheetProps = {
  amount: string;
  effect: string;
  send: (answers: { comment: string }) => Promise<unknown>;
  onClose: () => void;
};

export function ReversalSheet({ amount, effect, ...form }: ReversalSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const sheet = useSheetForm({
    ...form,
    schema: api.reverseDirectPayment.body,
    defaultValues: { comment: '' },
    sent: t('payments.reversed'),
  });
  return (
    <FormSheet
      {...sheet}
      title={t('payments.reverseAmount', { amount: money(amount) })}
      subtitle={effect}
      submit={{ label: t('payments.reverse') }}
    >
      <sheet.form.AppField name="comment">
        {(field) => <field.Text label={t('documents.reason.label')} multiline autoFocus />}
      </sheet.form.AppField>
    </FormSheet>
  );
}
