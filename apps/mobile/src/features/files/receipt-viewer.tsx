import type { StoredFile } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { FullScreen, IconButton, Text } from '@/components/ui';
import { ReceiptPane } from './receipt-pane';
import { useShareFile } from './use-share-file';

type ReceiptViewerProps = {
  files: readonly StoredFile[];
  /** The file to show first. Without one the viewer is closed. */
  openId: string | null | undefined;
  onClose: () => void;
};

const SHARE = Platform.OS === 'web' ? 'download' : 'share';

export function ReceiptViewer(props: ReceiptViewerProps) {
  return props.openId ? <OpenViewer key={props.openId} {...props} /> : null;
}

function OpenViewer({ files, openId, onClose }: ReceiptViewerProps) {
  const { t } = useTranslation();
  const share = useShareFile();
  const [index, setIndex] = useState(() => files.findIndex(({ id }) => id === openId));
  const file = files[index];
  if (!file) return null;

  const turn = (step: number) => setIndex((index + step + files.length) % files.length);
  return (
    <FullScreen label={file.name} onClose={onClose}>
      <View className="flex-row items-center gap-1 py-2">
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        <Text role="heading" aria-level={2} variant="large" numberOfLines={1} className="flex-1">
          {file.name}
        </Text>
        <IconButton icon={SHARE} label={t(`files.${SHARE}`)} onPress={() => share.mutate(file)} />
      </View>
      <ReceiptPane file={file} />
      {files.length > 1 && (
        <View className="flex-row items-center justify-center gap-4 pt-2">
          <IconButton icon="chevron-left" label={t('files.previous')} onPress={() => turn(-1)} />
          <Text variant="secondary" tabular>
            {t('files.position', { index: index + 1, total: files.length })}
          </Text>
          <IconButton icon="chevron-right" label={t('files.next')} onPress={() => turn(1)} />
        </View>
      )}
    </FullScreen>
  );
}
