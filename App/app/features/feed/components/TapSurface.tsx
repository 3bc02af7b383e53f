import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import HeartAnimation from './HeartAnimation';
import Scrim from './Scrim';

const DOUBLE_TAP_DELAY_MS = 260;
const MAX_TAP_DISTANCE = 40;
const CAPTION_SCRIM_HEIGHT = 240;

interface TapSurfaceProps {
  /** Offers `onTap` to screen readers and the keyboard under this name. */
  tapLabel?: string;
  /** Runs only once no second tap can follow. */
  onTap?: () => void;
  onDoubleTap: () => void;
  scrimHeight?: number;
  /** Centred above the surface. */
  children?: ReactNode;
}

/** The layer between a post's picture and its controls. */
export default function TapSurface({
  tapLabel,
  onTap,
  onDoubleTap,
  scrimHeight = CAPTION_SCRIM_HEIGHT,
  children,
}: TapSurfaceProps): ReactElement {
  const [heart, setHeart] = useState({ x: 0, y: 0, count: 0 });

  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      setHeart({ x, y, count: heart.count + 1 });
      onDoubleTap();
    },
  });
  const singleTap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => onTap?.(),
  });
  const gesture = useExclusiveGestures(doubleTap, singleTap);

  // The role is constant because it selects the DOM element, to which the gestures are attached.
  const accessibilityProps: ViewProps = tapLabel
    ? {
        accessible: true,
        'aria-label': tapLabel,
        accessibilityActions: [{ name: 'activate' }],
        onAccessibilityAction: onTap,
      }
    : { 'aria-hidden': true, tabIndex: -1 };

  return (
    <View style={styles.layer}>
      <Scrim height={scrimHeight} />
      <GestureDetector gesture={gesture}>
        <View
          role="button"
          collapsable={false}
          {...accessibilityProps}
          style={styles.surface}
        />
      </GestureDetector>
      {children}
      {heart.count > 0 && (
        <HeartAnimation key={heart.count} x={heart.x} y={heart.y} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { position: 'absolute', inset: 0, outlineOffset: -2 },
});
