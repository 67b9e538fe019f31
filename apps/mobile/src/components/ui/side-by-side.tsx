import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from './theme';

/** Fields in a row, or one under another where that would break their words. `needs` is as for `useCramped`. */
export function SideBySide({ needs, children }: { needs?: number; children: ReactNode }) {
  if (!useCramped(needs)) return <View className="flex-row gap-2.5">{children}</View>;
  return (
    <View className="gap-3">
      {Children.map(children, (child) => (child ? <View className="flex-row">{child}</View> : null))}
    </View>
  );
}
