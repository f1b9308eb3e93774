import { and, eq, isNotNull, isNull, ne, not, type SQL } from 'drizzle-orm';
import { isLive, isOneOf } from './conditions';
import type { QueryExecutor } from './database';
import { labelReferences, photos } from './schema';

/** The tables whose rows name an image. */
const MEDIA_SOURCES = [
  { table: labelReferences, mediaId: labelReferences.referenceImageId },
  { table: photos, mediaId: photos.id },
];

type MediaCondition = (source: (typeof MEDIA_SOURCES)[number]) => SQL | undefined;
type MediaColumns = Partial<Pick<typeof photos.$inferSelect, 'fileName' | 'uploadState'>>;

/** Returns the media ids that live records name. */
export async function selectMediaIds(executor: QueryExecutor, buildCondition?: MediaCondition) {
  const mediaIds: (string | null)[][] = [];
  for (const source of MEDIA_SOURCES) {
    const rows = await executor
      .select({ mediaId: source.mediaId })
      .from(source.table)
      .where(and(isNotNull(source.mediaId), isLive(source.table), buildCondition?.(source)));
    mediaIds.push(rows.map((row) => row.mediaId));
  }
  return mediaIds.flat().filter((mediaId) => mediaId !== null);
}

/** Returns the number of updated rows. */
async function updateMediaRows(
  executor: QueryExecutor,
  changes: MediaColumns,
  buildCondition: MediaCondition,
) {
  let rowCount = 0;
  for (const source of MEDIA_SOURCES) {
    const rows = await executor
      .update(source.table)
      .set(changes)
      .where(and(isNotNull(source.mediaId), isLive(source.table), buildCondition(source)))
      .returning({ id: source.table.id });
    rowCount += rows.length;
  }
  return rowCount;
}

/** Returns those of `mediaIds`, by default all, whose file is on this device. */
export function selectMediaIdsWithFile(executor: QueryExecutor, mediaIds?: string[]) {
  return selectMediaIds(executor, ({ table, mediaId }) =>
    and(isNotNull(table.fileName), mediaIds && isOneOf(mediaId, mediaIds)),
  );
}

export function selectMediaIdsWithoutFile(executor: QueryExecutor) {
  return selectMediaIds(executor, ({ table }) => isNull(table.fileName));
}

/** Returns the number of live records that name one of `mediaIds`. */
export function updateMediaColumns(
  executor: QueryExecutor,
  mediaIds: string[],
  changes: MediaColumns,
) {
  return updateMediaRows(executor, changes, ({ mediaId }) => isOneOf(mediaId, mediaIds));
}

/** Marks as `synced` the images that the server has, such as after a lost upload response. */
export function confirmUploads(executor: QueryExecutor, missingMediaIds: string[]) {
  return updateMediaRows(executor, { uploadState: 'synced' }, ({ table, mediaId }) =>
    and(
      ne(table.uploadState, 'synced'),
      eq(table.dirty, false),
      not(isOneOf(mediaId, missingMediaIds)),
    ),
  );
}

export function resetUploadStates(executor: QueryExecutor) {
  return updateMediaRows(executor, { uploadState: 'local' }, ({ table }) =>
    ne(table.uploadState, 'local'),
  );
}

export async function countPendingUploads(executor: QueryExecutor): Promise<number> {
  let uploadCount = 0;
  for (const { table } of MEDIA_SOURCES) {
    const isPending = and(isNotNull(table.fileName), ne(table.uploadState, 'synced'));
    uploadCount += await executor.$count(table, isPending);
  }
  return uploadCount;
}
