import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Spinner from '@app/components/Spinner';
import { useHasElapsed } from '@app/hooks/useHasElapsed';
import { SPACING } from '@app/theme';

/** A faster load shows no flash of the spinner. */
const SPINNER_DELAY_MS = 300;

/** Stands in for a screen whose code is loading. */
export default function LoadingScreen(): ReactElement {
  const isSlow = useHasElapsed(SPINNER_DELAY_MS);

  return (
    <View style={[styles.screen, !isSlow && styles.transparent]}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SPACING.xxl },
  transparent: { opacity: 0 },
});
