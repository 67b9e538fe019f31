import type { EntryKind } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { IconTile, type IconName, type Tone } from '@/components/ui';

type Entry = { kind: EntryKind | 'offset'; reversalReason?: string | null };

const LOOKS: Record<Entry['kind'] | 'reversal', { name: IconName; tone: Tone }> = {
  payment: { name: 'receipt-text', tone: 'accent' },
  offset: { name: 'receipt-text', tone: 'accent' },
  advance: { name: 'hand-coins', tone: 'violet' },
  opening: { name: 'file-up', tone: 'violet' },
  repayment: { name: 'undo-2', tone: 'accent' },
  write_off: { name: 'archive', tone: 'muted' },
  vendor_payment: { name: 'store', tone: 'info' },
  reversal: { name: 'arrow-left-right', tone: 'warning' },
};

export const EntryTile = ({ entry }: { entry: Entry }) => (
  <IconTile {...LOOKS[entry.reversalReason ? 'reversal' : entry.kind]} />
);

export function useEntryName() {
  const { t } = useTranslation();
  return ({ kind, reversalReason }: Entry) => {
    const name = t(`payments.kinds.${kind}`);
    return reversalReason ? t('payments.reversalOf', { name }) : name;
  };
}
