import type { Refusal } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Button, Note } from '@/components/ui';

/** What the server could add to its refusal of an invoice number. */
export function UsedInvoice({ refusal, onNumber }: { refusal?: Refusal; onNumber: (invoiceNo: string) => unknown }) {
  const { t } = useTranslation();
  const { document, withSeller } = (refusal?.code === 'duplicate_invoice' && refusal.params) || {};
  return (
    <>
      {document ? <Note icon="file-text">{t('reading.usedOn', { document })}</Note> : null}
      {withSeller ? (
        <>
          <Note>{t('reading.otherSeller', { number: withSeller })}</Note>
          <Button
            compact
            variant="secondary"
            label={t('reading.addSeller')}
            onPress={() => onNumber(`${withSeller}`)}
          />
        </>
      ) : null}
    </>
  );
}
