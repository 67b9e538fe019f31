import type { TimelineEntry } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useNames } from '../use-names';

/** An event as a sentence: who did what for whom. */
export function useEventText() {
  const { t } = useTranslation();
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

  return { deedOf, withReason };
}
