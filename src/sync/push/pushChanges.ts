import { hasErrorCode } from '../../api/apiError';
import type { PushResponse, RejectionCode } from '../../api/apiTypes';
import { saveUnacknowledgedChanges } from '../conflicts/baseVersions';
import { filterRecordsByType } from '../records/recordTables';
import type { CycleContext } from '../syncTypes';
import { applyPushResults } from './applyPushResults';
import { buildPushBatch } from './pushBatch';
import type { QueueEntry } from './pushQueue';

/**
 * Pushes `queue` in batches, and returns the codes of the records that the server rejected.
 * It ends, leaving the remaining entries dirty, as soon as the server holds a change from another
 * device after `pulledCursor`. A push therefore never overwrites a version that was not pulled.
 */
export async function pushChanges(
  context: CycleContext,
  queue: QueueEntry[],
  pulledCursor: number,
): Promise<Set<RejectionCode>> {
  const { api, database, syncEpoch } = context;
  const rejectionCodes = new Set<RejectionCode>();
  let ifUnchangedSince = pulledCursor;
  let completedCount = 0;

  while (completedCount < queue.length) {
    context.onProgress?.({ phase: 'push', completedCount, totalCount: queue.length });
    const { records, entryCount } = await database.runQuery(async (executor) => {
      const batch = await buildPushBatch(executor, queue.slice(completedCount));
      await saveUnacknowledgedChanges(executor, filterRecordsByType(batch.records, 'box'));
      return batch;
    });

    let response: PushResponse;
    try {
      response = await api.pushRecords(syncEpoch, { records, ifUnchangedSince });
    } catch (error) {
      if (hasErrorCode(error, 'precondition_failed')) break;
      throw error;
    }
    await applyPushResults(context, records, response);

    for (const result of response.results) {
      if (result.status === 'rejected') rejectionCodes.add(result.code);
    }
    ifUnchangedSince = response.cursor;
    completedCount += entryCount;
  }
  return rejectionCodes;
}
