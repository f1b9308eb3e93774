import { and, eq } from 'drizzle-orm';
import type { RecordOfType } from '../../api/apiTypes';
import { isOneOf } from '../../database/conditions';
import type { QueryExecutor } from '../../database/database';
import { boxBaseVersions, boxConflicts, unacknowledgedChanges } from '../../database/syncSchema';
import type { VersionPair } from '../records/mergeServerRecords';
import type { SyncTransaction } from '../records/syncTransaction';
import { saveBaseVersions } from './baseVersions';
import { findLostTexts, type LostText } from './findLostTexts';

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

/** The same text is lost again when its version is pulled twice before the winner is pushed. */
async function insertConflict(executor: QueryExecutor, boxId: string, lostText: LostText) {
  await executor
    .delete(boxConflicts)
    .where(
      and(
        eq(boxConflicts.boxId, boxId),
        eq(boxConflicts.field, lostText.field),
        eq(boxConflicts.text, lostText.text),
      ),
    );
  await executor.insert(boxConflicts).values({ boxId, ...lostText });
}

/** Keeps the texts that a merge of `pairs` overwrites, and advances the base versions. */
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

    const lostTexts = findLostTexts({
      base: baseVersions.get(record.id),
      local: localRow,
      remote: { ...record, ...record.fields },
    });
    for (const lostText of lostTexts) {
      await insertConflict(executor, record.id, lostText);
      notifyAfterCommit();
    }
  }
  await saveBaseVersions(executor, newBaseVersions);
}
