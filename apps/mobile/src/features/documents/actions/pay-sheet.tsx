import { api, type DocumentDetail, fields, type PaymentInput } from '@defray/core';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Avatar, IconButton, IconTile, Money, Panel, Row, Text, toast } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { groupedNumber } from '../account-text';
import { PayeeNotices } from '../detail/flag-notices';

const schema = z.object({ paidOn: fields.calendarDate, reference: api.payDocument.body.shape.reference.unwrap() });

type PaySheetProps = {
  document: DocumentDetail;
  send: (payment: PaymentInput) => Promise<unknown>;
  onClose: () => void;
};

export function PaySheet({ document, send, onClose }: PaySheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf, actor } = useDirectory();
  const sheet = useSheetForm({ schema, defaultValues: { paidOn: actor.today, reference: '' }, send, onClose });
  const { form } = sheet;
  const { payeeId, amount } = document;

  return (
    <FormSheet
      {...sheet}
      title={t('documents.pay.title')}
      subtitle={document.number ?? undefined}
      submit={{ label: t('documents.pay.submit', { amount: format.money(amount) }) }}
    >
      <Money amount={amount} variant="display" />
      <Panel>
        <Row
          leading={<Avatar id={payeeId} name={nameOf(payeeId)} />}
          overline={t('documents.people.payeeId')}
          title={<Text weight="semibold">{nameOf(payeeId)}</Text>}
        />
        <Account document={document} />
      </Panel>
      <PayeeNotices document={document} />
      <form.AppField name="paidOn">
        {(field) => <field.Date label={t('documents.pay.date')} max={actor.today} />}
      </form.AppField>
      <form.AppField name="reference">
        {(field) => (
          <field.Text label={t('documents.pay.reference')} placeholder={t('common.optional')} autoCorrect={false} />
        )}
      </form.AppField>
    </FormSheet>
  );
}

function Account({ document: { payMethod, payeeBank, payeeAccount } }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  if (payMethod === 'cash' || !payeeBank || !payeeAccount)
    return <Row leading={<IconTile name="banknote" tone="muted" />} title={t('documents.pay.inCash')} />;

  const copy = () => setStringAsync(payeeAccount).then((copied) => copied && toast(t('documents.pay.copied')));
  const whole = /^\w+$/.test(payeeAccount);
  return (
    <Row
      overline={payeeBank.bank || t('documents.pay.account')}
      title={
        <Text variant="large" tabular selectable>
          {groupedNumber(payeeAccount)}
        </Text>
      }
      subtitle={t('documents.pay.holder', { name: payeeBank.holder })}
      trailing={whole && <IconButton icon="copy" label={t('documents.pay.copy')} onPress={copy} />}
    />
  );
}
