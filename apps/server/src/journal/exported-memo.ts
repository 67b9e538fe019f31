import { ENTRY_NAMES, say, type JournalEntry, type Language } from '@defray/core';
import { compact } from 'es-toolkit';

/** The books have only the memo to tell an advance from its repayment, or an entry from its reversal. */
export function exportedMemo({ kind, memo, reversalReason }: JournalEntry, language: Language): string {
  const labels = compact([reversalReason !== null && { en: 'Reversal:', zh: '冲销' }, ENTRY_NAMES[kind]]);
  return [...labels.map((label) => say(language, label)), memo].join(' ');
}
