import { ADMINS, type Delegation } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Panel, Screen, Text } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { CompanySwitch } from '@/features/settings/company-switch';
import { RoleGate } from '@/features/settings/role-gate';
import { useAll, useListProps } from '@/lib/query';
import { DelegationRow } from './delegation-row';
import { DelegationSheet } from './delegation-sheet';

export function FilingScreen() {
  const { t } = useTranslation();
  const { leading, within } = useNames();
  const list = useListProps(useAll('listDelegations'));
  const [open, setOpen] = useState<{ delegation?: Delegation }>();
  const title = t('delegations.filing.title');

  return (
    <RoleGate title={title} roles={ADMINS}>
      <Screen
        title={title}
        back="/settings"
        scroll={false}
        footer={<Button icon="plus" label={t('delegations.add')} onPress={() => setOpen({})} className="flex-1" />}
      >
        <List
          {...list}
          header={
            <Panel>
              {(['delegatesOnly', 'confirmChargeTo'] as const).map((name) => (
                <CompanySwitch
                  key={name}
                  name={name}
                  title={t(`delegations.filing.${name}`)}
                  hint={t(`delegations.filing.${name}Hint`)}
                />
              ))}
            </Panel>
          }
          keyOf={({ id }) => id}
          sectionOf={() => t('delegations.filing.all')}
          renderItem={(delegation, position) => (
            <DelegationRow
              delegation={delegation}
              title={
                <Text weight="semibold">
                  {t('delegations.pair', {
                    delegate: leading(delegation.delegateId),
                    owner: within(delegation.ownerId),
                  })}
                </Text>
              }
              position={position}
              onPress={() => setOpen({ delegation })}
            />
          )}
          empty={<EmptyState icon="users" title={t('delegations.empty')} message={t('delegations.filing.hint')} />}
        />
        {open && <DelegationSheet {...open} onClose={() => setOpen(undefined)} />}
      </Screen>
    </RoleGate>
  );
}
