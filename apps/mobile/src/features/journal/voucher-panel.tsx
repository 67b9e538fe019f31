import type { VoucherLine } from '@defray/core';
import { compact, partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Money, Panel, Text } from '@/components/ui';

type Line = Pick<VoucherLine, 'code' | 'name' | 'amount'> & Partial<VoucherLine>;

export function PostingLine({ code, name, amount, department, project, person }: Line) {
  const targets = compact([department, project, person]).join(' · ');
  return (
    <View accessible className="flex-row items-baseline gap-3">
      <View className="flex-1">
        <Text weight="medium">{`${code} ${name}`}</Text>
        {targets ? <Text variant="secondary">{targets}</Text> : null}
      </View>
      <Money amount={amount} />
    </View>
  );
}

/** Debits above credits, since a phone has no room for two columns of amounts. */
export function VoucherPanel({ postings, total }: { postings: Line[]; total: string }) {
  const { t } = useTranslation();
  const [credit, debit] = partition(postings, ({ amount }) => amount.startsWith('-'));
  const sides = { debit, credit };
  return (
    <Panel>
      {(['debit', 'credit'] as const).map((side) => (
        <View key={side} role="group" aria-label={t(`journal.${side}`)} className="gap-2.5 p-3.5">
          <View className="flex-row justify-between gap-3">
            <Text variant="secondary" weight="semibold">
              {t(`journal.${side}`)}
            </Text>
            {sides[side].length > 1 && <Money amount={total} variant="secondary" tabular />}
          </View>
          {sides[side].map((line, index) => (
            <PostingLine key={index} {...line} amount={line.amount.replace('-', '')} />
          ))}
        </View>
      ))}
    </Panel>
  );
}
