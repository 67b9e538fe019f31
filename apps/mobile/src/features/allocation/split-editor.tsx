import { amountLeft, entriesByWeight, isByRatio, isSameTarget, ratioLeft, refusalOfSplit } from '@defray/core';
import { switched, toDecimal, withAmounts, type Allocation, type Minor, type Target } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Money, Note, Segmented, Text } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { ShareField } from './share-field';
import { SplitBar, toneAt } from './split-bar';
import { TargetPicker } from './target-picker';
import { useLastSplit } from './use-last-split';
import { percentText } from './use-targets';

export type SplitEditorProps = {
  total: Minor;
  entries: readonly Allocation[];
  /** Who bears it while there are no entries, if that is known. */
  defaultName?: string;
  onChange: (entries: Allocation[]) => void;
};

/** Splits one total among departments and projects, by ratio or by amount. */
export function SplitEditor({ total, entries, defaultName, onChange }: SplitEditorProps) {
  const { t } = useTranslation();
  const { homeCurrency: currency } = useCompany();
  const { last } = useLastSplit();
  const [isPicking, setPicking] = useState(false);
  // The fields keep their own text, and start afresh whenever something but typing sets the values.
  const [fill, setFill] = useState(0);
  const by = isByRatio(entries) ? 'ratio' : 'amount';
  const shown = withAmounts(total, entries, currency);

  function replace(next: Allocation[]) {
    setFill(fill + 1);
    onChange(next);
  }

  const evenly = (targets: readonly Target[]) =>
    entriesByWeight(
      targets,
      targets.map(() => 1),
      by === 'amount' ? { total: Math.abs(total), currency } : undefined,
    );

  function choose(targets: Target[]) {
    const blank = { ratio: by === 'ratio' ? '0' : null, amount: '0' };
    const isUntouched = evenly(entries).every((even, index) => Number(even[by]) === Number(entries[index]?.[by]));
    const kept = targets.map(
      (target) => entries.find((entry) => isSameTarget(entry, target)) ?? { ...target, ...blank },
    );
    replace(isUntouched ? evenly(targets) : kept);
  }

  return (
    <>
      {entries.length === 0 ? (
        <Note>{defaultName ? t('allocation.allTo', { name: defaultName }) : t('allocation.followsClaim')}</Note>
      ) : (
        <>
          <Segmented
            label={t('allocation.by')}
            options={(['ratio', 'amount'] as const).map((value) => ({ value, label: t(`allocation.${value}`) }))}
            value={by}
            onChange={(next) => next !== by && replace(switched(total, entries, currency))}
          />
          <View className="gap-2 px-0.5 py-1">
            <SplitBar entries={shown} total={toDecimal(total, currency)} />
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Remainder total={total} entries={entries} />
              <Money amount={toDecimal(total, currency)} variant="secondary" />
            </View>
          </View>
        </>
      )}
      {shown.map((entry, index) => (
        <ShareField
          key={`${fill} ${index} ${by}`}
          entry={entry}
          isRefund={total < 0}
          tone={toneAt(index)}
          onChange={(value) => onChange(entries.map((other, at) => (at === index ? { ...other, [by]: value } : other)))}
          onRemove={() => replace(entries.filter((_, at) => at !== index))}
        />
      ))}
      <View className="flex-row flex-wrap gap-x-1.5">
        <Chip icon="plus" label={t('allocation.add')} onPress={() => setPicking(true)} />
        {entries.length > 1 && <Chip label={t('allocation.evenly')} onPress={() => replace(evenly(entries))} />}
        {last && <Chip icon="history" label={t('allocation.last')} onPress={() => replace(last)} />}
      </View>
      <TargetPicker open={isPicking} chosen={entries} onChange={choose} onClose={() => setPicking(false)} />
    </>
  );
}

function Remainder({ total, entries }: Pick<SplitEditorProps, 'total' | 'entries'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency: currency } = useCompany();
  const left = isByRatio(entries) ? ratioLeft(entries) : toDecimal(amountLeft(total, entries, currency), currency);
  const size = (isByRatio(entries) ? percentText : format.money)(left.replace('-', ''));
  const state = !refusalOfSplit(total, entries, currency) ? 'complete' : left.startsWith('-') ? 'over' : 'left';
  const tone = ({ complete: 'accent', left: 'warning', over: 'danger' } as const)[state];
  return (
    <Text role="status" variant="secondary" weight="semibold" tone={tone}>
      {t(`allocation.state.${state}`, { size })}
    </Text>
  );
}
