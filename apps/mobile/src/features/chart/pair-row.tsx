import type { ExpenseType, Subject } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile, Row, type RowProps, Text, useCramped } from '@/components/ui';
import { useTypeText } from './use-type-text';

export const openType = ({ id }: ExpenseType) => router.push(`/settings/chart/types/${id}`);

type PairRowProps = Pick<RowProps, 'position' | 'onPress'> & {
  type: ExpenseType;
  subject: Pick<Subject, 'code' | 'name'> | undefined;
};

export function PairRow({ type, subject, ...row }: PairRowProps) {
  const { t } = useTranslation();
  const { termsOf } = useTypeText();
  const isCramped = useCramped(360);
  const [asked] = type.customFields;
  return (
    <Row
      {...row}
      leading={<IconTile name={type.icon} tone={type.archived ? 'muted' : type.colour} />}
      title={
        <View className={isCramped ? undefined : 'flex-row items-center gap-2'}>
          <View className={isCramped ? undefined : 'flex-1'}>
            <Text weight="semibold" numberOfLines={2}>
              {type.name}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {termsOf(type) || (asked ? t('chart.terms.asks', { label: asked.label }) : t('chart.terms.noLimit'))}
            </Text>
          </View>
          {isCramped ? (
            <Text variant="secondary" weight="medium" tone="ink">
              {subject?.code} {subject?.name}
            </Text>
          ) : (
            <>
              <Icon name="link" tone="muted" size={14} />
              <View className="flex-1">
                <Text weight="semibold" tabular className="text-right">
                  {subject?.code}
                </Text>
                <Text variant="secondary" numberOfLines={2} className="text-right">
                  {subject?.name}
                </Text>
              </View>
            </>
          )}
        </View>
      }
    />
  );
}
