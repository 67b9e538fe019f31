import type { Claim, ExpenseLine } from '@defray/core';
import { compact } from 'es-toolkit';
import { useFormat } from '@/lib/format';
import { useAmendment } from './use-amendment';

export type LineSheetProps = { claim: Claim; line: ExpenseLine; onClose: () => void };

/** What the sheets that change one expense of a submitted claim have in common. */
export function useLineSheet(claim: Claim, line: ExpenseLine) {
  const { money } = useFormat();
  return {
    params: { id: claim.id, lineId: line.id },
    subtitle: compact([line.merchant, money(line.amount, line.currency)]).join(' · '),
    amend: useAmendment(claim),
  };
}
