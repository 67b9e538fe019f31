import { MAX_RECEIPTS, type StoredFile } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/lib/api';
import { CameraDenied, keepFile, pickFiles, type FileSource } from '@/lib/files';
import { useQueue } from '@/lib/sync';

type Take = (file: StoredFile) => void;

/**
 * Picks files, keeps each on the device and queues it. One that fails does not stop the others. While nothing is
 * attached, `onApart` takes all but the first of several photos that are picked together.
 */
export function useAttachFiles(attached: number, onAttach: Take, onApart?: Take) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const queue = useQueue();
  const [isBusy, setBusy] = useState(false);
  const [isCameraDenied, setCameraDenied] = useState(false);
  const [apartCount, setApartCount] = useState(0);
  const [faults, setFaults] = useState<string[]>([]);
  const addFault = (fault: string) => setFaults((earlier) => [...earlier, fault]);

  async function attachFrom(source: FileSource) {
    setFaults([]);
    setCameraDenied(false);
    const picked = await pickFiles(source).catch((error: unknown) => {
      if (error instanceof CameraDenied) setCameraDenied(true);
      else addFault(errorText(error));
      return [];
    });

    const setApart = source === 'gallery' && attached === 0 ? onApart : undefined;
    const room = setApart ? picked.length : MAX_RECEIPTS - attached;
    let kept = 0;
    if (picked.length > room) addFault(t('files.tooMany', { limit: MAX_RECEIPTS }));
    setBusy(true);
    for (const one of picked.slice(0, room)) {
      try {
        const file = await keepFile(one);
        queue.save('file', file.id, file);
        (setApart && kept > 0 ? setApart : onAttach)(file);
        if (setApart) setApartCount(kept);
        kept += 1;
      } catch (error) {
        addFault(t('files.notAttached', { name: one.name, reason: errorText(error) }));
      }
    }
    setBusy(false);
  }

  return { attachFrom, isBusy, isCameraDenied, apartCount, fault: faults.join('\n') };
}

export type Attaching = ReturnType<typeof useAttachFiles>;
