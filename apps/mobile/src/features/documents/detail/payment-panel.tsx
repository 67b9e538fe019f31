import type { DocumentBase } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { IconTile, Money, Panel, Row } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { howPaid } from '../account-text';
import { useNames } from '../use-names';

export function PaymentPanel({ document }: { document: DocumentBase }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf, within } = useNames();
  const { payeeId, payment } = document;
  const cash = document.payMethod === 'cash';
  const { holder, typedById } = (!cash && document.payeeBank) || {};
  const heldBy = holder && holder !== nameOf(payeeId) && t('documents.pay.holder', { name: holder });
  const typist = typedById && typedById !== payeeId && t('documents.payment.typedBy', { name: within(typedById) });

  return (
    <Panel>
      <Row
        leading={<IconTile name={cash ? 'banknote' : 'landmark'} tone="muted" />}
        overline={t('documents.payment.to', { name: within(payeeId) })}
        title={howPaid(document, t)}
        subtitle={compact([heldBy, typist]).join(' · ')}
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
  );
}
