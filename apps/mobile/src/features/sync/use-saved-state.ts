import { useTranslation } from 'react-i18next';
import { useOnline } from '@/lib/api';
import type { QueuedRecord } from '@/lib/sync';

/** Where a draft is kept, for its screen's subtitle. */
export function useSavedState(record: QueuedRecord | undefined, isOnServer: boolean) {
  const { t } = useTranslation();
  const online = useOnline();
  if (record && (record.refusal || !online)) return t('sync.draftOnDevice');
  return t(record || isOnServer ? 'sync.draftSaved' : 'sync.savesAsYouGo');
}
