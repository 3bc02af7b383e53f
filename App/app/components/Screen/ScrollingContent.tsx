import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';
import {
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import OfflineBanner from '@app/components/OfflineBanner';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import { SPACING } from '@app/theme';

import { ScrollIntoViewContext } from './useScrollIntoView';

/** Keeps a field's label, and the offline banner, above the field. */
const SCROLL_MARGIN = 96;

interface ScrollingContentProps {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  onRefresh?: () => unknown;
  ref?: RefObject<ScrollView | null>;
}

export default function ScrollingContent({
  children,
  style,
  onRefresh,
  ref,
}: ScrollingContentProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  const contentRef = useRef<View>(null);

  const scrollIntoView = (view: View): void =>
    view.measureLayout(contentRef.current!, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(y - SCROLL_MARGIN, 0) }),
    );

  return (
    <ScrollView
      ref={scrollRef}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      stickyHeaderIndices={[0]}
      contentContainerStyle={styles.container}
    >
      <View>
        <OfflineBanner />
      </View>
      <View ref={contentRef} style={[styles.content, style]}>
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});
