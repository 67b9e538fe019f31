import { hasAnyRole } from '@defray/core';
import { router, usePathname, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, type PressableProps } from 'react-native';
import type { IconName } from '@/components/ui';
import { useHome, usePays } from '@/features/home/use-home';
import { SETTINGS_ROLES } from '@/features/settings/entries';
import { useCompany } from '@/lib/session';

export type Destination = {
  href: string;
  icon: IconName;
  label: string;
  count: number;
  active: boolean;
  /** The role, name, state and press of the control that leads there. */
  control: PressableProps;
};

const ROLE = Platform.select({ web: 'link', ios: 'button', default: 'tab' } as const);

/** The places of the tab bar and of the side bar, in their order. */
export function useDestinations() {
  const { t } = useTranslation();
  const { roles } = useCompany();
  const { data: counts } = useHome();
  const pays = usePays();
  const section = `/${usePathname().split('/')[1]}`;
  const segments: string[] = useSegments();

  function place(href: string, icon: IconName, label: string, count = 0): Destination {
    const active = section === href;
    const control = {
      role: ROLE,
      'aria-label': count > 0 ? t('shell.waiting', { label, count }) : label,
      'aria-current': active && 'page',
      accessibilityState: { selected: active },
      // From a stacked screen, going forward would pile a second set of tabs on the first.
      onPress: () => (segments.includes('(tabs)') ? router.navigate(href) : router.dismissTo(href)),
    };
    return { href, icon, label, count, active, control };
  }

  const home = place('/', 'house', t('shell.home'));
  const documents = place('/documents', 'files', t('shell.documents'));
  const inbox = place('/inbox', 'inbox', t('shell.inbox'), counts?.toApprove);
  const reports = place('/reports', 'chart-column', t('shell.reports'));
  const cashier = pays ? [place('/cashier', 'wallet', t('shell.cashier'), counts?.toPay)] : [];
  const settings = hasAnyRole(roles, SETTINGS_ROLES) ? [place('/settings', 'settings', t('settings.title'))] : [];

  return {
    tabs: [home, documents, inbox, reports],
    sideBar: [home, documents, inbox, ...cashier, reports, ...settings],
    profile: place('/profile', 'user', t('profile.title')),
  };
}
