import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const MIN_SLICE_MS = 1;
const MAX_SLICE_MS = 20;
/** A slice grows with the time that requests took before it, so that a busy server still applies a bulk change. */
const SLICE_TO_PAUSE_RATIO = 0.5;

/** Calls `visitItem` for each item, and lets pending requests run between slices. */
export async function visitInSlices<Item>(
  items: Iterable<Item>,
  signal: AbortSignal,
  visitItem: (item: Item) => void,
): Promise<void> {
  let deadline = 0;
  for (const item of items) {
    const pauseStartTime = performance.now();
    // Yielding before the first item also lets a query that the caller has just started reach the database.
    if (pauseStartTime >= deadline) {
      await yieldToEventLoop(undefined, { signal });
      const startTime = performance.now();
      const sliceMs = (startTime - pauseStartTime) * SLICE_TO_PAUSE_RATIO;
      deadline =
        startTime + Math.min(Math.max(sliceMs, MIN_SLICE_MS), MAX_SLICE_MS);
    }
    visitItem(item);
  }
}
