import type { OpenAdvance } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, IconTile, Money, ProgressBar, Row, Text, type RowProps } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useSums } from '@/lib/use-sums';

type Standing = Pick<OpenAdvance, 'amount' | 'outstanding' | 'due' | 'overdue' | 'settleBy'>;

export function SettledBar({ advance: { amount, outstanding } }: { advance: Standing }) {
  const { t } = useTranslation();
  const { shortMoney } = useFormat();
  const settled = useSums().less(amount, outstanding);
  const [part, whole] = [settled, amount].map((figure) => shortMoney(figure));
  const label = t('advances.settled', { part, whole });
  return (
    <View className="gap-1.5 pb-1">
      <Text variant="secondary">{label}</Text>
      <ProgressBar label={label} value={Number(settled) / Number(amount)} />
    </View>
  );
}

export function StandingBadge({ advance: { due, overdue, settleBy } }: { advance: Standing }) {
  const { t } = useTranslation();
  const { shortDate } = useFormat();
  if (overdue) return <Badge tone="danger" label={t('advances.overdue')} />;
  if (Number(due) > 0) return <Badge tone="danger" label={t('advances.due')} />;
  return settleBy && <Text variant="secondary">{t('advances.by', { date: shortDate(settleBy) })}</Text>;
}

type AdvanceRowProps = Pick<RowProps, 'position' | 'selected' | 'onPress'> & {
  advance: OpenAdvance;
  /** For a list that does not say whose it is. */
  named?: boolean;
};

export function AdvanceRow({ advance, named, ...row }: AdvanceRowProps) {
  const { id, applicantId, number, reason, outstanding } = advance;
  const name = useDirectory().nameOf(applicantId);
  return (
    <Row
      leading={named ? <Avatar id={applicantId} name={name} /> : <IconTile name="hand-coins" tone="violet" />}
      title={named ? name : reason || number}
      subtitle={<SettledBar advance={advance} />}
      value={<Money amount={outstanding} />}
      badge={<StandingBadge advance={advance} />}
      onPress={() => router.push(`/documents/${id}`)}
      {...row}
    />
  );
}
