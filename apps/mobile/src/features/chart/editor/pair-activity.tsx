import type { Chart, ExpenseType } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pending } from '@/components/pending';
import { Money, Note, Panel, SectionHeader, Text } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { useChangeText } from './use-change-text';

/** A pair's use this year, and who changed what, when. */
export function PairActivity({ chart, type: { id } }: { chart: Chart; type: ExpenseType }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useDirectory();
  const linesOf = useChangeText(chart);
  const { data, error, refetch } = useRoute('getPairActivity', { params: { id } });
  if (!data) return <Pending error={error} onRetry={refetch} />;

  const { year, amount, count, openLines, paidToVendors, history } = data;
  return (
    <>
      <View>
        <Text variant="secondary">{t('chart.history.claimedIn', { year: String(year) })}</Text>
        <Money amount={amount} variant="display" />
        <Text variant="secondary">
          {t('chart.history.expenses', { count })}
          {openLines > 0 && ` · ${t('chart.history.open', { open: openLines })}`}
        </Text>
        {Number(paidToVendors) > 0 && (
          <Text variant="secondary">{t('chart.history.vendors', { amount: format.money(paidToVendors) })}</Text>
        )}
      </View>
      <SectionHeader title={t('chart.history.changes')} />
      {history.length === 0 && <Note icon="history">{t('chart.history.none')}</Note>}
      <Panel>
        {history.map((change) => (
          <View key={change.id} accessible className="gap-0.5 px-3.5 py-3">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text weight="semibold" className="shrink">
                {nameOf(change.actorId)}
              </Text>
              <Text variant="secondary">{format.moment(change.at)}</Text>
            </View>
            {linesOf(change).map((line, index) => (
              <Text key={index} variant="secondary">
                {line}
              </Text>
            ))}
          </View>
        ))}
      </Panel>
    </>
  );
}
