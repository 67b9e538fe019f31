import type { JournalEntry, JournalTotals } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  List,
  Money,
  Note,
  Row,
  Sheet,
  Text,
  TextLink,
} from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { usePages, useRoute } from '@/lib/query';
import { BatchSheet } from './export-sheets';
import { JournalFrame } from './journal-frame';
import { MonthChip, useMonths } from './month-chip';
import { useEntryKind } from './use-entry-kind';
import { VoucherPanel } from './voucher-panel';

export function EntriesTab() {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const kindOf = useEntryKind();
  const { months, chosen } = useMonths();
  const query = chosen ? { ...chosen, entries: 'all' as const } : {};
  const entries = usePages('listJournalEntries', { query });
  const { data: totals, refetch } = useRoute('getJournalTotals', { query });
  const [open, setOpen] = useState<JournalEntry | 'totals' | 'export'>();
  const close = () => setOpen(undefined);
  const period = chosen ? format.month(chosen.from) : t('journal.unexported');
  const count = totals?.entryCount ?? 0;
  const emptiness = chosen ? 'noEntries' : 'allExported';

  return (
    <JournalFrame
      chips={
        <ChipRow>
          <Chip
            label={t('journal.unexported')}
            selected={!chosen}
            onPress={() => router.setParams({ month: undefined })}
          />
          <MonthChip months={months} chosen={chosen} />
        </ChipRow>
      }
      footer={
        count > 0 && (
          <Button icon="share" label={t('journal.export.title')} onPress={() => setOpen('export')} className="flex-1" />
        )
      }
    >
      <List
        items={entries.data}
        keyOf={({ id }) => id}
        sectionOf={({ date }) => format.day(date)}
        renderItem={(entry, position) => (
          <Row
            position={position}
            overline={kindOf(entry)}
            title={entry.memo.replace(`${entry.documentNumber} `, '')}
            subtitle={[t('journal.number', { number: entry.number }), entry.documentNumber].filter(Boolean).join(' · ')}
            value={<Money amount={entry.total} />}
            badge={
              entry.batchNumber !== null && (
                <Badge tone="accent" label={t('journal.batch', { number: entry.batchNumber })} />
              )
            }
            onPress={() => setOpen(entry)}
          />
        )}
        header={
          totals &&
          count > 0 && (
            <View className="-mb-3 flex-row flex-wrap items-end justify-between gap-x-3">
              <View>
                <Text variant="secondary">{t('journal.vouchers', { count })}</Text>
                <Money amount={totals.total} variant="display" />
              </View>
              <TextLink label={t('journal.bySubject')} onPress={() => setOpen('totals')} />
            </View>
          )
        }
        empty={<EmptyState icon="book-open" title={t(`journal.${emptiness}`)} message={t('journal.howEntriesCome')} />}
        error={entries.error ? errorText(entries.error) : undefined}
        onRefresh={() => Promise.all([entries.restart(), refetch()])}
        onEndReached={entries.loadMore}
        loadingMore={entries.isFetchingNextPage}
      />
      {typeof open === 'object' && <EntrySheet entry={open} onClose={close} />}
      {open === 'totals' && totals && <TotalsSheet totals={totals} period={period} onClose={close} />}
      {open === 'export' && totals && <BatchSheet totals={totals} period={period} span={chosen} onClose={close} />}
    </JournalFrame>
  );
}

function EntrySheet({ entry, onClose }: { entry: JournalEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const { number, date, memo, documentId, documentNumber, directPaymentId, reversalReason } = entry;
  const kind = useEntryKind()(entry);
  function openDocument() {
    onClose();
    router.push(documentId ? `/documents/${documentId}` : `/direct-payments/${directPaymentId}`);
  }
  return (
    <Sheet
      open
      onClose={onClose}
      title={[t('journal.number', { number }), kind].filter(Boolean).join(' · ')}
      subtitle={`${useFormat().shortDate(date)} · ${memo}`}
      footer={
        (documentId ?? directPaymentId) && (
          <Button
            variant="secondary"
            label={t(documentId ? 'journal.openDocument' : 'journal.openPayment', { documentNumber })}
            onPress={openDocument}
            className="flex-1"
          />
        )
      }
    >
      <VoucherPanel {...entry} />
      {reversalReason ? <Note icon="undo-2">{t('documents.quote', { comment: reversalReason })}</Note> : null}
    </Sheet>
  );
}

function TotalsSheet({ totals, period, onClose }: { totals: JournalTotals; period: string; onClose: () => void }) {
  const { t } = useTranslation();
  const postings = totals.subjects
    .flatMap(({ debit, credit, ...subject }) => [debit, `-${credit}`].map((amount) => ({ ...subject, amount })))
    .filter(({ amount }) => Number(amount) !== 0);
  return (
    <Sheet open onClose={onClose} title={t('journal.bySubject')} subtitle={period}>
      <VoucherPanel postings={postings} total={totals.total} />
    </Sheet>
  );
}
