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

/** From a claim's total, through its offsets, to what changes hands. */
export function OffsetSummary({
  amount,
  offsets,
  netPayable,
  payeeId,
}: Pick<Claim, 'amount' | 'offsets' | 'netPayable' | 'payeeId'>) {
  const { t } = useTranslation();
  const name = useNames().within(payeeId);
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
          label={netPayable.startsWith('-') ? t('advances.offsets.dueFrom', { name }) : t('advances.offsets.net')}
          amount={netPayable.replace('-', '')}
        />
      </View>
    </Panel>
  );
}
