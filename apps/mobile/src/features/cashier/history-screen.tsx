import { FINANCE, type HistoryEntry } from '@defray/core';
import { compact } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Chip,
  ChipRow,
  EmptyState,
  List,
  Money,
  NoMatch,
  Row,
  type RowPosition,
  Screen,
  SearchField,
  Text,
} from '@/components/ui';
import { RunRow } from '@/features/pay-runs/run-row';
import { EntryTile, useEntryName } from '@/features/payments/entry-kinds';
import { RoleGate } from '@/features/settings/role-gate';
import { useFormat } from '@/lib/format';
import { useListProps, usePages } from '@/lib/query';
import { useSearch } from './use-search';

const VIEWS = ['all', 'runs', 'payment', 'advance', 'repayment', 'vendor_payment', 'write_off', 'reversal'] as const;

export function HistoryScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const view = VIEWS.find((name) => name === params.view) ?? 'all';
  const { search, field } = useSearch();
  return (
    <RoleGate title={t('cashier.history.title')} roles={FINANCE}>
      <Screen
        title={t('cashier.history.title')}
        back="/cashier"
        scroll={false}
        toolbar={
          <>
            <ChipRow>
              {VIEWS.map((name) => (
                <Chip
                  key={name}
                  label={t(`cashier.history.views.${name}`)}
                  selected={name === view}
                  onPress={() => router.setParams({ view: name })}
                />
              ))}
            </ChipRow>
            {view !== 'runs' && <SearchField label={t('cashier.history.search')} {...field} />}
          </>
        }
      >
        {view === 'runs' ? <Runs /> : <Entries search={search} kind={view === 'all' ? undefined : view} />}
      </Screen>
    </RoleGate>
  );
}

function Nothing({ search }: { search?: string }) {
  const { t } = useTranslation();
  return search ? (
    <NoMatch query={search} />
  ) : (
    <EmptyState icon="history" title={t('cashier.empty.history')} message={t('cashier.hint.history')} />
  );
}

function Runs() {
  return (
    <List
      {...useListProps(usePages('listPayRuns'))}
      keyOf={({ id }) => id}
      renderItem={(run, position) => <RunRow run={run} position={position} />}
      empty={<Nothing />}
    />
  );
}

function Entries(query: { search?: string; kind?: HistoryEntry['kind'] | 'reversal' }) {
  const { day } = useFormat();
  return (
    <List
      {...useListProps(usePages('listPaymentHistory', { query }, { keepPrevious: true }))}
      keyOf={({ id }) => id}
      sectionOf={({ date }) => day(date)}
      renderItem={(entry, position) => <EntryRow entry={entry} position={position} />}
      empty={<Nothing search={query.search} />}
    />
  );
}

function EntryRow({ entry, position }: { entry: HistoryEntry; position: RowPosition }) {
  const { party, memo, amount, offset, method, reference, reversalReason, reversed, documentId, directPaymentId } =
    entry;
  const { t } = useTranslation();
  const { shortMoney } = useFormat();
  const methodText = method && Number(amount) > 0 && t(`payments.methods.${method}`);
  const description = compact([useEntryName()(entry), methodText, reversalReason ?? reference]).join(' · ');
  const offsetText = Number(offset) > 0 && t('cashier.offset', { amount: shortMoney(offset) });
  return (
    <Row
      position={position}
      leading={<EntryTile entry={entry} />}
      title={party}
      subtitle={
        <>
          {memo ? (
            <Text variant="secondary" numberOfLines={1}>
              {memo}
            </Text>
          ) : null}
          <Text variant="secondary" numberOfLines={2}>
            {description}
          </Text>
        </>
      }
      value={<Money amount={amount} />}
      badge={reversed ? <Badge label={t('payments.reversed')} /> : offsetText}
      onPress={() => router.push(documentId ? `/documents/${documentId}` : `/direct-payments/${directPaymentId}`)}
    />
  );
}
