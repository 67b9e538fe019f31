import type { PayRunRow } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, Money, Row, type RowPosition } from '@/components/ui';
import { useFormat } from '@/lib/format';

const TONES = { open: 'info', paid: 'accent', cancelled: 'muted' } as const;

export function RunBadge({ status }: Pick<PayRunRow, 'status'>) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`payRuns.status.${status}`)} />;
}

export function RunRow({
  run: { id, number, status, count, payOn, total },
  position,
}: {
  run: PayRunRow;
  position?: RowPosition;
}) {
  const { t } = useTranslation();
  const { shortDate } = useFormat();
  return (
    <Row
      position={position}
      leading={<IconTile name="landmark" tone={TONES[status]} />}
      title={t('payRuns.numbered', { number })}
      subtitle={`${t('payRuns.count', { count })} · ${shortDate(payOn)}`}
      value={<Money amount={total} />}
      badge={<RunBadge status={status} />}
      onPress={() => router.push(`/pay-runs/${id}`)}
    />
  );
}
