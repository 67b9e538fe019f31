import { api, type DocumentDetail } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { useFormat } from '@/lib/format';
import { useNames } from '../use-names';
import type { ActionWith } from './action-table';

const schema = api.rejectDocument.body.pick({ comment: true });

const RETURNS_TO_DRAFT = ['object', 'reject', 'send_back'];

type ReasonSheetProps = {
  action: ActionWith<{ asks: 'reason' }>;
  document: DocumentDetail;
  send: (answers: { comment: string }) => Promise<unknown>;
  onClose: () => void;
};

export function ReasonSheet({ action, document, send, onClose }: ReasonSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { within } = useNames();
  const sheet = useSheetForm({ schema, defaultValues: { comment: '' }, send, onClose });
  const amount = action === 'write_off' && document.kind === 'advance' ? document.outstanding : document.amount;
  return (
    <FormSheet
      {...sheet}
      title={t(`documents.actions.${action}.title`, { amount: format.money(amount) })}
      subtitle={t(`documents.actions.${action}.effect`, {
        filer: within(document.filedById),
        context: document.submittedAt ? undefined : 'imported',
      })}
      submit={{ label: t(`documents.actions.${action}.label`) }}
    >
      <sheet.form.AppField name="comment">
        {(field) => (
          <field.Text
            label={t('documents.reason.label')}
            placeholder={t(RETURNS_TO_DRAFT.includes(action) ? 'documents.reason.hint' : 'documents.reason.recordHint')}
            multiline
            autoFocus
          />
        )}
      </sheet.form.AppField>
    </FormSheet>
  );
}
