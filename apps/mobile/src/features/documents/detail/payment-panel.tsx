import type { DocumentDetail } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, Money, Panel, Row, SectionHeader, TextLink } from '@/components/ui';
import { OffsetSummary } from '@/features/advances/offset-summary';
import { FileRows } from '@/features/files/file-rows';
import { SwitchAccountSheet } from '@/features/payments/switch-account-sheet';
import { useFormat } from '@/lib/format';
import { howPaid } from '../account-text';
import { useNames } from '../use-names';

export function PaymentPanel({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf, within } = useNames();
  const [isSwitching, setSwitching] = useState(false);
  const { payeeId, payment, actions, timeline } = document;
  if (timeline[0]?.type === 'imported') return null;

  const payMethod = payment?.method ?? document.payMethod;
  const cash = payMethod === 'cash';
  const { holder, typedById } = (!cash && document.payeeBank) || {};
  const heldBy = holder && holder !== nameOf(payeeId) && t('documents.pay.holder', { name: holder });
  const typist = typedById && typedById !== payeeId && t('documents.payment.typedBy', { name: within(typedById) });

  return (
    <>
      {document.kind === 'claim' && Number(document.advanceOffset) > 0 && (
        <>
          <SectionHeader title={t('advances.offsets.title')} />
          <OffsetSummary {...document} />
        </>
      )}
      <Panel>
        <Row
          leading={<IconTile name={cash ? 'banknote' : 'landmark'} tone="muted" />}
          overline={t('documents.payment.to', { name: within(payeeId) })}
          title={howPaid({ ...document, payMethod }, t)}
          subtitle={compact([heldBy, typist]).join(' · ')}
          trailing={
            actions.includes('switch_account') && (
              <TextLink label={t('common.change')} onPress={() => setSwitching(true)} className="px-2" />
            )
          }
        />
        {payment && (
          <Row
            leading={<IconTile name="check" />}
            overline={t('documents.pay.date')}
            title={format.date(payment.paidOn)}
            subtitle={payment.reference && t('documents.payment.reference', { reference: payment.reference })}
            value={<Money amount={payment.amount} />}
          />
        )}
      </Panel>
      <FileRows files={payment?.proofs ?? []} label={t('payments.proof')} />
      {isSwitching && <SwitchAccountSheet document={document} onClose={() => setSwitching(false)} />}
    </>
  );
}
