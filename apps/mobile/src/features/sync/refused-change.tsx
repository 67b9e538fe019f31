import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, confirm } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useQueue, type QueuedRecord } from '@/lib/sync';

type RefusedChangeProps = {
  record: QueuedRecord | undefined;
  /** What the server has, shown when someone else changed it. */
  theirs?: ReactNode;
  /** Resolves the refusal in one tap. */
  action?: { label: string; onPress: () => void };
  onSettled?: () => void;
};

/** A change that the server turned down stays on the device until its user decides what becomes of it. */
export function RefusedChange({ record, theirs, action, onSettled }: RefusedChangeProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const queue = useQueue();
  if (!record?.refusal) return null;
  const { id, refusal, version } = record;
  const isConflict = refusal.code === 'stale_version';

  async function discard() {
    const question = { title: t('sync.discardTitle'), message: t('sync.discardEffect'), danger: true };
    if (!(await confirm({ ...question, confirmLabel: t('sync.discard') }))) return;
    queue.drop(id);
    onSettled?.();
  }

  function keepMine() {
    queue.insist(id, Number(refusal.params?.version ?? version));
    onSettled?.();
  }

  return (
    <View className="gap-2">
      <Banner tone="danger" action={action}>
        {isConflict ? t('sync.conflict') : errorText(refusal)}
      </Banner>
      {isConflict && theirs}
      {version !== undefined && (
        <View className="flex-row flex-wrap gap-2">
          <Button compact variant="secondary" label={t('sync.discard')} onPress={discard} className="grow" />
          {isConflict && (
            <Button compact variant="secondary" label={t('sync.keepMine')} onPress={keepMine} className="grow" />
          )}
        </View>
      )}
    </View>
  );
}
