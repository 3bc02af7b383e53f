import { type ReactElement, useEffect, useState } from 'react';
import {
  Animated,
  type DimensionValue,
  Platform,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, RADIUS } from '@app/theme';

const PULSE = {
  duration: 800,
  isInteraction: false,
  useNativeDriver: Platform.OS !== 'web',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export default function Skeleton({
  width = '100%',
  height = 16,
  style,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.sequence(
        [0.5, 1].map(toValue =>
          Animated.timing(opacity, { ...PULSE, toValue }),
        ),
      ),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View style={[styles.block, { width, height, opacity }, style]} />
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: RADIUS.md, backgroundColor: colors.fill },
}));
