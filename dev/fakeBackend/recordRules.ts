import type { RejectionCode, SyncRecord } from '../../src/api/apiTypes';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;
/** In Unicode mode, the surrogate range matches only lone surrogates. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export function getRecordKey({ type, id }: Pick<SyncRecord, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

/** Returns null for a Space, and for a tombstone without fields. */
export function getParentKey({ type, id, fields }: SyncRecord): string | null {
  if (type === 'space' || !fields) return null;
  if (type === 'location') return getRecordKey({ type: 'space', id: fields.spaceId });
  if (type === 'box') return getRecordKey({ type: 'location', id: fields.locationId });
  return getRecordKey({ type: 'box', id: type === 'photo' ? fields.boxId : id });
}

export function getMediaId(record: SyncRecord): string | null {
  if (record.deleted) return null;
  if (record.type === 'labelReference') return record.fields.referenceImageId;
  return record.type === 'photo' ? record.id : null;
}

export function findRejectionCode(record: SyncRecord, currentTime: number): RejectionCode | null {
  const fieldValues = Object.values(record.fields ?? {});
  if (fieldValues.some((value) => UNSTORABLE_CHARACTER.test(String(value)))) {
    return 'invalid_record';
  }
  return record.updatedAt > currentTime + MAX_CLOCK_SKEW_MS ? 'updated_at_in_future' : null;
}
