import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import Text from '@app/components/Text';
import { createThemedStyles, RADIUS } from '@app/theme';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export default function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
