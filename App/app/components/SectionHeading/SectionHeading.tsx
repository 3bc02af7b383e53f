import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@app/components/Text';
import { SPACING } from '@app/theme';

interface SectionHeadingProps {
  title: string;
  /** Usually a small plain button. */
  trailing?: ReactNode;
}

export default function SectionHeading({
  title,
  trailing,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="heading" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 32,
  },
  title: { flex: 1 },
});
