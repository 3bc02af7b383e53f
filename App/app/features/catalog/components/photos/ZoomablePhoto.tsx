import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TAP_SCALE = 2.5;
const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  /** The side of the square photo. */
  size: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms on a pinch or a double tap, and pans while zoomed. */
export default function ZoomablePhoto({
  size,
  isZoomed,
  onZoomChange,
  children,
}: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (isZoomed) offset.set({ x: 0, y: 0 });
    // A pinch has already set its own scale.
    if (isZoomed !== scale.get() > 1)
      scale.set(withTiming(isZoomed ? TAP_SCALE : 1));
  }, [isZoomed, offset, scale]);

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: event => {
        scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
      },
      onDeactivate: () => {
        scheduleOnRN(onZoomChange, scale.get() > 1);
      },
    }),
    usePanGesture({
      enabled: isZoomed,
      onUpdate: event => {
        offset.set({
          x: clampOffset(offset.get().x + event.changeX, size, scale.get()),
          y: clampOffset(offset.get().y + event.changeY, size, scale.get()),
        });
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 24,
      onActivate: () => {
        scheduleOnRN(onZoomChange, !isZoomed);
      },
    }),
  );

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, size, scale.get()) },
      { translateY: clampOffset(offset.get().y, size, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Animated.View style={transformStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
