import type { RejectionCode } from '../api/apiTypes';
import type { TransferSummary } from './media/runTransfers';
import { transferMedia } from './media/transferMedia';
import { pullChanges } from './pull/pullChanges';
import { pushChanges } from './push/pushChanges';
import { selectPushQueue } from './push/pushQueue';
import type { CycleContext } from './syncTypes';

/** Records that are still dirty after the last round wait for the next cycle. */
const MAX_PUSH_ROUND_COUNT = 3;

export interface ExchangeSummary {
  /** Why the server refused records. They stay dirty. */
  rejectionCodes: Set<RejectionCode>;
  hasQueuedRecords: boolean;
  media: TransferSummary;
}

/**
 * Pulls, pushes and transfers media. A pull follows every push, because it returns the images to
 * upload and the photos and labels that the server tombstoned.
 */
export async function exchangeChanges(context: CycleContext): Promise<ExchangeSummary> {
  let lastPage = await pullChanges(context);
  let queue = await context.database.runQuery(selectPushQueue);
  let rejectionCodes = new Set<RejectionCode>();

  for (let round = 1; round <= MAX_PUSH_ROUND_COUNT; round++) {
    if (queue.length === 0 || rejectionCodes.size > 0) break;
    rejectionCodes = await pushChanges(context, queue, lastPage.cursor);
    // These records now carry the server's time, so the next round can succeed.
    rejectionCodes.delete('updated_at_in_future');
    lastPage = await pullChanges(context);
    queue = await context.database.runQuery(selectPushQueue);
  }

  const media = await transferMedia(context, lastPage.missingMediaIds);
  return { rejectionCodes, hasQueuedRecords: queue.length > 0, media };
}
