import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const SLICE_DURATION_MS = 10;

/** Calls `visitItem` for each item, and lets pending requests run between slices. */
export async function visitInSlices<Item>(
  items: Iterable<Item>,
  signal: AbortSignal,
  visitItem: (item: Item) => void,
): Promise<void> {
  let deadline = performance.now() + SLICE_DURATION_MS;
  signal.throwIfAborted();
  for (const item of items) {
    visitItem(item);
    if (performance.now() < deadline) continue;
    await yieldToEventLoop(undefined, { signal });
    deadline = performance.now() + SLICE_DURATION_MS;
  }
}
