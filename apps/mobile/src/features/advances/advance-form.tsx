import {
  api,
  defaultSettleBy,
  refusalOfAdvance,
  refusalOfPeople,
  resolvePeople,
  toDecimal,
  toMinor,
  type Refusal,
} from '@defray/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, View } from 'react-native';
import { Banner, DateField, FigureField, Text } from '@/components/ui';
import { DraftScreen } from '@/features/documents/drafts/draft-screen';
import { DraftTextField, useDraftText } from '@/features/documents/drafts/draft-text-field';
import { Fault, useFieldFault } from '@/features/documents/drafts/use-field-fault';
import { useSubmitDraft } from '@/features/documents/drafts/use-submit-draft';
import { PayoutSheet } from '@/features/documents/people/payout-sheet';
import { PeoplePanel } from '@/features/documents/people/people-panel';
import { PeopleSentence } from '@/features/documents/people/people-sentence';
import { RoutePreview } from '@/features/documents/people/route-preview';
import { usePayout } from '@/features/documents/people/use-payout';
import { useDirectory } from '@/features/members/use-directory';
import { TripLink } from '@/features/travel-requests/trip-link';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import type { AdvanceDraft } from './use-advance-draft';

export function AdvanceForm({ draft, title }: { draft: AdvanceDraft; title: string }) {
  const { id, fields, amount, trip, document, update } = draft;
  const { t } = useTranslation();
  const { money } = useFormat();
  const { homeCurrency } = useCompany();
  const { actor, nameOf, isReady } = useDirectory();
  const people = resolvePeople(document?.filedById ?? actor.userId, fields);
  const payout = usePayout(people.payeeId, fields, document?.payeeBank);
  const submission = useSubmitDraft(id);
  const [unreadAmount, setUnreadAmount] = useState<Refusal>();
  const [isChoosingPayout, setChoosingPayout] = useState(false);

  const refusal =
    unreadAmount ??
    refusalOfAdvance({ ...fields, amount: toMinor(amount, homeCurrency) }, actor.today) ??
    (isReady ? refusalOfPeople(actor, people, 'advance') : undefined) ??
    payout.refusal;
  const { reset } = submission;
  useEffect(reset, [reset, refusal?.code]);

  function submit() {
    if (refusal?.field === 'payeeAccount') return setChoosingPayout(true);
    submission.submit({ refusal, recordIds: [], seen: { amount, people, last4: payout.bank?.last4 } });
  }

  const caption =
    people.payeeId === actor.userId ? t('claims.toYou') : t('claims.toPerson', { name: nameOf(people.payeeId) });
  return (
    <DraftScreen draft={draft} title={title} caption={caption} submission={submission} onSubmit={submit}>
      <Fault value={submission.refusal}>
        <AdvanceAmount draft={draft} onRefusal={setUnreadAmount} />
        <PeoplePanel
          kind="advance"
          chosen={fields}
          people={people}
          onChange={update}
          payout={payout}
          onChoosePayout={() => setChoosingPayout(true)}
        />
        <TripLink
          applicantId={people.applicantId}
          trip={trip}
          trips={draft.trips}
          onChange={(travelRequestId) => update({ travelRequestId })}
        />
        <AdvanceFields draft={draft} />
        {trip && Number(amount) > Number(trip.estCost) && (
          <Banner tone="warning">{t('advances.aboveEstimate', { amount: money(trip.estCost) })}</Banner>
        )}
        <PeopleSentence kind="advance" people={people} payout={payout} />
        <RoutePreview kind="advance" people={people} payout={payout} amount={amount} />
      </Fault>
      {isChoosingPayout && (
        <PayoutSheet
          payout={payout}
          onChange={update}
          onType={draft.sendAccount}
          onClose={() => setChoosingPayout(false)}
        />
      )}
    </DraftScreen>
  );
}

type AdvanceAmountProps = {
  draft: AdvanceDraft;
  /** What is typed and is no amount cannot be saved, so it has to block submitting. */
  onRefusal: (refusal: Refusal | undefined) => void;
};

function AdvanceAmount({ draft: { amount, update }, onRefusal }: AdvanceAmountProps) {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();

  function read(typed: string) {
    const { amount = '0', refusal } = readAmount(typed, homeCurrency);
    onRefusal(refusal && { ...refusal, field: 'amount' });
    if (!refusal) update({ amount });
    return !refusal;
  }

  return (
    <FigureField
      {...useFieldFault<TextInput>('amount')}
      {...useDraftText(Number(amount) === 0 ? '' : amount, read)}
      label={t('payments.amountIn', { currency: homeCurrency })}
      placeholder={toDecimal(0, homeCurrency)}
      currency={
        <Text variant="large" tone="muted">
          {homeCurrency}
        </Text>
      }
    />
  );
}

function AdvanceFields({ draft: { fields, trip, update } }: { draft: AdvanceDraft }) {
  const { t } = useTranslation();
  const { today } = useDirectory().actor;
  return (
    <>
      <DraftTextField
        {...useFieldFault<TextInput>('reason')}
        label={t('advances.reason')}
        placeholder={t('advances.reasonHint')}
        maxLength={api.saveAdvance.body.shape.reason.unwrap().maxLength ?? undefined}
        value={fields.reason}
        onChangeText={(reason) => update({ reason })}
      />
      <DateField
        {...useFieldFault<View>('settleBy')}
        label={t('advances.settleBy')}
        hint={t('advances.settleByHint')}
        min={today}
        value={fields.settleBy ?? defaultSettleBy(today, trip?.end)}
        onChange={(settleBy) => update({ settleBy: settleBy || null })}
      />
    </>
  );
}
