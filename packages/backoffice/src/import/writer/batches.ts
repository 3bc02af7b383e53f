import type { ProgressListener } from '../importer';

const BATCH_SIZE = 10_000;

export async function processInBatches<Item>(
  stage: string,
  items: Item[],
  onProgress: ProgressListener,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const batch = items.slice(offset, offset + BATCH_SIZE);
    await processBatch(batch);
    onProgress(stage, offset + batch.length, items.length);
  }
}
