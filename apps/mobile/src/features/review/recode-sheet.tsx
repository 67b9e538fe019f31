import { minorDigits, readTypedAmount, type ExpenseLine } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { IconTile } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useAll, useChange } from '@/lib/query';
import { type LineSheetProps, useLineSheet } from './use-line-sheet';

/** A refund's tax is negative too, but it is typed without the sign, which a decimal keypad lacks. */
const schemaFor = ({ amount, currency }: ExpenseLine) =>
  z.object({
    typeId: z.string(),
    taxAmount: z.string().transform((typed, context) => {
      if (typed.trim() === '') return null;
      const size = readTypedAmount(typed, minorDigits(currency))?.replace('-', '');
      if (size === undefined) context.addIssue('review.notAnAmount');
      return amount.startsWith('-') ? `-${size}` : size;
    }),
    comment: z.string().max(2000),
  });

export function RecodeSheet({ claim, line, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const { activeTypes, typeOf } = useExpenseTypes();
  const subjects = new Map(useAll('listSubjects').data?.map(({ id, code, name }) => [id, `${code} ${name}`]));
  const recode = useChange('recodeLine');
  const { params, subtitle, amend } = useLineSheet(claim, line);

  const sheet = useSheetForm({
    schema: schemaFor(line),
    defaultValues: { typeId: line.typeId ?? '', taxAmount: line.taxAmount?.replace('-', '') ?? '', comment: '' },
    send: (changes) => amend((version) => recode.mutateAsync({ params, body: { ...changes, version } })),
    onClose,
  });
  const { form } = sheet;

  const own = typeOf(line.typeId);
  const subjectOf = (typeId: string) => subjects.get((typeId === line.typeId ? line : typeOf(typeId))?.subjectId ?? '');
  const options = [...(own?.archived ? [own] : []), ...activeTypes].map(({ id, name, icon, colour }) => ({
    value: id,
    label: name,
    subtitle: subjectOf(id),
    leading: <IconTile name={icon} tone={colour} />,
  }));

  return (
    <FormSheet {...sheet} title={t('review.recode')} subtitle={subtitle}>
      <form.AppField name="typeId">
        {(field) => (
          <field.Picker label={t('documents.line.type')} options={options} hint={subjectOf(field.state.value)} />
        )}
      </form.AppField>
      <form.Subscribe
        selector={({ values: { typeId } }) => (typeId === line.typeId ? line : typeOf(typeId))?.taxDeductible}
      >
        {(deductible) => (
          <form.AppField name="taxAmount">
            {(field) => (
              <field.Text
                label={t('review.tax', { currency: line.currency })}
                inputMode="decimal"
                placeholder={t('common.none')}
                hint={t(deductible ? 'review.deductible' : 'review.notDeductible')}
              />
            )}
          </form.AppField>
        )}
      </form.Subscribe>
      <form.AppField name="comment">
        {(field) => <field.Text label={t('review.comment')} placeholder={t('common.optional')} />}
      </form.AppField>
    </FormSheet>
  );
}
