import type { DocumentDetail, People, Refusal } from '@defray/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useApproverChoice, useChoiceFault } from '@/features/flows/use-approver-choice';
import { ApiError, client, refusalOf, useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { noteChange, useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useQueue } from '@/lib/sync';

interface Submission {
  /** What core's rules say against it, as far as the device knows. */
  refusal: Refusal | undefined;
  /** The draft's own records, which must reach the server first. */
  recordIds: string[];
  /** What was on the screen. */
  seen: { amount: string; people: People; last4: string | undefined };
}

class Changed extends Error {}

/** Sends what the device holds of a draft, and submits it if the server's copy is what the user saw. */
export function useSubmitDraft(id: string) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const queue = useQueue();
  const company = useCompany();
  const choiceFor = useApproverChoice();
  const submitDocument = useChange('submitDocument');

  function differenceOf(current: DocumentDetail, { amount, people, last4 }: Submission['seen']) {
    if (current.amount !== amount)
      return t('sync.changed.amount', { before: format.money(amount), after: format.money(current.amount) });
    const samePeople = Object.entries(people).every(([field, userId]) => current[field as keyof People] === userId);
    const account = current.payMethod === 'cash' ? undefined : current.payeeBank?.last4;
    return samePeople && account === last4 ? undefined : t('sync.changed.people');
  }

  const { mutate, error, isPending, reset } = useMutation({
    async mutationFn({ refusal, recordIds, seen }: Submission) {
      if (refusal) throw ApiError.of(refusal);
      for (const recordId of [...recordIds, id]) await queue.flush(recordId);

      const current = await client.getDocument({ params: { id } });
      const difference = differenceOf(current, seen);
      // It is beyond draft already if an earlier try went through and only its answer was lost.
      if (current.status === 'draft' && !difference) {
        const { approverIds, refusal: unchosen } = choiceFor(current.kind, current);
        if (unchosen) throw ApiError.of(unchosen);
        return submitDocument.mutateAsync({ params: { id }, body: { version: current.version, approverIds } });
      }
      await noteChange(company.id, 'submitDocument', current);
      if (current.status === 'draft') throw new Changed(difference);
      return current;
    },
    onSuccess: ({ number }) => toast(t('sync.submitted', { number })),
  });

  useChoiceFault(refusalOf(error), reset);

  const fault = error && (error instanceof Changed ? error.message : errorText(error));
  return { submit: mutate, isPending, reset, fault, refusal: refusalOf(error) };
}
