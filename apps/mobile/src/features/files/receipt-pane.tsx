import { READING_LIMITS, type StoredFile } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { EmptyState, Segmented, Skeleton } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { isImage } from '@/lib/files';
import { FilePages, Picture } from './file-pages';
import { InvoiceCard } from './invoice-card';
import { useReading } from './use-reading';
import { useShareFile } from './use-share-file';

const VIEWS = ['data', 'pages'] as const;

/** One receipt at full size. It fills the room that it is given. */
export function ReceiptPane({ file, className }: { file: StoredFile; className?: string }) {
  return (
    <View className={cn('min-h-64 grow overflow-hidden rounded-panel bg-panel', className)}>
      {isImage(file) ? <Picture key={file.id} file={file} /> : <ReadContent key={file.id} file={file} />}
    </View>
  );
}

/** The file itself is never opened in the app: this is only text and pictures that the server made of it. */
function ReadContent({ file }: { file: StoredFile }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const share = useShareFile();
  const { data: reading, error, isLoading } = useReading(file);
  const [view, setView] = useState<(typeof VIEWS)[number]>('data');

  if (isLoading || (reading?.kind === 'pending' && !error)) return <Skeleton className="m-6 grow" />;
  const hasData = reading?.kind === 'e_invoice' || Boolean(reading?.note);
  if (!reading || (!hasData && reading.pages === 0)) {
    const unread = reading?.reason && t(`reading.reasons.${reading.reason}`, READING_LIMITS);
    const message = unread ?? (error ? errorText(error) : t('reading.whenSent'));
    const action = { label: t(share.isPending ? 'common.loading' : 'files.open'), onPress: () => share.mutate(file) };
    return <EmptyState icon="file-text" tone="muted" title={file.name} message={message} action={action} />;
  }
  if (!hasData) return <FilePages file={file} pages={reading.pages} />;
  return (
    <>
      {reading.pages > 0 && (
        <View className="mx-1.5 mt-2 w-56 max-w-3/4 self-center">
          <Segmented
            label={t('reading.view')}
            options={VIEWS.map((value) => ({ value, label: t(`reading.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      <View className="grow">
        {view === 'data' ? <InvoiceCard reading={reading} /> : <FilePages file={file} pages={reading.pages} />}
      </View>
    </>
  );
}
