import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. It is absent until the first sign-in. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** The signed-in account. */
  userId: text('user_id'),
  email: text('email'),
  /** The account that the local records were last synced with. It outlives a sign-out. */
  ownerUserId: text('owner_user_id'),
  ownerEmail: text('owner_email'),
  enabled: integer('enabled', { mode: 'boolean' }).notNull().default(false),
  stopReason: text('stop_reason', {
    enum: ['signInRequired', 'proEnded', 'cloudCopyDeleted', 'storageLimit'],
  }),
  lastError: text('last_error', { enum: ['unreachable', 'server', 'rejected', 'device'] }),
  lastPushAt: integer('last_push_at'),
  lastPullAt: integer('last_pull_at'),
  syncEpoch: text('sync_epoch'),
  /** Server timestamps in microseconds. */
  cursor: integer('cursor').notNull().default(0),
  purgedThrough: integer('purged_through').notNull().default(0),
  /** `required`: the next pull continues from 0. `running`: `unseen` flags await the last page. */
  fullPullStatus: text('full_pull_status', { enum: ['required', 'running'] }),
  /** Server time minus device time at the last pull. */
  serverOffsetMs: integer('server_offset_ms').notNull().default(0),
});

/** The last version of each live box that the server confirmed: the base of a three-way diff. */
export const boxBaseVersions = sqliteTable('box_base_versions', {
  boxId: text('box_id').primaryKey(),
  name: text('name').notNull(),
  locationId: text('location_id').notNull(),
  shelf: text('shelf').notNull(),
  description: text('description').notNull(),
  notes: text('notes').notNull(),
});

/** Box versions that were pushed without a response, so that a pull recognises them as local. */
export const unacknowledgedChanges = sqliteTable('unacknowledged_changes', {
  boxId: text('box_id').primaryKey(),
  changeId: text('change_id').notNull(),
});

/** The losing value of one box field after concurrent edits. Never synced. */
export const boxConflicts = sqliteTable(
  'box_conflicts',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    boxId: text('box_id').notNull(),
    field: text('field', {
      enum: ['name', 'locationId', 'shelf', 'description', 'notes'],
    }).notNull(),
    text: text('text').notNull(),
    origin: text('origin', { enum: ['thisDevice', 'otherDevice'] }).notNull(),
    editedAt: integer('edited_at').notNull(),
  },
  (table) => [index('box_conflicts_box_id').on(table.boxId)],
);
