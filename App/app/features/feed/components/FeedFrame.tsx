import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { DARK_THEME, ThemeProvider } from '@app/theme';

/** The black screen of the feed, in both themes. */
export default function FeedFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.frame}>{children}</View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: DARK_THEME.colors.page,
  },
});
