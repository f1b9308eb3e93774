import { yieldToEventLoop } from './yieldToEventLoop';

const BATCH_SIZE = 500;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** Processes `items` in order, yielding to the event loop between batches so that the UI draws. */
export async function runInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch);
    onProgress?.({ completedCount: startIndex + batch.length, totalCount: items.length });
  }
}
