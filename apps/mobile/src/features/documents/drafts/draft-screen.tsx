import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, confirm, goBack, IconButton, Screen, toast } from '@/components/ui';
import { ChatButton } from '@/features/chat/chat-marks';
import { useDirectory } from '@/features/members/use-directory';
import { PolicyChip } from '@/features/policy/policy-links';
import { RefusedChange } from '@/features/sync/refused-change';
import { useSavedState } from '@/features/sync/use-saved-state';
import { useFormat } from '@/lib/format';
import { ReturnNotice } from '../detail/notices';
import { DraftFooter } from './draft-footer';
import type { OpenDraft } from './use-draft';
import type { useSubmitDraft } from './use-submit-draft';

type DraftScreenProps = {
  draft: OpenDraft & { amount: string };
  title: string;
  /** Says what the amount is. */
  caption: string;
  /** In place of the draft's amount. */
  figure?: string;
  submission: ReturnType<typeof useSubmitDraft>;
  onSubmit: () => void;
  children: ReactNode;
};

/** What the form of every kind has around its own fields. */
export function DraftScreen({ draft, title, caption, figure, submission, onSubmit, children }: DraftScreenProps) {
  const { kind, fields, amount, record, document } = draft;
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useDirectory();
  const may = (action: 'submit' | 'delete') => document?.actions.includes(action) ?? true;
  // A trip that was cancelled before its link was sent is in no list, so the form has no row to unlink it from.
  const unlinkAction =
    record?.refusal?.field === 'travelRequestId'
      ? { label: t('trips.link.unlink'), onPress: draft.unlinkTrip }
      : undefined;

  async function deleteDraft() {
    const question = {
      title: t('documents.actions.delete.title', { amount: format.money(amount) }),
      message: t('documents.actions.delete.effect', { context: kind }),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    draft.remove();
    toast(t('documents.actions.delete.done'));
    goBack('/');
  }

  return (
    <Screen
      title={title}
      subtitle={useSavedState(record, document !== undefined)}
      back="/"
      actions={
        <>
          <PolicyChip />
          {document && document.round > 0 && <ChatButton document={document} />}
          {(record ?? document) && may('delete') && (
            <IconButton icon="trash" label={t('claims.delete')} onPress={deleteDraft} className="-mr-2" />
          )}
        </>
      }
      footer={
        <DraftFooter
          caption={caption}
          amount={figure ?? amount}
          fault={submission.fault}
          isSubmitting={submission.isPending}
          onSubmit={may('submit') ? onSubmit : undefined}
        />
      }
    >
      {record?.refusal?.field !== 'lineIds' && <RefusedChange record={record} action={unlinkAction} />}
      {document && <ReturnNotice document={document} />}
      {!may('submit') && <Banner>{t('claims.othersSubmit', { name: nameOf(fields?.applicantId) })}</Banner>}
      {children}
    </Screen>
  );
}
