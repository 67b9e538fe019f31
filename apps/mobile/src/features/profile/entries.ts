import type { MenuEntry } from '@/components/menu';
import { ADVANCES, JOURNAL, SETTINGS_ROLES, STAND_INS } from '@/features/settings/entries';

/** Shown to whoever pays, which roles alone do not tell. */
export const CASHIER_DESK: MenuEntry = {
  href: '/cashier',
  icon: 'wallet',
  tone: 'accent',
  title: 'shell.cashier',
  hint: 'profile.cashierHint',
};

export const PROFILE_ENTRIES: MenuEntry[] = [
  JOURNAL,
  ADVANCES,
  {
    href: '/profile/accounts',
    icon: 'landmark',
    tone: 'accent',
    title: 'bankAccounts.title',
    hint: 'bankAccounts.summary',
  },
  {
    href: '/profile/delegations',
    icon: 'users',
    tone: 'warning',
    title: 'delegations.title',
    hint: 'delegations.summary',
  },
  STAND_INS,
  {
    href: '/policy',
    icon: 'book-open',
    tone: 'info',
    title: 'policy.entry',
    hint: 'policy.entryHint',
  },
  {
    href: '/profile/notifications',
    icon: 'bell',
    tone: 'info',
    title: 'notifications.preferences.title',
    hint: 'notifications.preferences.summary',
  },
  {
    href: '/settings',
    icon: 'settings',
    tone: 'info',
    title: 'settings.title',
    hint: 'settings.hint',
    roles: SETTINGS_ROLES,
  },
  { href: '/companies', icon: 'building', tone: 'violet', title: 'companies.switch', hint: 'companies.switchHint' },
];
