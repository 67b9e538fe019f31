import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu } from '@/components/menu';
import { Avatar, Badge, Button, confirm, Screen, SectionHeader, Segmented, Text, useWide } from '@/components/ui';
import { usePays } from '@/features/home/use-home';
import { useRoleNames } from '@/features/members/use-role-names';
import { setLanguage, setTheme, THEMES, usePreferences } from '@/lib/preferences';
import { signOut, useCompany, useMe } from '@/lib/session';
import { useRecords } from '@/lib/sync';
import { LANGUAGES } from '@/translations';
import { CASHIER_DESK, COMPANY_ENTRIES, DUTIES, OWN_ENTRIES } from './entries';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  const pays = usePays();
  const wide = useWide();
  const themes = THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }));
  return (
    <Screen title={t('profile.title')} back={wide ? undefined : '/'}>
      <Identity />
      <Menu entries={pays ? [CASHIER_DESK, ...DUTIES] : DUTIES} />
      <Menu entries={OWN_ENTRIES} />
      <SectionHeader title={t('profile.language')} />
      <Segmented label={t('profile.language')} options={LANGUAGES} value={language} onChange={setLanguage} />
      <SectionHeader title={t('profile.theme')} />
      <Segmented label={t('profile.theme')} options={themes} value={theme} onChange={setTheme} />
      <SectionHeader title={t('settings.groups.company')} />
      <Menu entries={COMPANY_ENTRIES} />
      <SignOutButton />
    </Screen>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const hasUnsentRecords = useRecords().size > 0;
  const label = t('accounts.signOut');

  async function confirmSignOut() {
    const question = { title: t('profile.unsent.question'), message: t('profile.unsent.effect'), confirmLabel: label };
    if (await confirm({ ...question, danger: true })) await signOut();
  }

  return (
    <Button
      variant="danger"
      icon="log-out"
      label={label}
      onPress={hasUnsentRecords ? confirmSignOut : signOut}
      className="mt-4"
    />
  );
}

function Identity() {
  const me = useMe();
  const company = useCompany();
  const roleNames = useRoleNames();
  return (
    <View className="flex-row items-center gap-3.5 pb-2">
      <Avatar id={me.id} name={me.displayName} size="large" />
      <View className="flex-1">
        <Text variant="title">{me.displayName}</Text>
        <Text variant="secondary">{me.email}</Text>
        <Text variant="secondary">{company.name}</Text>
        <View className="flex-row flex-wrap gap-1 pt-1.5">
          {roleNames(company.roles).map((name) => (
            <Badge key={name} tone="accent" label={name} />
          ))}
        </View>
      </View>
    </View>
  );
}
