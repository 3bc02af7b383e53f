import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@app/components/Icon';
import Text from '@app/components/Text';
import { type ColorName, SPACING } from '@app/theme';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export default function IconLabel({
  icon,
  label,
  color = 'secondaryText',
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <Text variant="footnote" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  icon: { marginTop: 1 },
  label: { flexShrink: 1 },
});
