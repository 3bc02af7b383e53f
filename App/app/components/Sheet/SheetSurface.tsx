// The library's own background and handle announce untranslated labels, so these replace them.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';

import { createThemedStyles, RADIUS } from '@app/theme';

export const HANDLE_HEIGHT = 16;

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.sheet,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  indicator: {
    width: 36,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.separator,
  },
}));
