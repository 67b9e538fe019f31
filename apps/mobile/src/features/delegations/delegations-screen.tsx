import type { Delegation } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, List, Panel, Screen, SectionHeader, TextLink } from '@/components/ui';
import { useAll, useListProps } from '@/lib/query';
import { useMe } from '@/lib/session';
import { DelegationRow } from './delegation-row';
import { DelegationSheet } from './delegation-sheet';
import { useEndDelegation } from './use-end-delegation';

export function DelegationsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { items, ...list } = useListProps(useAll('listDelegations'));
  const [open, setOpen] = useState<{ delegation?: Delegation }>();
  const given = items?.filter(({ ownerId }) => ownerId === me.id);
  const held = items?.filter(({ delegateId }) => delegateId === me.id) ?? [];
  const add = { label: t('delegations.add'), onPress: () => setOpen({}) };

  return (
    <Screen
      title={t('delegations.title')}
      back="/profile"
      scroll={false}
      footer={Boolean(given?.length) && <Button {...add} icon="plus" className="flex-1" />}
    >
      <List
        {...list}
        header={
          held.length > 0 && (
            <>
              <SectionHeader title={t('delegations.held')} className="mt-0" />
              {held.map((delegation) => (
                <HeldDelegation key={delegation.id} delegation={delegation} />
              ))}
            </>
          )
        }
        items={given}
        keyOf={({ id }) => id}
        sectionOf={() => t('delegations.given')}
        renderItem={(delegation, position) => (
          <DelegationRow delegation={delegation} position={position} onPress={() => setOpen({ delegation })} />
        )}
        empty={<EmptyState icon="users" title={t('delegations.nobody')} message={t('delegations.hint')} action={add} />}
      />
      {open && <DelegationSheet {...open} ownerId={me.id} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}

function HeldDelegation({ delegation }: { delegation: Delegation }) {
  const { t } = useTranslation();
  const { ownerId } = delegation;
  const { end, ending } = useEndDelegation();
  return (
    <Panel>
      <DelegationRow
        delegation={delegation}
        personId={ownerId}
        trailing={
          <TextLink
            label={t('delegations.end')}
            tone="danger"
            disabled={ending}
            onPress={() => end(delegation)}
            className="items-end px-2"
          />
        }
      />
      <View className="flex-row flex-wrap justify-evenly gap-x-4 px-3.5">
        <TextLink label={t('delegations.record')} onPress={() => router.push(`/expenses/new?ownerId=${ownerId}`)} />
        <TextLink
          label={t('delegations.startClaim')}
          onPress={() => router.push(`/claims/new?applicantId=${ownerId}&lines=all`)}
        />
      </View>
    </Panel>
  );
}
