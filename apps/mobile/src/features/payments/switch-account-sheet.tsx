import type { DocumentBase } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Icon, Panel, RadioRow, Row, Sheet, SkeletonRows, toast } from '@/components/ui';
import { BankAccountSheet } from '@/features/bank-accounts/bank-account-sheet';
import { maskedAccount } from '@/features/documents/account-text';
import { useAccountsOf } from '@/features/documents/people/use-payout';
import { useErrorText } from '@/lib/api';
import { useChange } from '@/lib/query';

export function SwitchAccountSheet({ document, onClose }: { document: DocumentBase; onClose: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data: accounts, error } = useAccountsOf(document.payeeId);
  const change = useChange('switchAccount');
  const [isAdding, setAdding] = useState(false);
  const fault = change.error ?? error;

  function onSuccess() {
    toast(t('payments.switch.done'));
    onClose();
  }

  if (isAdding) return <BankAccountSheet first={!accounts?.length} onClose={() => setAdding(false)} />;
  return (
    <Sheet open onClose={onClose} title={t('payments.switch.title')} subtitle={t('payments.switch.effect')}>
      {fault && <Banner tone="danger">{errorText(fault)}</Banner>}
      {!accounts && !error && <SkeletonRows count={1} />}
      <Panel>
        {accounts?.map((account) => (
          <RadioRow
            key={account.id}
            title={maskedAccount(account)}
            subtitle={account.holder}
            checked={account.id === document.payeeBank?.accountId && account.last4 === document.payeeBank.last4}
            disabled={change.isPending}
            onChange={() =>
              change.mutate({ params: { id: document.id }, body: { accountId: account.id } }, { onSuccess })
            }
          />
        ))}
        <Row
          leading={<Icon name="plus" tone="accent" size={22} />}
          title={t('bankAccounts.add')}
          chevron
          onPress={() => setAdding(true)}
        />
      </Panel>
    </Sheet>
  );
}
