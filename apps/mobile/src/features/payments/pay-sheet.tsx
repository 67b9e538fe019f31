import { payMethod, type DocumentDetail, type PaymentInput } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Avatar, IconButton, IconTile, Money, Panel, Row, SideBySide, Text, toast } from '@/components/ui';
import { OffsetsField } from '@/features/advances/offsets-field';
import { useAdvancesOf } from '@/features/advances/use-advances-of';
import { useOffsetEntry } from '@/features/advances/use-offset-entry';
import { groupedNumber } from '@/features/documents/account-text';
import { PayeeNotices } from '@/features/documents/detail/flag-notices';
import { FilesField, useUpload } from '@/features/files/files-field';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useSums } from '@/lib/use-sums';
import { MethodField, PaidOnField, PayingAccountField, ReferenceField } from './payment-fields';
import { blankTerms, termsSchema } from './payment-terms';

type PaySheetProps = {
  document: DocumentDetail;
  send: (payment: PaymentInput) => Promise<unknown>;
  onClose: () => void;
};

export function PaySheet({ document, send, onClose }: PaySheetProps) {
  const { payeeId, amount } = document;
  const { t } = useTranslation();
  const { money } = useFormat();
  const { less } = useSums();
  const { nameOf, actor } = useDirectory();
  const upload = useUpload();
  const isClaim = document.kind === 'claim';
  const advances = useAdvancesOf(payeeId, { enabled: isClaim, staleTime: 0 });
  const offsets = useOffsetEntry(amount, isClaim ? advances : []);
  const sheet = useSheetForm({
    schema: termsSchema.extend({ method: payMethod, offsets: offsets.schema }),
    defaultValues: { ...blankTerms(actor.today), method: document.payMethod, offsets: isClaim ? document.offsets : [] },
    send: async ({ proofs, ...payment }) => send({ ...payment, proofPaths: await upload(proofs) }),
    onClose,
  });
  const { form } = sheet;
  const values = useStore(form.store, (state) => state.values);
  const { payable } = offsets.read(values.offsets);
  const paysOut = Number(payable) > 0;

  return (
    <FormSheet
      {...sheet}
      title={t('documents.pay.title')}
      subtitle={document.number ?? undefined}
      submit={{ label: t('documents.pay.submit', { amount: money(payable) }) }}
    >
      <View accessible>
        <Money amount={payable} variant="display" />
        {payable !== amount && (
          <Text variant="secondary">
            {t('advances.offsets.sum', { total: money(amount), offset: money(less(amount, payable)) })}
          </Text>
        )}
      </View>
      <Panel>
        <Row
          leading={<Avatar id={payeeId} name={nameOf(payeeId)} />}
          overline={t('documents.people.payeeId')}
          title={<Text weight="semibold">{nameOf(payeeId)}</Text>}
        />
        {paysOut && <Account {...document} payMethod={values.method} />}
      </Panel>
      {paysOut && <PayeeNotices document={document} />}
      <form.AppField name="offsets">
        {() => <OffsetsField read={offsets.read} holder={nameOf(payeeId)} />}
      </form.AppField>
      {paysOut && document.payMethod === 'transfer' && (
        <form.AppField name="method">{() => <MethodField />}</form.AppField>
      )}
      {paysOut && values.method === 'transfer' && (
        <form.AppField name="payingAccountId">{() => <PayingAccountField />}</form.AppField>
      )}
      <SideBySide>
        <form.AppField name="paidOn">{() => <PaidOnField />}</form.AppField>
        <form.AppField name="reference">{() => <ReferenceField />}</form.AppField>
      </SideBySide>
      <form.AppField name="proofs">{() => <FilesField label={t('payments.addProof')} />}</form.AppField>
    </FormSheet>
  );
}

function Account({
  payMethod,
  payeeBank,
  payeeAccount,
}: Pick<DocumentDetail, 'payMethod' | 'payeeBank' | 'payeeAccount'>) {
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
