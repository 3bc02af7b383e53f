import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Dialog from '@app/components/Dialog';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useDebounce } from '@app/hooks/useDebounce';

import DraggableSheet, { SHEET_ANIMATION } from './DraggableSheet';
import SheetLayout, { type SheetContent } from './SheetLayout';

interface SheetProps extends SheetContent {
  isOpen: boolean;
  /** Keeps the height constant, for content that changes while the sheet is open. */
  isFullHeight?: boolean;
}

/** A bottom sheet, or a centred dialog in a wide window. Its content scrolls. */
export default function Sheet({
  isOpen,
  isFullHeight = false,
  ...content
}: SheetProps): ReactElement | null {
  const { isWide } = useBreakpoint();
  const wasOpen = useDebounce(isOpen, SHEET_ANIMATION.duration);

  if (!isWide) {
    return isOpen || wasOpen ? (
      <DraggableSheet
        isOpen={isOpen}
        isFullHeight={isFullHeight}
        {...content}
      />
    ) : null;
  }
  return isOpen ? (
    <Dialog label={content.title} maxWidth={480} onClose={content.onClose}>
      <View style={[styles.dialogContent, isFullHeight && styles.fullHeight]}>
        <SheetLayout {...content} ScrollComponent={ScrollView} />
      </View>
    </Dialog>
  ) : null;
}

const styles = StyleSheet.create({
  dialogContent: { flexShrink: 1 },
  fullHeight: { height: 640 },
});
