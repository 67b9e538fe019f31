import { shiftDate, type Accrual } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Banner, Button, confirm, EmptyState, List, Money, Panel, Row, Text, toast } from '@/components/ui';
import type { Span } from '@/features/reports/periods';
import { useFormat } from '@/lib/format';
import { useChange, useListProps, useRoute } from '@/lib/query';
import { toastError } from '@/lib/toast-error';
import { AccrualSheet } from './export-sheets';
import { JournalFrame } from './journal-frame';
import { MonthChip, useMonths } from './month-chip';
import { PostingLine } from './voucher-panel';

export function ClosingTab() {
  const { t } = useTranslation();
  const format = useFormat();
  const { months, lastMonth, chosen: month = lastMonth } = useMonths();
  const closing = useRoute('getClosing').data;
  const { items: accrual, ...list } = useListProps(useRoute('getAccrual', { query: { asOf: month.to } }));
  const unexported = useRoute('getJournalTotals', { query: { to: month.to } }).data?.entryCount ?? 0;
  const [exporting, setExporting] = useState(false);
  const isClosed = (closing?.closedThrough ?? '') >= month.to;
  const owes = accrual !== undefined && accrual.claims.length > 0;
  const date = format.shortDate(month.to);

  return (
    <JournalFrame
      chips={
        <View className="-my-1 flex-row items-center justify-between gap-3">
          <MonthChip months={months.slice(1)} chosen={month} />
          {closing && (
            <Badge tone={isClosed ? 'accent' : 'info'} label={t(isClosed ? 'journal.isClosed' : 'journal.isOpen')} />
          )}
        </View>
      }
      footer={
        closing && (
          <>
            {owes && (
              <Button
                variant="secondary"
                label={t('journal.accrual.export')}
                onPress={() => setExporting(true)}
                className="shrink grow"
              />
            )}
            <ClosingButton month={month} action={isClosed ? 'reopen' : 'close'} />
          </>
        )
      }
    >
      <List
        {...list}
        items={accrual?.claims}
        keyOf={({ id }) => id}
        sectionOf={() => t('journal.accrual.claims', { count: accrual?.claims.length })}
        renderItem={({ id, title, number, amount, status }, position) => (
          <Row
            position={position}
            title={title}
            subtitle={number}
            value={<Money amount={amount} />}
            badge={t(status === 'paid' ? 'journal.accrual.paidLater' : `documents.status.${status}`)}
            onPress={() => router.push(`/documents/${id}`)}
          />
        )}
        header={
          <>
            {unexported > 0 && (
              <Banner
                tone="warning"
                action={{
                  label: t('journal.show'),
                  onPress: () => router.setParams({ tab: 'entries', month: undefined }),
                }}
              >
                {t('journal.stillUnexported', { count: unexported, date })}
              </Banner>
            )}
            {owes && <Owed accrual={accrual} date={date} />}
          </>
        }
        empty={
          <EmptyState
            icon="circle-check"
            title={t('journal.accrual.none')}
            message={t('journal.accrual.noneHint', { date })}
          />
        }
      />
      {exporting && (
        <AccrualSheet asOf={month.to} period={format.month(month.to)} onClose={() => setExporting(false)} />
      )}
    </JournalFrame>
  );
}

function Owed({ accrual: { total, postings }, date }: { accrual: Accrual; date: string }) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Text variant="secondary">{t('journal.accrual.unpaidOn', { date })}</Text>
        <Money amount={total} variant="display" />
      </View>
      <Panel padded className="-mb-2">
        {postings.map((line, index) => (
          <PostingLine key={index} {...line} />
        ))}
      </Panel>
    </>
  );
}

function ClosingButton({ month, action }: { month: Span; action: 'close' | 'reopen' }) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useChange('closeBooks');
  const words = { month: format.month(month.from), date: format.shortDate(action === 'close' ? month.to : month.from) };
  const label = t(`journal.${action}.label`);

  async function press() {
    const question = { title: t(`journal.${action}.question`, words), message: t(`journal.${action}.effect`, words) };
    if (!(await confirm({ ...question, confirmLabel: label }))) return;
    change.mutate(
      { body: { closedThrough: action === 'close' ? month.to : shiftDate(month.from, -1) } },
      {
        onSuccess: () => toast(t(`journal.${action}.done`, words)),
        onError: toastError,
      },
    );
  }

  return (
    <Button
      variant={action === 'close' ? 'primary' : 'secondary'}
      label={label}
      loading={change.isPending}
      onPress={press}
      className="shrink grow"
    />
  );
}
