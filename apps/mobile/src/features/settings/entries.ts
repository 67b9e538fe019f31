import { ADMINS, BOOKKEEPERS } from '@defray/core';
import { uniq } from 'es-toolkit';
import type { MenuEntry } from '@/components/menu';

export const JOURNAL: Required<MenuEntry> = {
  href: '/journal',
  icon: 'book-open',
  tone: 'violet',
  title: 'journal.title',
  hint: 'journal.summary',
  roles: BOOKKEEPERS,
};

export const STAND_INS = {
  href: '/stand-ins',
  icon: 'calendar-days',
  tone: 'violet',
  title: 'standIns.title',
  hint: 'standIns.summary',
} satisfies MenuEntry;

export const ADVANCES: Required<MenuEntry> = {
  href: '/cashier?tab=advances',
  icon: 'hand-coins',
  tone: 'violet',
  title: 'advances.entry',
  hint: 'advances.entryHint',
  roles: BOOKKEEPERS,
};

export const SETTINGS = {
  people: [
    {
      href: '/settings/members',
      icon: 'users',
      tone: 'info',
      title: 'members.title',
      hint: 'members.hint',
      roles: ADMINS,
    },
    {
      href: '/settings/invite',
      icon: 'user-plus',
      tone: 'accent',
      title: 'invitations.title',
      hint: 'invitations.summary',
      roles: ADMINS,
    },
    {
      href: '/settings/departments',
      icon: 'network',
      tone: 'violet',
      title: 'departments.title',
      hint: 'departments.summary',
      roles: ADMINS,
    },
    {
      href: '/settings/projects',
      icon: 'folder-kanban',
      tone: 'accent',
      title: 'projects.title',
      hint: 'projects.summary',
      roles: ADMINS,
    },
  ],
  rules: [
    {
      href: '/settings/chart',
      icon: 'link',
      tone: 'info',
      title: 'chart.title',
      hint: 'chart.summary',
      roles: BOOKKEEPERS,
    },
    {
      href: '/settings/standards',
      icon: 'flag',
      tone: 'danger',
      title: 'standards.title',
      hint: 'standards.summary',
      roles: BOOKKEEPERS,
    },
    {
      href: '/settings/budgets',
      icon: 'gauge',
      tone: 'warning',
      title: 'budgets.title',
      hint: 'budgets.summary',
      roles: BOOKKEEPERS,
    },
    {
      href: '/settings/policy',
      icon: 'file-text',
      tone: 'info',
      title: 'policy.title',
      hint: 'policy.settingsHint',
      roles: ADMINS,
    },
    {
      href: '/settings/fares',
      icon: 'plane',
      tone: 'info',
      title: 'fareSources.title',
      hint: 'fareSources.summary',
      roles: ADMINS,
    },
  ],
  approval: [
    {
      href: '/settings/flows',
      icon: 'route',
      tone: 'info',
      title: 'flows.title',
      hint: 'flows.summary',
      roles: ADMINS,
    },
    { ...STAND_INS, roles: ADMINS },
    {
      href: '/settings/filing',
      icon: 'user-check',
      tone: 'warning',
      title: 'delegations.filing.title',
      hint: 'delegations.filing.summary',
      roles: ADMINS,
    },
  ],
  money: [
    {
      href: '/settings/rates',
      icon: 'arrow-left-right',
      tone: 'accent',
      title: 'rates.title',
      hint: 'rates.summary',
      roles: BOOKKEEPERS,
    },
    {
      href: '/cashier/accounts',
      icon: 'landmark',
      tone: 'accent',
      title: 'payments.accounts.title',
      hint: 'payments.accounts.summary',
      roles: BOOKKEEPERS,
    },
    {
      href: '/settings/invoices',
      icon: 'receipt-text',
      tone: 'violet',
      title: 'reading.details.title',
      hint: 'reading.details.summary',
      roles: ADMINS,
    },
    ADVANCES,
    JOURNAL,
  ],
  company: [
    {
      href: '/settings/company',
      icon: 'building',
      tone: 'violet',
      title: 'companies.details.title',
      hint: 'companies.details.summary',
      roles: ADMINS,
    },
    {
      href: '/settings/crm',
      icon: 'briefcase',
      tone: 'accent',
      title: 'crm.title',
      hint: 'crm.summary',
      roles: ADMINS,
    },
    {
      href: '/settings/deliveries',
      icon: 'mail',
      tone: 'info',
      title: 'notifications.deliveries.title',
      hint: 'notifications.deliveries.summary',
      roles: ADMINS,
    },
    {
      href: '/settings/audit',
      icon: 'history',
      tone: 'warning',
      title: 'audit.title',
      hint: 'audit.summary',
      roles: BOOKKEEPERS,
    },
  ],
} satisfies Record<string, Required<MenuEntry>[]>;

/** Whoever has a setting to open. */
export const SETTINGS_ROLES = uniq(
  Object.values<Required<MenuEntry>[]>(SETTINGS)
    .flat()
    .flatMap(({ roles }) => roles),
);
