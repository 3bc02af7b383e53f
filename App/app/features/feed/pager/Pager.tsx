import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PagerController } from './usePager';

interface PageProps {
  pager: PagerController;
  slot: number;
  children: ReactElement;
}

function Page({ pager, slot, children }: PageProps): ReactElement {
  const { axis, offset, pageSize } = pager;
  const isOffScreen = slot !== pager.slot;
  const animatedStyle = useAnimatedStyle(() => {
    const distance = (slot - offset.get()) * pageSize;
    return {
      transform: [
        axis === 'x' ? { translateX: distance } : { translateY: distance },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden={isOffScreen}
      {...{ inert: isOffScreen }}
      style={[styles.page, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface PagerProps<Item> {
  pager: PagerController;
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, isCurrent: boolean) => ReactElement;
}

/** Mounts the current item and its two neighbours, however long the list is. */
export default function Pager<Item>({
  pager,
  items,
  getKey,
  renderItem,
}: PagerProps<Item>): ReactElement {
  // The new neighbour mounts in a later render, so it does not delay the video that arrived.
  const deferredSlot = useDeferredValue(pager.slot);

  function renderPage(step: number): ReactElement | null {
    const item = items[pager.index + step];
    const slot = pager.slot + step;
    const isDeferred = step !== 0 && Math.abs(slot - deferredSlot) > 1;
    return item === undefined || isDeferred ? null : (
      <Page key={getKey(item)} pager={pager} slot={slot}>
        {renderItem(item, step === 0)}
      </Page>
    );
  }

  return (
    <GestureDetector gesture={pager.gesture}>
      <View style={styles.viewport}>{[-1, 0, 1].map(renderPage)}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
