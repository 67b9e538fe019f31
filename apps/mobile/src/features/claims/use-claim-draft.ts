import {
  claimTotal,
  suggestTitle,
  toDecimal,
  type BankDetails,
  type Claim,
  type DocumentDetail,
  type ExpenseLine,
} from '@defray/core';
import { compact, difference, sortBy, union } from 'es-toolkit';
import { toast } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useKnownLines } from '@/features/lines/use-lines';
import { useErrorText } from '@/lib/api';
import { useChange, useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { cachedDocument, isGone, isOnlyOnDevice, useQueue, useRecords } from '@/lib/sync';
import type { ClaimFields, Draft, QueuedRecord } from '@/lib/sync';

const TYPING_PAUSE_MS = 600;

function fieldsOf({ typedTitle, lines, setByHand, payeeBank, ...claim }: Claim): ClaimFields {
  const savedAccount = payeeBank?.accountId ? { accountId: payeeBank.accountId } : null;
  return {
    title: typedTitle,
    lineIds: lines.map(({ id }) => id),
    applicantId: claim.applicantId,
    chargeToId: setByHand.chargeTo ? claim.chargeToId : null,
    payeeId: setByHand.payee ? claim.payeeId : null,
    payMethod: claim.payMethod,
    payeeAccount: payeeBank?.typedById ? undefined : savedAccount,
  };
}

const asClaim = (document: DocumentDetail | undefined) => (document?.kind === 'claim' ? document : undefined);

function latestFields(record: QueuedRecord | undefined, document: Claim | undefined) {
  if (record) return isGone(record) ? undefined : (record.state as Draft<ClaimFields>).fields;
  return document && fieldsOf(document);
}

const idsOf = (lines: readonly Pick<ExpenseLine, 'id'>[]) => lines.map(({ id }) => id);

/**
 * A draft claim as the device has it, or else the server. `start` stands for one that is saved nowhere yet. Every change
 * goes straight to the device, so all screens that are open on the draft agree.
 */
export function useClaimDraft(claimId: string | null, start?: ClaimFields) {
  const id = claimId ?? '';
  const errorText = useErrorText();
  const queue = useQueue();
  const { id: companyId, homeCurrency } = useCompany();
  const { typesById } = useExpenseTypes();
  const updateClaim = useChange('updateClaim');
  const record = useRecords().get(id);

  const isOnServer = claimId !== null && !start && !isOnlyOnDevice(record) && !isGone(record);
  const query = useRoute('getDocument', { params: { id } }, { enabled: isOnServer });
  const document = asClaim(query.data);
  const known = useKnownLines(document?.lines);
  const fields = latestFields(record, document) ?? start;

  function contentOf(lineIds: string[], added: readonly ExpenseLine[] = []) {
    const found = lineIds.map((lineId) => added.find((line) => line.id === lineId) ?? known.linesById.get(lineId));
    const lines = sortBy(compact(found), ['date', 'id']);
    return {
      lines,
      amount: toDecimal(claimTotal(lines, homeCurrency), homeCurrency),
      suggestedTitle: suggestTitle(lines, typesById),
    };
  }

  /** Read afresh, since an undo may call on this long after its screen has closed. */
  const readStored = () => latestFields(queue.store.read(id), asClaim(cachedDocument(companyId, id)));

  function change(changesTo: (current: ClaimFields) => Partial<ClaimFields>, added?: readonly ExpenseLine[]) {
    const current = readStored() ?? start;
    if (!current) return;
    const next = { ...current, ...changesTo(current) };
    const { amount, suggestedTitle } = contentOf(next.lineIds, added);
    // A draft that is on the device goes on building on the version that it began from.
    const version = queue.store.read(id) ? undefined : cachedDocument(companyId, id)?.version;
    try {
      queue.save(
        'claim',
        id,
        { fields: next, amount, title: next.title || suggestedTitle },
        { version, delayMs: TYPING_PAUSE_MS },
      );
    } catch (error) {
      toast(errorText(error), { tone: 'danger' });
    }
  }

  function ensureSaved() {
    if (!readStored()) change(() => ({}));
  }

  return {
    ...contentOf(fields?.lineIds ?? []),
    id,
    fields,
    record,
    document,
    query,
    known,
    readStored,
    ensureSaved,
    /** A full account number goes straight to the server, and so needs a connection. */
    async sendAccount(payeeAccount: BankDetails) {
      ensureSaved();
      await queue.flush(id);
      const version = cachedDocument(companyId, id)?.version;
      await updateClaim.mutateAsync({ params: { id }, body: { version, payMethod: 'transfer', payeeAccount } });
    },
    update: (changes: Partial<ClaimFields>) => change(() => changes),
    addLines: (lines: readonly ExpenseLine[]) =>
      change(({ lineIds }) => ({ lineIds: union(lineIds, idsOf(lines)) }), lines),
    removeLines: (lines: readonly Pick<ExpenseLine, 'id'>[]) =>
      change(({ lineIds }) => ({ lineIds: difference(lineIds, idsOf(lines)) })),
    remove() {
      const stored = readStored();
      const version = cachedDocument(companyId, id)?.version;
      if (stored)
        queue.delete(
          'claim',
          id,
          { fields: stored, title: stored.title, amount: contentOf(stored.lineIds).amount },
          { version },
        );
    },
  };
}

export type ClaimDraft = ReturnType<typeof useClaimDraft> & { fields: ClaimFields };
