import { fullInvoiceNo, type FileReading, type StoredFile } from '@defray/core';
import { useEffect, useEffectEvent } from 'react';
import { useReadFiles } from '@/features/files/use-reading';
import { useCompany } from '@/lib/session';

type InvoiceField = 'vendor' | 'invoiceNo' | 'amount';

interface TextForm<Field> {
  getFieldValue(field: Field): string;
  setFieldValue(field: Field, value: string): void;
}

/** A vendor payment is a positive amount in `homeCurrency`, so a credit note or a foreign invoice gives no amount. */
function getInvoiceValues(reading: FileReading, homeCurrency: string): Record<InvoiceField, string | null> {
  const isPayable = reading.currency === homeCurrency && Number(reading.total) > 0;
  return { vendor: reading.seller, invoiceNo: fullInvoiceNo(reading), amount: isPayable ? reading.total : null };
}

/** Fills the blank `fields` from the first e-invoice in `files`. Removing that file clears the unedited values. */
export function useInvoiceAutofill<Field extends InvoiceField>(
  form: TextForm<NoInfer<Field>>,
  fields: readonly Field[],
  files: readonly StoredFile[],
) {
  const { homeCurrency } = useCompany();
  const invoiceFile = useReadFiles(files).find(({ invoice }) => invoice);

  const fillBlankFields = useEffectEvent(() => {
    if (!invoiceFile) return undefined;
    const values = getInvoiceValues(invoiceFile.reading, homeCurrency);
    const filledFields = fields.filter((field) => values[field] && form.getFieldValue(field).trim() === '');
    for (const field of filledFields) form.setFieldValue(field, values[field] ?? '');

    return function clearUneditedFields() {
      for (const field of filledFields) if (form.getFieldValue(field) === values[field]) form.setFieldValue(field, '');
    };
  });
  useEffect(() => fillBlankFields(), [invoiceFile?.id]);
}
