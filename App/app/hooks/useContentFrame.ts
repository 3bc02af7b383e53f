import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS, type ContentWidth, SPACING } from '@app/theme';

/** The width of the enclosing dialog; null in a screen that fills the window. */
export const FrameWidthContext = createContext<number | null>(null);

interface ContentFrame {
  contentWidth: number;
  /** The horizontal padding that centres the content and leaves the scroll bar at the window's edge. */
  gutter: number;
}

export function useContentFrame(maxWidth: ContentWidth): ContentFrame {
  const windowWidth = useWindowDimensions().width;
  const width = use(FrameWidthContext) ?? windowWidth;
  const { left, right } = useSafeAreaInsets();
  const gutter = Math.max(
    SPACING.lg + Math.max(left, right),
    Math.floor((width - CONTENT_WIDTHS[maxWidth]) / 2),
  );
  return { contentWidth: width - 2 * gutter, gutter };
}
