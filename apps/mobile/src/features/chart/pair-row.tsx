import type { ExpenseType, Subject } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile, Row, Text, type RowProps } from '@/components/ui';
import { useTypeText } from './use-type-text';

export const openType = ({ id }: ExpenseType) => router.push(`/settings/chart/types/${id}`);

type PairRowProps = Pick<RowProps, 'position' | 'onPress'> & {
  type: ExpenseType;
  subject: Pick<Subject, 'code' | 'name'> | undefined;
};

export function PairRow({ type, subject, ...row }: PairRowProps) {
  const { t } = useTranslation();
  const { termsOf } = useTypeText();
  const [asked] = type.customFields;
  return (
    <Row
      {...row}
      leading={<IconTile name={type.icon} tone={type.archived ? 'muted' : type.colour} />}
      title={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View className="shrink grow basis-[6.5rem]">
            <Text weight="semibold" numberOfLines={2}>
              {type.name}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {termsOf(type) || (asked ? t('chart.terms.asks', { label: asked.label }) : t('chart.terms.noLimit'))}
            </Text>
          </View>
          <View className="shrink grow basis-[7.875rem] flex-row items-center gap-2">
            <Icon name="link" tone="muted" size={14} />
            <View className="flex-1">
              <Text weight="semibold" tabular className="text-right">
                {subject?.code}
              </Text>
              <Text variant="secondary" numberOfLines={2} className="text-right">
                {subject?.name}
              </Text>
            </View>
          </View>
        </View>
      }
    />
  );
}
