import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Segmented } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';

const TABS = ['entries', 'batches', 'closing'] as const;

export function useTab() {
  const { tab } = useLocalSearchParams();
  return TABS.find((name) => name === tab) ?? 'entries';
}

/** What the journal's tabs share. Each fills it with a `List`. */
export function JournalFrame({ chips, footer, children }: Partial<Record<'chips' | 'footer' | 'children', ReactNode>>) {
  const { t } = useTranslation();
  const { shortDate } = useFormat();
  const closedThrough = useRoute('getClosing').data?.closedThrough;
  return (
    <Screen
      title={t('journal.title')}
      subtitle={closedThrough ? t('journal.closedThrough', { date: shortDate(closedThrough) }) : undefined}
      back="/profile"
      scroll={false}
      footer={footer}
      toolbar={
        <>
          <Segmented
            label={t('journal.title')}
            options={TABS.map((value) => ({ value, label: t(`journal.tabs.${value}`) }))}
            value={useTab()}
            onChange={(tab) => router.setParams({ tab, month: undefined })}
          />
          {chips}
        </>
      }
    >
      {children}
    </Screen>
  );
}
