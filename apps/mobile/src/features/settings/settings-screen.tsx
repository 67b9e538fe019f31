import { useTranslation } from 'react-i18next';
import { Menu } from '@/components/menu';
import { Screen, useWide } from '@/components/ui';
import { useCompany } from '@/lib/session';
import { SETTINGS, SETTINGS_ROLES } from './entries';
import { RoleGate } from './role-gate';

export function SettingsScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const wide = useWide();
  return (
    <RoleGate title={t('settings.title')} roles={SETTINGS_ROLES}>
      <Screen title={t('settings.title')} subtitle={company.name} back={wide ? undefined : '/profile'}>
        <Menu entries={SETTINGS} />
      </Screen>
    </RoleGate>
  );
}
