import { FINANCE, type PayingAccount } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconTile, List, Row, Screen } from '@/components/ui';
import { maskedAccount } from '@/features/documents/account-text';
import { RoleGate } from '@/features/settings/role-gate';
import { useAll, useListProps } from '@/lib/query';
import { PayingAccountSheet } from './paying-account-sheet';

export function PayingAccountsScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('payments.accounts.title')} roles={FINANCE}>
      <PayingAccounts />
    </RoleGate>
  );
}

function PayingAccounts() {
  const { t } = useTranslation();
  const { items: accounts, ...list } = useListProps(useAll('listPayingAccounts'));
  const subjects = useAll('listSubjects').data ?? [];
  const [open, setOpen] = useState<{ account?: PayingAccount }>();
  const add = { label: t('payments.accounts.add'), onPress: () => setOpen({}) };

  return (
    <Screen
      title={t('payments.accounts.title')}
      subtitle={t('payments.accounts.summary')}
      back="/cashier"
      scroll={false}
      footer={Boolean(accounts?.length) && <Button {...add} icon="plus" className="flex-1" />}
    >
      <List
        {...list}
        items={accounts}
        keyOf={({ id }) => id}
        sectionOf={({ archived }) => (archived ? t('payments.accounts.archived') : undefined)}
        renderItem={(account, position) => {
          const subject = subjects.find(({ id }) => id === account.subjectId);
          return (
            <Row
              position={position}
              leading={<IconTile name="landmark" tone={account.archived ? 'muted' : 'accent'} />}
              title={maskedAccount(account)}
              subtitle={compact([account.holder, subject && `${subject.code} ${subject.name}`]).join('\n')}
              badge={account === accounts?.[0] && !account.archived && t('bankAccounts.default')}
              chevron
              onPress={() => setOpen({ account })}
            />
          );
        }}
        empty={
          <EmptyState
            icon="landmark"
            title={t('payments.accounts.empty')}
            message={t('payments.accounts.hint')}
            action={add}
          />
        }
      />
      {open && (
        <PayingAccountSheet
          {...open}
          accounts={accounts ?? []}
          subjects={subjects}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
