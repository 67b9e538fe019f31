import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Chip, FieldFrame, IconTile, PickerSheet } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useFormat } from '@/lib/format';
import { useLastChoices } from './use-last-choices';

const CHIPS = 5;

/** The types used last, then the company's first ones. The rest are under More. */
export function TypeChips() {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange, error, ref } = useBoundField<string | null, View>();
  const { activeTypes, typeOf, isReady } = useExpenseTypes();
  const { typeIds } = useLastChoices();
  const [open, setOpen] = useState(false);

  const recent = compact(typeIds.map(typeOf)).filter(({ archived }) => !archived);
  const usual = uniq([...recent, ...activeTypes]).slice(0, CHIPS);
  const chosen = typeOf(value);
  const shown = chosen && !usual.includes(chosen) ? [chosen, ...usual.slice(0, CHIPS - 1)] : usual;
  const limit = (amount: string) => ({ limit: format.money(amount, undefined, { trim: true }) });

  return (
    <FieldFrame error={error}>
      <View
        ref={ref}
        role="group"
        aria-label={t('lines.type')}
        tabIndex={-1}
        className="-my-1 flex-row flex-wrap gap-x-1.5 web:outline-none"
      >
        {shown.map(({ id, name, icon }) => (
          <Chip key={id} label={name} icon={icon} selected={id === value} onPress={() => onChange(id)} />
        ))}
        <Chip label={t('common.more')} onPress={() => setOpen(true)} />
      </View>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('lines.type')}
        value={value}
        onChange={onChange}
        options={(isReady && open ? activeTypes : undefined)?.map((type) => ({
          value: type.id,
          label: type.name,
          leading: <IconTile name={type.icon} tone={type.colour} />,
          subtitle: compact([
            type.perItemLimit && t('lines.limit.item', limit(type.perItemLimit)),
            type.perDayLimit && t('lines.limit.day', limit(type.perDayLimit)),
          ]).join(' · '),
        }))}
      />
    </FieldFrame>
  );
}
