import { sql, type SQL } from 'drizzle-orm';
import type { RecordOfType, RecordType, SyncRecord } from '../../api/apiTypes';
import { isOneOf } from '../../database/conditions';
import type { QueryExecutor } from '../../database/database';
import { buildExcludedColumns, selectJsonRows } from '../../database/jsonRows';
import {
  boxes,
  labelReferences,
  locations,
  photos,
  spaces,
  type RecordTable,
} from '../../database/schema';

/** Parents come before their children. */
export const RECORD_TABLES = {
  space: spaces,
  location: locations,
  box: boxes,
  photo: photos,
  labelReference: labelReferences,
} satisfies Record<RecordType, RecordTable>;

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

export type RecordRow<Type extends RecordType> = (typeof RECORD_TABLES)[Type]['$inferSelect'];

type SyncColumns = Pick<RecordRow<RecordType>, 'updatedAt' | 'changeId' | 'dirty' | 'unseen'>;

/** The value is a literal, because SQLite uses no partial index for a bound parameter. */
export function isDirty(table: RecordTable): SQL {
  return sql`${table.dirty} = 1`;
}

export function filterRecordsByType<Type extends RecordType>(records: SyncRecord[], type: Type) {
  return records.filter((record): record is RecordOfType<Type> => record.type === type);
}

export async function selectRowsById<Type extends RecordType>(
  executor: QueryExecutor,
  type: Type,
  ids: string[],
): Promise<Map<string, RecordRow<Type>>> {
  if (ids.length === 0) return new Map();
  const table: RecordTable = RECORD_TABLES[type];
  const rows = await executor.select().from(table).where(isOneOf(table.id, ids));
  return new Map(rows.map((row) => [row.id, row as RecordRow<Type>]));
}

export async function upsertRows<Type extends RecordType>(
  executor: QueryExecutor,
  type: Type,
  rows: RecordRow<Type>[],
): Promise<void> {
  if (rows.length === 0) return;
  const table: RecordTable = RECORD_TABLES[type];
  await executor
    .insert(table)
    .select(selectJsonRows(table, rows))
    .onConflictDoUpdate({ target: table.id, set: buildExcludedColumns(table) });
}

export async function updateSyncColumns(
  executor: QueryExecutor,
  type: RecordType,
  ids: string[],
  changes: Partial<SyncColumns>,
): Promise<void> {
  if (ids.length === 0) return;
  const table = RECORD_TABLES[type];
  await executor.update(table).set(changes).where(isOneOf(table.id, ids));
}
