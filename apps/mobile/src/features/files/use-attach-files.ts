import { MAX_RECEIPTS, type StoredFile } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/lib/api';
import { CameraDenied, keepFile, pickFiles, type FileSource } from '@/lib/files';
import { useQueue } from '@/lib/sync';

/** Picks files, keeps each on the device and queues it. One that fails does not stop the others. */
export function useAttachFiles(attached: number, onAttach: (file: StoredFile) => void) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const queue = useQueue();
  const [isBusy, setBusy] = useState(false);
  const [isCameraDenied, setCameraDenied] = useState(false);
  const [fault, setFault] = useState<string>();

  async function attachFrom(source: FileSource) {
    setFault(undefined);
    setCameraDenied(false);
    const picked = await pickFiles(source).catch((error: unknown) => {
      if (error instanceof CameraDenied) setCameraDenied(true);
      else setFault(errorText(error));
      return [];
    });

    const room = MAX_RECEIPTS - attached;
    if (picked.length > room) setFault(t('files.tooMany', { limit: MAX_RECEIPTS }));
    setBusy(true);
    for (const one of picked.slice(0, room)) {
      try {
        const file = await keepFile(one);
        queue.save('file', file.id, file);
        onAttach(file);
      } catch (error) {
        setFault(t('files.notAttached', { name: one.name, reason: errorText(error) }));
      }
    }
    setBusy(false);
  }

  return { attachFrom, isBusy, isCameraDenied, fault };
}

export type Attaching = ReturnType<typeof useAttachFiles>;
