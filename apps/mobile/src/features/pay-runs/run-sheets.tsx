import { BANK_FILE_FORMATS, fields, type NewPayRun, type PaymentTerms, type PayRun } from '@defray/core';
import { compact, groupBy, uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Avatar, Banner, Money, Note, Panel, Row, SectionHeader, SideBySide } from '@/components/ui';
import { maskedAccount } from '@/features/documents/account-text';
import { FilesField, useUpload } from '@/features/files/files-field';
import { useDirectory } from '@/features/members/use-directory';
import { PaidOnField, PayingAccountField, ReferenceField } from '@/features/payments/payment-fields';
import { usePayingAccounts } from '@/features/payments/payment-fields';
import { blankTerms, termsSchema } from '@/features/payments/payment-terms';
import { useFormat } from '@/lib/format';
import { useSums } from '@/lib/use-sums';
import { useBankFile } from './use-bank-file';

type Item = Pick<PayRun['items'][number], 'payeeId' | 'payeeBank' | 'payable'>;
type RunSheetProps = { items: readonly Item[]; warnings?: string[]; onClose: () => void };

export const isTransfer = ({ payeeBank, payable }: Item) => payeeBank !== null && Number(payable) > 0;

function ByPayee({ items, warnings = [] }: Omit<RunSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const { nameOf } = useDirectory();
  const { sum } = useSums();
  const howPaid = ({ payeeBank }: Item) => (payeeBank ? maskedAccount(payeeBank) : t('documents.payment.cash'));
  return (
    <>
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning">
          {warning}
        </Banner>
      ))}
      <SectionHeader title={t('payRuns.byPayee')} />
      <Panel>
        {Object.entries(groupBy(items, ({ payeeId }) => payeeId)).map(([id, theirs]) => (
          <Row
            key={id}
            leading={<Avatar id={id} name={nameOf(id)} />}
            title={nameOf(id)}
            subtitle={compact([
              ...uniq(theirs.map(howPaid)),
              theirs.length > 1 && t('payRuns.count', { count: theirs.length }),
            ]).join(' · ')}
            value={<Money amount={sum(theirs.map(({ payable }) => payable))} />}
          />
        ))}
      </Panel>
    </>
  );
}

type MarkPaidSheetProps = RunSheetProps & {
  /** A run that is open has its account already. */
  asksAccount?: boolean;
  /** The execution date in the bank file of an open run. It is the default payment date unless it is in the future. */
  payOn?: string;
  send: (terms: Omit<PaymentTerms, 'method'>) => Promise<unknown>;
};

export function MarkPaidSheet({ asksAccount, payOn, send, onClose, ...content }: MarkPaidSheetProps) {
  const { items } = content;
  const { t } = useTranslation();
  const upload = useUpload();
  const { today } = useDirectory().actor;
  const figures = {
    count: items.length,
    amount: useFormat().money(useSums().sum(items.map(({ payable }) => payable))),
  };
  const sheet = useSheetForm({
    schema: termsSchema,
    defaultValues: blankTerms(payOn && payOn < today ? payOn : today),
    send: async ({ proofs, ...terms }) => send({ ...terms, proofPaths: await upload(proofs) }),
    sent: t('documents.actions.pay.done', figures),
    onClose,
  });
  const { form } = sheet;
  return (
    <FormSheet
      {...sheet}
      title={t('payRuns.markTitle', figures)}
      subtitle={t('payRuns.markEffect')}
      submit={{ label: t('documents.pay.submit', figures) }}
    >
      {asksAccount && items.some(isTransfer) && (
        <form.AppField name="payingAccountId">{() => <PayingAccountField />}</form.AppField>
      )}
      <SideBySide>
        <form.AppField name="paidOn">{() => <PaidOnField />}</form.AppField>
        <form.AppField name="reference">{() => <ReferenceField />}</form.AppField>
      </SideBySide>
      <form.AppField name="proofs">{() => <FilesField label={t('payments.addProof')} />}</form.AppField>
      <ByPayee {...content} />
    </FormSheet>
  );
}

const fileSchema = termsSchema
  .pick({ payingAccountId: true })
  .extend({ payOn: fields.calendarDate, format: z.enum(BANK_FILE_FORMATS) });

type BankFileSheetProps = RunSheetProps & {
  open: (terms: Pick<NewPayRun, 'payOn' | 'payingAccountId'>) => Promise<PayRun>;
};

export function BankFileSheet({ open, onClose, ...content }: BankFileSheetProps) {
  const { t } = useTranslation();
  const { today } = useDirectory().actor;
  const file = useBankFile(usePayingAccounts().length > 0);
  const transfers = content.items.filter(isTransfer);
  const amount = useFormat().money(useSums().sum(transfers.map(({ payable }) => payable)));
  const others = content.items.length - transfers.length;
  const sheet = useSheetForm({
    schema: fileSchema,
    defaultValues: { payingAccountId: null, payOn: today, format: file.usual },
    async send({ format, ...terms }) {
      const run = await open(terms);
      router.push(`/pay-runs/${run.id}`);
      void file.download(run, format);
    },
    onClose,
  });
  const { form } = sheet;
  return (
    <FormSheet
      {...sheet}
      title={t('payRuns.bankFile')}
      subtitle={t('payRuns.fileEffect')}
      submit={{ label: t('payRuns.download', { amount }) }}
    >
      <form.AppField name="payingAccountId">{() => <PayingAccountField />}</form.AppField>
      <SideBySide>
        <form.AppField name="payOn">
          {(field) => <field.Date label={t('payRuns.payOn')} min={today} className="flex-1" />}
        </form.AppField>
        <form.AppField name="format">
          {(field) => <field.Picker label={t('payRuns.format')} options={file.options} className="flex-1" />}
        </form.AppField>
      </SideBySide>
      {others > 0 && <Note>{t('payRuns.notInFile', { count: others })}</Note>}
      <ByPayee {...content} />
    </FormSheet>
  );
}
