import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '@app/theme';

interface PageDotsProps {
  count: number;
  index: number;
}

export default function PageDots({
  count,
  index,
}: PageDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[styles.dot, dotIndex === index && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 5,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.full,
    opacity: 0.5,
    backgroundColor: colors.onInverse,
  },
  currentDot: { width: 16, opacity: 1 },
}));
