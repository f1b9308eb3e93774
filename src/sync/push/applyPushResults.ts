import type { PushResponse, PushResult, RecordType, SyncRecord } from '../../api/apiTypes';
import type { QueryExecutor } from '../../database/database';
import { saveBaseVersions } from '../conflicts/baseVersions';
import { mergeServerRecords } from '../records/mergeServerRecords';
import {
  filterRecordsByType,
  RECORD_TYPES,
  selectRowsById,
  updateSyncColumns,
} from '../records/recordTables';
import type { RecordVersion } from '../records/recordVersion';
import { runSyncTransaction } from '../records/syncTransaction';
import { upsertStoredState } from '../storedState';
import type { SyncContext } from '../syncTypes';

type PushedRecord = PushResult & { record: SyncRecord };

async function updateQueuedRows(
  executor: QueryExecutor,
  type: RecordType,
  pushedRecords: PushedRecord[],
  resetVersion: RecordVersion,
) {
  const pushedIds = pushedRecords.map(({ record }) => record.id);
  const localRows = await selectRowsById(executor, type, pushedIds);
  const acceptedIds: string[] = [];
  const rejectedIds: string[] = [];
  const futureIds: string[] = [];

  for (const pushed of pushedRecords) {
    const { id, changeId } = pushed.record;
    // A row that was edited during the request stays dirty.
    if (localRows.get(id)?.changeId !== changeId) continue;
    if (pushed.status === 'accepted') acceptedIds.push(id);
    if (pushed.status !== 'rejected') continue;
    rejectedIds.push(id);
    if (pushed.code === 'updated_at_in_future') futureIds.push(id);
  }

  await updateSyncColumns(executor, type, acceptedIds, { dirty: false });
  await updateSyncColumns(executor, type, rejectedIds, { dirty: true });
  await updateSyncColumns(executor, type, futureIds, resetVersion);
}

/** Stores the server's result for each of the pushed `records`, in one transaction. */
export function applyPushResults(
  context: SyncContext,
  records: SyncRecord[],
  { results, serverTime }: PushResponse,
): Promise<void> {
  const pushedRecords = results.map((result, index) => ({ ...result, record: records[index] }));
  const acceptedRecords = records.filter((_record, index) => results[index].status === 'accepted');
  const winners = results.flatMap((result) =>
    result.status === 'superseded' ? result.winner : [],
  );
  const resetVersion = { updatedAt: serverTime, changeId: context.generateId() };

  return runSyncTransaction(context, async (transaction) => {
    const { executor } = transaction;
    for (const type of RECORD_TYPES) {
      const recordsOfType = pushedRecords.filter(({ record }) => record.type === type);
      await updateQueuedRows(executor, type, recordsOfType, resetVersion);
    }
    await saveBaseVersions(executor, filterRecordsByType(acceptedRecords, 'box'));
    await mergeServerRecords(transaction, winners);
    await upsertStoredState(executor, { lastPushAt: context.getCurrentTime() });
  });
}
