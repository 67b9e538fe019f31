import { BOOKKEEPERS, isStaleRate } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, List, Note, Panel, Row, Screen, Segmented } from '@/components/ui';
import { ImportScreen } from '@/features/imports/import-screen';
import { CompanySwitch } from '@/features/settings/company-switch';
import { RoleGate } from '@/features/settings/role-gate';
import { useFormat } from '@/lib/format';
import { useListProps, usePages, useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useCurrencyOptions } from '@/lib/use-currency-options';
import { MissingRates } from './missing-rates';
import { RateSheet, type RateStart } from './rate-sheet';
import { rateText } from './rate-text';

type TabProps = { onOpen: (start: RateStart) => void };

export function RatesScreen() {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const [tab, setTab] = useState<'current' | 'entered'>('current');
  const [open, setOpen] = useState<RateStart>();
  const title = t('rates.title');
  return (
    <RoleGate title={title} roles={BOOKKEEPERS}>
      <Screen
        title={title}
        subtitle={t('rates.homeIs', { currency: homeCurrency })}
        back="/settings"
        scroll={false}
        toolbar={
          <Segmented
            label={title}
            options={(['current', 'entered'] as const).map((value) => ({ value, label: t(`rates.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        }
        footer={
          <>
            <Button
              variant="secondary"
              icon="file-up"
              label={t('rates.import')}
              onPress={() => router.push('/settings/import-rates')}
              className="shrink"
            />
            <Button icon="plus" label={t('rates.enter')} onPress={() => setOpen({})} className="grow" />
          </>
        }
      >
        {tab === 'current' ? <CurrentRates onOpen={setOpen} /> : <EnteredRates onOpen={setOpen} />}
        {open && <RateSheet start={open} onClose={() => setOpen(undefined)} />}
      </Screen>
    </RoleGate>
  );
}

function CurrentRates({ onOpen }: TabProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { roles } = useCompany();
  const currencies = useCurrencyOptions();
  const { items: data, ...list } = useListProps(useRoute('getCurrentRates'));
  const rates =
    data &&
    currencies.flatMap(({ value, label }) =>
      data.items
        .filter(({ from }) => from === value)
        .map((rate) => ({ ...rate, label, isStale: isStaleRate(rate.date, data.date) })),
    );
  return (
    <List
      {...list}
      header={
        <>
          <MissingRates />
          {roles.includes('admin') && (
            <Panel>
              <CompanySwitch name="cardAmounts" title={t('rates.card.allow')} hint={t('rates.card.allowHint')} />
            </Panel>
          )}
        </>
      }
      items={rates}
      keyOf={({ from }) => from}
      renderItem={({ from, label, rate, date, fromFeed, isStale }, position) => (
        <Row
          position={position}
          title={label}
          subtitle={t(fromFeed ? 'rates.fedOn' : 'rates.enteredOn', { date: format.day(date) })}
          value={rateText(rate)}
          badge={isStale && <Badge tone="warning" label={t('documents.flags.stale_rate')} />}
          onPress={() => onOpen({ from })}
        />
      )}
      empty={<EmptyState icon="arrow-left-right" title={t('rates.empty')} message={t('rates.emptyHint')} />}
      footer={Boolean(rates?.length) && <Note>{t('rates.rule')}</Note>}
    />
  );
}

function EnteredRates({ onOpen }: TabProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useListProps(usePages('listRates'));
  return (
    <List
      {...list}
      keyOf={({ from, to, date }) => from + to + date}
      sectionOf={({ date }) => format.day(date)}
      renderItem={(rate, position) => (
        <Row
          position={position}
          title={`${rate.from} → ${rate.to}`}
          value={rateText(rate.rate)}
          chevron
          onPress={() => onOpen(rate)}
        />
      )}
      empty={<EmptyState icon="arrow-left-right" title={t('rates.noneEntered')} message={t('rates.emptyHint')} />}
    />
  );
}

export function RateImportScreen() {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="rates"
      title={t('rates.importTitle')}
      intro={t('rates.importIntro')}
      back="/settings/rates"
      roles={BOOKKEEPERS}
    />
  );
}
