import { api, refusalOfClaim, refusalOfPeople, resolvePeople } from '@defray/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClaimOffsets, useClaimOffsets } from '@/features/advances/claim-offsets';
import { DraftAllocation, useDraftAllocation } from '@/features/allocation/draft-allocation';
import { DraftBudgets } from '@/features/budgets/draft-budgets';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { DraftScreen } from '@/features/documents/drafts/draft-screen';
import { DraftTextField } from '@/features/documents/drafts/draft-text-field';
import { useSubmitDraft } from '@/features/documents/drafts/use-submit-draft';
import { PayoutSheet } from '@/features/documents/people/payout-sheet';
import { PeoplePanel } from '@/features/documents/people/people-panel';
import { PeopleSentence } from '@/features/documents/people/people-sentence';
import { RoutePreview } from '@/features/documents/people/route-preview';
import { usePayout } from '@/features/documents/people/use-payout';
import { useDirectory } from '@/features/members/use-directory';
import { TripLink } from '@/features/travel-requests/trip-link';
import { useCompany } from '@/lib/session';
import { ClaimLines } from './claim-lines';
import type { ClaimDraft } from './use-claim-draft';

export function ClaimForm({ draft, title }: { draft: ClaimDraft; title: string }) {
  const { id, fields, lines, amount, trip, document } = draft;
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const { actor, nameOf, isReady } = useDirectory();
  const types = useExpenseTypes({});
  const people = resolvePeople(document?.filedById ?? actor.userId, fields);
  const payout = usePayout(people.payeeId, fields, document?.payeeBank);
  const allocation = useDraftAllocation(draft, people.chargeToId);
  const offsets = useClaimOffsets(draft, people.payeeId);
  const submission = useSubmitDraft(id);
  const { submit, reset } = submission;
  const [isChoosingPayout, setChoosingPayout] = useState(false);

  const refusal =
    isReady && types.isReady
      ? (refusalOfPeople(actor, people, 'claim') ??
        refusalOfClaim({ ...people, lines }, types.typesById, homeCurrency, actor.directory) ??
        allocation.refusal ??
        payout.refusal)
      : undefined;
  // What was said against submitting goes once it is put right.
  useEffect(reset, [reset, refusal?.code]);

  function submitClaim() {
    if (refusal?.field === 'payeeAccount') return setChoosingPayout(true);
    if (!refusal) {
      draft.ensureSaved();
      offsets.adopt();
    }
    submit(
      { refusal, recordIds: fields.lineIds, seen: { amount, people, last4: payout.bank?.last4 } },
      { onError: () => void payout.accounts.refetch() },
    );
  }

  const caption =
    people.payeeId === actor.userId ? t('claims.toYou') : t('claims.toPerson', { name: nameOf(people.payeeId) });
  return (
    <DraftScreen
      draft={draft}
      title={title}
      caption={caption}
      {...offsets.footer}
      submission={submission}
      onSubmit={submitClaim}
    >
      <PeoplePanel
        kind="claim"
        chosen={fields}
        people={people}
        onChange={draft.changePeople}
        payout={payout}
        onChoosePayout={() => setChoosingPayout(true)}
      />
      <TripLink
        applicantId={people.applicantId}
        trip={trip}
        trips={draft.trips}
        spends={amount}
        onChange={draft.linkTrip}
      />
      <DraftTextField
        label={t('claims.title')}
        value={fields.title}
        placeholder={draft.suggestedTitle || t('common.optional')}
        maxLength={api.saveClaim.body.shape.title.unwrap().maxLength ?? undefined}
        onChangeText={(typed) => draft.update({ title: typed })}
      />
      <ClaimLines draft={draft} />
      <ClaimOffsets state={offsets} />
      <DraftAllocation draft={draft} allocation={allocation} />
      <DraftBudgets charges={allocation.charges} travelRequestId={fields.travelRequestId} />
      <PeopleSentence people={people} payout={payout} targets={allocation.names} />
      <RoutePreview
        kind="claim"
        people={people}
        payout={payout}
        amount={amount}
        departmentIds={allocation.charges.map(({ departmentId }) => departmentId)}
      />
      {isChoosingPayout && (
        <PayoutSheet
          payout={payout}
          onChange={draft.update}
          onType={draft.sendAccount}
          onClose={() => setChoosingPayout(false)}
        />
      )}
    </DraftScreen>
  );
}
