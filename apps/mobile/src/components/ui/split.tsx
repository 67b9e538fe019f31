import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWide } from './theme';

/** Two `Screen`s side by side on a wide window. A narrow one shows only the list, whose rows then navigate. */
export function Split({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const wide = useWide();
  return (
    <View className="flex-1 flex-row bg-page">
      <View className={wide ? 'w-[38%] max-w-105 min-w-80 border-r border-rule' : 'flex-1'}>{list}</View>
      {wide && <View className="flex-1">{detail}</View>}
    </View>
  );
}
