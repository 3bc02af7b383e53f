import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

/** Keeps the keyboard out of the tabs, which stay visible beneath a `DialogFrame`. */
export default function DialogUnderlay({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View {...(!isFocused && { inert: true })} style={styles.underlay}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ underlay: { flex: 1 } });
