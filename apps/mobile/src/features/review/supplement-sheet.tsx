import { api, storedFile } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Note } from '@/components/ui';
import { useUpload } from '@/features/files/files-field';
import { ReceiptsField } from '@/features/files/receipts-field';
import { useAttachFiles } from '@/features/files/use-attach-files';
import { useChange } from '@/lib/query';
import { type LineSheetProps, useLineSheet } from './use-line-sheet';

const { note, overReason } = api.supplementLine.body.shape;
const schema = z.object({ receipts: z.array(storedFile), note: note.unwrap(), overReason: overReason.unwrap() });

export function SupplementSheet({ claim, line, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const upload = useUpload();
  const supplement = useChange('supplementLine');
  const { params, subtitle, amend } = useLineSheet(claim, line);

  const sheet = useSheetForm({
    schema,
    defaultValues: { receipts: [], note: line.note, overReason: line.overReason },
    async send({ receipts, ...words }) {
      const receiptPaths = await upload(receipts);
      // It carries no version: a receipt is still wanted when a step was approved meanwhile.
      await amend(() => supplement.mutateAsync({ params, body: { ...words, receiptPaths } }));
    },
    onClose,
  });
  const { form } = sheet;
  const added = useStore(form.store, ({ values }) => values.receipts.length);
  const attaching = useAttachFiles(line.receipts.length + added, (file) => form.pushFieldValue('receipts', file));

  return (
    <FormSheet {...sheet} title={t('review.supplement')} subtitle={subtitle}>
      <form.AppField name="receipts">{() => <ReceiptsField {...attaching} />}</form.AppField>
      <form.AppField name="note">{(field) => <field.Text label={t('documents.line.note')} multiline />}</form.AppField>
      {line.overStandard && (
        <form.AppField name="overReason">{(field) => <field.Text label={t('review.overReason')} />}</form.AppField>
      )}
      <Note>{t('review.supplementEffect')}</Note>
    </FormSheet>
  );
}
