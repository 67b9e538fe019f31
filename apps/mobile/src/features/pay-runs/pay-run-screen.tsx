import { CASHIERS, FINANCE, hasAnyRole, type BankFileFormat, type PayRun } from '@defray/core';
import { groupBy, mapValues, xor } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Banner,
  Button,
  Checkbox,
  Chip,
  confirm,
  List,
  Money,
  PickerSheet,
  Row,
  Screen,
  Text,
  toast,
} from '@/components/ui';
import { maskedAccount } from '@/features/documents/account-text';
import { useDirectory } from '@/features/members/use-directory';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useAll, useChange, useListProps, useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useSums } from '@/lib/use-sums';
import { RunBadge } from './run-row';
import { MarkPaidSheet } from './run-sheets';
import { useBankFile } from './use-bank-file';

export function PayRunScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate title={t('payRuns.one')} roles={FINANCE}>
      <Run key={id} id={id} />
    </RoleGate>
  );
}

function Run({ id }: { id: string }) {
  const { t } = useTranslation();
  const { money, date, shortMoney } = useFormat();
  const errorText = useErrorText();
  const { nameOf } = useDirectory();
  const { sum } = useSums();
  const { items: run, ...list } = useListProps(useRoute('getPayRun', { params: { id } }));
  const account = useAll('listPayingAccounts').data?.find((candidate) => candidate.id === run?.payingAccountId);
  const file = useBankFile(Boolean(run?.payingAccountId));
  const markPaid = useChange('markPayRunPaid');
  const cancel = useChange('cancelPayRun');
  const [refusedIds, setRefusedIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState<'file' | 'paid'>();

  const works = hasAnyRole(useCompany().roles, CASHIERS) && run?.status === 'open';
  const byPayee = groupBy(run?.items ?? [], ({ payeeId }) => payeeId);
  const isPaid = (item: PayRun['items'][number]) => !(works ? refusedIds.includes(item.id) : item.refused);
  const totalOf = (items: PayRun['items'] = []) => money(sum(items.filter(isPaid).map(({ payable }) => payable)));
  const headings = mapValues(byPayee, (items, payeeId) => `${nameOf(payeeId)} · ${totalOf(items)}`);
  const paid = run?.items.filter(isPaid) ?? [];

  async function cancelRun() {
    const agreed = await confirm({
      title: t('payRuns.cancel.title', { amount: money(run?.total ?? 0) }),
      message: t('payRuns.cancel.effect'),
      confirmLabel: t('payRuns.cancel.confirm'),
      cancelLabel: t('payRuns.cancel.keep'),
      danger: true,
    });
    if (agreed) cancel.mutate({ params: { id } }, { onSuccess: () => toast(t('payRuns.cancel.done')) });
  }

  return (
    <Screen
      title={run ? t('payRuns.numbered', { number: run.number }) : t('payRuns.one')}
      subtitle={run && date(run.payOn)}
      back="/cashier"
      scroll={false}
      actions={works && <Chip label={t('payRuns.cancel.label')} onPress={cancelRun} />}
      footer={
        works && (
          <View className="flex-1 flex-row flex-wrap gap-2.5">
            <Button
              variant="secondary"
              icon="download"
              label={t('payRuns.bankFile')}
              onPress={() => setSheet('file')}
              className="grow px-3"
            />
            <Button
              label={
                paid.length > 0
                  ? t('payRuns.mark', { count: paid.length, amount: totalOf(paid) })
                  : t('payRuns.cancel.confirm')
              }
              onPress={paid.length > 0 ? () => setSheet('paid') : cancelRun}
              className="max-w-full grow-4 px-3"
            />
          </View>
        )
      }
    >
      <List
        {...list}
        items={run && Object.values(byPayee).flat()}
        keyOf={(item) => item.id}
        sectionOf={({ payeeId }) => headings[payeeId]}
        header={
          run && (
            <>
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <View accessible className="shrink">
                  <Money amount={run.total} variant="display" />
                  {account && <Text variant="secondary">{maskedAccount(account)}</Text>}
                </View>
                <RunBadge status={run.status} />
              </View>
              {works && <Banner>{t('payRuns.instructions')}</Banner>}
              {cancel.error && <Banner tone="danger">{errorText(cancel.error)}</Banner>}
            </>
          )
        }
        renderItem={(item, position) => (
          <Row
            position={position}
            control={
              works && (
                <Checkbox
                  label={t('payRuns.bankPaid', { number: item.number })}
                  checked={isPaid(item)}
                  onChange={() => setRefusedIds(xor(refusedIds, [item.id]))}
                />
              )
            }
            title={item.title || item.number}
            subtitle={`${item.number} · ${item.payeeBank ? maskedAccount(item.payeeBank) : t('documents.payment.cash')}`}
            value={<Money amount={item.payable} tone={isPaid(item) ? 'ink' : 'muted'} />}
            badge={
              isPaid(item) ? (
                Number(item.offset) > 0 && t('cashier.offset', { amount: shortMoney(item.offset) })
              ) : (
                <Badge tone="danger" label={t('payRuns.refused')} />
              )
            }
            onPress={() => router.push(`/documents/${item.id}`)}
          />
        )}
        empty={<View />}
      />
      <PickerSheet
        open={sheet === 'file'}
        onClose={() => setSheet(undefined)}
        title={t('payRuns.bankFile')}
        subtitle={t('payRuns.again')}
        options={file.options}
        value={null}
        onChange={(format) => run && file.download(run, format as BankFileFormat)}
      />
      {sheet === 'paid' && (
        <MarkPaidSheet
          items={paid}
          payOn={run?.payOn}
          warnings={refusedIds.length > 0 ? [t('payRuns.leftOut', { count: refusedIds.length })] : []}
          send={({ payingAccountId, ...terms }) =>
            markPaid.mutateAsync({ params: { id }, body: { ...terms, refusedIds } })
          }
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
