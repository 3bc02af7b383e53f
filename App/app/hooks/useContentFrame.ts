import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS, type ContentWidth, SPACING } from '@app/theme';

interface ContentFrame {
  contentWidth: number;
  /** The horizontal padding that centres the content and leaves the scroll bar at the window's edge. */
  gutter: number;
}

export function useContentFrame(maxWidth: ContentWidth): ContentFrame {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const gutter = Math.max(
    SPACING.lg + Math.max(left, right),
    Math.floor((width - CONTENT_WIDTHS[maxWidth]) / 2),
  );
  return { contentWidth: width - 2 * gutter, gutter };
}
