import { hasAnyRole, type Role } from '@defray/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import { useCompany } from '@/lib/session';

type RoleGateProps = { title: string; roles: readonly Role[]; otherwise?: ReactNode; children: ReactNode };

/** Tells someone who came by a link why a screen is not theirs. The server is what enforces it. */
export function RoleGate({ title, roles, otherwise, children }: RoleGateProps) {
  const { t } = useTranslation();
  if (hasAnyRole(useCompany().roles, roles)) return children;
  return (
    <Screen title={title} back="/">
      {otherwise ?? (
        <EmptyState icon="key-round" tone="muted" title={t('settings.closed')} message={t('settings.closedHint')} />
      )}
    </Screen>
  );
}
