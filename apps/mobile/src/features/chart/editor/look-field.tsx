import { TYPE_COLOURS, TYPE_ICONS } from '@defray/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Button, Icon, IconTile, PRESSABLE, SectionHeader, Sheet } from '@/components/ui';
import { pressOnSpace } from '@/components/ui/space-key';
import type { TypeFormState } from './use-type-form';

export function LookField({ form, values: { icon, colour } }: Pick<TypeFormState, 'form' | 'values'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('chart.editor.look')}
        onPress={() => setOpen(true)}
        className="min-h-13.5 flex-row items-center gap-1 rounded-field border border-edge px-1.5 active:bg-panel"
      >
        <IconTile name={icon} tone={colour} />
        <Icon name="chevron-down" tone="muted" size={18} />
      </Pressable>
      <Sheet
        open={open}
        onClose={close}
        title={t('chart.editor.look')}
        footer={<Button label={t('common.done')} onPress={close} className="flex-1" />}
      >
        <form.AppField name="colour">
          {(field) => (
            <Tiles
              title={t('chart.settings.colour')}
              options={TYPE_COLOURS}
              value={colour}
              onChange={field.handleChange}
              labelOf={(tone) => t(`chart.colours.${tone}`)}
            >
              {(tone) => <IconTile name={icon} tone={tone} />}
            </Tiles>
          )}
        </form.AppField>
        <form.AppField name="icon">
          {(field) => (
            <Tiles
              title={t('chart.settings.icon')}
              options={TYPE_ICONS}
              value={icon}
              onChange={field.handleChange}
              labelOf={(name) => t(`chart.icons.${name}`)}
            >
              {(name) => <IconTile name={name} tone={colour} />}
            </Tiles>
          )}
        </form.AppField>
      </Sheet>
    </>
  );
}

type TilesProps<Value> = {
  title: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  labelOf: (value: Value) => string;
  children: (value: Value) => ReactNode;
};

function Tiles<Value extends string>({ title, options, value, onChange, labelOf, children }: TilesProps<Value>) {
  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-label={labelOf(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            {...pressOnSpace(() => onChange(option))}
            className={cn(
              'rounded-[18px] border-2 p-1',
              PRESSABLE,
              option === value ? 'border-ink' : 'border-transparent',
            )}
          >
            {children(option)}
          </Pressable>
        ))}
      </View>
    </>
  );
}
