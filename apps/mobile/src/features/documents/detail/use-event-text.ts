import type { TimelineEntry } from '@defray/core';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format';
import { useNames } from '../use-names';

/** An event as a sentence: who did what for whom. */
export function useEventText() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { leading, within } = useNames();

  function deedOf({ type, actorId, forId }: TimelineEntry) {
    const actor = leading(actorId);
    const deed = t(`documents.timeline.did.${type}`, { actor });
    if (!forId || forId === actorId) return deed;
    const other = within(forId);
    return type === 'submitted' || type === 'paid' || type === 'rerouted'
      ? t(`documents.timeline.didFor.${type}`, { actor, other })
      : t('documents.timeline.didFor.other', { deed, other });
  }

  const withReason = (event: TimelineEntry) =>
    event.comment ? t('documents.notices.withReason', { text: deedOf(event), reason: event.comment }) : deedOf(event);

  const changesOf = ({ changes = [] }: TimelineEntry) =>
    uniq(
      changes.flatMap(({ field, label, currency, ...change }) => {
        const [before, after] = [change.before, change.after].map(
          (value) => (value && currency ? money(value, currency) : value) ?? t('common.none'),
        );
        return [label, t('review.change', { field: t(`documents.line.${field}`), before, after })];
      }),
    );

  return { deedOf, withReason, changesOf };
}
