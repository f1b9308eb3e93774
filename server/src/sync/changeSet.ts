import {
  getMediaId,
  getOwningBoxId,
  getRecordKey,
  isNewerVersion,
  type RecordIdentity,
} from './records.js';
import type { SyncRecord } from './recordSchemas.js';
import type { PushResult } from './schemas.js';
import { createRejection } from './validateRecords.js';

/** Older than every edit, so that a copy which survives on a device wins. */
const ORPHAN_TOMBSTONE = {
  updatedAt: 0,
  changeId: '00000000-0000-0000-0000-000000000000',
  deleted: true,
  fields: null,
} as const;

/** Computes in memory what one push changes in the stored records that were loaded into it. */
export class ChangeSet {
  private readonly storedRecords = new Map<string, SyncRecord>();
  private readonly changedRecords = new Map<string, SyncRecord>();
  newRecordCount = 0;

  constructor(private readonly maxNewRecordCount: number) {}

  loadStoredRecords(records: SyncRecord[]): void {
    for (const record of records) this.storedRecords.set(getRecordKey(record), record);
  }

  /** Requires the stored version of `record` to be loaded, if there is one. */
  mergeRecord(record: SyncRecord): PushResult {
    const key = getRecordKey(record);
    const storedRecord = this.storedRecords.get(key);

    if (!storedRecord) {
      if (this.newRecordCount >= this.maxNewRecordCount) {
        return createRejection(
          'record_quota_exceeded',
          'The account has reached its record limit.',
        );
      }
      this.newRecordCount += 1;
      this.changedRecords.set(key, record);
    } else if (isNewerVersion(record, storedRecord)) {
      this.changedRecords.set(key, record);
    } else if (isNewerVersion(storedRecord, record)) {
      return { status: 'superseded', winner: storedRecord };
    }
    return { status: 'accepted' };
  }

  /**
   * Tombstones each live photo and label among `candidates` whose box is not loaded and live. An
   * identical stored tombstone is rewritten, so that the device that pushed the orphan pulls it.
   */
  tombstoneOrphans(candidates: RecordIdentity[]): void {
    for (const candidate of candidates) {
      const { type, id } = candidate;
      if (type !== 'photo' && type !== 'labelReference') continue;

      const record = this.getCurrentRecord(candidate);
      const boxId = record && getOwningBoxId(record);
      if (!boxId) continue;

      const box = this.getCurrentRecord({ type: 'box', id: boxId });
      if (!box || box.deleted) {
        this.changedRecords.set(getRecordKey(candidate), { type, id, ...ORPHAN_TOMBSTONE });
      }
    }
  }

  listChangedRecords(): SyncRecord[] {
    return [...this.changedRecords.values()];
  }

  /** Returns the media ids that a stored record names and its replacement does not. */
  listReleasedMediaIds(): string[] {
    return [...this.storedRecords].flatMap(([key, storedRecord]) => {
      const replacement = this.changedRecords.get(key);
      const mediaId = getMediaId(storedRecord);
      return replacement && mediaId && mediaId !== getMediaId(replacement) ? [mediaId] : [];
    });
  }

  private getCurrentRecord(identity: RecordIdentity): SyncRecord | undefined {
    const key = getRecordKey(identity);
    return this.changedRecords.get(key) ?? this.storedRecords.get(key);
  }
}
