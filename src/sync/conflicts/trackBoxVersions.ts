import type { RecordOfType } from '../../api/apiTypes';
import { isOneOf } from '../../database/conditions';
import { saveConflicts } from '../../database/conflictDetection';
import type { QueryExecutor } from '../../database/database';
import { boxBaseVersions, unacknowledgedChanges } from '../../database/syncSchema';
import type { VersionPair } from '../records/mergeServerRecords';
import type { SyncTransaction } from '../records/syncTransaction';
import { saveBaseVersions } from './baseVersions';

async function selectKnownVersions(executor: QueryExecutor, boxIds: string[]) {
  const baseRows = await executor
    .select()
    .from(boxBaseVersions)
    .where(isOneOf(boxBaseVersions.boxId, boxIds));
  const pushedRows = await executor
    .select()
    .from(unacknowledgedChanges)
    .where(isOneOf(unacknowledgedChanges.boxId, boxIds));
  return {
    baseVersions: new Map(baseRows.map((row) => [row.boxId, row])),
    pushedChangeIds: new Map(pushedRows.map((row) => [row.boxId, row.changeId])),
  };
}

/** Keeps the values that a merge of `pairs` overwrites, and advances the base versions. */
export async function trackBoxVersions(
  { executor, notifyAfterCommit }: SyncTransaction,
  pairs: VersionPair<'box'>[],
): Promise<void> {
  if (pairs.length === 0) return;
  const dirtyIds = pairs.filter((pair) => pair.localRow?.dirty).map((pair) => pair.record.id);
  const { baseVersions, pushedChangeIds } = await selectKnownVersions(executor, dirtyIds);
  const newBaseVersions: RecordOfType<'box'>[] = [];

  for (const { record, localRow, winner } of pairs) {
    const isOwnEarlierEdit =
      winner === 'local' && pushedChangeIds.get(record.id) === record.changeId;
    if (winner !== 'local' || isOwnEarlierEdit) newBaseVersions.push(record);
    if (isOwnEarlierEdit || !localRow?.dirty || localRow.deleted || record.deleted) continue;

    const base = baseVersions.get(record.id);
    const remoteBox = { ...record.fields, updatedAt: record.updatedAt };
    const hasConflicts = await saveConflicts(
      executor,
      record.id,
      winner === 'local'
        ? { base, winner: localRow, loser: remoteBox, loserOrigin: 'otherDevice' }
        : { base, winner: remoteBox, loser: localRow, loserOrigin: 'thisDevice' },
    );
    if (hasConflicts) notifyAfterCommit();
  }
  await saveBaseVersions(executor, newBaseVersions);
}
