import type { StoredFile } from '@defray/core';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, PRESSABLE } from '@/components/ui';
import { isImage, useFileUri } from '@/lib/files';

type ReceiptThumbnailProps = { file: StoredFile; size?: number; onPress?: () => void };

export function ReceiptThumbnail({ file, size = 48, onPress }: ReceiptThumbnailProps) {
  const { t } = useTranslation();
  const { data: uri } = useFileUri(file);
  const picture = (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg border border-rule bg-page"
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Image source={{ uri }} accessibilityLabel={file.name} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isImage(file) ? 'image' : 'file-text'} tone="muted" />
      )}
    </View>
  );
  if (!onPress) return picture;
  return (
    <Pressable role="button" aria-label={t('files.view', { name: file.name })} onPress={onPress} className={PRESSABLE}>
      {picture}
    </Pressable>
  );
}
