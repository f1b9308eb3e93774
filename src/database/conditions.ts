import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { boxes, locations, spaces, type RecordTable } from './schema';

export function isLive(table: RecordTable): SQL {
  return sql`${table.deleted} = 0`;
}

/** Binds `values` as one JSON parameter, so their count is not bound by SQLite's variable limit. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** A tombstone stays visible while it holds a live box, which another device may have added. */
export const isLocationVisible = sql`(${isLive(locations)} or exists (
  select 1 from ${boxes} where ${boxes.locationId} = ${locations.id} and ${isLive(boxes)}
))`;

/** A tombstone stays visible while it holds a visible Location. */
export const isSpaceVisible = sql`(${isLive(spaces)} or exists (
  select 1 from ${locations} where ${locations.spaceId} = ${spaces.id} and ${isLocationVisible}
))`;
