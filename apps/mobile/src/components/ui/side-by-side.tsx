import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from './theme';

/** Fields in a row, or one under another where that would break their words. `needs` is as for `useCramped`. */
export function SideBySide({ needs, children }: { needs?: number; children: ReactNode }) {
  if (!useCramped(needs)) return <View className="flex-row gap-2.5">{children}</View>;
  return (
    <View className="gap-3">
      {Children.map(children, (child) =>
        child ? <View className="flex-row items-center gap-2.5">{child}</View> : null,
      )}
    </View>
  );
}

/** A footer's buttons, which large text puts on a line each. */
export function FooterRow({ children }: PropsWithChildren) {
  if (!useCramped()) return <View className="flex-row items-center gap-2.5">{children}</View>;
  const isFragment = isValidElement<PropsWithChildren>(children) && children.type === Fragment;
  return <SideBySide>{isFragment ? children.props.children : children}</SideBySide>;
}
