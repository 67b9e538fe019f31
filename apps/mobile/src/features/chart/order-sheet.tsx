import type { ExpenseType } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { MoveButtons } from '@/components/move-buttons';
import { IconTile, Panel, Row } from '@/components/ui';
import { useChange } from '@/lib/query';

const schema = z.object({ types: z.custom<ExpenseType[]>() });

export function OrderSheet({ types, onClose }: { types: ExpenseType[]; onClose: () => void }) {
  const { t } = useTranslation();
  const order = useChange('orderExpenseTypes');
  const sheet = useSheetForm({
    schema,
    defaultValues: { types },
    send: (ordered) => order.mutateAsync({ body: { ids: ordered.types.map(({ id }) => id) } }),
    sent: t('common.saved'),
    onClose,
  });
  return (
    <FormSheet {...sheet} title={t('chart.order.title')} subtitle={t('chart.order.hint')}>
      <sheet.form.AppField name="types">
        {({ state: { value }, handleChange }) => (
          <Panel>
            {value.map(({ id, name, icon, colour }, index) => (
              <Row
                key={id}
                leading={<IconTile name={icon} tone={colour} />}
                title={name}
                trailing={<MoveButtons name={name} items={value} index={index} onChange={handleChange} />}
              />
            ))}
          </Panel>
        )}
      </sheet.form.AppField>
    </FormSheet>
  );
}
