import { createContext, type ReactNode, type RefObject, use, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, Platform, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { PRESSABLE, useWide } from './theme';

type ChipProps = Action & {
  icon?: IconName;
  selected?: boolean;
  /** Marks a chip that opens a picker. */
  dropdown?: boolean;
};

const Scroller = createContext<RefObject<ScrollView | null> | undefined>(undefined);

/** Enough of the next chip to show that the row goes on. */
const PEEK = 48;

/** Brings a chosen chip into view when it lies beyond the screen's edge. Returns the chip's `onLayout`. */
function useInView(selected: boolean | undefined) {
  const scroller = use(Scroller);
  const { width } = useWindowDimensions();
  const [end, setEnd] = useState(0);
  useEffect(() => {
    if (selected && end > width) scroller?.current?.scrollTo({ x: end - width + PEEK, animated: false });
  }, [selected, end, width, scroller]);
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => setEnd(layout.x + layout.width);
}

export function Chip({ label, onPress, icon, selected, dropdown }: ChipProps) {
  const tone = selected ? 'page' : 'ink';
  return (
    <Pressable
      role="button"
      {...(Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected })}
      onLayout={useInView(selected)}
      onPress={() => onPress()}
      className={cn('min-h-11 justify-center rounded-full web:-outline-offset-2', PRESSABLE)}
    >
      <View
        className={cn('min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5', selected ? 'bg-ink' : 'bg-panel')}
      >
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text weight="medium" tone={tone} numberOfLines={1} className="max-w-56 text-[0.875rem]">
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" tone={tone} size={14} />}
      </View>
    </Pressable>
  );
}

/** Scrolls from edge to edge under a thumb, and wraps where there is a mouse. */
export function ChipRow({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  if (useWide()) return <View className="-my-1 flex-row flex-wrap gap-x-1.5">{children}</View>;
  return (
    // On its own, a scroller would take a share of any height that its column has to spare.
    <View className="-mx-4 -my-1">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        <Scroller value={scroller}>{children}</Scroller>
      </ScrollView>
    </View>
  );
}
