import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getThumbnailFileName } from '../photos/mediaFileNames';
import type { BoxSummary } from '../types/records';
import { isLive } from './conditions';
import type { QueryExecutor } from './database';
import { boxes, labelReferences, locations, photos, spaces } from './schema';

export const SPACE_ORDER = [spaces.createdAt, spaces.name, spaces.id];

/** By Location, then naturally by name. The indexes yield a Space's boxes in this order. */
export const BOX_ORDER = [locations.sortOrder, locations.id, boxes.sortKey, boxes.id];

/** Keeps a batch of writes on adjacent pages. Ids are random, so their order would scatter it. */
export const BOX_STORAGE_ORDER = sql`${boxes}.rowid`;

export const LABEL_FIELDS = {
  boxId: labelReferences.id,
  method: labelReferences.method,
  qrPayload: labelReferences.qrPayload,
  iconKey: labelReferences.iconKey,
  fileName: labelReferences.fileName,
  visualHash: labelReferences.visualHash,
  text: labelReferences.text,
  normalizedText: labelReferences.normalizedText,
  updatedAt: labelReferences.updatedAt,
};

const firstPhotoId = sql<string | null>`(
  select ${photos.id} from ${photos}
  where ${photos.boxId} = ${boxes.id} and ${isLive(photos)} and ${photos.fileName} is not null
  order by ${photos.sortOrder}, ${photos.id} limit 1
)`;

/** Reads the live boxes that satisfy `condition` and whose parents are on this device. */
export async function selectBoxSummaries(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<BoxSummary[]> {
  const rows = await executor
    .select({
      id: boxes.id,
      name: boxes.name,
      shelf: boxes.shelf,
      description: boxes.description,
      notes: boxes.notes,
      createdAt: boxes.createdAt,
      updatedAt: boxes.updatedAt,
      locationId: boxes.locationId,
      locationName: locations.name,
      spaceId: locations.spaceId,
      spaceName: spaces.name,
      firstPhotoId,
      label: LABEL_FIELDS,
    })
    .from(boxes)
    .innerJoin(locations, eq(locations.id, boxes.locationId))
    .innerJoin(spaces, eq(spaces.id, locations.spaceId))
    .leftJoin(labelReferences, and(eq(labelReferences.id, boxes.id), isLive(labelReferences)))
    .where(and(condition, isLive(boxes)))
    .orderBy(...SPACE_ORDER, ...BOX_ORDER);

  return rows.map(({ firstPhotoId, ...box }) => ({
    ...box,
    thumbnailFileName: firstPhotoId && getThumbnailFileName(firstPhotoId),
    labelStatus: box.label?.method ?? 'none',
  }));
}
