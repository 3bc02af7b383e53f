import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@app/theme';

const SIDEBAR_WIDTH = 340;

/** The padding, beyond the gutter, that keeps content clear of the sidebar. */
export const SIDEBAR_INSET = SIDEBAR_WIDTH + SPACING.xl;

interface SidebarProps {
  gutter: number;
  children: ReactNode;
}

/** Lies over the right padding of scrolling content, whose scroll bar so stays at the window's edge. */
export default function Sidebar({
  gutter,
  children,
}: SidebarProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.sidebar, { right: gutter }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    position: 'absolute',
    top: 0,
    maxHeight: '100%',
    width: SIDEBAR_WIDTH,
  },
  content: { gap: SPACING.lg, paddingVertical: SPACING.lg },
});
