import { Children, Fragment, isValidElement, memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from 'tailwind-variants';
import { type Action, TextLink } from './button';
import { Text } from './text';

export const Divider = memo(() => <View className="mx-3.5 h-px bg-rule" />);

type PanelProps = ViewProps & {
  children: ReactNode;
  /** For free content: padding and gaps, in place of dividers between rows. */
  padded?: boolean;
};

export function Panel({ children, padded, className, ...props }: PanelProps) {
  return (
    <View className={cn('overflow-hidden rounded-panel bg-panel', padded && 'gap-3 p-3.5', className)} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && !padded && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** Its negative margins take back a screen's gaps, so that the action keeps a full-size target. */
export function SectionHeader({ title, action, className }: { title: string; action?: Action; className?: string }) {
  return (
    <View
      className={cn('-mt-1.5 -mb-3 min-h-11 flex-row flex-wrap content-center items-center gap-x-3 px-0.5', className)}
    >
      <Text role="heading" aria-level={2} variant="secondary" weight="semibold" className="shrink grow basis-[7rem]">
        {title}
      </Text>
      {action && <TextLink {...action} className="items-end" />}
    </View>
  );
}
