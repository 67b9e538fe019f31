import { type DocumentDetail, isPayable } from '@defray/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '@/components/ui';
import { BudgetNotices, BudgetPanel, budgetsOf } from '@/features/budgets/budget-panel';
import { PaymentNotices } from '@/features/payments/payment-notices';
import { PolicyLink } from '@/features/policy/policy-links';
import { DocumentVouchers } from '@/features/review/document-vouchers';
import { FlagNotices } from './flag-notices';
import { ConfirmationNotice, ReturnNotice, RoundNotice } from './notices';
import { PaymentPanel } from './payment-panel';
import { PeopleSummary } from './people-summary';
import { Timeline } from './timeline';

type DocumentLayoutProps = {
  document: DocumentDetail;
  /** The kind's own flags, as `Banner`s. */
  notices?: ReactNode;
  children: ReactNode;
};

/** What every kind shows, around the panels of its own. */
export function DocumentLayout({ document, notices, children }: DocumentLayoutProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <ReturnNotice document={document} />
      <ConfirmationNotice document={document} />
      <PaymentNotices document={document} />
      <FlagNotices document={document} />
      <BudgetNotices document={document} />
      {notices}
      <RoundNotice document={document} />
      <PeopleSummary document={document} />
      {children}
      {isPayable(document.kind) && <PaymentPanel document={document} />}
      {isPayable(document.kind) && <DocumentVouchers document={document} />}
      {document.timeline.length > 0 && (
        <>
          <SectionHeader title={t('documents.timeline.title')} />
          <Timeline document={document} />
          <PolicyLink version={document.policyVersion} />
        </>
      )}
      <BudgetPanel budgets={budgetsOf(document)} />
    </View>
  );
}
