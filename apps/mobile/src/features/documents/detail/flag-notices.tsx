import { concernsAmong, type DocumentDetail, type ExpenseLine, type Flag, LINE_FLAGS } from '@defray/core';
import { Banner, type IconName } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { isAccountFlag, toneOfFlag } from '../badges';
import { useFlagText } from './use-flag-text';

/** These have a banner in their own feature. */
const EXPLAINED_ELSEWHERE: Flag[] = ['resubmitted', 'fare_outside_policy', 'over_budget', 'budget_warning'];

const ICONS: Partial<Record<Flag, IconName>> = {
  payee_differs: 'arrow-left-right',
  stale_rate: 'clock',
  card_amount: 'credit-card',
  new_account: 'landmark',
  shared_account: 'landmark',
  missing_receipt: 'paperclip',
  possible_duplicate: 'copy',
  above_estimate: 'plane',
  outside_trip_dates: 'calendar',
  cut_before: 'scissors',
};

/** A banner for each of a document's flags, or for those that one `line` of it raises. */
export function FlagNotices({ document, line }: { document: DocumentDetail; line?: ExpenseLine }) {
  const textOf = useFlagText();
  const { typeOf } = useExpenseTypes();
  const { lines = [], trip } = document.kind === 'claim' ? document : {};
  const decides = document.actions.includes('approve') || document.actions.includes('pay');

  return concernsAmong(document.flags)
    .filter((flag) => !EXPLAINED_ELSEWHERE.includes(flag) && (flag !== 'payee_differs' || decides))
    .map((flag) => {
      const raisedBy = (line ? [line] : lines).filter((each) =>
        LINE_FLAGS[flag]?.(each, { type: typeOf(each.typeId), trip }),
      );
      if (line && raisedBy.length === 0) return null;
      return (
        <Banner key={flag} tone={toneOfFlag(flag)} icon={ICONS[flag] ?? 'flag'}>
          {textOf(flag, raisedBy, document)}
        </Banner>
      );
    });
}

/** Those that are about where the money goes. */
export function PayeeNotices({ document }: { document: DocumentDetail }) {
  const flags = document.flags.filter((flag) => flag === 'payee_differs' || isAccountFlag(flag));
  return <FlagNotices document={{ ...document, flags }} />;
}
