import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

/** Handlers by `KeyboardEvent.key`, or by `code` for a letter, which a Cyrillic layout changes. */
type Shortcuts = Record<string, () => void>;

const KEY_CONSUMER_SELECTOR = 'input, textarea, [aria-modal]';
const SPACE_CONSUMER_SELECTOR = `${KEY_CONSUMER_SELECTOR}, [role="button"]`;

function runShortcut(shortcuts: Shortcuts, event: KeyboardEvent): void {
  const handler = shortcuts[event.key] ?? shortcuts[event.code];
  if (!handler || event.defaultPrevented) return;
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  const consumerSelector =
    event.key === ' ' ? SPACE_CONSUMER_SELECTOR : KEY_CONSUMER_SELECTOR;
  if ((event.target as Element).closest(consumerSelector)) return;
  event.preventDefault();
  handler();
}

/** Handles keys anywhere on the page while the screen is focused. */
export function useKeyboardShortcuts(
  shortcuts: Shortcuts,
  isEnabled = true,
): void {
  const isListening = useIsFocused() && isEnabled && Platform.OS === 'web';
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) =>
    runShortcut(shortcuts, event),
  );
  useEffect(() => {
    if (!isListening) return;
    document.body.addEventListener('keydown', handleKeyDown);
    return () => document.body.removeEventListener('keydown', handleKeyDown);
  }, [isListening]);
}

/** Returns props with which a focused view handles keys before the page does. */
export function createKeyProps(shortcuts: Shortcuts): object {
  return Platform.OS === 'web'
    ? { onKeyDown: (event: KeyboardEvent) => runShortcut(shortcuts, event) }
    : {};
}
