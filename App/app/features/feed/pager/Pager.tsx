import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useDebounce } from '@app/hooks/useDebounce';

import { useFlingSuppression } from '../browser/useFlingSuppression';
import { type PagerController, SETTLE_DURATION_MS } from './usePager';

// Android does not clip a cropped video's surface, which would extend from an adjacent page into the visible one.
const HIDDEN_PAGE_DISTANCE_FACTOR = Platform.OS === 'android' ? 2 : 1;

/** During a drag that is about to turn the page, one page is `leaving` and another `entering`. */
export type PageState = 'visible' | 'leaving' | 'entering' | 'offScreen';

function getPageState(step: number, pendingStep: number): PageState {
  if (step === 0) return pendingStep === 0 ? 'visible' : 'leaving';
  return step === pendingStep ? 'entering' : 'offScreen';
}

interface PageProps {
  pager: PagerController;
  slot: number;
  children: ReactElement;
}

function Page({ pager, slot, children }: PageProps): ReactElement {
  const { axis, offset, pageSize } = pager;
  const isOffScreen = slot !== pager.slot;
  const animatedStyle = useAnimatedStyle(() => {
    const pageCount = slot - offset.get();
    const factor = Math.abs(pageCount) >= 1 ? HIDDEN_PAGE_DISTANCE_FACTOR : 1;
    const distance = pageCount * factor * pageSize;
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
  renderItem: (item: Item, state: PageState) => ReactElement;
}

/** Mounts the current item and its two neighbours, however long the list is. */
export default function Pager<Item>({
  pager,
  items,
  getKey,
  renderItem,
}: PagerProps<Item>): ReactElement {
  const { index, slot, pendingStep } = pager;
  const viewportRef = useFlingSuppression();
  // The mounted range follows once the page has settled, so that mounting does not interrupt the animation.
  const centerStep = clamp(
    useDebounce(slot, SETTLE_DURATION_MS) - slot,
    Math.max(0, pendingStep) - 1,
    Math.min(0, pendingStep) + 1,
  );

  function renderPage(step: number): ReactElement | null {
    const item = items[index + step];
    return item === undefined ? null : (
      <Page key={getKey(item)} pager={pager} slot={slot + step}>
        {renderItem(item, getPageState(step, pendingStep))}
      </Page>
    );
  }

  return (
    <GestureDetector gesture={pager.gesture}>
      <View ref={viewportRef} style={styles.viewport}>
        {[centerStep - 1, centerStep, centerStep + 1].map(renderPage)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    // Gives the page its own layer in a browser, so moving it repaints nothing.
    backfaceVisibility: 'hidden',
  },
});
