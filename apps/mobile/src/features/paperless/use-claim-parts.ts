import type { Claim, ExpenseLine } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { percentText, useTargets } from '@/features/allocation/use-targets';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useTypeText } from '@/features/chart/use-type-text';
import { useFormat } from '@/lib/format';
import { markup, printedTable, type Content, type PrintedColumn } from '@/lib/print';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { section, withNotes, type Fact } from './parts';
import { figuresOf } from './receipt-figures';

/** What a claim adds to a voucher: its lines, allocation and receipts. */
export function useClaimParts() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { homeCurrency } = useCompany();
  const { typeOf } = useExpenseTypes();
  const { measureOf, valueText } = useTypeText();
  const targets = useTargets();
  const subjects = useAll('listSubjects', {}, { enabled: false });
  const labelled = (label: string, value: string | null | false) => value && t('voucher.labelled', { label, value });

  function descriptionOf(line: ExpenseLine, { allocationMode }: Claim) {
    const overAmount = Number(line.overPart) > 0 ? ` ${money(line.overPart ?? 0)}` : '';
    return withNotes(line.merchant, [
      measureOf(line, typeOf(line.typeId)),
      line.note,
      labelled(t('documents.line.invoiceNo'), line.invoiceNo),
      ...line.customValues.map((custom) => labelled(custom.label, valueText(custom))),
      labelled(t('documents.line.allocation'), allocationMode === 'perLine' && targets.summaryOf(line.allocations)),
      line.overBy && labelled(`${t('documents.flags.over_standard')}${overAmount}`, line.overReason),
    ]);
  }

  function amountOf({ amount, currency, rate, homeAmount, taxAmount }: ExpenseLine) {
    return withNotes(homeAmount ? money(homeAmount) : t('documents.line.ratePending'), [
      currency !== homeCurrency && `${money(amount, currency)}${rate ? ` × ${rate}` : ''}`,
      labelled(t('documents.line.tax'), taxAmount && money(taxAmount, currency)),
    ]);
  }

  async function linesOf(claim: Claim) {
    const { data } = await subjects.refetch();
    const rows = claim.lines.map((line, index) => {
      const type = typeOf(line.typeId);
      const subject = data?.find(({ id }) => id === (line.subjectId ?? type?.subjectId));
      const booked = withNotes(type?.name, [subject && `${subject.code} ${subject.name}`]);
      return [index + 1, line.date, booked, descriptionOf(line, claim), amountOf(line)];
    });
    const columns: PrintedColumn[] = [
      { heading: '#', look: 'short' },
      { heading: t('documents.line.date'), look: 'short' },
      { heading: t('documents.line.type'), look: 'narrow' },
      { heading: t('documents.line.merchant') },
      { heading: t('documents.line.amount'), look: 'number' },
    ];
    const total = ['', t('documents.line.total'), '', '', money(claim.totalHome)];
    return section(t('documents.expenses', { count: rows.length }), printedTable(columns, rows, total));
  }

  function allocationOf({ allocations }: Claim) {
    const columns: PrintedColumn[] = [
      { heading: t('voucher.borneBy') },
      { heading: allocations.some(({ ratio }) => ratio) ? t('voucher.ratio') : '', look: 'number' },
      { heading: t('documents.line.amount'), look: 'number' },
    ];
    const rows = allocations.map((each) => [
      targets.nameOf(each),
      each.ratio && percentText(each.ratio),
      money(each.amount),
    ]);
    return rows.length > 0 && section(t('documents.line.allocation'), printedTable(columns, rows));
  }

  async function receiptsOf({ lines }: Claim) {
    const figures: Content[] = [];
    for (const [index, { receipts, merchant }] of lines.entries())
      for (const file of receipts) figures.push(await figuresOf(file, `#${index + 1} ${merchant}`, t));
    return figures.length > 0 && section(t('documents.line.receipts'), markup`<div class="figures">${figures}</div>`);
  }

  return async (claim: Claim) => ({
    facts: [
      [t('documents.line.trip'), claim.trip?.number],
      [t('advances.offsets.title'), Number(claim.advanceOffset) > 0 && money(claim.advanceOffset)],
      [t('advances.offsets.net'), Number(claim.advanceOffset) > 0 && money(claim.netPayable)],
    ] satisfies Fact[],
    details: [await linesOf(claim), allocationOf(claim)],
    attachments: await receiptsOf(claim),
  });
}
