import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

import { isScrollable } from '@app/utils/isScrollable';

function consumeTouchMove(event: TouchEvent): void {
  // An expanded caption scrolls natively.
  if (event.cancelable && !event.composedPath().some(isScrollable))
    event.preventDefault();
}

/**
 * Returns a ref for the pager's viewport. Chromium starts a fling after a fast swipe even where
 * nothing scrolls, and discards the next tap as its cancellation, unless the moves were consumed.
 */
export function useFlingSuppression(): RefObject<View | null> {
  const viewportRef = useRef<View & HTMLElement>(null);
  useEffect(() => {
    const viewport = viewportRef.current;
    if (Platform.OS !== 'web' || !viewport) return;
    viewport.addEventListener('touchmove', consumeTouchMove, {
      passive: false,
    });
    return () => viewport.removeEventListener('touchmove', consumeTouchMove);
  }, []);
  return viewportRef;
}
