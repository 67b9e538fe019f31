import { BOOKKEEPERS } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { RoleGate } from '@/features/settings/role-gate';
import { BatchesTab } from './batches-tab';
import { ClosingTab } from './closing-tab';
import { EntriesTab } from './entries-tab';
import { useTab } from './journal-frame';

const TABS = { entries: EntriesTab, batches: BatchesTab, closing: ClosingTab };

export function JournalScreen() {
  const { t } = useTranslation();
  const Tab = TABS[useTab()];
  return (
    <RoleGate title={t('journal.title')} roles={BOOKKEEPERS}>
      <Tab />
    </RoleGate>
  );
}
