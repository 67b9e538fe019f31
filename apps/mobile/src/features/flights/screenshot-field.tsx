import type { StoredFile } from '@defray/core';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { FieldFrame, IconButton, IconTile, Row } from '@/components/ui';
import { ReceiptThumbnail } from '@/features/files/receipt-thumbnail';
import { useAttachFiles } from '@/features/files/use-attach-files';

export function ScreenshotField() {
  const { t } = useTranslation();
  const { value: file, onChange } = useBoundField<StoredFile | null, View>();
  const { attachFrom, isBusy, fault } = useAttachFiles(0, onChange);
  return (
    <FieldFrame error={fault}>
      {file ? (
        <Row
          position="only"
          leading={<ReceiptThumbnail file={file} />}
          title={file.name}
          trailing={
            <IconButton
              icon="x"
              tone="muted"
              label={t('files.remove', { name: file.name })}
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <Row
          position="only"
          leading={<IconTile name="image" tone="muted" />}
          title={t('compare.quote.screenshot')}
          subtitle={t('compare.quote.screenshotHint')}
          disabled={isBusy}
          onPress={() => attachFrom('gallery')}
        />
      )}
    </FieldFrame>
  );
}
