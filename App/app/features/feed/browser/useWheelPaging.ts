import { useState } from 'react';
import { Platform } from 'react-native';

import type { PagerController } from '../pager/usePager';
import { createWheelStepper } from './wheelStepper';

/** Returns props with which a view turns the pages of `pager` by mouse wheel or trackpad. */
export function useWheelPaging({ axis, moveBy }: PagerController): object {
  const [getStep] = useState(createWheelStepper);

  function handleWheel({
    deltaX,
    deltaY,
    ctrlKey,
    timeStamp,
  }: WheelEvent): void {
    const [delta, crossDelta] =
      axis === 'x' ? [deltaX, deltaY] : [deltaY, deltaX];
    // With ctrlKey, the event is a zoom.
    if (ctrlKey || Math.abs(delta) <= Math.abs(crossDelta)) return;
    const step = getStep(delta, timeStamp);
    if (step !== 0) moveBy(step);
  }
  return Platform.OS === 'web' ? { onWheel: handleWheel } : {};
}
