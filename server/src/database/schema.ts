import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import type { ProductId, Store } from '../entitlements/schemas.js';
import type { RecordType, SyncRecord } from '../sync/recordSchemas.js';

/**
 * Every write to an account's records or media first locks its row here. That replaces a foreign
 * key on those two tables, which would repeat the lookup for each row of a push.
 */
export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  lastServerTimestamp: bigint('last_server_timestamp', { mode: 'number' }).notNull().default(0),
  purgedThrough: bigint('purged_through', { mode: 'number' }).notNull().default(0),
  recordCount: integer('record_count').notNull().default(0),
  mediaByteCount: bigint('media_byte_count', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

function createUserIdColumn() {
  return uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  failedAttemptCount: integer('failed_attempt_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: createUserIdColumn(),
    lastUsedAt: timestamp('last_used_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const entitlements = pgTable(
  'entitlements',
  {
    store: text('store').$type<Store>().notNull(),
    purchaseIdHash: text('purchase_id_hash').notNull(),
    userId: createUserIdColumn(),
    productId: text('product_id').$type<ProductId>().notNull(),
    /** The expiry of the purchase or of its verification, whichever is earlier. */
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseIdHash] }),
    index('entitlements_user_index').on(table.userId),
  ],
);

export const records = pgTable(
  'records',
  {
    userId: uuid('user_id').notNull(),
    id: uuid('id').notNull(),
    type: text('type').$type<RecordType>().notNull(),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    changeId: uuid('change_id').notNull(),
    deleted: boolean('deleted').notNull(),
    fields: json('fields').$type<SyncRecord['fields']>(),
    /** Epoch microseconds. Within an account it increases in commit order. */
    serverTimestamp: bigint('server_timestamp', { mode: 'number' }).notNull(),
    parentId: uuid('parent_id'),
    mediaId: uuid('media_id'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.type] }),
    // Every row meets the predicate. It stops the planner from using this index to find an id.
    uniqueIndex('records_cursor_index')
      .on(table.userId, table.serverTimestamp)
      .where(sql`${table.serverTimestamp} > 0`),
    index('records_box_photo_index')
      .on(table.userId, table.parentId)
      .where(sql`${table.type} = 'photo'`),
    index('records_media_index')
      .on(table.userId, table.mediaId)
      .where(sql`${table.mediaId} is not null`),
    index('records_tombstone_index')
      .on(table.serverTimestamp)
      .where(sql`${table.deleted}`),
  ],
);

/** One row for each media id that a live record names. `objectKey` is null until the upload. */
export const media = pgTable(
  'media',
  {
    userId: uuid('user_id').notNull(),
    id: uuid('id').notNull(),
    objectKey: uuid('object_key'),
    byteCount: integer('byte_count').notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('media_missing_index')
      .on(table.userId)
      .where(sql`${table.objectKey} is null`),
  ],
);

/** Objects to delete from the MediaStore, which cannot join a database transaction. */
export const objectDeletions = pgTable(
  'object_deletions',
  {
    objectKey: uuid('object_key').primaryKey(),
    dueAt: timestamp('due_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('object_deletions_due_index').on(table.dueAt)],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
