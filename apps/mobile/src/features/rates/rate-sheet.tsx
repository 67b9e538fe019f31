import { fields, readTypedAmount, type Rate } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Banner, confirm, Note } from '@/components/ui';
import { today, useFormat } from '@/lib/format';
import { useChange, useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useCurrencyOptions } from '@/lib/use-currency-options';
import { percentFrom, rateText } from './rate-text';

/** With a `rate`, it is an entry to correct. */
export type RateStart = Partial<Rate>;

/** A larger step is more often a slipped point, or a rate the wrong way round, than the market. */
const USUAL_STEP_PERCENT = 15;

// A rate has many decimals, so a comma in "7,125" is no separator of thousands.
const readRate = (typed: string) => readTypedAmount(typed, 4);

export function RateSheet({ start, onClose }: { start: RateStart; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const { to = homeCurrency } = start;
  const currencies = useCurrencyOptions().filter(({ value }) => value !== to);
  const save = useChange('saveRate');
  const removal = useChange('removeRate');
  const sheet = useSheetForm({
    schema: z.object({
      from: z.string().min(1),
      date: fields.calendarDate,
      rate: z
        .string()
        .transform(readRate)
        .pipe(z.string(t('rates.notARate'))),
    }),
    defaultValues: { from: start.from ?? '', date: start.date ?? today(), rate: start.rate ?? '' },
    send: (values) => save.mutateAsync({ body: { ...values, to } }),
    sent: t('rates.saved'),
    onClose,
  });
  const { form } = sheet;
  const { from, date, rate: typed } = useStore(form.store, (state) => state.values);
  const { data: last } = useRoute('getRate', { query: { from, to, date } }, { enabled: from !== '' && date !== '' });
  const known = last?.rate && last.date && { rate: rateText(last.rate), date: format.shortDate(last.date) };
  const rate = readRate(typed);
  const isOdd = last?.rate && rate && Number(rate) > 0 && Math.abs(percentFrom(last.rate, rate)) > USUAL_STEP_PERCENT;

  async function remove() {
    const question = {
      title: t('rates.removeQuestion'),
      message: t('rates.keepTheirs'),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (await confirm(question)) await sheet.attempt(() => removal.mutateAsync({ query: { from, to, date } }));
  }

  return (
    <FormSheet
      {...sheet}
      title={start.rate ? `${from} → ${to}` : t('rates.enter')}
      subtitle={start.rate && format.date(date)}
      other={start.rate ? { label: t('common.remove'), onPress: remove } : undefined}
    >
      {!start.rate && (
        <>
          <form.AppField name="from">
            {(field) => <field.Picker label={t('lines.currency')} options={currencies} />}
          </form.AppField>
          <form.AppField name="date">{(field) => <field.Date label={t('rates.since')} />}</form.AppField>
        </>
      )}
      <form.AppField name="rate">
        {(field) => (
          <field.Text
            label={from ? t('rates.quotation', { from, to }) : t('documents.line.rate')}
            hint={known && !start.rate ? t('rates.last', known) : undefined}
            inputMode="decimal"
            autoFocus={Boolean(start.from)}
          />
        )}
      </form.AppField>
      {isOdd && known ? <Banner tone="warning">{t('rates.odd', known)}</Banner> : null}
      <Note>{t('rates.keepTheirs')}</Note>
    </FormSheet>
  );
}
