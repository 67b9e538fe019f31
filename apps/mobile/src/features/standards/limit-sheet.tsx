import type { ExpenseType } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { useFormat } from '@/lib/format';
import { useChange } from '@/lib/query';
import { useOptionalAmount } from '@/lib/use-optional-amount';
import { type Column, LIMITS, limitsIn } from './columns';

export function LimitSheet({ column, type, onClose }: { column: Column; type: ExpenseType; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { schema, currency } = useOptionalAmount();
  const update = useChange('updateExpenseType');
  const { own, inherited } = limitsIn(column, type);
  const sheet = useSheetForm({
    schema: z.object({ perItemLimit: schema, perDayLimit: schema }),
    defaultValues: { perItemLimit: own.perItemLimit ?? '', perDayLimit: own.perDayLimit ?? '' },
    send: (limits) =>
      update.mutateAsync({
        params: { id: type.id },
        body: column.of === 'everyone' ? limits : { [column.of]: { [column.id]: limits } },
      }),
    sent: t('common.saved'),
    onClose,
  });

  return (
    <FormSheet {...sheet} title={type.name} subtitle={column.title}>
      {LIMITS.map(([name, per]) => (
        <sheet.form.AppField key={name} name={name}>
          {(field) => (
            <field.Text
              label={t(`standards.fields.${per}`, { currency })}
              hint={t(`standards.hints.${per}`)}
              inputMode="decimal"
              autoFocus={per === 'item'}
              placeholder={
                inherited[name] === null
                  ? t('standards.noLimit')
                  : t('standards.inherits', { amount: format.money(inherited[name]) })
              }
            />
          )}
        </sheet.form.AppField>
      ))}
    </FormSheet>
  );
}
