import { ENTRY_NAMES, say, type JournalEntry } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/lib/preferences';

/** "Reversal · Repayment". Empty for the payment of a claim. */
export function useEntryKind() {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ kind, reversalReason }: JournalEntry) => {
    const name = ENTRY_NAMES[kind];
    return compact([reversalReason !== null && t('journal.reversal'), name && say(language, name)]).join(' · ');
  };
}
