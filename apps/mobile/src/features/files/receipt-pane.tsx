import type { StoredFile } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { EmptyState, ErrorState, Skeleton } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { isImage, useFileUri } from '@/lib/files';
import { useShareFile } from './use-share-file';
import { ZoomableImage } from './zoomable-image';

/** One receipt at full size. It fills the room that it is given. */
export function ReceiptPane({ file, className }: { file: StoredFile; className?: string }) {
  return (
    <View className={cn('min-h-64 grow overflow-hidden rounded-panel bg-panel', className)}>
      <Content key={file.id} file={file} />
    </View>
  );
}

function Content({ file }: { file: StoredFile }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data: uri, error, refetch } = useFileUri(file);
  const share = useShareFile();

  if (!isImage(file)) {
    const action = { label: t(share.isPending ? 'common.loading' : 'files.open'), onPress: () => share.mutate(file) };
    return <EmptyState icon="file-text" tone="muted" title={file.name} action={action} />;
  }
  if (uri) return <ZoomableImage uri={uri} label={file.name} />;
  return error ? <ErrorState message={errorText(error)} onRetry={refetch} /> : <Skeleton className="m-6 grow" />;
}
