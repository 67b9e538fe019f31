import { FINANCE } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { AdvancesTab } from './advances-tab';
import { useDesk } from './desk-frame';
import { PayTab } from './pay-tab';
import { VendorsTab } from './vendors-tab';

const TABS = { pay: PayTab, advances: AdvancesTab, vendors: VendorsTab };

export function CashierScreen() {
  const { t } = useTranslation();
  const Tab = TABS[useDesk().tab];
  return (
    <RoleGate title={t('cashier.title')} roles={FINANCE} otherwise={<NothingToPay />}>
      <Tab />
    </RoleGate>
  );
}

/** Everyone's Home has a "To pay" count that leads here. */
function NothingToPay() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wallet"
      title={t('cashier.notYours.title')}
      message={t('cashier.notYours.hint')}
      action={{ label: t('cashier.notYours.action'), onPress: () => router.dismissTo('/documents') }}
    />
  );
}
