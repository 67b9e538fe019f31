import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useChange } from '@/lib/query';
import { toastError } from '@/lib/toast-error';

/** Says that a type or a subject was archived or restored, and offers to undo it. */
export function useArchiveToast(route: 'updateSubject' | 'updateExpenseType') {
  const { t } = useTranslation();
  const update = useChange(route);
  return ({ id, name, archived }: { id: string; name: string; archived: boolean }) =>
    toast(t(archived ? 'chart.archive.done' : 'chart.archive.restored', { name }), {
      undo: () => update.mutateAsync({ params: { id }, body: { archived: !archived } }).catch(toastError),
    });
}
