import type { DocumentDetail } from '@defray/core';
import { compact, differenceBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { howPaid } from '../account-text';
import { useNames } from '../use-names';
import { NAMED_PEOPLE } from './people-summary';
import { useEventText } from './use-event-text';

/** What happened between the version that someone acted on and the one that the server holds. */
export function WhatChanged({ before, after, lead }: Record<'before' | 'after', DocumentDetail> & { lead?: string }) {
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
      {[lead ?? t('documents.changed.lead'), ...changes].join('\n• ')}
    </Banner>
  );
}

/** An open document follows the server, so whoever is about to decide it is told if someone else changed the money. */
export function ChangedInView({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const { myId } = useNames();
  const [first] = useState(document);
  const moneyOf = ({ amount, payeeId, payeeBank }: DocumentDetail) => [amount, payeeId, payeeBank?.last4].join();
  const byOthers = document.timeline.slice(first.timeline.length).some(({ actorId }) => actorId !== myId);
  if (!byOthers || moneyOf(first) === moneyOf(document) || !document.waitingOn.includes(myId)) return null;
  return <WhatChanged before={first} after={document} lead={t('documents.changed.sinceSeen')} />;
}
