import { type DocumentBase, refusalOfApprover, type Step } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink, toast } from '@/components/ui';
import { MemberPicker } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { useChange } from '@/lib/query';
import { toastError } from '@/lib/toast-error';

export function Reassign({ document, step }: { document: DocumentBase; step: Step }) {
  const { t } = useTranslation();
  const { directory, nameOf } = useDirectory();
  const reassign = useChange('reassignStep');
  const [open, setOpen] = useState(false);
  const { id, version } = document;
  const parties = { ...document, submittedById: null };

  const giveTo = (approverId: string) =>
    reassign
      .mutateAsync({ params: { id }, body: { approverId, order: step.order, version } })
      .then(() => toast(t('flows.reassigned', { name: nameOf(approverId) })), toastError);

  return (
    <>
      <TextLink
        label={t('flows.reassign')}
        disabled={reassign.isPending}
        onPress={() => setOpen(true)}
        className="-my-2 self-start"
      />
      <MemberPicker
        open={open}
        onClose={() => setOpen(false)}
        title={t('flows.reassignTo')}
        filter={({ userId }) => !refusalOfApprover(userId, parties, directory, 'approverId')}
        value={step.approverId}
        onChange={(approverId) => approverId === step.approverId || giveTo(approverId)}
      />
    </>
  );
}
