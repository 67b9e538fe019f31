import type { Delegation } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { useChange } from '@/lib/query';
import { toastError } from '@/lib/toast-error';

export function useEndDelegation(onEnded?: () => void) {
  const { t } = useTranslation();
  const { leading, within } = useNames();
  const { mutateAsync, isPending } = useChange('endDelegation');

  async function end({ id, ownerId, delegateId }: Delegation) {
    const agreed = await confirm({
      title: t('delegations.endTitle'),
      message: t('delegations.endEffect', { delegate: leading(delegateId), owner: within(ownerId) }),
      confirmLabel: t('delegations.end'),
      danger: true,
    });
    if (!agreed) return;
    try {
      await mutateAsync({ params: { id } });
      onEnded?.();
      toast(t('delegations.ended'));
    } catch (error) {
      toastError(error);
    }
  }

  return { end, ending: isPending };
}
