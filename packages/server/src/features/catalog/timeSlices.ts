import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const SLICE_DURATION_MS = 1;

/** Calls `visitItem` for each item, and lets pending requests run between slices. */
export async function visitInSlices<Item>(
  items: Iterable<Item>,
  signal: AbortSignal,
  visitItem: (item: Item) => void,
): Promise<void> {
  let deadline = 0;
  for (const item of items) {
    // Yielding before the first item also lets a query that the caller has just started reach the database.
    if (performance.now() >= deadline) {
      await yieldToEventLoop(undefined, { signal });
      deadline = performance.now() + SLICE_DURATION_MS;
    }
    visitItem(item);
  }
}
