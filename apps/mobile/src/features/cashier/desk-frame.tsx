import { CASHIERS, hasAnyRole } from '@defray/core';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  Money,
  Screen,
  Segmented,
  Split,
  Text,
  useWide,
  type RowPosition,
} from '@/components/ui';
import { useHome, usePays } from '@/features/home/use-home';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';

const TABS = ['pay', 'advances', 'vendors'] as const;

/** The desk's place, which is all in the address. Someone who keeps the books but does not pay has no first tab. */
export function useDesk() {
  const wide = useWide();
  const { tab, open } = useLocalSearchParams<{ tab?: string; open?: string }>();
  const tabs = TABS.slice(hasAnyRole(useCompany().roles, CASHIERS) ? 0 : 1);
  const select = (id?: string) => router.setParams({ open: id });
  return {
    tabs,
    tab: tabs.find((name) => name === tab) ?? tabs[0] ?? 'pay',
    open,
    select,
    /** A row opens its record beside the list where there is room, and otherwise at `href`. */
    rowFor: (id: string, href: Href, position?: RowPosition) => ({
      position,
      selected: wide && id === open,
      onPress: () => (wide ? select(id) : router.push(href)),
    }),
  };
}

type DeskFrameProps = { toolbar?: ReactNode; footer?: ReactNode; detail: ReactNode; children: ReactNode };

export function DeskFrame({ toolbar, footer, detail, children }: DeskFrameProps) {
  const { t } = useTranslation();
  const { tab, tabs } = useDesk();
  const pays = usePays();
  const isInSideBar = useWide() && pays;
  const counts = { pay: useHome().data?.toPay, advances: useAll('listAdvances').data?.length, vendors: undefined };
  return (
    <Split
      list={
        <Screen
          title={t('cashier.title')}
          back={isInSideBar ? undefined : '/'}
          scroll={false}
          actions={
            <>
              <IconButton
                icon="landmark"
                label={t('payments.accounts.title')}
                onPress={() => router.push('/cashier/accounts')}
              />
              <IconButton
                icon="history"
                label={t('cashier.history.title')}
                onPress={() => router.push('/cashier/history')}
                className="-mr-2"
              />
            </>
          }
          toolbar={
            <>
              <Segmented
                label={t('cashier.title')}
                options={tabs.map((value) => ({ value, label: t(`cashier.tabs.${value}`), count: counts[value] }))}
                value={tab}
                onChange={(next) => router.setParams({ tab: next, open: undefined })}
              />
              {toolbar}
            </>
          }
          footer={footer}
        >
          {children}
        </Screen>
      }
      detail={
        detail || (
          <EmptyState icon="wallet" tone="muted" title={t('cashier.choose')} message={t('cashier.chooseHint')} />
        )
      }
    />
  );
}

export function Headline({ label, amount }: { label: string; amount: string }) {
  return (
    <View accessible className="shrink px-0.5">
      <Text variant="secondary">{label}</Text>
      <Money amount={amount} variant="display" />
    </View>
  );
}
