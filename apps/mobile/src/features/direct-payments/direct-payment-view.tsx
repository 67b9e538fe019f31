import { CASHIERS, hasAnyRole, type DirectPayment } from '@defray/core';
import { compact } from 'es-toolkit';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pending } from '@/components/pending';
import { Badge, Banner, Button, IconTile, Money, Note, Panel, Row, Screen, Text } from '@/components/ui';
import { useTargetNames } from '@/features/allocation/use-target-names';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { maskedAccount } from '@/features/documents/account-text';
import { useNames } from '@/features/documents/use-names';
import { FileRows } from '@/features/files/file-rows';
import { ReversalSheet } from '@/features/payments/reversal-sheet';
import { useFormat } from '@/lib/format';
import { useAll, useChange, useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { DescriptionSheet } from './description-sheet';

export function DirectPaymentBadge({ payment: { reversal, possibleDuplicate } }: { payment: DirectPayment }) {
  const { t } = useTranslation();
  if (reversal) return <Badge label={t('payments.reversed')} />;
  return possibleDuplicate && <Badge tone="warning" label={t('vendors.twin')} />;
}

export function DirectPaymentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DirectPaymentView key={id} id={id} back="/cashier?tab=vendors" />;
}

export function DirectPaymentView({ id, back }: { id: string; back?: Href }) {
  const { t } = useTranslation();
  const { data: payment, error, refetch } = useRoute('getDirectPayment', { params: { id } });
  const reverse = useChange('reverseDirectPayment');
  const [sheet, setSheet] = useState<'edit' | 'reverse'>();
  const mayChange = hasAnyRole(useCompany().roles, CASHIERS) && payment?.reversal === null;
  const kind = t('payments.kinds.vendor_payment');

  return (
    <Screen
      title={payment?.vendor ?? kind}
      subtitle={payment && kind}
      back={back}
      onRefresh={refetch}
      footer={
        mayChange && (
          <>
            <Button
              variant="danger"
              label={t('payments.reverse')}
              onPress={() => setSheet('reverse')}
              className="flex-1"
            />
            <Button variant="secondary" label={t('vendors.edit')} onPress={() => setSheet('edit')} className="flex-1" />
          </>
        )
      }
    >
      {!payment && <Pending error={error} onRetry={refetch} />}
      {payment && <Facts payment={payment} />}
      {payment && sheet === 'edit' && <DescriptionSheet payment={payment} onClose={() => setSheet(undefined)} />}
      {payment && sheet === 'reverse' && (
        <ReversalSheet
          amount={payment.amount}
          effect={t('vendors.reversalEffect')}
          send={(body) => reverse.mutateAsync({ params: { id }, body })}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

function Facts({ payment }: { payment: DirectPayment }) {
  const { amount, taxAmount, paidAt, method, invoiceNo, note, reversal, travelRequestId } = payment;
  const { t } = useTranslation();
  const format = useFormat();
  const { within } = useNames();
  const targetsOf = useTargetNames();
  const type = useExpenseTypes().typeOf(payment.typeId);
  const account = useAll('listPayingAccounts').data?.find(({ id }) => id === payment.payingAccountId);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Money amount={amount} variant="display" />
        {reversal ? (
          <Badge label={t('payments.reversed')} />
        ) : (
          <Badge tone="accent" icon="check" label={t('documents.status.paid')} />
        )}
      </View>
      {reversal && (
        <Banner tone="warning" icon="undo-2">
          {t('vendors.reversedOn', { date: format.shortDate(reversal.date), reason: reversal.reason })}
        </Banner>
      )}
      {payment.possibleDuplicate && <Banner tone="warning">{t('vendors.twinHint')}</Banner>}
      <Panel>
        <Row
          leading={<IconTile name={type?.icon ?? 'store'} tone={type?.colour} />}
          overline={t('documents.line.type')}
          title={type?.name ?? ''}
          subtitle={taxAmount && `${t('documents.line.tax')} ${format.money(taxAmount)}`}
        />
        <Row
          leading={<IconTile name="network" tone="muted" />}
          overline={t('vendors.borneBy')}
          title={targetsOf(payment)}
        />
        <Row
          leading={<IconTile name={method === 'cash' ? 'banknote' : 'landmark'} tone="muted" />}
          overline={t('documents.pay.date')}
          title={format.date(paidAt)}
          subtitle={compact([t(`payments.methods.${method}`), account && maskedAccount(account)]).join(' · ')}
        />
        {invoiceNo ? (
          <Row
            leading={<IconTile name="receipt" tone="muted" />}
            overline={t('documents.line.invoiceNo')}
            title={invoiceNo}
          />
        ) : null}
        {travelRequestId ? (
          <Row
            leading={<IconTile name="plane" tone="info" />}
            title={t('documents.kinds.travel_request')}
            chevron
            onPress={() => router.push(`/documents/${travelRequestId}`)}
          />
        ) : null}
        {note ? <Row overline={t('documents.line.note')} title={<Text>{note}</Text>} /> : null}
      </Panel>
      <FileRows files={payment.receipts} />
      <Note icon="user">{t('vendors.recordedBy', { name: within(payment.recordedById) })}</Note>
    </>
  );
}
