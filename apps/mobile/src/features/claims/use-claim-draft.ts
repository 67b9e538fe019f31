import { applyChargeTo, claimTotal, getInheritedChargeToId, isOnTrip, suggestTitle, toDecimal } from '@defray/core';
import type { Claim, ExpenseLine } from '@defray/core';
import { compact, difference, omit, sortBy, union } from 'es-toolkit';
import type { SplitChanges } from '@/features/allocation/claim-split';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { TYPING_PAUSE_MS, useDraft } from '@/features/documents/drafts/use-draft';
import { accountFieldsOf, useSendAccount } from '@/features/documents/people/draft-account';
import { useKnownLines } from '@/features/lines/use-lines';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useQueue, type ClaimFields } from '@/lib/sync';

function fieldsOf({ typedTitle, lines, setByHand, ...claim }: Claim): ClaimFields {
  return {
    title: typedTitle,
    ...claim.typedAllocation,
    travelRequestId: claim.travelRequestId,
    lineIds: lines.map(({ id }) => id),
    applicantId: claim.applicantId,
    chargeToId: setByHand.chargeTo ? claim.chargeToId : null,
    payeeId: setByHand.payee ? claim.payeeId : null,
    offsets: claim.offsets,
    ...accountFieldsOf(claim),
  };
}

const idsOf = (lines: readonly Pick<ExpenseLine, 'id'>[]) => lines.map(({ id }) => id);

export function useClaimDraft(claimId: string | null, start?: ClaimFields) {
  const queue = useQueue();
  const { homeCurrency } = useCompany();
  const { typesById } = useExpenseTypes();
  const draft = useDraft('claim', claimId, fieldsOf, start);
  const { id, fields, document, readStored } = draft;
  const known = useKnownLines(document?.lines);
  const { data: trips = [] } = useAll(
    'listTravelRequests',
    { query: { applicantId: fields?.applicantId } },
    { enabled: fields !== undefined },
  );

  function contentOf(claim: Partial<ClaimFields>, added: readonly ExpenseLine[] = []) {
    const { lineIds = [], travelRequestId, chargeToId = null } = claim;
    const trip = compact([...trips, document?.trip]).find((linkable) => linkable.id === travelRequestId);
    const found = lineIds.map((lineId) => added.find((line) => line.id === lineId) ?? known.linesById.get(lineId));
    const lines = sortBy(compact(found), ['date', 'id']);
    return {
      lines,
      trip: trip && applyChargeTo(trip, chargeToId),
      amount: toDecimal(claimTotal(lines, homeCurrency), homeCurrency),
      suggestedTitle: trip?.purpose ?? suggestTitle(lines, typesById),
    };
  }

  function change(changesTo: (current: ClaimFields) => Partial<ClaimFields>, added?: readonly ExpenseLine[]) {
    const current = readStored() ?? start;
    if (!current) return;
    const next = { ...current, ...changesTo(current) };
    if ((next.payeeId ?? next.applicantId) !== (current.payeeId ?? current.applicantId)) next.offsets = [];
    const { amount, suggestedTitle } = contentOf(next, added);
    draft.save({ fields: next, amount, title: next.title || suggestedTitle });
  }

  /** Also takes the trip's charge-to person, unless the user has chosen another. */
  function linkTrip(travelRequestId: string | null) {
    change((current) => {
      const { trip } = contentOf({ travelRequestId });
      const isInherited = current.chargeToId === null || current.chargeToId === contentOf(current).trip?.chargeToId;
      if (!trip || !isInherited) return { travelRequestId };
      return { travelRequestId, chargeToId: getInheritedChargeToId(trip, current.applicantId) };
    });
  }

  /** A null `chargeToId` leaves the cost with the trip's department, so moving it to the applicant sets their id. */
  function changePeople(changes: Partial<ClaimFields>) {
    change((current) => {
      const { applicantId, chargeToId } = { ...current, ...changes };
      const { trip } = contentOf(current);
      const movesToApplicant = chargeToId === null && applicantId !== (current.chargeToId ?? current.applicantId);
      const overridesTrip = trip !== undefined && isOnTrip(trip, applicantId) && trip.chargeToId !== applicantId;
      return movesToApplicant && overridesTrip ? { ...changes, chargeToId: applicantId } : changes;
    });
  }

  function ensureSaved() {
    if (!readStored()) change(() => ({}));
  }

  return {
    ...draft,
    ...contentOf(fields ?? {}),
    known,
    trips,
    linkTrip,
    changePeople,
    ensureSaved,
    sendAccount: useSendAccount('updateClaim', id, ensureSaved),
    update: (changes: Partial<ClaimFields>) => change(() => changes),
    /** A line's own split is kept on the line. */
    allocate({ lines = [], ...typed }: SplitChanges) {
      for (const { id: lineId, allocations } of lines) {
        const line = known.linesById.get(lineId);
        const timing = { version: line?.localOnly ? undefined : line?.version, delayMs: TYPING_PAUSE_MS };
        if (line) queue.save('line', lineId, { ...omit(line, ['localOnly', 'refusal']), allocations }, timing);
      }
      change(() => typed);
    },
    addLines: (lines: readonly ExpenseLine[]) =>
      change(({ lineIds }) => ({ lineIds: union(lineIds, idsOf(lines)) }), lines),
    removeLines: (lines: readonly Pick<ExpenseLine, 'id'>[]) =>
      change(({ lineIds }) => ({ lineIds: difference(lineIds, idsOf(lines)) })),
  };
}

export type ClaimDraft = ReturnType<typeof useClaimDraft> & { fields: ClaimFields };
