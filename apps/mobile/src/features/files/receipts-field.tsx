import type { StoredFile } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Banner, IconButton, Panel, Row } from '@/components/ui';
import { dropUnsent } from '@/lib/files';
import { useQueue, useRecords } from '@/lib/sync';
import { FileState } from './file-state';
import { ReceiptThumbnail } from './receipt-thumbnail';
import { ReceiptViewer } from './receipt-viewer';
import type { Attaching } from './use-attach-files';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'image' },
  { source: 'file', icon: 'paperclip' },
] as const;

export function ReceiptsField({
  attachFrom,
  isBusy,
  isCameraDenied,
  apartCount,
  fault,
  required,
  label,
  countFilled,
}: Attaching & { label?: string; required?: boolean; countFilled?: (file: StoredFile) => number }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const records = useRecords();
  const { value: files, onChange } = useBoundField<StoredFile[], View>();
  const [openId, setOpenId] = useState<string>();

  function remove({ id }: StoredFile) {
    onChange(files.filter((file) => file.id !== id));
    // Any other file is still sent, since the saved expense names it until this change is saved too.
    if (!records.get(id)?.refusal) return;
    queue.drop(id);
    void dropUnsent(id);
  }

  return (
    <View className="gap-2">
      <Panel>
        {files.map((file) => (
          <Row
            key={file.id}
            aria-label={t('files.view', { name: file.name })}
            leading={<ReceiptThumbnail file={file} />}
            title={file.name}
            subtitle={<FileState file={file} filled={countFilled?.(file)} />}
            onPress={() => setOpenId(file.id)}
            trailing={
              <IconButton
                icon="x"
                tone="muted"
                label={t('files.remove', { name: file.name })}
                onPress={() => remove(file)}
              />
            }
          />
        ))}
        <Row
          title={isBusy ? t('files.keeping') : files.length > 0 ? t('files.addAnother') : (label ?? t('files.add'))}
          subtitle={required && files.length === 0 && t('lines.neededToSubmit')}
          trailing={SOURCES.map(({ source, icon }) => (
            <IconButton
              key={source}
              icon={icon}
              label={t(`files.from.${source}`)}
              disabled={isBusy}
              onPress={() => attachFrom(source)}
            />
          ))}
        />
      </Panel>
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera"
          action={{ label: t('files.openSettings'), onPress: () => Linking.openSettings() }}
        >
          {t('files.cameraDenied')}
        </Banner>
      )}
      {apartCount > 0 && <Banner icon="image">{t('lines.setApart', { count: apartCount })}</Banner>}
      {fault ? <Banner tone="danger">{fault}</Banner> : null}
      <ReceiptViewer files={files} openId={openId} onClose={() => setOpenId(undefined)} />
    </View>
  );
}
