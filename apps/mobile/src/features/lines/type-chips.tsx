import { refusalOfTypeChoice, type ExpenseType } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Banner, Chip, FieldFrame, IconTile, PickerSheet } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useTypeText } from '@/features/chart/use-type-text';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useStandardOf } from './use-standard-of';

const CHIPS = 5;

type TypeChipsProps = { ownerId: string; offered: ExpenseType[] | undefined; onChoose: (typeId: string) => void };

/** The first of the offered types. The rest are under More. */
export function TypeChips({ ownerId, offered, onChoose }: TypeChipsProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { termsOf } = useTypeText();
  const { directory } = useDirectory();
  const standardOf = useStandardOf(ownerId);
  const { value, error, ref } = useBoundField<string | null, View>();
  const [open, setOpen] = useState(false);

  const usual = offered?.slice(0, CHIPS) ?? [];
  const chosen = useExpenseTypes().typeOf(value);
  const unusable = chosen && refusalOfTypeChoice(ownerId, chosen, directory);
  const shown = chosen && !unusable && !usual.includes(chosen) ? [chosen, ...usual.slice(0, CHIPS - 1)] : usual;

  return (
    <FieldFrame error={unusable ? undefined : error}>
      {unusable && (
        <Banner tone={error ? 'danger' : 'warning'} className="mb-2">
          {errorText(unusable)}
        </Banner>
      )}
      <View
        ref={ref}
        role="group"
        aria-label={t('lines.type')}
        tabIndex={-1}
        className="-my-1 flex-row flex-wrap gap-x-1.5 web:outline-none"
      >
        {shown.map(({ id, name, icon }) => (
          <Chip key={id} label={name} icon={icon} selected={id === value} onPress={() => onChoose(id)} />
        ))}
        <Chip label={t('common.more')} onPress={() => setOpen(true)} />
      </View>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('lines.type')}
        value={value}
        onChange={onChoose}
        options={(open ? offered : undefined)?.map((type) => ({
          value: type.id,
          label: type.name,
          leading: <IconTile name={type.icon} tone={type.colour} />,
          subtitle: termsOf(standardOf(type)) || type.hint,
          keywords: type.hint,
        }))}
      />
    </FieldFrame>
  );
}
