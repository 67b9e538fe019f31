import { hasAnyRole } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu } from '@/components/menu';
import { Banner, Screen, SectionHeader, useWide } from '@/components/ui';
import { useReach } from '@/features/invitations/use-reach';
import { useCompany } from '@/lib/session';
import { SETTINGS, SETTINGS_ROLES } from './entries';
import { RoleGate } from './role-gate';
import { useStates } from './use-states';

const COLUMNS = [
  ['people', 'rules'],
  ['approval', 'money', 'company'],
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('settings.title')} roles={SETTINGS_ROLES}>
      <Hub />
    </RoleGate>
  );
}

function Hub() {
  const { t } = useTranslation();
  const { name, roles } = useCompany();
  const wide = useWide();
  const states = useStates();
  const { obstacle } = useReach();
  return (
    <Screen title={t('settings.title')} subtitle={name} back={wide ? undefined : '/profile'} width="full">
      {obstacle === 'loopbackOnly' && roles.includes('admin') && (
        <Banner
          tone="warning"
          icon="wifi-off"
          action={{ label: t('settings.seeHow'), onPress: () => router.push('/settings/invite') }}
        >
          {t('settings.unreachable')}
        </Banner>
      )}
      <View className="gap-3 wide:flex-row wide:gap-4">
        {COLUMNS.map((groups) => (
          <View key={groups[0]} className="gap-3 wide:flex-1">
            {groups
              .filter((group) => SETTINGS[group].some((entry) => hasAnyRole(roles, entry.roles)))
              .map((group) => (
                <View key={group} className="gap-3">
                  <SectionHeader title={t(`settings.groups.${group}`)} />
                  <Menu entries={SETTINGS[group]} states={states} />
                </View>
              ))}
          </View>
        ))}
      </View>
    </Screen>
  );
}
