import type { DocumentDetail } from '@defray/core';
import { compact, differenceBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { howPaid } from '../account-text';
import { useNames } from '../use-names';
import { NAMED_PEOPLE } from './people-summary';
import { useEventText } from './use-event-text';

/** What happened between the version that someone acted on and the one that the server holds. */
export function WhatChanged({ before, after }: Record<'before' | 'after', DocumentDetail>) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { within } = useNames();
  const { withReason, changesOf } = useEventText();
  const changes = compact([
    ...differenceBy(after.timeline, before.timeline, ({ id }) => id).map((event) =>
      [withReason(event), ...changesOf(event)].join(' · '),
    ),
    before.amount !== after.amount &&
      t('documents.changed.amount', { before: money(before.amount), after: money(after.amount) }),
    ...NAMED_PEOPLE.filter((field) => before[field] !== after[field]).map((field) =>
      t('documents.changed.person', { role: t(`documents.people.${field}`), name: within(after[field]) }),
    ),
    howPaid(before, t) !== howPaid(after, t) && t('documents.changed.account', { account: howPaid(after, t) }),
  ]);
  return (
    <Banner tone="warning" icon="refresh-cw">
      {[t('documents.changed.lead'), ...changes].join('\n• ')}
    </Banner>
  );
}
