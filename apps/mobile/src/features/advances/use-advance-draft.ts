import { toDecimal, toMinor, type Advance } from '@defray/core';
import { compact, pick } from 'es-toolkit';
import { useDraft } from '@/features/documents/drafts/use-draft';
import { accountFieldsOf, useSendAccount } from '@/features/documents/people/draft-account';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';
import type { AdvanceFields } from '@/lib/sync';

const fieldsOf = (advance: Advance): AdvanceFields => ({
  ...pick(advance, ['applicantId', 'amount', 'reason', 'travelRequestId', 'settleBy']),
  ...accountFieldsOf(advance),
  chargeToId: advance.setByHand.chargeTo ? advance.chargeToId : null,
});

export function useAdvanceDraft(id: string, start?: AdvanceFields) {
  const { homeCurrency } = useCompany();
  const draft = useDraft('advance', id, fieldsOf, start);
  const { fields, document } = draft;
  const { data: trips = [] } = useAll(
    'listTravelRequests',
    { query: { applicantId: fields?.applicantId } },
    { enabled: fields !== undefined },
  );
  const inFull = (amount = '0') => toDecimal(toMinor(amount, homeCurrency), homeCurrency);

  function update(changes: Partial<AdvanceFields>) {
    const current = draft.readStored() ?? start;
    if (!current) return;
    const next = { ...current, ...changes };
    draft.save({ fields: next, title: next.reason, amount: inFull(next.amount) });
  }

  return {
    ...draft,
    amount: inFull(fields?.amount),
    trips,
    trip: compact([...trips, document?.trip]).find((trip) => trip.id === fields?.travelRequestId),
    update,
    sendAccount: useSendAccount('updateAdvance', id, () => draft.readStored() ?? update({})),
  };
}

export type AdvanceDraft = ReturnType<typeof useAdvanceDraft> & { fields: AdvanceFields };
