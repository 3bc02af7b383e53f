import type { ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import Card from '@app/components/Card';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import { SPACING } from '@app/theme';

import type { DisplayedLine } from '../sync/applyPendingOperations';
import CartLineRow from './CartLineRow';
import CartNotices from './CartNotices';
import CheckoutSummary from './CheckoutSummary';
import FulfilmentSection from './FulfilmentSection';
import StoreCodeRow from './StoreCodeRow';

const SIDEBAR_WIDTH = 340;

interface CartContentProps {
  lines: DisplayedLine[];
  onRefresh: () => unknown;
  onShowStoreCode: () => void;
}

/** The lines, newest first. In a wide window the summary stays beside them while they scroll. */
export default function CartContent({
  lines,
  onRefresh,
  onShowStoreCode,
}: CartContentProps): ReactElement {
  const { isWide } = useBreakpoint();
  const { gutter } = useContentFrame('wide');
  const refreshProps = usePullToRefresh(onRefresh);
  const sections = (
    <View style={styles.sections}>
      {isWide && (
        <Card>
          <CheckoutSummary />
        </Card>
      )}
      <StoreCodeRow onPress={onShowStoreCode} />
      <FulfilmentSection />
    </View>
  );

  return (
    <>
      <FlatList
        data={[...lines].reverse()}
        keyExtractor={line => line.productId}
        renderItem={({ item, index }) => (
          <CartLineRow
            line={item}
            isFirst={index === 0}
            isLast={index === lines.length - 1}
          />
        )}
        ListHeaderComponent={CartNotices}
        ListFooterComponent={isWide ? null : sections}
        windowSize={5}
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        {...refreshProps}
        contentContainerStyle={[
          styles.list,
          {
            paddingLeft: gutter,
            paddingRight: gutter + (isWide ? SIDEBAR_WIDTH + SPACING.xl : 0),
          },
        ]}
      />
      {isWide && (
        <ScrollView style={[styles.sidebar, { right: gutter }]}>
          {sections}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.lg },
  sections: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  sidebar: {
    position: 'absolute',
    top: 0,
    maxHeight: '100%',
    width: SIDEBAR_WIDTH,
  },
});
