import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

interface KeyboardShortcutsProps extends ViewProps {
  /** Keyed by `KeyboardEvent.key`. */
  handlers: Record<string, () => void>;
}

function focusView(view: View | null): void {
  view?.focus();
}

/** On the website, takes the focus when it mounts and handles the keys pressed within it. */
export default function KeyboardShortcuts({
  handlers,
  style,
  ...viewProps
}: KeyboardShortcutsProps): ReactElement {
  const keyboardProps = Platform.OS === 'web' && {
    ref: focusView,
    tabIndex: -1 as const,
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) =>
      handlers[nativeEvent.key]?.(),
  };
  return (
    <View {...viewProps} {...keyboardProps} style={[styles.container, style]} />
  );
}

const styles = StyleSheet.create({
  container: { outlineStyle: 'solid', outlineWidth: 0 },
});
