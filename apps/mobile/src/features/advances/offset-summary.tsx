import type { Claim } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Money, Panel, Text } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';

function Figure({ label, amount, isResult }: { label: string; amount: string; isResult?: boolean }) {
  const weight = isResult ? 'semibold' : 'normal';
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text weight={weight} tone={isResult ? 'ink' : 'muted'} className="shrink">
        {label}
      </Text>
      <Money amount={amount} weight={weight} className="ml-auto" />
    </View>
  );
}

type OffsetSummaryProps = Pick<Claim, 'amount' | 'offsets' | 'netPayable' | 'payeeId'> & { status?: Claim['status'] };

/** From a claim's total, through its offsets, to what changes hands. */
export function OffsetSummary({ amount, offsets, netPayable, payeeId, status }: OffsetSummaryProps) {
  const { t } = useTranslation();
  const name = useNames().within(payeeId);
  // After payment the advance tracks the amount due, and the claim cannot tell whether it has been repaid.
  const excessLabel = status === 'paid' ? t('advances.offsets.leftAtPayment') : t('advances.offsets.dueFrom', { name });
  return (
    <Panel>
      <View className="gap-2 p-3.5">
        <Figure label={t('advances.offsets.total')} amount={amount} />
        {offsets.map(({ advanceId, number, amount: offset }) => (
          <Figure key={advanceId} label={t('advances.offsets.advance', { number })} amount={`-${offset}`} />
        ))}
      </View>
      <View className="p-3.5">
        <Figure
          isResult
          label={netPayable.startsWith('-') ? excessLabel : t('advances.offsets.net')}
          amount={netPayable.replace('-', '')}
        />
      </View>
    </Panel>
  );
}
