import { daysBetween, INVOICE_FLAGS, type DocumentDetail, type ExpenseLine, type Flag } from '@defray/core';
import { compact, groupBy, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useLineName } from '@/features/lines/use-line-name';
import { useRateWords } from '@/features/rates/use-rate-words';
import { useInvoiceFlagText } from '@/features/lines/use-invoice-flag-text';
import { useTripNotices } from '@/features/travel-requests/use-trip-notices';
import { useFormat } from '@/lib/format';
import { useSums } from '@/lib/use-sums';
import { useNames } from '../use-names';

const FIRST_EXPENSES = 3;

const tripOf = (document: DocumentDetail) => (document.kind === 'claim' ? document.trip : null);

/** A flag in words. One that has no row here gives its label, and the expenses that raised it. */
export function useFlagText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { within } = useNames();
  const { typeOf } = useExpenseTypes();
  const { byTable } = useRateWords();
  const invoiceText = useInvoiceFlagText();
  const tripNotices = useTripNotices();
  const nameOf = useLineName();
  const { sum } = useSums();
  const withReason = (text: string, reason: string) =>
    reason ? t('documents.notices.withReason', { text, reason }) : text;

  const ofExpense: Partial<Record<Flag, (line: ExpenseLine) => string>> = {
    over_standard: ({ typeId, merchant, overBy, overReason }) =>
      withReason(
        t('documents.notices.overStandard', {
          expense: typeOf(typeId)?.name ?? merchant,
          amount: format.money(overBy ?? 0),
        }),
        overReason,
      ),
    stale_rate: (line) =>
      t('rates.staleNotice', {
        expense: nameOf(line),
        currency: line.currency,
        days: daysBetween(line.rateDate ?? line.date, line.date),
      }),
    card_amount: (line) =>
      t(line.cut?.to === line.amount ? 'rates.card.loweredNotice' : 'rates.card.notice', {
        expense: nameOf(line),
        amount: format.money(line.homeAmount ?? 0),
        table: byTable(line),
      }),
    cut_before(line) {
      const { to, currency, byId = null, reason = '' } = line.cut ?? {};
      const facts = { expense: nameOf(line), name: within(byId), amount: format.money(to ?? 0, currency) };
      return withReason(t(to ? 'documents.notices.loweredBefore' : 'documents.notices.struckBefore', facts), reason);
    },
  };
  for (const flag of INVOICE_FLAGS)
    ofExpense[flag] = (line) => t('reading.onExpense', { expense: nameOf(line), text: invoiceText(flag, line) });

  const ofDocument: Partial<Record<Flag, (document: DocumentDetail) => string | undefined>> = {
    payee_differs: ({ payeeId, applicantId }) =>
      t('documents.notices.payeeDiffers', { payee: within(payeeId), applicant: within(applicantId) }),
    new_account: () => t('documents.notices.new_account'),
    above_estimate: (document) => tripNotices.estimate(tripOf(document)),
    outside_trip_dates: (document) => tripNotices.dates(tripOf(document)),
    self_reported_fare: () => t('documents.notices.self_reported_fare'),
    shared_account: () => t('documents.notices.shared_account'),
  };

  /** Merges the `lines` of each type and date into one, so that a day's excess is stated once. */
  function mergeExcessByDay(lines: readonly ExpenseLine[]): ExpenseLine[] {
    return Object.values(groupBy(lines, ({ typeId, date }) => `${typeId} ${date}`)).flatMap((dayLines) => {
      const [firstLine] = dayLines;
      if (!firstLine) return [];
      const total = sum(compact(dayLines.map(({ overPart }) => overPart)));
      const overReason = format.list(uniq(compact(dayLines.map((line) => line.overReason))));
      return { ...firstLine, overBy: Number(total) > 0 ? total : firstLine.overBy, overReason };
    });
  }

  return (flag: Flag, flaggedLines: readonly ExpenseLine[], document: DocumentDetail): string => {
    const lines = flag === 'over_standard' ? mergeExcessByDay(flaggedLines) : flaggedLines;
    const first = lines.slice(0, FIRST_EXPENSES);
    const rest =
      lines.length > first.length ? [t('documents.notices.more', { count: lines.length - first.length })] : [];
    const sentenceOf = ofExpense[flag];
    if (sentenceOf && first.length > 0) return [...first.map(sentenceOf), ...rest].join('\n');
    const text = ofDocument[flag]?.(document) ?? t(`documents.flags.${flag}`);
    if (first.length === 0) return text;
    return t('documents.notices.naming', { text, expenses: format.list([...first.map(nameOf), ...rest]) });
  };
}
