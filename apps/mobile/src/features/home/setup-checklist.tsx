import type { Home } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon, Panel, Row, SectionHeader } from '@/components/ui';

const STEPS = [
  { step: 'invited', href: '/settings/invite' },
  { step: 'rolesAssigned', href: '/settings/members' },
  { step: 'bankAccount', href: '/profile/accounts' },
  { step: 'firstClaim', href: '/claims/new?lines=all' },
] as const;

export function SetupChecklist({ setup }: { setup: NonNullable<Home['setup']> }) {
  const { t } = useTranslation();
  const left = STEPS.filter(({ step }) => !setup[step]);
  return (
    <>
      <SectionHeader title={t('home.setup.title', { done: STEPS.length - left.length, total: STEPS.length })} />
      <Panel>
        {left.map(({ step, href }) => (
          <Row
            key={step}
            leading={<Icon name="circle-dashed" tone="muted" size={22} />}
            title={t(`home.setup.${step}`)}
            subtitle={t(`home.setup.${step}Hint`)}
            chevron
            onPress={() => router.push(href)}
          />
        ))}
      </Panel>
    </>
  );
}
