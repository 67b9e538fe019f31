import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** A cell's size is reported late. If its list has shrunk meanwhile, FlashList throws on the index that it had before. */
export function ListCell({ onLayout, index, ...props }: ViewProps & { index: number; ref: Ref<View> }) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => (current.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
