import type { DocumentRow, Flag, Status } from '@defray/core';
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

export const FLAG_TONES: Record<Flag, Tone> = {
  over_standard: 'danger',
  shared_account: 'danger',
  payee_differs: 'warning',
  new_account: 'warning',
  fare_outside_policy: 'warning',
  self_reported_fare: 'info',
  lowest_fare: 'accent',
};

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
  const [first, second] = flags;
  if (!first) return null;
  if (!second) return <Badge label={t(`documents.flags.${first}`)} tone={FLAG_TONES[first]} />;
  return <Badge icon="flag" label={t('documents.row.flags', { count: flags.length })} tone="danger" />;
}
