import { type KeyboardEvent, type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { isScrollable } from '@app/utils/isScrollable';

const SCROLL_KEYS = [
  'ArrowDown',
  'ArrowUp',
  'PageDown',
  'PageUp',
  'Home',
  'End',
  ' ',
];
const INPUT_SELECTOR = 'input, textarea';

/** The browser applies these keys to an ancestor of the focused element, and the page itself does not scroll. */
function focusScrollView({ key, target, currentTarget }: KeyboardEvent): void {
  if (target !== currentTarget || !SCROLL_KEYS.includes(key)) return;
  const [scrollView] = [...currentTarget.querySelectorAll('div')]
    .filter(isScrollable)
    .sort((first, second) => second.clientWidth - first.clientWidth);
  if (!scrollView) return;
  scrollView.tabIndex = -1;
  scrollView.style.outline = 'none';
  scrollView.focus();
}

function WebFocusScope({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const scopeRef = useRef<View & HTMLElement>(null);
  const lastControlRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const scope = scopeRef.current;
    const { activeElement } = document;
    const isTyping =
      activeElement?.matches(INPUT_SELECTOR) && activeElement.clientWidth > 0;
    if (!isFocused || isTyping) return;
    for (const element of [lastControlRef.current, scope]) {
      if (!scope?.contains(document.activeElement))
        (element as HTMLElement | null)?.focus({ preventScroll: true });
    }
  }, [isFocused]);

  const domProps: object = {
    onKeyDown: focusScrollView,
    // Refocusing an input would reopen the keyboard or the suggestions.
    onFocus: ({ target }: { target: HTMLElement }) => {
      lastControlRef.current = target.matches(INPUT_SELECTOR) ? null : target;
    },
  };

  return (
    <View
      ref={scopeRef}
      role="main"
      tabIndex={-1}
      {...domProps}
      style={styles.scope}
    >
      {children}
    </View>
  );
}

/** On the website, moves the keyboard focus into a screen that opens, and back to its last control on return. */
export default function FocusScope({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return Platform.OS === 'web' ? (
    <WebFocusScope>{children}</WebFocusScope>
  ) : (
    children
  );
}

const styles = StyleSheet.create({
  scope: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
