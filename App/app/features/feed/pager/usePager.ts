import { useState } from 'react';
import {
  type PanGesture,
  type PanGestureActiveEvent,
  usePanGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_OFFSET: [number, number] = [-10, 10];
export const SETTLE_DURATION_MS = 260;
const SETTLE_ANIMATION = {
  duration: SETTLE_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
// A swipe counts if it would cover this share of a page, had it continued for this long.
const SWIPE_FRACTION = 0.2;
const PROJECTION_SECONDS = 0.25;
const OVERSCROLL_RESISTANCE = 0.4;
export const PULL_DISTANCE = 56;

interface PagerOptions {
  axis: 'x' | 'y';
  pageSize: number;
  pageCount: number;
  index: number;
  onIndexChange: (index: number) => void;
  /** The user pulled the first page back by `PULL_DISTANCE` and released it. */
  onPull?: () => void;
}

export interface PagerController extends PagerOptions {
  /** The slot of the page at `index`. */
  slot: number;
  /** The step that the drag in progress is about to make: -1, 1, or 0 for none. */
  pendingStep: number;
  /** The scroll offset, in slots. */
  offset: SharedValue<number>;
  gesture: PanGesture;
  moveBy: (step: number) => void;
}

/**
 * Moves exactly one page per swipe, and reports the new index on release, before the page settles.
 * Pages are laid out in slots, which only a move changes: when items are inserted before the
 * current page, `index` grows and nothing on the screen shifts.
 */
export function usePager(options: PagerOptions): PagerController {
  const { axis, pageSize, pageCount, index, onIndexChange, onPull } = options;
  const [slot, setSlot] = useState(0);
  const [pendingStep, setPendingStep] = useState(0);
  const reportedStep = useSharedValue(0);
  const offset = useSharedValue(0);
  const targetSlot = useSharedValue(0);
  const dragOrigin = useSharedValue(0);
  const firstSlot = slot - index;
  const lastSlot = firstSlot + pageCount - 1;
  const isHorizontal = axis === 'x';

  const commitSlot = (nextSlot: number): void => {
    setPendingStep(0);
    setSlot(nextSlot);
    onIndexChange(nextSlot - firstSlot);
  };

  const moveBy = (step: number): void => {
    'worklet';
    const nextSlot = clamp(targetSlot.get() + step, firstSlot, lastSlot);
    targetSlot.set(nextSlot);
    offset.set(withTiming(nextSlot, SETTLE_ANIMATION));
    reportedStep.set(0);
    scheduleOnRN(commitSlot, nextSlot);
  };

  const measureDrag = (
    event: PanGestureActiveEvent,
  ): { distance: number; step: number } => {
    'worklet';
    const distance = isHorizontal ? event.translationX : event.translationY;
    const velocity = isHorizontal ? event.velocityX : event.velocityY;
    // A flick against the drag cancels it.
    const direction = Math.sign(distance);
    const projection = (distance + velocity * PROJECTION_SECONDS) * direction;
    return {
      distance,
      step: projection > pageSize * SWIPE_FRACTION ? -direction : 0,
    };
  };

  const gesture = usePanGesture({
    testID: `pager-${axis}`,
    [isHorizontal ? 'activeOffsetX' : 'activeOffsetY']: ACTIVATION_OFFSET,
    onActivate: () => {
      'worklet';
      dragOrigin.set(offset.get());
    },
    onUpdate: event => {
      'worklet';
      const { distance, step } = measureDrag(event);
      const dragged = dragOrigin.get() - distance / pageSize;
      const bounded = clamp(
        dragged,
        Math.max(firstSlot, targetSlot.get() - 1),
        Math.min(lastSlot, targetSlot.get() + 1),
      );
      offset.set(bounded + (dragged - bounded) * OVERSCROLL_RESISTANCE);

      // A step stays pending while its page is on the screen, so a change of velocity does not toggle it.
      const revealedStep = Math.sign(bounded - targetSlot.get());
      const isPending =
        revealedStep === step || revealedStep === reportedStep.get();
      const nextStep = isPending ? revealedStep : 0;
      if (nextStep !== reportedStep.get()) {
        reportedStep.set(nextStep);
        scheduleOnRN(setPendingStep, nextStep);
      }
    },
    onDeactivate: event => {
      'worklet';
      if (event.canceled) return moveBy(0);
      const { distance, step } = measureDrag(event);
      const isPull =
        targetSlot.get() === firstSlot &&
        distance * OVERSCROLL_RESISTANCE >= PULL_DISTANCE;
      if (isPull && onPull) scheduleOnRN(onPull);
      moveBy(step);
    },
  });

  return { ...options, slot, pendingStep, offset, gesture, moveBy };
}
