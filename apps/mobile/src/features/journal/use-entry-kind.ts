import { ENTRY_NAMES, say, type JournalEntry } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/lib/preferences';

/** "Reversal · Repayment". Empty for the payment of a claim. */
export function useEntryKind() {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  return ({ kind, reversalReason }: JournalEntry) => {
    const name = ENTRY_NAMES[kind];
    return compact([reversalReason !== null && t('journal.reversal'), name && say(language, name)]).join(' · ');
  };
}
