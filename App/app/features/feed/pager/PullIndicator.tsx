import type { ReactElement } from 'react';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import Icon from '@app/components/Icon';
import Spinner from '@app/components/Spinner';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

import { type PagerController, PULL_DISTANCE } from './usePager';

interface PullIndicatorProps {
  pager: PagerController;
  isRefreshing: boolean;
}

export default function PullIndicator({
  pager: { slot, index, offset, pageSize },
  isRefreshing,
}: PullIndicatorProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const distance = (slot - index - offset.get()) * pageSize;
    const fraction = isRefreshing ? 1 : clamp(distance / PULL_DISTANCE, 0, 1);
    return {
      opacity: fraction,
      transform: [{ rotate: `${fraction * 360}deg` }],
    };
  });
  return (
    <Animated.View style={[styles.indicator, animatedStyle]}>
      {isRefreshing ? (
        <Spinner color="text" />
      ) : (
        <Icon name="refresh" size={20} />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  indicator: {
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
}));
