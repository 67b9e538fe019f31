import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { keepFile, recoverPhotos } from '@/lib/files';
import { useCompany, useMe } from '@/lib/session';
import { useQueue } from '@/lib/sync';
import { toastError } from '@/lib/toast-error';
import { lineOfReceipt } from './receipt-line';

/** Makes an expense of each photo that was being taken when the system ended the app. */
export function useRecoveredPhotos() {
  const { t } = useTranslation();
  const queue = useQueue();
  const { id: userId } = useMe();
  const { homeCurrency } = useCompany();

  const recover = useEffectEvent(async () => {
    try {
      const photos = await recoverPhotos();
      for (const photo of photos) {
        const file = await keepFile(photo);
        const line = lineOfReceipt(file, { ownerId: userId, createdById: userId, claimId: null }, homeCurrency);
        queue.save('file', file.id, file);
        queue.save('line', line.id, line);
      }
      if (photos.length > 0) toast(t('lines.recovered', { count: photos.length }));
    } catch (error) {
      toastError(error);
    }
  });
  useEffect(() => void recover(), []);
}
