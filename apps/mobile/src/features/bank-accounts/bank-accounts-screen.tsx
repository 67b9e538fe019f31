import type { BankAccount } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, IconTile, List, Note, Row, Screen } from '@/components/ui';
import { maskedAccount } from '@/features/documents/account-text';
import { useAll, useListProps } from '@/lib/query';
import { BankAccountSheet } from './bank-account-sheet';

export function BankAccountsScreen() {
  const { t } = useTranslation();
  const { items: accounts, ...list } = useListProps(useAll('listBankAccounts'));
  const [open, setOpen] = useState<{ account?: BankAccount }>();
  const add = { label: t('bankAccounts.add'), onPress: () => setOpen({}) };
  const any = Boolean(accounts?.length);

  return (
    <Screen
      title={t('bankAccounts.title')}
      back="/profile"
      scroll={false}
      footer={any && <Button {...add} icon="plus" className="flex-1" />}
    >
      <List
        {...list}
        items={accounts}
        keyOf={({ id }) => id}
        renderItem={(account, position) => (
          <Row
            position={position}
            leading={<IconTile name="landmark" tone={account.isDefault ? 'accent' : 'muted'} />}
            title={maskedAccount(account)}
            subtitle={account.holder}
            badge={account.isDefault && <Badge tone="accent" label={t('bankAccounts.default')} />}
            chevron
            onPress={() => setOpen({ account })}
          />
        )}
        empty={
          <EmptyState icon="landmark" title={t('bankAccounts.empty')} message={t('bankAccounts.hint')} action={add} />
        }
        footer={any && <Note icon="eye-off">{t('bankAccounts.privacy')}</Note>}
      />
      {open && <BankAccountSheet {...open} first={!any} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
