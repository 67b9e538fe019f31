import { fullInvoiceNo, invoicedTotal, invoicesOf, isAnothers, type ExpenseLine, type InvoiceFlag } from '@defray/core';
import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';

/** A flag with the figures behind it, in the same words for the claimant and the approver. */
export function useInvoiceFlagText() {
  const { t } = useTranslation();
  const format = useFormat();
  const company = useCompany();
  const listOf = (values: (string | null)[]) => format.list(uniq(compact(values)));

  return (flag: InvoiceFlag, line: Pick<ExpenseLine, 'receipts' | 'currency'>) => {
    const invoices = invoicesOf(line);
    const others = invoices.filter((invoice) => isAnothers(invoice, company));
    return t(`reading.flags.${flag}`, {
      total: format.money(invoicedTotal(invoices), line.currency),
      currency: listOf(invoices.map(({ currency }) => currency)),
      number: listOf(invoices.map(fullInvoiceNo)),
      buyer: listOf(others.flatMap(({ buyer, buyerTaxId }) => [buyer, buyerTaxId])),
    });
  };
}
