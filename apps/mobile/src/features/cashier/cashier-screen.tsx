import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Money, Segmented, Text, useWide } from '@/components/ui';
import { DocumentList, KEEP_CURRENT } from '@/features/documents/document-list';
import { useHome } from '@/features/home/use-home';
import { usePages } from '@/lib/query';

export function CashierScreen() {
  const { t } = useTranslation();
  const box = useLocalSearchParams().box === 'paid' ? 'paid' : 'to_pay';
  const pages = usePages('listDocuments', { query: { box } }, KEEP_CURRENT);
  const home = useHome().data;
  const waiting = box === 'to_pay';

  return (
    <DocumentList
      title={t('cashier.title')}
      back={useWide() ? undefined : '/'}
      pages={pages}
      purpose="pay"
      queue={waiting}
      toolbar={
        <Segmented
          label={t('cashier.title')}
          options={[
            { value: 'to_pay', label: t('cashier.toPay'), count: home?.toPay },
            { value: 'paid', label: t('cashier.paid') },
          ]}
          value={box}
          onChange={(next) => router.setParams({ box: next, open: undefined })}
        />
      }
      header={
        waiting &&
        home &&
        home.toPay > 0 && (
          <View accessible className="px-0.5">
            <Text variant="secondary">{t('cashier.waiting')}</Text>
            <Money amount={home.toPayAmount} variant="display" />
          </View>
        )
      }
      empty={
        <EmptyState
          icon={waiting ? 'wallet' : 'history'}
          title={t(`cashier.empty.${box}`)}
          message={t(`cashier.hint.${box}`)}
        />
      }
    />
  );
}
