import { hasAnyRole, type Role } from '@defray/core';
import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/lib/session';
import { type IconName, IconTile, Panel, Row, type Tone } from './ui';

export type MenuEntry = {
  href: string;
  icon: IconName;
  tone: Tone;
  title: ParseKeys;
  hint: ParseKeys;
  /** Who sees it. Everyone, when left out. */
  roles?: readonly Role[];
};

type MenuProps = {
  entries: readonly MenuEntry[];
  /** Said in place of an entry's hint, by its address. */
  states?: Record<string, string>;
  onLeave?: () => void;
};

/** A panel of links: those of `entries` that the user's roles allow. */
export function Menu({ entries, states, onLeave }: MenuProps) {
  const { t } = useTranslation();
  const company = useCompany();
  const allowed = entries.filter(({ roles }) => !roles || hasAnyRole(company.roles, roles));

  function open(href: string) {
    onLeave?.();
    router.push(href);
  }

  if (allowed.length === 0) return null;
  return (
    <Panel>
      {allowed.map(({ href, icon, tone, title, hint }) => (
        <Row
          key={href}
          leading={<IconTile name={icon} tone={tone} />}
          title={t(title)}
          subtitle={states?.[href] || t(hint)}
          chevron
          onPress={() => open(href)}
        />
      ))}
    </Panel>
  );
}
