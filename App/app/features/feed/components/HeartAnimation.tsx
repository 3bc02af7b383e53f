import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import Icon from '@app/components/Icon';

export const LIKED_HEART_STYLE = { color: '#FF3B5C' };
const HEART_SIZE = 104;

/** Plays once, centred on the given point. */
export default function HeartAnimation({
  x,
  y,
}: {
  x: number;
  y: number;
}): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 800, easing: Easing.linear }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.1, 0.6, 1], [0, 1, 1, 0]),
      transform: [
        { translateY: interpolate(time, [0, 0.55, 1], [0, 0, -HEART_SIZE]) },
        {
          scale: interpolate(
            time,
            [0, 0.15, 0.3, 0.55, 1],
            [0.3, 1.25, 1, 1, 1.4],
          ),
        },
        { rotate: `${interpolate(time, [0, 0.3, 1], [-18, 0, 0])}deg` },
      ],
    };
  });

  return (
    <Animated.View
      testID="heart-animation"
      style={[
        styles.heart,
        { left: x - HEART_SIZE / 2, top: y - HEART_SIZE / 2 },
        animatedStyle,
      ]}
    >
      <Icon name="heart" size={HEART_SIZE} style={LIKED_HEART_STYLE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heart: { position: 'absolute', pointerEvents: 'none' },
});
