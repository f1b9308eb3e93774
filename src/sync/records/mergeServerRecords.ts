import type { RecordOfType, RecordType, SyncRecord } from '../../api/apiTypes';
import { trackBoxVersions } from '../conflicts/trackBoxVersions';
import { upsertStoredState } from '../storedState';
import { RECORD_MAPPERS } from './recordMappers';
import {
  filterRecordsByType,
  selectRowsById,
  updateSyncColumns,
  upsertRows,
  type RecordRow,
} from './recordTables';
import { compareVersions } from './recordVersion';
import type { SyncTransaction } from './syncTransaction';

/** The server's version of a record, and the local row as it was before the merge. */
export interface VersionPair<Type extends RecordType> {
  record: RecordOfType<Type>;
  localRow: RecordRow<Type> | undefined;
  winner: 'server' | 'local' | 'equal';
}

async function pairWithLocalRows<Type extends RecordType>(
  { executor }: SyncTransaction,
  type: Type,
  records: RecordOfType<Type>[],
): Promise<VersionPair<Type>[]> {
  const recordIds = records.map((record) => record.id);
  const localRows = await selectRowsById(executor, type, recordIds);
  return records.map((record) => {
    const localRow = localRows.get(record.id);
    const order = localRow ? compareVersions(record, localRow) : 1;
    if (order === 0) return { record, localRow, winner: 'equal' };
    return { record, localRow, winner: order > 0 ? 'server' : 'local' };
  });
}

async function mergeRecordsOfType<Type extends RecordType>(
  transaction: SyncTransaction,
  type: Type,
  records: SyncRecord[],
): Promise<VersionPair<Type>[]> {
  const pairs = await pairWithLocalRows(transaction, type, filterRecordsByType(records, type));
  const { toRow, getMediaId } = RECORD_MAPPERS[type];
  const newerRows: RecordRow<Type>[] = [];
  const cleanIds: string[] = [];
  const dirtyIds: string[] = [];

  for (const { record, localRow, winner } of pairs) {
    if (winner === 'local') dirtyIds.push(record.id);
    if (winner === 'equal' && (localRow?.dirty || localRow?.unseen)) cleanIds.push(record.id);
    const newerRow = winner === 'server' ? toRow(record, localRow) : null;
    if (!newerRow) continue;
    newerRows.push(newerRow);
    const previousMediaId = localRow && getMediaId?.(localRow);
    if (previousMediaId && previousMediaId !== getMediaId?.(newerRow)) {
      transaction.deleteMediaAfterCommit([previousMediaId]);
    }
  }

  const { executor } = transaction;
  await upsertRows(executor, type, newerRows);
  await updateSyncColumns(executor, type, cleanIds, { dirty: false, unseen: false });
  await updateSyncColumns(executor, type, dirtyIds, { dirty: true, unseen: false });
  if (newerRows.length > 0) transaction.notifyAfterCommit();
  return pairs;
}

function isUnsentDeletionReverted({ record, localRow, winner }: VersionPair<'box'>): boolean {
  return winner === 'server' && !record.deleted && !!localRow?.deleted && localRow.dirty;
}

/**
 * Stores each of `records` that is newer than its local row. A local row that is newer than the
 * server's becomes dirty, and one with the same version becomes clean.
 */
export async function mergeServerRecords(
  transaction: SyncTransaction,
  records: SyncRecord[],
): Promise<void> {
  await mergeRecordsOfType(transaction, 'space', records);
  await mergeRecordsOfType(transaction, 'location', records);
  const boxPairs = await mergeRecordsOfType(transaction, 'box', records);
  await mergeRecordsOfType(transaction, 'photo', records);
  await mergeRecordsOfType(transaction, 'labelReference', records);

  await trackBoxVersions(transaction, boxPairs);
  // The deletion removed the box's photos and label from this device only. They did not change on
  // the server, so only a pull from cursor 0 returns them.
  if (boxPairs.some(isUnsentDeletionReverted)) {
    await upsertStoredState(transaction.executor, { fullPullStatus: 'required' });
  }
}
