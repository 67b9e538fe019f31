import { MAX_RUN_ITEMS, type Payable } from '@defray/core';
import { xor } from 'es-toolkit';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, EmptyState, List, Note, TextLink, useWide } from '@/components/ui';
import { RecordRepayment } from '@/features/advances/record-repayment';
import { DirectPaymentSheet } from '@/features/direct-payments/direct-payment-sheet';
import { DocumentView } from '@/features/documents/detail/document-view';
import { KEEP_CURRENT } from '@/features/documents/document-list';
import { RunRow } from '@/features/pay-runs/run-row';
import { isTransfer } from '@/features/pay-runs/run-sheets';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useAll, useRoute } from '@/lib/query';
import { useRefreshOnReturn } from '@/lib/use-refresh-on-return';
import { useSums } from '@/lib/use-sums';
import { DeskFrame, Headline, useDesk } from './desk-frame';
import { Errands } from './errands';
import { NewRun } from './new-run';
import { PayableRow } from './payable-row';

export function PayTab() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const errorText = useErrorText();
  const { sum } = useSums();
  const { open, select, rowFor } = useDesk();
  const [offsets, setOffsets] = useState<'proposed' | 'all'>('proposed');
  const { data, error, refetch, isFetching } = useRoute('listPayables', { query: { offsets } }, KEEP_CURRENT);
  const runs = useAll('listPayRuns', { query: { status: 'open' } }, KEEP_CURRENT).data ?? [];
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState<'file' | 'paid' | 'repayment' | 'vendor'>();
  const close = () => setSheet(undefined);
  useRefreshOnReturn('listPayables');

  const items = data?.items ?? [];
  const checked = new Set(checkedIds);
  const chosenOf = (all: Payable[] = []) => all.filter(({ id }) => checked.has(id));
  const chosen = chosenOf(items);
  const owing = items.filter(({ notOffset }) => Number(notOffset) > 0).length;
  const checkAll = () => setCheckedIds(items.map(({ id }) => id));

  // The choice goes into the address, so that a refreshed list never swaps the document under a finger.
  const isFocused = useIsFocused();
  const firstId = useWide() && isFocused && !open && !isFetching ? items[0]?.id : undefined;
  useEffect(() => {
    if (firstId) router.setParams({ open: firstId });
  }, [firstId]);
  const others = items.filter(({ id }) => id !== open);
  const next = others[items.findIndex(({ id }) => id === open)] ?? others[0];

  const footer =
    chosen.length > 0 ? (
      <View className="flex-1 flex-row flex-wrap gap-2.5">
        {chosen.some(isTransfer) && (
          <Button
            variant="secondary"
            icon="download"
            label={t('payRuns.bankFile')}
            onPress={() => setSheet('file')}
            className="grow px-3"
          />
        )}
        <Button
          label={t('payRuns.mark', { count: chosen.length, amount: money(sum(chosen.map(({ payable }) => payable))) })}
          onPress={() => setSheet('paid')}
          className="max-w-full grow-4 px-3"
        />
      </View>
    ) : (
      <Button
        variant="secondary"
        icon="square-check"
        label={t('cashier.selectAll')}
        onPress={checkAll}
        className="flex-1"
      />
    );

  return (
    <DeskFrame
      footer={items.length > 0 && footer}
      detail={open && <DocumentView key={open} id={open} onGone={select} onNext={next && (() => select(next.id))} />}
    >
      <List
        items={data?.items}
        keyOf={({ id }) => id}
        header={
          <>
            {runs.map((run) => (
              <RunRow key={run.id} run={run} position="only" />
            ))}
            {data && items.length > 0 && (
              <View className="flex-row flex-wrap items-end justify-between gap-x-3">
                <Headline label={t('cashier.waiting')} amount={data.total} />
                {chosen.length === items.length && (
                  <TextLink label={t('common.clear')} onPress={() => setCheckedIds([])} className="items-end" />
                )}
                {chosen.length > 0 && chosen.length < items.length && (
                  <TextLink label={t('cashier.selectAll')} onPress={checkAll} />
                )}
              </View>
            )}
            {owing > 0 && (
              <Banner tone="warning" action={{ label: t('cashier.offsetAll'), onPress: () => setOffsets('all') }}>
                {t('cashier.warn.owing', { count: owing })}
              </Banner>
            )}
            {offsets === 'all' && items.length > 0 && (
              <Banner action={{ label: t('common.undo'), onPress: () => setOffsets('proposed') }}>
                {t('cashier.allOffset')}
              </Banner>
            )}
            {data?.more && <Note>{t('cashier.more', { limit: MAX_RUN_ITEMS })}</Note>}
          </>
        }
        renderItem={(item, position) => (
          <PayableRow
            {...rowFor(item.id, `/documents/${item.id}`, position)}
            item={item}
            checked={checked.has(item.id)}
            onCheck={() => setCheckedIds(xor(checkedIds, [item.id]))}
          />
        )}
        footer={data && <Errands onChoose={setSheet} />}
        empty={<EmptyState icon="wallet" title={t('cashier.empty.pay')} message={t('cashier.hint.pay')} />}
        error={error ? errorText(error) : undefined}
        onRefresh={refetch}
      />
      {(sheet === 'file' || sheet === 'paid') && (
        <NewRun
          way={sheet}
          chosen={chosen}
          reload={async () => chosenOf((await refetch()).data?.items)}
          onMade={() => setCheckedIds([])}
          onClose={close}
        />
      )}
      {sheet === 'vendor' && <DirectPaymentSheet onClose={close} />}
      <RecordRepayment open={sheet === 'repayment'} onClose={close} />
    </DeskFrame>
  );
}
