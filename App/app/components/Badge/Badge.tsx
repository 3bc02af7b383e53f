import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@app/components/Icon';
import Text from '@app/components/Text';
import { RADIUS, SPACING, type Tone, TONES, useTheme } from '@app/theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text
          variant="caption"
          weight="semibold"
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label in a column, and centred in a row.
  container: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
