import type { BankDetails } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Icon, Panel, RadioRow, Row, Sheet, SkeletonRows } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import type { DraftPayee } from '@/lib/sync';
import { maskedAccount } from '../account-text';
import { useNames } from '../use-names';
import { NewAccountSheet } from './new-account-sheet';
import { useAccountsOf, type Payout } from './use-payout';
import { useUsualPayMethod } from './use-usual-pay-method';

type PayoutSheetProps = {
  payout: Payout;
  onChange: (changes: Omit<DraftPayee, 'payeeId'>) => void;
  /** Puts details that were typed for someone else on the server's copy of the draft. */
  onType: (details: BankDetails) => Promise<unknown>;
  onClose: () => void;
};

export function PayoutSheet({ payout, onChange, onType, onClose }: PayoutSheetProps) {
  const { payeeId, typed, saved, isCash } = payout;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { myId, nameOf, within } = useNames();
  const { data: accounts, error, refetch } = useAccountsOf(payeeId);
  const { remember } = useUsualPayMethod(payeeId);
  const [isTyping, setTyping] = useState(false);
  const whose = payeeId === myId ? 'mine' : 'theirs';
  const name = nameOf(payeeId);

  function choose(accountId: string | null) {
    const payMethod = accountId ? 'transfer' : 'cash';
    remember(payMethod);
    onChange({ payMethod, payeeAccount: accountId ? { accountId } : null });
    onClose();
  }

  if (isTyping) return <NewAccountSheet payeeId={payeeId} onSaved={choose} onType={onType} onClose={onClose} />;
  return (
    <Sheet open onClose={onClose} title={t(`people.payout.${whose}.question`, { name })}>
      {!accounts && !error && <SkeletonRows count={1} />}
      {!accounts && error && (
        <Banner tone="danger" action={{ label: t('common.retry'), onPress: refetch }}>
          {errorText(error)}
        </Banner>
      )}
      <Panel>
        {accounts?.map((account) => (
          <RadioRow
            key={account.id}
            title={maskedAccount(account)}
            subtitle={account.holder}
            badge={account.isDefault && t('bankAccounts.default')}
            checked={account.id === saved?.id}
            onChange={() => choose(account.id)}
          />
        ))}
        {typed && (
          <RadioRow
            title={maskedAccount(typed)}
            subtitle={t('people.payout.typedBy', { holder: typed.holder, name: within(typed.typedById) })}
            checked
            onChange={onClose}
          />
        )}
        <Row
          leading={<Icon name="plus" tone="accent" size={22} />}
          title={t(`people.payout.${whose}.add`)}
          subtitle={t(`people.payout.${whose}.addEffect`, { name })}
          chevron
          onPress={() => setTyping(true)}
        />
        <RadioRow
          title={t('people.payout.inCash')}
          subtitle={t('people.payout.cashEffect')}
          checked={isCash}
          onChange={() => choose(null)}
        />
      </Panel>
    </Sheet>
  );
}
