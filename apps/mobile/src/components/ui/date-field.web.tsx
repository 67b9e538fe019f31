import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { useFormat } from '@/lib/format';
import type { DateFieldProps } from './date-field';
import { FieldFrame, outline } from './field';
import { Icon } from './icon';
import { Text } from './text';

/** Without a latest date, browsers take years of six digits. */
const LATEST = '9999-12-31';

/** The browser's own date input covers the field. It shows once someone types, and the date in words otherwise. */
export function DateField({ label, value, onChange, min, max, placeholder, disabled, ref, ...frame }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [state, setState] = useState<'idle' | 'focused' | 'typing'>('idle');
  return (
    <FieldFrame {...frame}>
      <View className={outline({ focused: state !== 'idle', invalid: Boolean(frame.error), disabled })}>
        <View aria-hidden className="flex-1 py-1.5">
          <Text variant="secondary">{label}</Text>
          <Text
            variant="large"
            weight="normal"
            tone={value ? 'ink' : 'muted'}
            className={cn(state === 'typing' && 'opacity-0')}
          >
            {value ? format.date(value) : (placeholder ?? t('common.choose'))}
          </Text>
        </View>
        <Icon name="calendar" tone="muted" size={18} />
        <input
          ref={ref as Ref<HTMLInputElement>}
          type="date"
          aria-label={label}
          aria-invalid={Boolean(frame.error)}
          value={value}
          min={min}
          max={max || LATEST}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker()}
          onFocus={() => setState('focused')}
          onKeyUp={() => setState('typing')}
          onBlur={() => setState('idle')}
          className={cn(
            'absolute inset-0 size-full cursor-pointer px-3 pt-[1.125rem] text-lg font-normal text-ink outline-none',
            state !== 'typing' && 'opacity-0',
          )}
        />
      </View>
    </FieldFrame>
  );
}
