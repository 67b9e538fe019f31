import type { StoredFile } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, Row } from '@/components/ui';
import { ReceiptThumbnail } from './receipt-thumbnail';
import { ReceiptViewer } from './receipt-viewer';

export function FileRows({ files, label }: { files: readonly StoredFile[]; label?: string }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  if (files.length === 0) return null;
  return (
    <>
      <Panel>
        {files.map((file) => (
          <Row
            key={file.id}
            aria-label={t('files.view', { name: file.name })}
            leading={<ReceiptThumbnail file={file} size={40} />}
            overline={label}
            title={file.name}
            chevron
            onPress={() => setOpenId(file.id)}
          />
        ))}
      </Panel>
      <ReceiptViewer files={files} openId={openId} onClose={() => setOpenId(undefined)} />
    </>
  );
}
