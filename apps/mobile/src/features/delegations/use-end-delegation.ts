import type { Delegation } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { useErrorText } from '@/lib/api';
import { useChange } from '@/lib/query';

export function useEndDelegation(onEnded?: () => void) {
  const { t } = useTranslation();
  const errorText = useErrorText();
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
      toast(errorText(error), { tone: 'danger' });
    }
  }

  return { end, ending: isPending };
}
