import type { Home } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon, Panel, Row, SectionHeader } from '@/components/ui';

const STEPS = [
  { step: 'invited', href: '/settings/members' },
  { step: 'rolesAssigned', href: '/settings/members' },
  { step: 'bankAccount', href: '/profile/accounts' },
  { step: 'firstClaim', href: '/claims/new?lines=all' },
] as const;

export function SetupChecklist({ setup }: { setup: NonNullable<Home['setup']> }) {
  const { t } = useTranslation();
  const done = STEPS.filter(({ step }) => setup[step]).length;
  return (
    <>
      <SectionHeader title={t('home.setup.title', { done, total: STEPS.length })} />
      <Panel>
        {STEPS.map(({ step, href }) => (
          <Row
            key={step}
            leading={
              <Icon
                name={setup[step] ? 'circle-check' : 'circle-dashed'}
                tone={setup[step] ? 'accent' : 'muted'}
                size={22}
              />
            }
            title={t(`home.setup.${step}`)}
            subtitle={!setup[step] && t(`home.setup.${step}Hint`)}
            badge={setup[step] && t('home.setup.done')}
            chevron
            onPress={() => router.push(href)}
          />
        ))}
      </Panel>
    </>
  );
}
