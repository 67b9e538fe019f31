import { isByRatio, refusalOfSplit, switched, type Allocation, type Minor } from '@defray/core';
import { rememberChoice, useRecentChoices } from '@/lib/preferences';
import { useCompany, useMe } from '@/lib/session';
import { useTargets } from './use-targets';

/** The last complete split that the user entered on this device. It is kept as ratios, which fit any total. */
export function useLastSplit() {
  const { id, homeCurrency } = useCompany();
  const list = `splits ${id} ${useMe().id}`;
  const { isUsable } = useTargets();
  const [latest = '[]'] = useRecentChoices(list);
  const entries = JSON.parse(latest) as Allocation[];
  return {
    last: entries.length > 0 && entries.every(isUsable) ? entries : undefined,
    remember(total: Minor, split: readonly Allocation[]) {
      if (split.length === 0 || refusalOfSplit(total, split, homeCurrency)) return;
      const ratios = isByRatio(split) ? split : switched(total, split, homeCurrency);
      rememberChoice(list, JSON.stringify(ratios.map((entry) => ({ ...entry, amount: '0' }))));
    },
  };
}
