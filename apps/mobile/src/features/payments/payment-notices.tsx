import { FINANCE, hasAnyRole, type DocumentBase } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useEventText } from '@/features/documents/detail/use-event-text';
import { useCompany } from '@/lib/session';
import { SwitchAccountSheet } from './switch-account-sheet';

/** Why an approved document is not simply waiting: it is at the bank, or its payment came back. */
export function PaymentNotices({ document }: { document: DocumentBase }) {
  const { payRunId, status, actions, timeline } = document;
  const { t } = useTranslation();
  const { withReason } = useEventText();
  const seesRuns = hasAnyRole(useCompany().roles, FINANCE);
  const [isSwitching, setSwitching] = useState(false);
  const latest = timeline.at(-1);

  if (payRunId) {
    const open = { label: t('payRuns.open'), onPress: () => router.push(`/pay-runs/${payRunId}`) };
    return (
      <Banner icon="landmark" action={seesRuns ? open : undefined}>
        {t('payRuns.holdsIt')}
      </Banner>
    );
  }
  const hasPaymentFailed = latest?.type === 'reversed' || latest?.type === 'transfer_refused';
  if (status !== 'approved' || !hasPaymentFailed) return null;
  const choose = { label: t('payments.switch.offer'), onPress: () => setSwitching(true) };
  return (
    <>
      <Banner tone="warning" icon="undo-2" action={actions.includes('switch_account') ? choose : undefined}>
        {withReason(latest)}
      </Banner>
      {isSwitching && <SwitchAccountSheet document={document} onClose={() => setSwitching(false)} />}
    </>
  );
}
