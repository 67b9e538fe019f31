import { dateIn, isPayable, type DocumentDetail } from '@defray/core';
import nzh from 'nzh/cn';
import { useTranslation } from 'react-i18next';
import { howPaid } from '@/features/documents/account-text';
import { useEventText } from '@/features/documents/detail/use-event-text';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { printedTable, type Content, type PrintedColumn, type Printout } from '@/lib/print';
import { useCompany } from '@/lib/session';
import { factList, section, withNotes, type Fact } from './parts';

/** What a kind adds to the voucher that every document has. */
export type VoucherParts = { facts: Fact[]; details?: Content; attachments?: Content };

/** Paper is read by anyone at any time, so it never says "you", and its dates are whole and in the company's zone. */
export function useVoucher() {
  const { t } = useTranslation();
  const { money, list } = useFormat();
  const { homeCurrency, timeZone } = useCompany();
  const { nameOf, departmentOf } = useDirectory();
  const { deedOf, changesOf } = useEventText({ byName: true });
  const dayOf = (moment: string) => dateIn(timeZone, new Date(moment));
  const timeOf = (moment: string) =>
    new Date(moment).toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });

  function factsOf(document: DocumentDetail): Fact[] {
    const { number, submittedAt, title, applicantId, chargeToId, payeeId, filedById, kind, amount } = document;
    return [
      [t('documents.line.title'), title, 'wide'],
      [t('voucher.number'), number],
      [t('voucher.submitted'), submittedAt && dayOf(submittedAt)],
      [t('documents.line.applicant'), nameOf(applicantId)],
      [t('voucher.department'), departmentOf(applicantId)?.name],
      [t('documents.line.chargeTo'), nameOf(chargeToId)],
      [t('voucher.filer'), nameOf(filedById)],
      [t('voucher.inCapitals'), homeCurrency === 'CNY' && nzh.toMoney(amount, { forceZheng: true }), 'wide'],
      [t('documents.line.payee'), isPayable(kind) && nameOf(payeeId)],
      [t('documents.line.account'), isPayable(kind) && howPaid(document, t)],
    ];
  }

  const paymentOf = ({ payment }: DocumentDetail): Fact[] => [
    [t('voucher.paidOut'), payment && money(payment.amount)],
    [t('voucher.paidOn'), payment?.paidOn],
    [t('voucher.reference'), payment?.reference],
  ];

  function approvalsOf({ timeline, waitingOn }: DocumentDetail) {
    const columns: PrintedColumn[] = [{ heading: t('voucher.time'), look: 'short' }, { heading: t('voucher.event') }];
    const done = timeline.map((event) => [
      `${dayOf(event.at)} ${timeOf(event.at)}`,
      withNotes(deedOf(event), [event.comment, event.own && t('documents.timeline.own'), ...changesOf(event)]),
    ]);
    const waiting = waitingOn.length > 0 ? [['', t('voucher.waiting', { names: list(waitingOn.map(nameOf)) })]] : [];
    return done.length > 0 && section(t('voucher.approvals'), printedTable(columns, [...done, ...waiting]));
  }

  return (document: DocumentDetail, { facts, details, attachments }: VoucherParts): Printout => ({
    name: document.number ?? t(`voucher.titles.${document.kind}`),
    title: t(`voucher.titles.${document.kind}`),
    figure: { label: t(`documents.status.${document.status}`), amount: money(document.amount) },
    body: [
      factList([...factsOf(document), ...facts, ...paymentOf(document)]),
      details,
      approvalsOf(document),
      attachments,
    ],
  });
}
