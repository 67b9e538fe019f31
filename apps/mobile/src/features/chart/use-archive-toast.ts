import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useChange } from '@/lib/query';

/** Says that a type or a subject was archived or restored, and offers to undo it. */
export function useArchiveToast(route: 'updateSubject' | 'updateExpenseType') {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const update = useChange(route);
  return ({ id, name, archived }: { id: string; name: string; archived: boolean }) =>
    toast(t(archived ? 'chart.archive.done' : 'chart.archive.restored', { name }), {
      undo: () =>
        update
          .mutateAsync({ params: { id }, body: { archived: !archived } })
          .catch((error: unknown) => toast(errorText(error), { tone: 'danger' })),
    });
}
