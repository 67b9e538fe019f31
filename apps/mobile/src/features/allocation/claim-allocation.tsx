import { modeOf, refusalOfAllocation, type Claim } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { useAmendment } from '@/features/review/use-amendment';
import { ApiError } from '@/lib/api';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { AllocationEditor } from './allocation-editor';
import { AllocationPanel } from './allocation-panel';
import { splitOf, type SplitChanges } from './claim-split';

/** A claim's allocation on its detail, where an accountant can change it until payment. */
export function ClaimAllocation({ claim }: { claim: Claim }) {
  const [isOpen, setOpen] = useState(false);
  const onEdit = claim.actions.includes('recode') ? () => setOpen(true) : undefined;
  if (claim.allocations.length === 0) return null;
  return (
    <>
      <AllocationPanel totals={claim.allocations} total={claim.amount} onEdit={onEdit} />
      {isOpen && <ReallocateSheet claim={claim} onClose={() => setOpen(false)} />}
    </>
  );
}

const schema = z.object({ changes: z.custom<Required<SplitChanges>>(), comment: z.string().max(2000) });

function ReallocateSheet({ claim, onClose }: { claim: Claim; onClose: () => void }) {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const reallocate = useChange('reallocateClaim');
  const amend = useAmendment(claim);

  function splitAfter(changes: Required<SplitChanges>) {
    const lines = claim.lines.map((line) => ({ ...line, ...changes.lines.find(({ id }) => id === line.id) }));
    return splitOf(changes, lines, homeCurrency);
  }

  const sheet = useSheetForm({
    schema,
    defaultValues: { changes: { ...claim.typedAllocation, lines: [] }, comment: '' },
    async send({ changes, comment }) {
      const split = splitAfter(changes);
      const refusal = refusalOfAllocation(split, homeCurrency, () => true);
      if (refusal) throw ApiError.of(refusal);
      const body = { ...changes, allocationMode: modeOf(split), comment };
      await amend((version) => reallocate.mutateAsync({ params: { id: claim.id }, body: { ...body, version } }));
    },
    onClose,
  });
  const { form } = sheet;
  const changes = useStore(form.store, ({ values }) => values.changes);

  const change = ({ lines = [], ...more }: SplitChanges) =>
    form.setFieldValue('changes', { ...changes, ...more, lines: uniqBy([...lines, ...changes.lines], ({ id }) => id) });

  return (
    <FormSheet {...sheet} title={t('allocation.title')} subtitle={t('allocation.keepsApprovals')}>
      <form.AppField name="changes">
        {() => <AllocationEditor split={splitAfter(changes)} fallback={claim.defaultBearer} onChange={change} />}
      </form.AppField>
      <form.AppField name="comment">
        {(field) => <field.Text label={t('review.comment')} placeholder={t('common.optional')} />}
      </form.AppField>
    </FormSheet>
  );
}
