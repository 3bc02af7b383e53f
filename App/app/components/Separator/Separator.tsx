import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, SPACING } from '@app/theme';

export default function Separator({
  isInset = false,
}: {
  isInset?: boolean;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(colors => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
  inset: { marginLeft: SPACING.lg },
}));
