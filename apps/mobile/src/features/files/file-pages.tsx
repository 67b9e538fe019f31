import type { StoredFile } from '@defray/core';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState, IconButton, Skeleton, Text } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useFileUri } from '@/lib/files';
import { scriptQuery } from '@/lib/query';

// The gesture and animation libraries are a fifth of the web app, and only this needs them there.
const ZOOMING = scriptQuery('zooming', () => import('./zoomable-image'));

/** A photo as it is, or a `page` as the server draws it. */
export function Picture({ file, page }: { file: StoredFile; page?: number }) {
  const errorText = useErrorText();
  const { data: uri, error, refetch } = useFileUri(file, page);
  const { data: zooming } = useQuery(ZOOMING);
  if (uri && zooming) return <zooming.ZoomableImage uri={uri} label={file.name} />;
  if (uri)
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={file.name}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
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
