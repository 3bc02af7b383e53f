import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { SPACING } from '@app/theme';

/** Wraps its chips in a wide window, and scrolls them from edge to edge in a narrow one. */
export default function ChipRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  if (useBreakpoint().isWide)
    return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
