import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import Card from '@app/components/Card';
import Sidebar, { SIDEBAR_INSET } from '@app/components/Sidebar';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import { SPACING } from '@app/theme';

import { useLineRemoval } from '../hooks/useLineRemoval';
import type { DisplayedLine } from '../sync/applyPendingOperations';
import CartCodeRow from './CartCodeRow';
import CartLineRow from './CartLineRow';
import CartNotices from './CartNotices';
import CheckoutSummary from './CheckoutSummary';
import FulfilmentSection from './FulfilmentSection';

interface CartContentProps {
  lines: DisplayedLine[];
  onRefresh: () => unknown;
  onShowCartCode: () => void;
}

/** The lines, newest first. In a wide window the summary stays beside them while they scroll. */
export default function CartContent({
  lines,
  onRefresh,
  onShowCartCode,
}: CartContentProps): ReactElement {
  const { isWide } = useBreakpoint();
  const { gutter } = useContentFrame('wide');
  const refreshProps = usePullToRefresh(onRefresh);
  const removeLine = useLineRemoval();
  const sections = (
    <>
      <CartCodeRow onPress={onShowCartCode} />
      <FulfilmentSection />
    </>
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
            onRemove={removeLine}
          />
        )}
        ListHeaderComponent={CartNotices}
        ListFooterComponent={
          isWide ? null : <View style={styles.sections}>{sections}</View>
        }
        windowSize={5}
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        {...refreshProps}
        contentContainerStyle={[
          styles.list,
          {
            paddingLeft: gutter,
            paddingRight: gutter + (isWide ? SIDEBAR_INSET : 0),
          },
        ]}
      />
      {isWide && (
        <Sidebar gutter={gutter}>
          <Card>
            <CheckoutSummary />
          </Card>
          {sections}
        </Sidebar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.lg },
  sections: { gap: SPACING.lg, paddingVertical: SPACING.lg },
});
