import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, List, Money, Row } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useListProps, usePages } from '@/lib/query';
import { JournalFrame } from './journal-frame';
import { useBatchDownload } from './use-batch-download';

export function BatchesTab() {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useDirectory();
  const list = useListProps(usePages('listJournalBatches'));
  const download = useBatchDownload();
  return (
    <JournalFrame>
      <List
        {...list}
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
      />
    </JournalFrame>
  );
}
