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

/** What the user's roles give them to do. */
export const DUTIES: MenuEntry[] = [
  {
    href: '/settings',
    icon: 'settings',
    tone: 'info',
    title: 'settings.title',
    hint: 'settings.hint',
    roles: SETTINGS_ROLES,
  },
  JOURNAL,
  ADVANCES,
];

export const OWN_ENTRIES: MenuEntry[] = [
  {
    href: '/profile/account',
    icon: 'user',
    tone: 'violet',
    title: 'profile.account.title',
    hint: 'profile.account.hint',
  },
  {
    href: '/profile/notifications',
    icon: 'bell',
    tone: 'info',
    title: 'notifications.preferences.title',
    hint: 'notifications.preferences.summary',
  },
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
];

export const COMPANY_ENTRIES: MenuEntry[] = [
  {
    href: '/policy',
    icon: 'book-open',
    tone: 'info',
    title: 'policy.entry',
    hint: 'policy.entryHint',
  },
  { href: '/companies', icon: 'building', tone: 'violet', title: 'companies.switch', hint: 'companies.switchHint' },
  { href: '/profile/leave', icon: 'log-out', tone: 'danger', title: 'profile.leave.title', hint: 'profile.leave.hint' },
];
