import { api, refusalOfClaim, refusalOfPeople, resolvePeople } from '@defray/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, confirm, goBack, IconButton, Screen, TextField, toast } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { ReturnNotice } from '@/features/documents/detail/notices';
import { DraftFooter } from '@/features/documents/draft-footer';
import { PayoutSheet } from '@/features/documents/people/payout-sheet';
import { PeoplePanel } from '@/features/documents/people/people-panel';
import { PeopleSummary, RoutePreview } from '@/features/documents/people/route-preview';
import { usePayout } from '@/features/documents/people/use-payout';
import { useSubmitDraft } from '@/features/documents/use-submit-draft';
import { useDirectory } from '@/features/members/use-directory';
import { RefusedChange } from '@/features/sync/refused-change';
import { useSavedState } from '@/features/sync/use-saved-state';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { ClaimLines } from './claim-lines';
import type { ClaimDraft } from './use-claim-draft';

export function ClaimForm({ draft, title }: { draft: ClaimDraft; title: string }) {
  const { id, fields, lines, amount, record, document } = draft;
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const { actor, nameOf, isReady } = useDirectory();
  const types = useExpenseTypes({});
  const people = resolvePeople(document?.filedById ?? actor.userId, fields);
  const payout = usePayout(people.payeeId, fields, document?.payeeBank);
  const { submit, isPending, fault, reset } = useSubmitDraft(id);
  const [isChoosingPayout, setChoosingPayout] = useState(false);
  const may = (action: 'submit' | 'delete') => document?.actions.includes(action) ?? true;

  const refusal =
    isReady && types.isReady
      ? (refusalOfPeople(actor, people) ??
        refusalOfClaim({ ...people, lines }, types.typesById, homeCurrency, actor.directory) ??
        payout.refusal)
      : undefined;
  // What was said against submitting goes once it is put right.
  useEffect(reset, [reset, refusal?.code]);

  function submitClaim() {
    if (refusal?.field === 'payeeAccount') return setChoosingPayout(true);
    if (!refusal) draft.ensureSaved();
    submit(
      { refusal, recordIds: fields.lineIds, seen: { amount, people, last4: payout.bank?.last4 } },
      { onError: () => void payout.accounts.refetch() },
    );
  }

  async function deleteDraft() {
    const question = {
      title: t('documents.actions.delete.title', { amount: format.money(amount) }),
      message: t('documents.actions.delete.effect'),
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
        (record ?? document) &&
        may('delete') && <IconButton icon="trash" label={t('claims.delete')} onPress={deleteDraft} className="-mr-2" />
      }
      footer={
        <DraftFooter
          caption={
            people.payeeId === actor.userId ? t('claims.toYou') : t('claims.toPerson', { name: nameOf(people.payeeId) })
          }
          amount={amount}
          fault={fault}
          isSubmitting={isPending}
          onSubmit={may('submit') ? submitClaim : undefined}
        />
      }
    >
      {record?.refusal?.field !== 'lineIds' && <RefusedChange record={record} />}
      {document && <ReturnNotice document={document} />}
      {!may('submit') && <Banner>{t('claims.othersSubmit', { name: nameOf(people.applicantId) })}</Banner>}
      <PeoplePanel
        kind="claim"
        chosen={fields}
        people={people}
        onChange={draft.update}
        payout={payout}
        onChoosePayout={() => setChoosingPayout(true)}
      />
      <TitleField draft={draft} />
      <ClaimLines draft={draft} />
      <PeopleSummary people={people} payout={payout} />
      <RoutePreview kind="claim" people={people} payout={payout} />
      {isChoosingPayout && (
        <PayoutSheet
          payout={payout}
          onChange={draft.update}
          onType={draft.sendAccount}
          onClose={() => setChoosingPayout(false)}
        />
      )}
    </Screen>
  );
}

function TitleField({ draft }: { draft: ClaimDraft }) {
  const { t } = useTranslation();
  // The server trims a title, which must not take a space from under the cursor.
  const [typing, setTyping] = useState<string>();
  return (
    <TextField
      label={t('claims.title')}
      value={typing ?? draft.fields.title}
      placeholder={draft.suggestedTitle || t('common.optional')}
      maxLength={api.saveClaim.body.shape.title.unwrap().maxLength ?? undefined}
      onChangeText={(title) => {
        setTyping(title);
        draft.update({ title });
      }}
      onBlur={() => setTyping(undefined)}
    />
  );
}
