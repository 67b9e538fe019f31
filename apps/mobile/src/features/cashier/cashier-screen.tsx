import { FINANCE } from '@defray/core';
import { useTranslation } from 'react-i18next';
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
    <RoleGate title={t('cashier.title')} roles={FINANCE}>
      <Tab />
    </RoleGate>
  );
}
