import type { StoredFile } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState, IconButton, Skeleton, Text } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useFileUri } from '@/lib/files';
import { ImageView } from './image-view';

/** A photo as it is, or a `page` as the server draws it. */
export function Picture({ file, page }: { file: StoredFile; page?: number }) {
  const errorText = useErrorText();
  const { data: uri, error, refetch } = useFileUri(file, page);
  if (uri) return <ImageView uri={uri} label={file.name} cachePolicy="memory" />;
  return error ? <ErrorState message={errorText(error)} onRetry={refetch} /> : <Skeleton className="m-6 grow" />;
}

export function FilePages({ file, pages }: { file: StoredFile; pages: number }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const turn = (step: number) => setIndex((index + step + pages) % pages);
  return (
    <>
      <Picture key={index} file={file} page={index + 1} />
      {pages > 1 && (
        <View className="absolute bottom-3 left-3 flex-row items-center rounded-full border border-rule bg-page">
          <IconButton icon="chevron-up" label={t('reading.previousPage')} onPress={() => turn(-1)} />
          <Text variant="secondary" tabular>{`${index + 1} / ${pages}`}</Text>
          <IconButton icon="chevron-down" label={t('reading.nextPage')} onPress={() => turn(1)} />
        </View>
      )}
    </>
  );
}
