import type { EntryKind, JournalEntry, TableLanguage } from '@defray/core';
import { compact } from 'es-toolkit';
import { nameIn, type Names } from '../platform/tables';

const KINDS: Partial<Record<EntryKind, Names>> = {
  advance: ['Advance', '借款'],
  repayment: ['Repayment', '还款'],
  write_off: ['Write-off', '坏账核销'],
  vendor_payment: ['Vendor payment', '对公付款'],
};

/** The books have only the memo to tell an advance from its repayment, or an entry from its reversal. */
export function exportedMemo({ kind, memo, reversalReason }: JournalEntry, language: TableLanguage): string {
  const labels = compact([reversalReason !== null && (['Reversal:', '冲销'] as const), KINDS[kind]]);
  return [...labels.map((names) => nameIn(language, names)), memo].join(' ');
}
