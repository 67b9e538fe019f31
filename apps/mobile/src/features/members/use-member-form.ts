import { api, type Member } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { refuse, useForm, useRefusalReason } from '@/components/form';
import { confirm, toast } from '@/components/ui';
import { useChange } from '@/lib/query';

const schema = api.updateMember.body.omit({ status: true }).required();

export function useMemberForm({ userId, displayName: name, status, ...member }: Member, onDone: () => void) {
  const { t } = useTranslation();
  const reasonOf = useRefusalReason();
  const update = useChange('updateMember');
  const removal = useChange('removeMember');

  async function finish(change: Promise<unknown>, message: string) {
    try {
      await change;
      onDone();
      toast(message);
    } catch (error) {
      refuse(form, reasonOf(error));
    }
  }

  const form = useForm({
    schema,
    defaultValues: { roles: member.roles, departmentId: member.departmentId, leaderUserId: member.leaderUserId },
    onSubmit(values): Promise<void> {
      const body = status === 'left' ? { ...values, status: 'active' as const } : values;
      return finish(update.mutateAsync({ params: { userId }, body }), t('common.saved'));
    },
  });

  async function remove() {
    const agreed = await confirm({
      title: t('members.removeQuestion', { name }),
      message: t('members.removeEffect'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (agreed) await finish(removal.mutateAsync({ params: { userId } }), t('members.removed', { name }));
  }

  return { form, remove, removing: removal.isPending };
}
