import type { ExpenseLine } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useClaimDraft } from '@/features/claims/use-claim-draft';
import { useQueue } from '@/lib/sync';

/** A little longer than the toast that offers the undo. */
const UNDO_MS = 8500;

/** Saves and deletes an expense on the device, and keeps the draft that it is on in step. */
export function useLineActions(claimId: string | null) {
  const { t } = useTranslation();
  const queue = useQueue();
  const claim = useClaimDraft(claimId);

  return {
    claim,
    saveLine(line: ExpenseLine, version: number | undefined) {
      queue.save('line', line.id, line, { version });
      if (claim.record || !claim.fields?.lineIds.includes(line.id)) claim.addLines([line]);
    },
    deleteLine(line: ExpenseLine) {
      const restore = queue.delete('line', line.id, line, { version: line.version || undefined, delayMs: UNDO_MS });
      claim.removeLines([line]);
      const undo = () => (restore() ? claim.addLines([line]) : toast(t('lines.tooLateToUndo'), { tone: 'danger' }));
      toast(t('lines.deleted'), { undo });
    },
  };
}
