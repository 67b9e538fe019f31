import { ADMINS } from '@defray/core';
import { uniq } from 'es-toolkit';
import type { MenuEntry } from '@/components/menu';

export const SETTINGS: Required<MenuEntry>[] = [
  {
    href: '/settings/members',
    icon: 'users',
    tone: 'info',
    title: 'members.title',
    hint: 'members.hint',
    roles: ADMINS,
  },
];

/** Whoever has a setting to open. */
export const SETTINGS_ROLES = uniq(SETTINGS.flatMap(({ roles }) => roles));
