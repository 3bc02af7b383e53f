import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderShownContext } from '@react-navigation/elements';

import OfflineBanner from '@app/components/OfflineBanner';
import { useToastPosition } from '@app/components/OverlayProvider';
import Sidebar, { SIDEBAR_INSET } from '@app/components/Sidebar';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { type ContentWidth, createThemedStyles, SPACING } from '@app/theme';

import ScrollingContent from './ScrollingContent';

export interface ScreenFrameProps {
  children: ReactNode;
  /** Pass false when the content scrolls by itself; it then fills the screen without padding. */
  isScrollable?: boolean;
  maxWidth?: ContentWidth;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Stays beside the scrolling content; for wide windows. */
  sidebar?: ReactNode;
  /** Covers the content, which stays mounted and keeps its scroll position. */
  overlay?: ReactNode;
  onRefresh?: () => unknown;
  scrollRef?: RefObject<ScrollView | null>;
}

export default function Screen({
  children,
  isScrollable = true,
  maxWidth = 'narrow',
  header,
  footer,
  sidebar,
  overlay,
  onRefresh,
  scrollRef,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useContentFrame(maxWidth);
  const { isWide } = useBreakpoint();

  // Undefined in a modal, and 0 in a wide window, whose tab bar is at the top.
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomBarHeight = tabBarHeight ?? 0;
  const hasTopBar =
    useContext(HeaderShownContext) || (isWide && tabBarHeight !== undefined);
  const bottomInset = bottomBarHeight > 0 ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  useToastPosition({
    edge: 'bottom',
    offset: bottomBarHeight + (footer ? footerHeight : 0),
  });

  // Derived from the screen's height, because an iOS modal starts lower than its header's height.
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const screenTop = windowHeight - screenHeight - bottomBarHeight;

  return (
    <KeyboardAvoidingView
      // A flattened view would hide the scroll view from an iOS large title.
      collapsable={false}
      behavior="padding"
      keyboardVerticalOffset={screenTop}
      onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
      style={styles.screen}
    >
      {(!!header || !hasTopBar) && (
        <View
          style={[
            !!header && styles.header,
            !hasTopBar && { paddingTop: insets.top },
          ]}
        >
          {header}
        </View>
      )}
      <View style={styles.fixedContent}>
        <View
          collapsable={false}
          aria-hidden={!!overlay}
          {...(!!overlay && { inert: true })}
          style={styles.fixedContent}
        >
          {isScrollable ? (
            <ScrollingContent
              ref={scrollRef}
              onRefresh={onRefresh}
              style={[
                {
                  paddingLeft: gutter,
                  paddingRight: gutter + (sidebar ? SIDEBAR_INSET : 0),
                },
                !footer && { marginBottom: bottomInset },
              ]}
            >
              {children}
            </ScrollingContent>
          ) : (
            <>
              {/* On iOS, a list extends under the header, which would cover the banner. */}
              {Platform.OS !== 'ios' && <OfflineBanner />}
              <View style={styles.fixedContent}>{children}</View>
              {Platform.OS === 'ios' && <OfflineBanner />}
            </>
          )}
        </View>
        {!!sidebar && <Sidebar gutter={gutter}>{sidebar}</Sidebar>}
        {!!overlay && <View style={styles.overlay}>{overlay}</View>}
      </View>
      {footer ? (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              paddingHorizontal: gutter,
              paddingBottom: SPACING.md + bottomInset,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.card },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.card },
  fixedContent: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
}));
