import { api, type DirectPayment, type StoredFile } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { differenceBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BoundText } from '@/components/form/fields';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { FilesField, useUpload } from '@/features/files/files-field';
import { useChange } from '@/lib/query';
import { useInvoiceAutofill } from './use-invoice-autofill';
import { VendorField } from './vendor-field';

const { shape } = api.recordDirectPayment.body;

export const descriptionSchema = z.object({
  vendor: shape.vendor,
  invoiceNo: shape.invoiceNo.unwrap().unwrap(),
  note: shape.note.unwrap(),
  receipts: z.custom<StoredFile[]>(),
});

export function InvoiceNoField({ className }: { className?: string }) {
  const { t } = useTranslation();
  return (
    <BoundText
      label={t('documents.line.invoiceNo')}
      placeholder={t('common.optional')}
      autoCapitalize="characters"
      autoCorrect={false}
      className={className}
    />
  );
}

export function NoteField() {
  const { t } = useTranslation();
  return <BoundText label={t('documents.line.note')} placeholder={t('common.optional')} />;
}

/** For what often comes after the money, such as the invoice. */
export function DescriptionSheet({ payment, onClose }: { payment: DirectPayment; onClose: () => void }) {
  const { id, vendor, invoiceNo, note, receipts } = payment;
  const { t } = useTranslation();
  const upload = useUpload();
  const update = useChange('updateDirectPayment');
  const sheet = useSheetForm({
    schema: descriptionSchema,
    defaultValues: { vendor, invoiceNo: invoiceNo ?? '', note, receipts },
    send: async ({ receipts: files, ...body }) =>
      update.mutateAsync({ params: { id }, body: { ...body, receiptPaths: await upload(files) } }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;
  const attachedFiles = useStore(form.store, ({ values }) => values.receipts);
  const addedFiles = differenceBy(attachedFiles, receipts, (file) => file.id);
  useInvoiceAutofill(form, ['invoiceNo'], addedFiles);
  return (
    <FormSheet {...sheet} title={t('vendors.edit')} subtitle={t('vendors.editHint')}>
      <form.AppField name="vendor">{() => <VendorField />}</form.AppField>
      <form.AppField name="invoiceNo">{() => <InvoiceNoField />}</form.AppField>
      <form.AppField name="note">{() => <NoteField />}</form.AppField>
      <form.AppField name="receipts">{() => <FilesField label={t('vendors.addInvoice')} />}</form.AppField>
    </FormSheet>
  );
}
