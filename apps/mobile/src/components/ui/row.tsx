import { isValidElement, type ReactNode } from 'react';
import { type AccessibilityProps, PixelRatio, Platform, Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Avatar } from './avatar';
import { Icon, IconTile } from './icon';
import { Divider } from './panel';
import { pressOnSpace } from './space-key';
import { Text, type TextProps } from './text';
import { useCramped } from './theme';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function rowPosition(index: number, count: number): RowPosition {
  if (index === 0) return count === 1 ? 'only' : 'first';
  return index === count - 1 ? 'last' : 'middle';
}

const row = tv({
  slots: {
    frame: 'overflow-hidden',
    line: 'flex-row items-center',
    body: 'min-h-14 flex-1 flex-row items-center gap-2.5 px-3.5 py-2.5 web:-outline-offset-2',
  },
  variants: {
    position: {
      only: { frame: 'rounded-panel bg-panel' },
      first: { frame: 'rounded-t-panel bg-panel' },
      middle: { frame: 'bg-panel' },
      last: { frame: 'rounded-b-panel bg-panel' },
      bare: { frame: 'rounded-field' },
    },
    cramped: { true: { line: 'flex-wrap justify-end', body: 'min-w-[70%]' } },
    afterControl: { true: { body: 'pl-0.5' } },
    selected: { true: { line: 'bg-rule/60' } },
    pressable: { true: { body: 'active:bg-rule web:hover:bg-rule/40' } },
  },
  compoundVariants: [{ position: 'bare', selected: true, class: { line: 'bg-panel' } }],
});

export type RowProps = Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> & {
  /** A `Checkbox` before it, for a row that is chosen one way and opened another. */
  control?: ReactNode;
  /** An `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** A small line above the title. */
  overline?: string;
  title: ReactNode;
  subtitle?: ReactNode;
  /** On the right, in bold: a text or a `Money`. */
  value?: ReactNode;
  /** On the right, under the value: a quiet text or a `Badge`. */
  badge?: ReactNode;
  /** Controls of their own, kept outside the row's press area. */
  trailing?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  /** Outside a `Panel`: the part of a panel that this row draws, or `bare` for a list that stands beside its detail. */
  position?: RowPosition | 'bare';
  disabled?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
};

/** With less room than this for the title, as with large text or a long amount, the value moves under it. */
const TITLE_ROOM = Platform.select({ native: { minWidth: 88 * Math.min(2, PixelRatio.getFontScale()) } });

const isPicture = (node: ReactNode) => isValidElement(node) && (node.type === IconTile || node.type === Avatar);

function Slot({ children, ...style }: TextProps) {
  if (children === '') return null;
  return typeof children === 'string' || typeof children === 'number' ? <Text {...style}>{children}</Text> : children;
}

export function Row({ control, ...props }: RowProps) {
  const { leading, overline, title, subtitle, value, badge, trailing, chevron, selected, position, onPress, ...press } =
    props;
  // With very large text the words need all the room, and are not cut short.
  const isCramped = useCramped();
  const { frame, line, body } = row({
    position,
    selected,
    cramped: isCramped,
    afterControl: Boolean(control),
    pressable: Boolean(onPress) && !press.disabled,
  });
  const content = (
    <>
      {isCramped && isPicture(leading) ? null : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <View className="flex-1 web:min-w-[min(100%,5.5rem)]" style={TITLE_ROOM}>
          <Slot variant="secondary">{overline}</Slot>
          <Slot weight="semibold" tone={press.disabled ? 'muted' : 'ink'} numberOfLines={isCramped ? undefined : 3}>
            {title}
          </Slot>
          <Slot variant="secondary" numberOfLines={isCramped ? undefined : 3}>
            {subtitle}
          </Slot>
        </View>
        {Boolean(value || badge) && (
          <View className="ml-auto max-w-full items-end gap-0.5">
            <Slot weight="semibold" tabular className="max-w-full text-right">
              {value}
            </Slot>
            <Slot variant="secondary" numberOfLines={2} className="max-w-[9rem] text-right">
              {badge}
            </Slot>
          </View>
        )}
      </View>
      {chevron && <Icon name="chevron-right" tone="muted" size={18} />}
    </>
  );
  return (
    <View className={frame()}>
      {(position === 'middle' || position === 'last') && <Divider />}
      <View className={line()}>
        {control}
        {onPress ? (
          <Pressable
            role="button"
            aria-current={selected}
            onPress={() => onPress()}
            className={body()}
            {...press}
            {...('aria-checked' in press && !press.disabled && pressOnSpace(onPress))}
          >
            {content}
          </Pressable>
        ) : (
          <View className={body()}>{content}</View>
        )}
        {trailing ? <View className="flex-row items-center pr-1.5">{trailing}</View> : null}
      </View>
    </View>
  );
}
