import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GRID_GAP } from '../utils/grid';

export default function GridRow({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP, paddingTop: GRID_GAP },
});
