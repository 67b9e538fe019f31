import { concernsAmong, type DocumentRow, type Flag, FLAGS, type Status } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '@/components/ui';

const STATUS_TONES: Record<Status | 'returned' | 'finished', Tone> = {
  draft: 'muted',
  returned: 'warning',
  submitted: 'info',
  in_approval: 'info',
  approved: 'accent',
  paid: 'accent',
  repaid: 'accent',
  finished: 'muted',
  closed: 'muted',
};

export function toneOfFlag(flag: Flag): Tone {
  const gravity = FLAGS[flag];
  return gravity === 'good' ? 'accent' : gravity;
}

export const isAccountFlag = (flag: Flag) => flag === 'new_account' || flag === 'shared_account';

export const isReturned = ({ status, round }: DocumentRow) => status === 'draft' && round > 0;

export function StatusBadge({ document }: { document: DocumentRow }) {
  const { t } = useTranslation();
  const status = isReturned(document) ? 'returned' : document.finished ? 'finished' : document.status;
  return (
    <Badge
      label={t(`documents.status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'paid' ? 'check' : undefined}
    />
  );
}

/** One flag by name, or several by their number. */
export function FlagBadge({ flags }: { flags: readonly Flag[] }) {
  const { t } = useTranslation();
  const concerns = concernsAmong(flags);
  const [first = flags[0], second] = concerns;
  if (!first) return null;
  if (!second) return <Badge label={t(`documents.flags.${first}`)} tone={toneOfFlag(first)} />;
  const tone = concerns.some((flag) => FLAGS[flag] === 'danger') ? 'danger' : 'warning';
  return <Badge icon="flag" label={t('documents.row.flags', { count: concerns.length })} tone={tone} />;
}
