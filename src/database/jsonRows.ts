import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/**
 * Returns the source for `insert(table).select(...)`, with all `rows` in one JSON parameter.
 * `values(rows)` binds every cell, which is slow and exceeds SQLite's variable limit.
 */
export function selectJsonRows<Table extends SQLiteTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table));
  const cells = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => row[key] ?? column.default ?? null),
  );
  const selection = columns.map((_column, index) => `value ->> ${index}`).join(', ');
  // Without a WHERE clause, SQLite parses the ON of a following upsert as a join constraint.
  return sql`select ${sql.raw(selection)} from json_each(${JSON.stringify(cells)}) where true`;
}

/** Returns the `set` of an upsert that overwrites every column but the key with the new row's. */
export function buildExcludedColumns(table: SQLiteTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => !column.primary)
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
}
