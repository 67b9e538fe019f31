import type { Allocation } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Money, Panel, SectionHeader, Swatch, Text } from '@/components/ui';
import { SplitBar, toneAt } from './split-bar';
import { percentText, useTargets } from './use-targets';

type AllocationPanelProps = { totals: readonly Allocation[]; total: string; fault?: string; onEdit?: () => void };

/** Who bears how much of a claim. */
export function AllocationPanel({ totals, total, fault, onEdit }: AllocationPanelProps) {
  const { t } = useTranslation();
  const { nameOf } = useTargets();
  const isSplit = totals.length > 1 || Boolean(fault);
  return (
    <>
      <SectionHeader
        title={t('allocation.title')}
        action={onEdit && { label: t(isSplit ? 'allocation.edit' : 'allocation.start'), onPress: onEdit }}
      />
      <Panel padded role="group" aria-label={t('allocation.title')}>
        {isSplit && <SplitBar entries={totals} total={total} />}
        {totals.map((entry, index) => (
          <View key={index} accessible className="flex-row flex-wrap items-center gap-x-2">
            {isSplit && <Swatch tone={toneAt(index)} />}
            <Text className="min-w-24 flex-1">
              {nameOf(entry)}
              {entry.ratio && <Text variant="secondary">{`  ${percentText(entry.ratio)}`}</Text>}
            </Text>
            <Money amount={entry.amount} className="ml-auto" />
          </View>
        ))}
        {fault ? <Banner tone="warning">{fault}</Banner> : null}
      </Panel>
    </>
  );
}
