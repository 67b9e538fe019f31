import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextInput, type TextInputProps, View } from 'react-native';
import { cn, tv } from 'tailwind-variants';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Input } from './input';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export type FieldProps = { label: string; error?: string; hint?: string; className?: string };

export const outline = tv({
  base: 'min-h-14 flex-row items-center gap-2 rounded-field border border-edge px-3',
  variants: {
    focused: { true: 'border-ink outline-1 outline-ink' },
    invalid: { true: 'border-danger outline-danger' },
    disabled: { true: 'border-rule bg-panel' },
  },
});

/** A control with its error, or else its hint, beneath it. */
export function FieldFrame({ error, hint, className, children }: Omit<FieldProps, 'label'> & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View className={cn('gap-1', className)}>
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="secondary" tone={error ? 'danger' : 'muted'} className="px-3">
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export type TextFieldProps = FieldProps & TextInputProps & { trailing?: ReactNode; ref?: Ref<TextInput | null> };

export function TextField({ label, error, hint, className, trailing, ref, onFocus, onBlur, ...props }: TextFieldProps) {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  return (
    <FieldFrame error={error} hint={hint} className={className}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        className={outline({
          focused,
          invalid: Boolean(error),
          disabled: props.editable === false,
          className: 'web:cursor-text',
        })}
      >
        <View className="flex-1 py-1.5">
          <Text aria-hidden variant="secondary">
            {label}
          </Text>
          <Input
            ref={input}
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? hint}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            textAlignVertical={props.multiline ? 'top' : 'center'}
            className={props.multiline ? 'min-h-16' : 'min-h-5.5'}
            {...props}
          />
        </View>
        {trailing}
      </Pressable>
    </FieldFrame>
  );
}

export type SelectFieldProps = FieldProps & {
  /** The words that stand for the current choice. */
  value?: string;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
};

/** Looks like a text field, and opens something. */
export function SelectField(props: SelectFieldProps) {
  const { t } = useTranslation();
  const {
    label,
    value,
    placeholder = t('common.choose'),
    icon = 'chevron-down',
    disabled,
    onPress,
    ref,
    ...frame
  } = props;
  return (
    <FieldFrame {...frame}>
      <Pressable
        ref={ref}
        role="button"
        aria-label={`${label}: ${value || placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        className={outline({ invalid: Boolean(frame.error), disabled, className: 'active:bg-panel' })}
      >
        <View className="flex-1 py-1.5">
          <Text variant="secondary">{label}</Text>
          <Text variant="large" weight="normal" tone={value ? 'ink' : 'muted'} numberOfLines={2}>
            {value || placeholder}
          </Text>
        </View>
        <Icon name={icon} tone="muted" size={18} />
      </Pressable>
    </FieldFrame>
  );
}

type SearchFieldProps = TextInputProps & { label: string; value: string; onChangeText: (text: string) => void };

/** `label` says what can be searched, and is the placeholder too. */
export function SearchField({ label, className, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View className={outline({ focused, className: ['min-h-11 pr-0', className] })}>
      <Icon name="search" tone="muted" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-h-11 flex-1"
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="x" tone="muted" label={t('common.clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
