import { fullInvoiceNo, invoiceFlagsOf } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useReadFiles } from '@/features/files/use-reading';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import type { ExpenseFormState } from './use-expense-form';
import type { Filling } from './use-filling';
import { useInvoiceFlagText } from './use-invoice-flag-text';

type ReadingNoticesProps = Pick<ExpenseFormState, 'form' | 'line'> & Pick<Filling, 'offer'>;

/** Where the form and its files disagree, told to the claimant before an approver sees it. */
export function ReadingNotices({ form, line, offer }: ReadingNoticesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = useInvoiceFlagText();
  const checked = { ...line, receipts: useReadFiles(line.receipts) };
  const possibleDuplicate = line.invoiceFlags.includes('possible_duplicate');
  const flags = invoiceFlagsOf({ ...checked, possibleDuplicate }, useCompany());
  const [stated] = compact(checked.receipts.map(({ invoice }) => invoice && fullInvoiceNo(invoice)));
  const takeNumber = { label: t('reading.use'), onPress: () => form.setFieldValue('invoiceNo', stated ?? '') };
  const { amount, currency = line.currency, date } = offer ? offer.read : {};

  return (
    <>
      {offer && (
        <Banner icon="receipt-text" action={{ label: t('reading.use'), onPress: offer.take }}>
          {t('reading.says', {
            values: compact([amount && format.money(amount, currency), date && format.date(date)]).join(' · '),
          })}
        </Banner>
      )}
      {flags.map((flag) => (
        <Banner key={flag} tone="warning" icon="flag" action={flag === 'other_invoice_no' ? takeNumber : undefined}>
          {textOf(flag, checked)}
        </Banner>
      ))}
    </>
  );
}
