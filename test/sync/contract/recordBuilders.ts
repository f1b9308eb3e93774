import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '../../../src/api/apiTypes';

const CREATED_AT = Date.UTC(2026, 0, 1);

function buildRecord(type: SyncRecord['type'], fields: SyncRecord['fields']) {
  const version = { updatedAt: CREATED_AT, changeId: randomUUID() };
  return { type, id: randomUUID(), ...version, deleted: false, fields } as SyncRecord;
}

export function buildBoxRecord(name = 'Camping gear'): SyncRecord {
  const texts = { name, shelf: 'Top shelf', description: 'Zelt ⛺', notes: '' };
  return buildRecord('box', { ...texts, locationId: randomUUID(), createdAt: CREATED_AT });
}

export function buildPhotoRecord(boxId: string): SyncRecord {
  return buildRecord('photo', { boxId, sortOrder: 0, width: 4, height: 3 });
}

export function buildNextVersion(record: SyncRecord): SyncRecord {
  return { ...record, updatedAt: record.updatedAt + 1, changeId: randomUUID() };
}

export function buildTombstone(record: SyncRecord): SyncRecord {
  return { ...buildNextVersion(record), deleted: true, fields: null } as SyncRecord;
}
