import { proofFor, spansDays, toDecimal } from '@defray/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Banner, Note, Text } from '@/components/ui';
import { useTypeText } from '@/features/chart/use-type-text';
import { ReceiptsField } from '@/features/files/receipts-field';
import type { Attaching } from '@/features/files/use-attach-files';
import { ConversionNote } from '@/features/rates/conversion-note';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { AmountField } from './amount-field';
import { CardAmountField } from './card-amount-field';
import { CurrencyChip } from './currency-chip';
import { CustomFields } from './custom-fields';
import type { DeviceLine } from './device-lines';
import { InvoiceFields } from './invoice-fields';
import { READ_FIELDS, type ReadField } from './read-values';
import { ReadingNotices } from './reading-notices';
import type { ExpenseFormState } from './use-expense-form';
import type { Filling } from './use-filling';

type ExpenseFieldsProps = Pick<ExpenseFormState, 'form' | 'line' | 'type' | 'excess' | 'conversion'> & {
  typeChoice: ReactNode;
  attaching: Attaching;
  filling?: Filling;
  saved?: DeviceLine;
  autoFocus?: boolean;
  onSubmit?: () => void;
  onMerchant?: (merchant: string) => void;
  merchantSuggestions?: ReactNode;
};

/** An expense's fields as its type shapes them, in the expense form and in the type editor's preview. */
export function ExpenseFields(props: ExpenseFieldsProps) {
  const { form, line, type, typeChoice, attaching, filling, saved, onMerchant, merchantSuggestions } = props;
  const { t } = useTranslation();
  const proof = proofFor(line, type);
  // A reason is asked for only below the fields that may yet bring the amount within its standard.
  const isDivided = spansDays(type);
  const markOf = (field: ReadField) => {
    const file = filling?.sourceOf(field);
    if (file?.summedInvoiceCount && (field === 'amount' || field === 'taxAmount'))
      return t('reading.from.invoices', { invoiceCount: file.summedInvoiceCount });
    return file && t(file.invoice ? 'reading.from.invoice' : 'reading.from.receipt');
  };
  const countFilled = ({ id }: { id: string }) =>
    READ_FIELDS.filter((field) => field !== 'currency' && filling?.sourceOf(field)?.id === id).length;
  return (
    <>
      <Figure {...props} mark={markOf('amount') ?? markOf('currency')} />
      {typeChoice}
      {type?.hint ? <Note>{type.hint}</Note> : null}
      {!isDivided && <OverStandard {...props} />}
      {filling && <ReadingNotices form={form} line={line} offer={filling.offer} />}
      <CardAmountField {...props} />

      <View className={cn('gap-3', spansDays(type) && 'flex-row')}>
        <form.AppField name="date">
          {(field) => (
            <field.Date
              label={t('lines.date')}
              hint={markOf('date')}
              className={spansDays(type) ? 'flex-3' : undefined}
            />
          )}
        </form.AppField>
        {spansDays(type) && (
          <form.AppField name="days">
            {(field) => (
              <field.Text
                label={t(type?.entry === 'nights' ? 'lines.nights' : 'lines.days')}
                inputMode="numeric"
                selectTextOnFocus
                className="flex-2"
              />
            )}
          </form.AppField>
        )}
      </View>
      <CustomFields form={form} type={type} />
      {isDivided && <OverStandard {...props} />}
      {(type?.entry !== 'quantity' || line.merchant !== '') && (
        <form.AppField name="merchant" listeners={{ onChange: ({ value }) => onMerchant?.(value) }}>
          {(field) => (
            <field.Text label={t('lines.merchant')} hint={markOf('merchant')} placeholder={t('common.optional')} />
          )}
        </form.AppField>
      )}
      {merchantSuggestions}
      <form.AppField name="note">
        {(field) => <field.Text label={t('lines.note')} placeholder={t('common.optional')} />}
      </form.AppField>
      <form.AppField name="receipts">
        {() => <ReceiptsField {...attaching} required={proof.receipt} countFilled={countFilled} />}
      </form.AppField>
      <InvoiceFields
        form={form}
        markOf={markOf}
        saved={saved}
        required={proof.invoiceNo}
        hasAmount={type?.entry !== 'quantity'}
      />
    </>
  );
}

function Figure({
  form,
  line,
  type,
  conversion,
  autoFocus = false,
  onSubmit,
  mark,
}: ExpenseFieldsProps & { mark?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rateText } = useTypeText();

  if (type?.entry === 'quantity')
    return (
      <View key="quantity" className="gap-1 pb-2">
        <form.AppField name="quantity">
          {() => (
            <AmountField {...{ autoFocus, onSubmit }} label={t('lines.quantity')} placeholder="0" unit={type.unit} />
          )}
        </form.AppField>
        <Text role="status" variant="secondary" className="text-center">
          <Text variant="secondary" weight="bold" tone="ink">
            {format.money(line.quantity === null ? 0 : line.amount)}
          </Text>
          {` · ${rateText(type)}`}
        </Text>
      </View>
    );

  return (
    <View key="amount" className="gap-1 pb-2">
      <form.AppField name="amount">
        {() => (
          <AmountField
            {...{ autoFocus, onSubmit }}
            label={t('lines.amount')}
            placeholder={toDecimal(0, line.currency)}
            currency={<form.AppField name="currency">{() => <CurrencyChip />}</form.AppField>}
          />
        )}
      </form.AppField>
      {mark ? (
        <Text variant="secondary" tone="accent" className="text-center">
          {mark}
        </Text>
      ) : null}
      <ConversionNote conversion={conversion} line={line} />
    </View>
  );
}

function OverStandard({ form, type, excess }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const { limitText } = useTypeText();
  if (!excess) return null;

  const limit = toDecimal(excess.limit, homeCurrency);
  return (
    <>
      <Banner tone="danger" icon="flag">
        {t(`lines.over.${spansDays(type) ? 'item' : excess.per}`, {
          amount: format.money(toDecimal(excess.overBy, homeCurrency)),
          limit: spansDays(type) ? limitText(type, excess.per, limit) : format.money(limit),
          type: type?.name,
        })}
      </Banner>
      <form.AppField name="overReason">{(field) => <field.Text label={t('lines.reason')} />}</form.AppField>
    </>
  );
}
