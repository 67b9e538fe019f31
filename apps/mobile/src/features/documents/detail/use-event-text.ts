import type { FieldChange, TimelineEntry } from '@defray/core';
import { compact, groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format';
import { useNames } from '../use-names';

/** An event as a sentence: who did what for whom. `byName` never calls the reader "you". */
export function useEventText({ byName = false } = {}) {
  const { t } = useTranslation();
  const { money, date } = useFormat();
  const names = useNames();
  const { leading, within } = byName ? { leading: names.nameOf, within: names.nameOf } : names;

  function deedOf({ type, actorId, forId, amount, last4 }: TimelineEntry) {
    const actor = leading(actorId);
    const deed = t(`documents.timeline.did.${type}`, { actor, last4, amount: amount && money(amount) });
    if (!forId || (forId === actorId && type !== 'reassigned')) return deed;
    const other = within(forId);
    return type === 'submitted' ||
      type === 'paid' ||
      type === 'rerouted' ||
      type === 'reassigned' ||
      type === 'stand_in_added'
      ? t(`documents.timeline.didFor.${type}`, { actor, other })
      : t('documents.timeline.didFor.other', { deed, other });
  }

  const withReason = (event: TimelineEntry) =>
    event.comment ? t('documents.notices.withReason', { text: deedOf(event), reason: event.comment }) : deedOf(event);

  function changeText({ field, currency, ...change }: FieldChange) {
    const isDate = ['date', 'start', 'end', 'settleBy'].includes(field);
    const [before, after] = [change.before, change.after].map((value) => {
      if (value === null) return t(field === 'account' ? 'documents.payment.cash' : 'common.none');
      if (isDate) return date(value);
      return currency ? money(value, currency) : value;
    });
    if (field === 'expense' && !change.after) return t('review.removed', { value: before });
    if ((field === 'expense' || field === 'receipts') && !change.before) return t('review.added', { value: after });
    return t('review.change', { field: t(`documents.line.${field}`), before, after });
  }

  /** A line for each change of the document's own, and one for each expense that changed. */
  const changesOf = ({ changes = [] }: TimelineEntry) =>
    Object.values(groupBy(changes, ({ lineId, field }) => lineId ?? field)).map((own) =>
      compact([own[0]?.label, ...own.map(changeText)]).join(' · '),
    );

  return { deedOf, withReason, changesOf };
}
