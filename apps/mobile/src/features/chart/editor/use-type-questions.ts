import type { ExpenseType } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui';
import { client } from '@/lib/api';

/** What is asked before a change that reaches expenses not yet submitted. The counts are read afresh for it. */
export function useTypeQuestions() {
  const { t } = useTranslation();
  const draftsText = (count: number) => count > 0 && t('chart.remap.drafts', { count });

  return {
    /** `holder` has the new subject now, and gets the old one. */
    async mayRemap({ id, name }: ExpenseType, subject: string, holder?: ExpenseType) {
      const { openLines: count, drafts } = await client.getPairActivity({
        params: { id },
        query: { swapWith: holder?.id },
      });
      return confirm({
        title: t(holder ? 'chart.remap.swapQuestion' : 'chart.remap.question', { name, holder: holder?.name, subject }),
        message: compact([
          count > 0 ? t('chart.remap.follow', { count }) : t('chart.remap.noneFollow'),
          draftsText(drafts),
          t('chart.remap.kept'),
        ]).join(' '),
        confirmLabel: t(holder ? 'chart.remap.swap' : 'chart.remap.confirm'),
      });
    },

    async mayArchive({ id, name }: ExpenseType) {
      const { openLines: count, drafts } = await client.getPairActivity({ params: { id } });
      if (count === 0) return true;
      return confirm({
        title: t('chart.archive.question', { name }),
        message: compact([t('chart.archive.effect', { count }), draftsText(drafts)]).join(' '),
        confirmLabel: t('chart.archive.action'),
      });
    },
  };
}
