import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, Segmented } from '@/components/ui';
import { DocumentList, KEEP_CURRENT } from '@/features/documents/document-list';
import { useHome } from '@/features/home/use-home';
import { usePages } from '@/lib/query';

export function InboxScreen() {
  const { t } = useTranslation();
  const box = useLocalSearchParams().box === 'history' ? 'history' : 'inbox';
  const pages = usePages('listDocuments', { query: { box } }, KEEP_CURRENT);
  const home = useHome().data;
  const waiting = box === 'inbox';

  return (
    <DocumentList
      title={t('inbox.title')}
      pages={pages}
      purpose={waiting ? 'decide' : 'follow'}
      queue={waiting}
      toolbar={
        <Segmented
          label={t('inbox.title')}
          options={[
            { value: 'inbox', label: t('inbox.waiting'), count: home?.toApprove },
            { value: 'history', label: t('inbox.history') },
          ]}
          value={box}
          onChange={(next) => router.setParams({ box: next, open: undefined })}
        />
      }
      empty={
        <EmptyState
          icon={waiting ? 'inbox' : 'history'}
          title={t(`inbox.empty.${box}`)}
          message={t(`inbox.hint.${box}`)}
        />
      }
    />
  );
}
