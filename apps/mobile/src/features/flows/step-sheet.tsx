import { type FlowStep, STEP_ROLES } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Panel, RadioRow } from '@/components/ui';
import { BoundMember } from '@/features/members/member-picker';
import { useOptionalAmount } from '@/lib/use-optional-amount';

const TAKERS = ['leader', 'cost_owners', 'role', 'member'] as const;

type StepSheetProps = {
  order: number;
  step?: FlowStep;
  onDone: (step: FlowStep) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function StepSheet({ order, step, onDone, onRemove, onClose }: StepSheetProps) {
  const { t } = useTranslation();
  const threshold = useOptionalAmount();
  const schema = z
    .object({ by: z.enum(TAKERS), role: z.enum(STEP_ROLES), userId: z.string(), above: threshold.schema })
    .refine(({ by, userId }) => by !== 'member' || userId !== '', { path: ['userId'], error: 'flows.memberRequired' })
    .transform(({ by, role, userId, above }): FlowStep => {
      const terms = { order, ...(above !== null && { above }) };
      if (by === 'role') return { by, role, ...terms };
      return by === 'member' ? { by, userId, ...terms } : { by, ...terms };
    });
  const sheet = useSheetForm({
    schema,
    defaultValues: { by: 'member', role: 'accountant', userId: '', above: '', ...step },
    send: (edited) => Promise.resolve(onDone(edited)),
    onClose,
  });
  const { form } = sheet;
  const by = useStore(form.store, ({ values }) => values.by);

  return (
    <FormSheet
      {...sheet}
      title={t('flows.step', { order })}
      subtitle={t('flows.who')}
      submit={{ label: t('common.done') }}
      other={
        step && {
          label: t('flows.removeStep'),
          variant: 'danger',
          onPress: () => sheet.attempt(() => Promise.resolve(onRemove())),
        }
      }
    >
      <Panel role="radiogroup" aria-label={t('flows.who')}>
        {TAKERS.map((taker) => (
          <RadioRow
            key={taker}
            title={t(`flows.by.${taker}.label`)}
            subtitle={t(`flows.by.${taker}.hint`)}
            checked={taker === by}
            onChange={() => form.setFieldValue('by', taker)}
          />
        ))}
      </Panel>
      {by === 'role' && (
        <form.AppField name="role">
          {(field) => (
            <field.Picker
              label={t('flows.role')}
              options={STEP_ROLES.map((value) => ({ value, label: upperFirst(t(`documents.anyOf.${value}`)) }))}
            />
          )}
        </form.AppField>
      )}
      {by === 'member' && (
        <form.AppField name="userId">{() => <BoundMember label={t('flows.member')} />}</form.AppField>
      )}
      <form.AppField name="above">
        {(field) => (
          <field.Text
            label={t('flows.threshold', { currency: threshold.currency })}
            inputMode="decimal"
            placeholder={t('flows.anyAmount')}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
