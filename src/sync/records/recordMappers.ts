import type { RecordOfType, RecordType, SyncRecord } from '../../api/apiTypes';
import { ERASED_BOX_CONTENT } from '../../database/boxDeletion';
import {
  deriveBoxColumns,
  deriveLabelColumns,
  deriveLocationColumns,
} from '../../database/derivedColumns';
import type { RecordRow } from './recordTables';

/** Converts between the rows of one table and the records of the API. */
interface RecordMapper<Type extends RecordType> {
  toRecord(row: RecordRow<Type>): RecordOfType<Type>;
  /** Returns the row that replaces `localRow`, or null for the tombstone of an unknown record. */
  toRow(record: RecordOfType<Type>, localRow?: RecordRow<Type>): RecordRow<Type> | null;
  getMediaId?(row: RecordRow<Type>): string | null;
}

type Identity = Pick<SyncRecord, 'id' | 'updatedAt' | 'changeId'>;

function pickIdentity({ id, updatedAt, changeId }: Identity): Identity {
  return { id, updatedAt, changeId };
}

function buildSyncColumns(record: SyncRecord) {
  return { ...pickIdentity(record), deleted: record.deleted, dirty: false, unseen: false };
}

/** The tombstone of a box, photo or label has no fields. */
function buildErasableRecord<Fields>(row: Identity & { deleted: boolean }, fields: Fields) {
  return row.deleted
    ? { ...pickIdentity(row), deleted: true as const, fields: null }
    : { ...pickIdentity(row), deleted: false as const, fields };
}

/** `sameImageRow` is the local row, if it names the same image as the record that replaces it. */
function buildMediaColumns(sameImageRow?: RecordRow<'photo' | 'labelReference'>) {
  return {
    fileName: sameImageRow?.fileName ?? null,
    uploadState: sameImageRow?.uploadState ?? 'synced',
  };
}

const ERASED_LABEL_CONTENT = {
  qrPayload: null,
  iconKey: null,
  referenceImageId: null,
  visualHash: null,
  text: null,
  normalizedText: null,
};

export const RECORD_MAPPERS: { [Type in RecordType]: RecordMapper<Type> } = {
  space: {
    toRecord: ({ name, createdAt, deleted, ...row }) => ({
      type: 'space',
      ...pickIdentity(row),
      deleted,
      fields: { name, createdAt },
    }),
    toRow: (record) => ({ ...record.fields, ...buildSyncColumns(record) }),
  },

  location: {
    toRecord: ({ spaceId, name, note, sortOrder, deleted, ...row }) => ({
      type: 'location',
      ...pickIdentity(row),
      deleted,
      fields: { spaceId, name, note, sortOrder },
    }),
    toRow: (record) => ({
      ...record.fields,
      ...deriveLocationColumns(record.fields),
      ...buildSyncColumns(record),
    }),
  },

  box: {
    toRecord(row) {
      const { locationId, name, shelf, description, notes, createdAt } = row;
      const fields = { locationId, name, shelf, description, notes, createdAt };
      return { type: 'box', ...buildErasableRecord(row, fields) };
    },
    toRow(record, localRow) {
      const fields = record.fields ?? (localRow && { ...localRow, ...ERASED_BOX_CONTENT });
      if (!fields) return null;
      return { ...fields, ...deriveBoxColumns(fields), ...buildSyncColumns(record) };
    },
  },

  photo: {
    toRecord(row) {
      const { boxId, sortOrder, width, height } = row;
      return { type: 'photo', ...buildErasableRecord(row, { boxId, sortOrder, width, height }) };
    },
    toRow(record, localRow) {
      const fields = record.fields ?? localRow;
      if (!fields) return null;
      const mediaColumns = buildMediaColumns(record.deleted ? undefined : localRow);
      return { ...fields, ...mediaColumns, ...buildSyncColumns(record) };
    },
    getMediaId: (row) => (row.deleted ? null : row.id),
  },

  labelReference: {
    toRecord(row) {
      const fields = {
        method: row.method,
        qrPayload: row.qrPayload,
        iconKey: row.iconKey,
        referenceImageId: row.referenceImageId,
        visualHash: row.visualHash,
        text: row.text,
        normalizedText: row.normalizedText,
      };
      return { type: 'labelReference', ...buildErasableRecord(row, fields) };
    },
    toRow(record, localRow) {
      const fields = record.fields ?? (localRow && { ...localRow, ...ERASED_LABEL_CONTENT });
      if (!fields) return null;
      const isSameImage = fields.referenceImageId === localRow?.referenceImageId;
      return {
        ...fields,
        ...deriveLabelColumns(fields),
        ...buildMediaColumns(isSameImage ? localRow : undefined),
        ...buildSyncColumns(record),
      };
    },
    getMediaId: (row) => row.referenceImageId,
  },
};
