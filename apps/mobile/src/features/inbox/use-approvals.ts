import type { DocumentRow } from '@defray/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { client, isPassing } from '@/lib/api';
import { newId } from '@/lib/ids';
import { noteChange } from '@/lib/query';
import { useCompany } from '@/lib/session';

type Outcome = 'approved' | { error: unknown };

/** Approves documents one by one, each at the version that was shown. One that is refused does not stop the rest. */
export function useApprovals() {
  const { id: companyId } = useCompany();
  const [batch] = useState(newId);
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});

  const { mutate, isPending } = useMutation({
    async mutationFn(documents: DocumentRow[]) {
      for (const { id, version } of documents) {
        const outcome = await client
          .approveDocument({ params: { id }, body: { version } }, { companyId, idempotencyKey: `${batch} ${id}` })
          .then<Outcome, Outcome>(
            () => 'approved',
            (error: unknown) => ({ error }),
          );
        setOutcomes((before) => ({ ...before, [id]: outcome }));
        // Without an answer from the server, each of the others would only wait for its own time-out.
        if (outcome !== 'approved' && isPassing(outcome.error)) break;
      }
    },
    onSettled: () => noteChange(companyId, 'approveDocument'),
  });

  /** Not sent yet, or sent without an answer. */
  function isOpen({ id }: DocumentRow) {
    const outcome = outcomes[id];
    return !outcome || (outcome !== 'approved' && isPassing(outcome.error));
  }

  return { approve: mutate, outcomes, isRunning: isPending, isOpen };
}
