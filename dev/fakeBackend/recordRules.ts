import type { RejectionCode, SyncRecord } from '../../src/api/apiTypes';
import { MAX_NAME_LENGTH } from '../../src/config/limits';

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

/** Checks a subset of the server's schema: storable characters and the length of a name. */
function isValidField([fieldName, value]: [string, unknown]): boolean {
  if (typeof value !== 'string') return true;
  if (fieldName === 'name' && [...value].length > MAX_NAME_LENGTH) return false;
  return !UNSTORABLE_CHARACTER.test(value);
}

export function findRejectionCode(record: SyncRecord, currentTime: number): RejectionCode | null {
  if (!Object.entries(record.fields ?? {}).every(isValidField)) return 'invalid_record';
  return record.updatedAt > currentTime + MAX_CLOCK_SKEW_MS ? 'updated_at_in_future' : null;
}
