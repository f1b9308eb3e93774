import type {
  PullResponse,
  PushRequest,
  PushResponse,
  PushResult,
  SyncRecord,
} from '../../src/api/apiTypes';
import { compareVersions } from '../../src/sync/records/recordVersion';
import { findRejectionCode, getMediaId, getParentKey, getRecordKey } from './recordRules';
import { HttpError } from './responses';

export const MAX_BATCH_SIZE = 500;
const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60_000;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const ORPHAN_TOMBSTONE = {
  updatedAt: 0,
  changeId: '00000000-0000-0000-0000-000000000000',
  deleted: true,
  fields: null,
} as const;

/** The records and media of one account. */
export interface CloudCopy {
  syncEpoch: string;
  /** By record key, in the order of `serverTimestamp`. */
  rows: Map<string, { record: SyncRecord; serverTimestamp: number }>;
  mediaBytes: Map<string, Uint8Array>;
  lastServerTimestamp: number;
  purgedThrough: number;
}

export interface CloudCopyOptions {
  getCurrentTime(): number;
  maxRecordCount?: number;
  maxMediaCount?: number;
}

export function createCloudCopy(syncEpoch: string): CloudCopy {
  return {
    syncEpoch,
    rows: new Map(),
    mediaBytes: new Map(),
    lastServerTimestamp: 0,
    purgedThrough: 0,
  };
}

export function listRecords(copy: CloudCopy): SyncRecord[] {
  return Array.from(copy.rows.values(), (row) => row.record);
}

function findParent(copy: CloudCopy, record: SyncRecord): SyncRecord | undefined {
  const parentKey = getParentKey(record);
  return parentKey === null ? undefined : copy.rows.get(parentKey)?.record;
}

function listReferencedMediaIds(copy: CloudCopy): string[] {
  return listRecords(copy).flatMap((record) => getMediaId(record) ?? []);
}

function storeRecord(copy: CloudCopy, record: SyncRecord, currentTime: number) {
  const key = getRecordKey(record);
  copy.lastServerTimestamp = Math.max(currentTime * 1000, copy.lastServerTimestamp + 1);
  copy.rows.delete(key);
  copy.rows.set(key, { record, serverTimestamp: copy.lastServerTimestamp });
}

function deleteOrphans(copy: CloudCopy, currentTime: number) {
  for (const record of listRecords(copy)) {
    const { type, id, deleted } = record;
    if (deleted || (type !== 'photo' && type !== 'labelReference')) continue;
    const box = findParent(copy, record);
    if (!box || box.deleted) storeRecord(copy, { type, id, ...ORPHAN_TOMBSTONE }, currentTime);
  }
  const referencedIds = new Set(listReferencedMediaIds(copy));
  copy.mediaBytes = new Map([...copy.mediaBytes].filter(([id]) => referencedIds.has(id)));
}

export function pushRecords(
  copy: CloudCopy,
  { records, ifUnchangedSince = Infinity }: PushRequest,
  { getCurrentTime, maxRecordCount = Infinity }: CloudCopyOptions,
): PushResponse {
  if (records.length > MAX_BATCH_SIZE) throw new HttpError('invalid_request');
  if (copy.lastServerTimestamp > ifUnchangedSince) throw new HttpError('precondition_failed');
  const serverTime = getCurrentTime();
  const receivedKeys = new Set<string>();

  function findBatchRejectionCode(key: string) {
    if (receivedKeys.has(key)) return 'duplicate_record';
    const isOverQuota = !copy.rows.has(key) && copy.rows.size >= maxRecordCount;
    return isOverQuota ? 'record_quota_exceeded' : null;
  }

  const results = records.map((record): PushResult => {
    const key = getRecordKey(record);
    const code = findRejectionCode(record, serverTime) ?? findBatchRejectionCode(key);
    if (code) return { status: 'rejected', code, message: 'Rejected by the fake backend.' };
    receivedKeys.add(key);

    const storedRecord = copy.rows.get(key)?.record;
    const order = storedRecord ? compareVersions(record, storedRecord) : 1;
    if (storedRecord && order < 0) return { status: 'superseded', winner: storedRecord };
    if (order > 0) storeRecord(copy, record, serverTime);
    return { status: 'accepted' };
  });
  deleteOrphans(copy, serverTime);
  return { results, cursor: copy.lastServerTimestamp, serverTime };
}

export function pullRecords(
  copy: CloudCopy,
  { since, purgedThrough, limit }: Record<'since' | 'purgedThrough' | 'limit', number>,
  { getCurrentTime }: CloudCopyOptions,
): PullResponse {
  if (since > 0 && copy.purgedThrough > Math.max(since, purgedThrough)) {
    throw new HttpError('cursor_expired');
  }
  const rows = [...copy.rows.values()].filter((row) => row.serverTimestamp > since);
  const hasMore = rows.length > limit;
  const missingMediaIds = listReferencedMediaIds(copy).filter((id) => !copy.mediaBytes.has(id));
  return {
    records: rows.slice(0, limit).map((row) => row.record),
    cursor: hasMore ? rows[limit - 1].serverTimestamp : copy.lastServerTimestamp,
    hasMore,
    purgedThrough: copy.purgedThrough,
    missingMediaIds: hasMore ? [] : missingMediaIds,
    serverTime: getCurrentTime(),
  };
}

export function uploadMedia(
  copy: CloudCopy,
  mediaId: string,
  bytes: Uint8Array,
  { maxMediaCount = Infinity }: CloudCopyOptions,
): void {
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new HttpError('unsupported_media_type');
  }
  if (!listReferencedMediaIds(copy).includes(mediaId)) throw new HttpError('media_not_referenced');
  if (copy.mediaBytes.has(mediaId)) return;
  if (copy.mediaBytes.size >= maxMediaCount) throw new HttpError('media_quota_exceeded');
  copy.mediaBytes.set(mediaId, bytes);
}

export function downloadMedia(copy: CloudCopy, mediaId: string): Uint8Array {
  const bytes = copy.mediaBytes.get(mediaId);
  if (!bytes) throw new HttpError('media_not_found');
  return bytes;
}

/** Removes expired tombstones, except those of the ancestors of a live record. */
export function purgeTombstones(copy: CloudCopy, currentTime: number): void {
  const ancestors = new Set<SyncRecord>();
  for (const record of listRecords(copy).filter(({ deleted }) => !deleted)) {
    for (let parent = findParent(copy, record); parent; parent = findParent(copy, parent)) {
      ancestors.add(parent);
    }
  }
  const expiryTimestamp = (currentTime - TOMBSTONE_RETENTION_MS) * 1000;
  for (const [key, { record, serverTimestamp }] of copy.rows) {
    if (!record.deleted || serverTimestamp > expiryTimestamp || ancestors.has(record)) continue;
    copy.rows.delete(key);
    copy.purgedThrough = Math.max(copy.purgedThrough, serverTimestamp);
  }
}
