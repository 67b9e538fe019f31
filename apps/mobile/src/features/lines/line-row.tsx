import { refusalOfLine, type RefusalCode } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { IconTile, Money, Row, Text, type RowProps, type Tone } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useTypeText } from '@/features/chart/use-type-text';
import { ReceiptThumbnail } from '@/features/files/receipt-thumbnail';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useCompany, useMe } from '@/lib/session';
import type { DeviceLine } from './device-lines';
import { useLineName } from './use-line-name';

const LACKS: Partial<
  Record<RefusalCode, 'amount' | 'type' | 'reason' | 'rate' | 'quantity' | 'value' | 'receipt' | 'invoiceNo'>
> = {
  amount_required: 'amount',
  type_required: 'type',
  type_archived: 'type',
  type_not_for_department: 'type',
  quantity_required: 'quantity',
  custom_value_required: 'value',
  receipt_required: 'receipt',
  invoice_no_required: 'invoiceNo',
  over_reason_required: 'reason',
  rate_pending: 'rate',
};

/** The one thing about an expense that most needs a look. */
function Remark({ line }: { line: DeviceLine }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const type = useExpenseTypes().typeOf(line.typeId);
  const { directory } = useDirectory();
  const fault = line.subjectId === null && (type || !line.typeId) ? refusalOfLine(line, type, directory) : undefined;
  const lack = fault && LACKS[fault.code];
  const [flag] = line.invoiceFlags;

  const text =
    (line.refusal && errorText(line.refusal)) ??
    (lack && t(`lines.lacks.${lack}`, { label: fault.params?.label })) ??
    (line.overStandard ? t('lines.overStandard') : flag && t(`documents.flags.${flag}`));
  if (!text) return null;
  return (
    <Text
      variant="secondary"
      weight="semibold"
      tone={line.refusal || (line.overStandard && !lack) ? 'danger' : 'warning'}
    >
      {text}
    </Text>
  );
}

/** What its claim has to say about an expense. */
export type LineRemark = { text: string; tone: Tone };

/** What a row shows of an expense. Its owner is named unless it is `assumedOwnerId`, the user by default. */
export function useLineRowProps(line: DeviceLine, assumedOwnerId?: string, remark?: LineRemark) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const titleOf = useLineName();
  const { measureOf } = useTypeText();
  const { homeCurrency } = useCompany();
  const { nameOf } = useDirectory();
  const type = useExpenseTypes().typeOf(line.typeId);

  const details = compact([
    format.day(line.date),
    measureOf(line, type),
    line.currency !== homeCurrency && line.homeAmount !== null && format.money(line.amount, line.currency),
    line.ownerId !== (assumedOwnerId ?? me.id) && t('lines.forPerson', { name: nameOf(line.ownerId) }),
    line.localOnly && t('lines.onDevice'),
  ]);
  const amount = line.homeAmount === null ? line : { amount: line.homeAmount, currency: homeCurrency };
  const hasAmount = Number(line.amount) !== 0;
  const [receipt] = line.receipts;

  return {
    // Until they are filled in, captured expenses differ only by their receipt.
    leading:
      !hasAmount && receipt ? (
        <ReceiptThumbnail file={receipt} size={40} />
      ) : (
        <IconTile name={type?.icon ?? 'receipt'} tone={type?.colour ?? 'muted'} />
      ),
    title: titleOf(line),
    subtitle: (
      <>
        <Text variant="secondary">{details.join(' · ')}</Text>
        <Remark line={line} />
        {line.cut && (line.cut.to ?? line.amount) === line.amount && (
          <Text variant="secondary" weight="semibold" tone="warning">
            {t(line.cut.to === null ? 'review.wasStruck' : 'review.wasLowered', {
              from: format.money(line.cut.from, line.cut.currency),
              reason: line.cut.reason,
            })}
          </Text>
        )}
        {remark && (
          <Text variant="secondary" weight="semibold" tone={remark.tone}>
            {remark.text}
          </Text>
        )}
      </>
    ),
    value: hasAmount && <Money amount={amount.amount} currency={amount.currency} />,
  } satisfies RowProps;
}

type LineRowProps = Partial<RowProps> & { line: DeviceLine; assumedOwnerId?: string; remark?: LineRemark };

export function LineRow({ line, assumedOwnerId, remark, ...row }: LineRowProps) {
  return <Row {...useLineRowProps(line, assumedOwnerId, remark)} {...row} />;
}
