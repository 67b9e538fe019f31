import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, List, Money, Row } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { usePages } from '@/lib/query';
import { JournalFrame } from './journal-frame';
import { useBatchDownload } from './use-batch-download';

export function BatchesTab() {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { nameOf } = useDirectory();
  const batches = usePages('listJournalBatches');
  const download = useBatchDownload();
  return (
    <JournalFrame>
      <List
        items={batches.data}
        keyOf={({ id }) => id}
        sectionOf={({ createdAt, createdById }) => `${format.day(createdAt)} · ${nameOf(createdById)}`}
        renderItem={(batch, position) => (
          <Row
            position={position}
            title={`${t('journal.batch', { number: batch.number })} · ${t(`journal.layouts.${batch.layout}`)}`}
            subtitle={format.dateRange(batch.firstDate, batch.lastDate)}
            value={<Money amount={batch.total} />}
            badge={t('journal.vouchers', { count: batch.entryCount })}
            trailing={
              <IconButton
                icon="download"
                label={t('journal.download', { number: batch.number })}
                onPress={() => download(batch)}
                className="-ml-2"
              />
            }
          />
        )}
        empty={<EmptyState icon="share" title={t('journal.noBatches')} message={t('journal.noBatchesHint')} />}
        error={batches.error ? errorText(batches.error) : undefined}
        onRefresh={batches.refetch}
        onEndReached={batches.loadMore}
        loadingMore={batches.isFetchingNextPage}
      />
    </JournalFrame>
  );
}
