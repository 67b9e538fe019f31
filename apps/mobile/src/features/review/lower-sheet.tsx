import {
  api,
  countSharers,
  type ExpenseLine,
  loweredFieldOf,
  lowerTo,
  minorDigits,
  readTypedAmount,
  toDecimal,
  toMinor,
} from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Chip, Note, Segmented } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { type LineSheetProps, useLineSheet } from './use-line-sheet';

const CUTS = ['lower', 'strike'] as const;

/** A refund is typed without its sign, which a decimal keypad lacks. */
function readFigure(line: ExpenseLine, typed: Record<'amount' | 'quantity', string>) {
  const field = loweredFieldOf(line);
  const size = readTypedAmount(typed[field], minorDigits(line.currency))?.replace('-', '');
  return { [field]: size && (line.amount.startsWith('-') ? `-${size}` : size) };
}

/** The amount of a home-currency `line` less its excess over standard. On a shared bill, `overBy` is per person. */
function getAmountWithinStandard(line: ExpenseLine, homeCurrency: string) {
  const { amount, currency, overBy, unitRate } = line;
  if (overBy === null || unitRate !== null || currency !== homeCurrency) return undefined;
  const left = toMinor(amount, currency) - toMinor(overBy, currency) * countSharers(line);
  return left > 0 ? toDecimal(left, currency) : undefined;
}

export function LowerSheet({ claim, line, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const errorText = useErrorText();
  const { nameOf } = useNames();
  const lower = useChange('lowerLine');
  const strike = useChange('strikeLine');
  const { params, subtitle, amend } = useLineSheet(claim, line);
  const name = loweredFieldOf(line);
  const standard = getAmountWithinStandard(line, useCompany().homeCurrency);
  const sharerCount = countSharers(line);

  const schema = z
    .object({ cut: z.enum(CUTS), amount: z.string(), quantity: z.string(), comment: api.strikeLine.body.shape.comment })
    .superRefine((values, context) => {
      const lowered = lowerTo(line, readFigure(line, values));
      if (values.cut === 'lower' && 'code' in lowered)
        context.addIssue({ code: 'custom', path: [name], message: errorText(lowered) });
    });
  const sheet = useSheetForm({
    schema,
    defaultValues: { cut: 'lower', amount: '', quantity: '', comment: '' },
    send: ({ cut, comment, ...typed }) =>
      amend((version) =>
        cut === 'strike'
          ? strike.mutateAsync({ params, body: { comment, version } })
          : lower.mutateAsync({ params, body: { ...readFigure(line, typed), comment, version } }),
      ),
    onClose,
  });
  const { form } = sheet;
  const cut = useStore(form.store, ({ values }) => values.cut);

  return (
    <FormSheet
      {...sheet}
      title={t('review.lower')}
      subtitle={subtitle}
      submit={{ label: t(`review.cut.${cut}.submit`) }}
    >
      <Segmented
        label={t('review.lower')}
        options={CUTS.map((value) => ({ value, label: t(`review.cut.${value}.label`) }))}
        value={cut}
        onChange={(value) => form.setFieldValue('cut', value)}
      />
      {cut === 'lower' && (
        <form.AppField name={name}>
          {(field) => (
            <field.Text
              label={t('review.allowed', { unit: name === 'quantity' ? line.unit : line.currency })}
              inputMode="decimal"
              autoFocus
            />
          )}
        </form.AppField>
      )}
      {cut === 'lower' && standard && (
        <View className="-my-1.5 items-start">
          <Chip
            icon="flag"
            label={t(sharerCount > 1 ? 'review.toStandardShared' : 'review.toStandard', {
              amount: money(line.overBy ?? 0),
              people: sharerCount,
            })}
            onPress={() => {
              form.setFieldValue('amount', standard);
              form.setFieldValue('comment', (comment) => comment || t('documents.flags.over_standard'));
            }}
          />
        </View>
      )}
      <form.AppField name="comment">
        {(field) => <field.Text label={t('documents.reason.label')} multiline />}
      </form.AppField>
      <Note>{t(`review.cut.${cut}.effect`, { name: nameOf(claim.applicantId) })}</Note>
    </FormSheet>
  );
}
