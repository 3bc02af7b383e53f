import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { IS_BROWSER } from './isBrowser';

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
  const isListening = useIsFocused() && isEnabled && IS_BROWSER;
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
  return IS_BROWSER
    ? { onKeyDown: (event: KeyboardEvent) => runShortcut(shortcuts, event) }
    : {};
}
