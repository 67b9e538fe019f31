import { type ComponentProps, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Segmented } from '@/components/ui';

/** Segments that scroll where they do not fit, with the chosen one in view. */
export function TabStrip<Value extends string>(props: ComponentProps<typeof Segmented<Value>>) {
  const scroller = useRef<ScrollView>(null);
  const [frame, setFrame] = useState(0);
  const [content, setContent] = useState(0);
  const middle = (props.options.findIndex(({ value }) => value === props.value) + 0.5) / props.options.length;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, middle * content - frame / 2), animated: false });
  }, [middle, content, frame]);

  return (
    <View className="-mx-4" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContent(width)}
        contentContainerClassName="grow px-4"
      >
        <View className="grow">
          <Segmented {...props} />
        </View>
      </ScrollView>
    </View>
  );
}
