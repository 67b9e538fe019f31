import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '@/components/ui';

const MAX_SCALE = 8;
const BUTTON_STEP = 1.6;
const DOUBLE_TAP_SCALE = 2.5;
const WHEEL_PIXELS_TO_DOUBLE = 250;
/** Below the 5 points at which an enclosing bottom sheet activates its own pan gesture. */
const PAN_MIN_DISTANCE = 2;

export type ZoomableImageProps = { uri: string; label: string; cachePolicy: 'memory' | 'none' };

/** Zooms by pinch, double tap, wheel or buttons, and moves by dragging. */
export function ZoomableImage({ uri, label, cachePolicy }: ZoomableImageProps) {
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const size = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const within = (scale: number, x: number, y: number) => {
    'worklet';
    const [slackX, slackY] = [((scale - 1) * size.get().width) / 2, ((scale - 1) * size.get().height) / 2];
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  };

  /** The point under `focus` stays where it is. */
  const zoomed = (factor: number, focus?: { x: number; y: number }) => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(scale * factor, 1, MAX_SCALE);
    const [atX, atY] = focus ? [focus.x - size.get().width / 2, focus.y - size.get().height / 2] : [0, 0];
    return within(next, atX - ((atX - x) * next) / scale, atY - ((atY - y) * next) / scale);
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange((pinch) => view.set(zoomed(pinch.scaleChange, { x: pinch.focalX, y: pinch.focalY }))),
    Gesture.Pan()
      .minDistance(PAN_MIN_DISTANCE)
      .averageTouches(true)
      .onChange((pan) => view.set(within(view.get().scale, view.get().x + pan.changeX, view.get().y + pan.changeY))),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(16)
      .onEnd((tap) => view.set(withTiming(zoomed(view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, tap)))),
  );

  const onWheel = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    const next = zoomed(2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE), { x: event.x - left, y: event.y - top });
    // With nothing to zoom out of, the wheel scrolls the page.
    if (next.scale > 1 || view.get().scale > 1) event.preventDefault();
    view.set(next);
  });

  useEffect(() => {
    const element: unknown = frame.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    const listener = (event: WheelEvent) => onWheel(event, element.getBoundingClientRect());
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, []);

  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const zoomBy = (factor: number) => view.set(withTiming(zoomed(factor), { duration: 150 }));

  // A modal on Android is outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View ref={frame} className="flex-1" onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
        <GestureDetector gesture={gestures}>
          <View collapsable={false} className="flex-1 overflow-hidden web:cursor-grab">
            <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, moved]}>
              <Image
                source={{ uri }}
                accessibilityLabel={label}
                contentFit="contain"
                cachePolicy={cachePolicy}
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <View className="absolute right-3 bottom-3 flex-row rounded-full border border-rule bg-page">
        <IconButton icon="zoom-out" label={t('files.zoomOut')} onPress={() => zoomBy(1 / BUTTON_STEP)} />
        <IconButton icon="zoom-in" label={t('files.zoomIn')} onPress={() => zoomBy(BUTTON_STEP)} />
      </View>
    </GestureHandlerRootView>
  );
}
