import type { SyncRecord } from './recordSchemas.js';

export type RecordIdentity = Pick<SyncRecord, 'type' | 'id'>;

export function getRecordKey({ type, id }: RecordIdentity): string {
  return `${type}:${id}`;
}

/** The later `updatedAt` wins, and the greater `changeId` breaks a tie. */
export function isNewerVersion(record: SyncRecord, other: SyncRecord): boolean {
  return record.updatedAt === other.updatedAt
    ? record.changeId > other.changeId
    : record.updatedAt > other.updatedAt;
}

/** Returns null for a Space and for a tombstone without fields. */
export function getParentId(record: SyncRecord): string | null {
  if (record.fields === null) return null;
  switch (record.type) {
    case 'space':
      return null;
    case 'location':
      return record.fields.spaceId;
    case 'box':
      return record.fields.locationId;
    case 'photo':
      return record.fields.boxId;
    case 'labelReference':
      return record.id;
  }
}

/** Returns the box id of a live photo or label, and null for every other record. */
export function getOwningBoxId(record: SyncRecord): string | null {
  return record.type === 'photo' || record.type === 'labelReference' ? getParentId(record) : null;
}

/** Returns the media id that a live record names, if any. */
export function getMediaId(record: SyncRecord): string | null {
  if (record.deleted) return null;
  if (record.type === 'photo') return record.id;
  return record.type === 'labelReference' ? record.fields.referenceImageId : null;
}
