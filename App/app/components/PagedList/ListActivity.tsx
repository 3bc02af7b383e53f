import {
  Activity,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
} from 'react';
import { Platform } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';

interface ListActivityProps {
  listRef: RefObject<Pick<FlashListRef<unknown>, 'getScrollableNode'> | null>;
  children: ReactNode;
}

/**
 * Pauses a list's effects while the website hides its screen with `display: none`.
 * The list would otherwise measure every row as empty, load all pages and lose its position.
 */
export default function ListActivity({
  listRef,
  children,
}: ListActivityProps): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  useEffect(() => {
    // A scroll that ends while the screen is hidden reports offset 0, and the browser restores the real one without an event.
    if (!isHidden && Platform.OS === 'web')
      listRef.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'));
  }, [isHidden, listRef]);
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>;
}
