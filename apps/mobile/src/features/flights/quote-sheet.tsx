import { cabin, CABINS, convert, fields, flightNumber, toDecimal, toMinor } from '@defray/core';
import type { Flight, Quote, StoredFile } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { SideBySide } from '@/components/ui';
import { useFareTerms } from '@/features/places/use-fare-terms';
import { useConversion } from '@/features/rates/use-conversion';
import { useErrorText } from '@/lib/api';
import { today } from '@/lib/format';
import { newId } from '@/lib/ids';
import { rememberChoice, useRecentChoices } from '@/lib/preferences';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import { useCurrencyOptions } from '@/lib/use-currency-options';
import { ScreenshotField } from './screenshot-field';

const PLATFORMS = 'booking-platforms';

/** Takes 8:05, 08.05, 0805 and their full-width forms. */
const typedTime = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .trim()
      .replace(/^(\d{1,2})[:.,。 ]?(\d\d)$/, '$1:$2')
      .padStart(5, '0'),
  )
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'compare.quote.notATime');

const quoteForm = z.object({
  flightNo: z.string().refine((typed) => flightNumber.safeParse(typed).success, 'compare.quote.notAFlight'),
  time: typedTime,
  platform: fields.name,
  price: z.string(),
  currency: z.string(),
  cabin,
  screenshot: z.custom<StoredFile | null>(),
});

type QuoteSheetProps = {
  date: string;
  quote?: Quote;
  /** For a new quote, the flight that is selected. */
  flight?: Pick<Flight, 'flightNo' | 'depart'>;
  onSave: (quote: Quote) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function QuoteSheet({ date, quote, flight, onSave, onRemove, onClose }: QuoteSheetProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { homeCurrency } = useCompany();
  const { cabinName } = useFareTerms();
  const currencies = useCurrencyOptions().map((option) => ({
    ...option,
    label: option.value,
    subtitle: option.name,
    keywords: `${option.name} ${option.keywords}`,
  }));
  const [lastPlatform = ''] = useRecentChoices(PLATFORMS);

  const sheet = useSheetForm({
    schema: quoteForm.superRefine(({ price, currency }, context) => {
      const { amount, refusal } = readAmount(price, currency);
      if (!Number(amount))
        context.addIssue({
          code: 'custom',
          path: ['price'],
          message: errorText(refusal ?? { code: 'amount_required' }),
        });
    }),
    defaultValues: {
      flightNo: (quote ?? flight)?.flightNo ?? '',
      time: (quote ?? flight)?.depart.slice(11) ?? '',
      platform: quote?.platform ?? lastPlatform,
      price: quote?.price ?? '',
      currency: quote?.currency ?? homeCurrency,
      cabin: quote?.cabin ?? 'economy',
      screenshot: quote?.screenshot ?? null,
    },
    async send({ time, ...values }): Promise<void> {
      const price = toMinor(readAmount(values.price, values.currency).amount ?? '0', values.currency);
      rememberChoice(PLATFORMS, values.platform);
      onSave({
        ...values,
        id: quote?.id ?? newId(),
        flightNo: flightNumber.parse(values.flightNo),
        depart: `${date}T${time}`,
        price: toDecimal(price, values.currency),
        homePrice: rate && toDecimal(convert(price, values.currency, rate, homeCurrency), homeCurrency),
      });
    },
    onClose,
  });
  const { form } = sheet;
  const { rate } = useConversion(
    useStore(form.store, ({ values }) => values.currency),
    today(),
  );

  return (
    <FormSheet
      {...sheet}
      title={t(quote ? 'compare.quote.edit' : 'compare.quote.add')}
      subtitle={t('compare.quote.intro')}
      other={
        quote && { label: t('common.remove'), variant: 'danger', onPress: () => sheet.attempt(async () => onRemove()) }
      }
    >
      <SideBySide>
        <form.AppField name="flightNo">
          {(field) => (
            <field.Text
              label={t('compare.quote.flightNo')}
              placeholder="CA1501"
              autoCapitalize="characters"
              autoCorrect={false}
              className="flex-3"
            />
          )}
        </form.AppField>
        <form.AppField name="time">
          {(field) => (
            <field.Text label={t('compare.quote.time')} placeholder="08:00" inputMode="decimal" className="flex-2" />
          )}
        </form.AppField>
      </SideBySide>
      <form.AppField name="platform">
        {(field) => <field.Text label={t('compare.quote.platform')} placeholder={t('compare.quote.platformHint')} />}
      </form.AppField>
      <SideBySide>
        <form.AppField name="price">
          {(field) => (
            <field.Text
              label={t('compare.quote.price')}
              placeholder={t('compare.quote.priceHint')}
              inputMode="decimal"
              className="flex-3"
            />
          )}
        </form.AppField>
        <form.AppField name="currency">
          {(field) => (
            <field.Picker
              label={t('compare.quote.currency')}
              options={currencies}
              recentKey="currencies"
              className="flex-2"
            />
          )}
        </form.AppField>
      </SideBySide>
      <form.AppField name="cabin">
        {(field) => (
          <field.Picker
            label={t('compare.cabin')}
            options={CABINS.map((value) => ({ value, label: cabinName(value) }))}
          />
        )}
      </form.AppField>
      <form.AppField name="screenshot">{() => <ScreenshotField />}</form.AppField>
    </FormSheet>
  );
}
