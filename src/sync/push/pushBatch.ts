import type { RecordType, SyncRecord } from '../../api/apiTypes';
import { isOneOf } from '../../database/conditions';
import type { QueryExecutor } from '../../database/database';
import { photos } from '../../database/schema';
import { RECORD_MAPPERS } from '../records/recordMappers';
import { selectRowsById, type RecordRow } from '../records/recordTables';
import type { QueueEntry } from './pushQueue';

const MAX_RECORD_COUNT = 500;
/** Bounds the rows that are read for a batch and then do not fit into it. */
const MAX_ENTRY_COUNT = 200;

export interface PushBatch {
  records: SyncRecord[];
  /** How many entries from the start of the queue the batch covers. */
  entryCount: number;
}

interface LocalRecord {
  record: SyncRecord;
  dirty: boolean;
}

interface RecordGroup {
  root: LocalRecord | undefined;
  parents: LocalRecord[];
  children: LocalRecord[];
}

function toLocalRecords<Type extends RecordType>(
  type: Type,
  rows: (RecordRow<Type> | undefined)[],
): LocalRecord[] {
  const { toRecord } = RECORD_MAPPERS[type];
  return rows.flatMap((row) => (row ? { record: toRecord(row), dirty: row.dirty } : []));
}

async function selectRecordGroups(
  executor: QueryExecutor,
  entries: QueueEntry[],
): Promise<RecordGroup[]> {
  const getIds = (type: RecordType) =>
    entries.filter((entry) => entry.type === type).map((entry) => entry.id);
  const boxIds = getIds('box');
  const boxRows = await selectRowsById(executor, 'box', boxIds);
  const labelRows = await selectRowsById(executor, 'labelReference', boxIds);
  const photoRows = await executor.select().from(photos).where(isOneOf(photos.boxId, boxIds));
  const locationRows = await selectRowsById(executor, 'location', [
    ...getIds('location'),
    ...Array.from(boxRows.values(), (box) => box.locationId),
  ]);
  const spaceRows = await selectRowsById(executor, 'space', [
    ...getIds('space'),
    ...Array.from(locationRows.values(), (location) => location.spaceId),
  ]);
  const photoRowsByBoxId = new Map(boxIds.map((id): [string, typeof photoRows] => [id, []]));
  for (const photo of photoRows) photoRowsByBoxId.get(photo.boxId)?.push(photo);

  function getLocationPath(locationId: string) {
    const location = locationRows.get(locationId);
    const space = location && spaceRows.get(location.spaceId);
    return [...toLocalRecords('space', [space]), ...toLocalRecords('location', [location])];
  }

  return entries.map(({ type, id }) => {
    if (type === 'space') {
      return { root: toLocalRecords(type, [spaceRows.get(id)])[0], parents: [], children: [] };
    }
    if (type === 'location') {
      const path = getLocationPath(id);
      return { root: path.at(-1), parents: path.slice(0, -1), children: [] };
    }
    const box = boxRows.get(id);
    return {
      root: toLocalRecords(type, [box])[0],
      parents: box ? getLocationPath(box.locationId) : [],
      children: [
        ...toLocalRecords('photo', photoRowsByBoxId.get(id) ?? []),
        ...toLocalRecords('labelReference', [labelRows.get(id)]),
      ],
    };
  });
}

/**
 * A dirty live record needs its parents and children on the server. A push succeeds only if the
 * server still matches the last pull, which proves that it holds every clean one, except a parent
 * tombstone that it has purged.
 */
function pickRecordsToSend({ root, parents, children }: RecordGroup) {
  const dirtyChildren = children.filter((child) => child.dirty);
  if (!root?.dirty) return dirtyChildren;
  if (root.record.deleted) return [root, ...dirtyChildren];
  const unconfirmedParents = parents.filter((parent) => parent.dirty || parent.record.deleted);
  return [...unconfirmedParents, root, ...dirtyChildren];
}

/** Returns the records of as many entries from the start of `queue` as fit into one request. */
export async function buildPushBatch(
  executor: QueryExecutor,
  queue: QueueEntry[],
): Promise<PushBatch> {
  const recordsByKey = new Map<string, SyncRecord>();
  let entryCount = 0;
  for (const group of await selectRecordGroups(executor, queue.slice(0, MAX_ENTRY_COUNT))) {
    const members = pickRecordsToSend(group);
    if (entryCount > 0 && recordsByKey.size + members.length > MAX_RECORD_COUNT) break;
    for (const { record } of members) recordsByKey.set(`${record.type}:${record.id}`, record);
    entryCount += 1;
  }
  return { records: [...recordsByKey.values()], entryCount };
}
