import { ActivityIndicator, Pressable, View } from 'react-native';
import { cn, tv } from 'tailwind-variants';
import { CountDot } from './badge';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Ink, PRESSABLE, useColor } from './theme';

type ActionProps = { label: string; onPress: () => unknown; disabled?: boolean; className?: string };

const button = tv({
  base: ['min-h-12.5 flex-row items-center justify-center gap-2 rounded-button px-4 py-2', PRESSABLE],
  variants: {
    variant: { primary: 'bg-ink', secondary: 'bg-panel', danger: 'bg-panel', ghost: '' },
    compact: { true: 'min-h-11' },
    disabled: { true: 'opacity-50' },
  },
});

const LABEL_INK = { primary: 'page', secondary: 'ink', danger: 'danger', ghost: 'ink' } as const;

type ButtonProps = ActionProps & {
  variant?: keyof typeof LABEL_INK;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner, and ignores presses meanwhile. */
  loading?: boolean;
};

export function Button({ label, onPress, variant = 'primary', icon, loading, ...look }: ButtonProps) {
  const tone = LABEL_INK[variant];
  const color = useColor(tone);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={look.disabled}
      onPress={() => loading || onPress()}
      className={button({ variant, ...look })}
    >
      {loading ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="large" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = ActionProps & { icon: IconName; tone?: Ink; count?: number };

export function IconButton({ icon, label, onPress, tone, count = 0, disabled, className }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        'size-11 items-center justify-center rounded-full active:bg-rule web:hover:bg-rule/60',
        disabled && 'opacity-40',
        className,
      )}
    >
      <View>
        <Icon name={icon} tone={tone} size={22} />
        <CountDot count={count} />
      </View>
    </Pressable>
  );
}

export function TextLink({ label, onPress, tone = 'accent', disabled, className }: ActionProps & { tone?: Ink }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={cn('min-h-11 min-w-11 justify-center rounded-field', PRESSABLE, disabled && 'opacity-50', className)}
    >
      <Text variant="secondary" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A labelled press, for the parts that draw the control themselves. */
export type Action = Pick<ActionProps, 'label' | 'onPress'>;
