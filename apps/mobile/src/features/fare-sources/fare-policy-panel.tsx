import { CABINS, farePolicy, type FarePolicy } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Note, Panel, Row, SectionHeader } from '@/components/ui';
import { useFareTerms } from '@/features/places/use-fare-terms';
import { useFormat } from '@/lib/format';
import { useChange } from '@/lib/query';

const EXAMPLE_FARE = 1000;

const readPercent = (typed: string) =>
  farePolicy.shape.marginPercent.safeParse(Number(/^(\d+)\s*%?$/.exec(typed.normalize('NFKC').trim())?.[1])).data;

function Example({ marginPercent }: { marginPercent: number | undefined }) {
  const { t } = useTranslation();
  const { shortMoney } = useFormat();
  if (marginPercent === undefined) return null;
  const [lowest, highest] = [100, 100 + marginPercent].map((percent) => shortMoney((EXAMPLE_FARE / 100) * percent));
  return <Note>{t('fareSources.policy.example', { lowest, highest })}</Note>;
}

export function FarePolicyPanel({ policy }: { policy: FarePolicy }) {
  const { t } = useTranslation();
  const { cabinName } = useFareTerms();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SectionHeader
        title={t('fareSources.policy.title')}
        action={{ label: t('common.edit'), onPress: () => setOpen(true) }}
      />
      <Panel>
        <Row title={t('fareSources.policy.cabin')} value={cabinName(policy.cabin)} />
        <Row title={t('fareSources.policy.margin')} value={`${policy.marginPercent}%`} />
      </Panel>
      <Example {...policy} />
      {open && <FarePolicySheet policy={policy} onClose={() => setOpen(false)} />}
    </>
  );
}

function FarePolicySheet({ policy, onClose }: { policy: FarePolicy; onClose: () => void }) {
  const { t } = useTranslation();
  const { cabinName } = useFareTerms();
  const save = useChange('saveFarePolicy');
  const sheet = useSheetForm({
    schema: farePolicy.extend({
      marginPercent: z
        .string()
        .transform(readPercent)
        .pipe(z.number(t('fareSources.policy.notAPercent'))),
    }),
    defaultValues: { cabin: policy.cabin, marginPercent: String(policy.marginPercent) },
    send: (body) => save.mutateAsync({ body }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;
  return (
    <FormSheet {...sheet} title={t('fareSources.policy.title')} subtitle={t('fareSources.policy.hint')}>
      <form.AppField name="cabin">
        {(field) => (
          <field.Picker
            label={t('fareSources.policy.cabin')}
            options={CABINS.map((value) => ({ value, label: cabinName(value) }))}
          />
        )}
      </form.AppField>
      <form.AppField name="marginPercent">
        {(field) => (
          <>
            <field.Text
              label={t('fareSources.policy.marginField')}
              hint={t('fareSources.policy.comparable')}
              inputMode="numeric"
              selectTextOnFocus
            />
            <Example marginPercent={readPercent(field.state.value)} />
          </>
        )}
      </form.AppField>
    </FormSheet>
  );
}
