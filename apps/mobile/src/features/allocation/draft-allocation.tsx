import { allocationTotals, chargesOfClaim, defaultBearer, modeOf, refusalOfAllocation } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, Sheet } from '@/components/ui';
import type { ClaimDraft } from '@/features/claims/use-claim-draft';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useCompany } from '@/lib/session';
import { AllocationEditor } from './allocation-editor';
import { AllocationPanel } from './allocation-panel';
import { splitOf } from './claim-split';
import { useLastSplit } from './use-last-split';
import { useTargets } from './use-targets';

/** A draft claim's allocation, worked out on the device by the server's rules. */
export function useDraftAllocation({ fields, lines, trip }: ClaimDraft, chargeToId: string) {
  const { homeCurrency } = useCompany();
  const { directory } = useDirectory();
  const { isUsable, nameOf } = useTargets();
  const split = splitOf(fields, lines, homeCurrency);
  const fallback = defaultBearer(directory, chargeToId, trip);
  const totals = allocationTotals(split, fallback, homeCurrency);
  return {
    split,
    fallback,
    totals,
    charges: chargesOfClaim(split, fallback, homeCurrency),
    names: totals.map(nameOf).join(' · '),
    refusal: refusalOfAllocation(split, homeCurrency, isUsable),
  };
}

type DraftAllocationProps = { draft: ClaimDraft; allocation: ReturnType<typeof useDraftAllocation> };

export function DraftAllocation({ draft, allocation: { split, fallback, totals, refusal } }: DraftAllocationProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { remember } = useLastSplit();
  const [isOpen, setOpen] = useState(false);
  const isWhole = modeOf(split) === 'whole';

  function close() {
    if (isWhole) remember(split.total, split.allocations);
    setOpen(false);
  }

  if (split.lines.length === 0) return null;
  return (
    <>
      <AllocationPanel
        totals={totals}
        total={draft.amount}
        fault={refusal && errorText(refusal)}
        onEdit={() => setOpen(true)}
      />
      {isWhole && split.lines.some((line) => line.allocations.length > 0) && (
        <Note>{t('allocation.linesIgnored')}</Note>
      )}
      <Sheet
        open={isOpen}
        onClose={close}
        title={t('allocation.title')}
        footer={<Button label={t('common.done')} onPress={close} className="flex-1" />}
      >
        <AllocationEditor split={split} fallback={fallback} onChange={draft.allocate} />
      </Sheet>
    </>
  );
}
