import type { RecordLimits } from '../../types/records';
import { runInBatches, type ProgressListener } from '../../utils/runInBatches';
import { insertBoxes } from '../boxRepository';
import { selectBoxSummaries, SPACE_ORDER } from '../boxSummaries';
import { isLocationVisible, isSpaceVisible } from '../conditions';
import type { QueryExecutor } from '../database';
import { runEditTransaction, type EditTransaction } from '../editTransaction';
import { RecordLimitError } from '../errors';
import {
  boxFieldsSchema,
  locationInputSchema,
  spaceInputSchema,
  type BoxFields,
} from '../inputSchemas';
import { insertLocation } from '../locationRepository';
import { countRecords } from '../recordCounts';
import type { RepositoryContext } from '../repositoryContext';
import { locations, spaces } from '../schema';
import { insertSpace } from '../spaceRepository';
import type { Destination, ImportRow } from './importRow';
import { matchRows, type RowMatches } from './matchRows';
import { planSpaces, type PlannedSpace, type StoredContainers } from './planSpaces';

export interface ImportPreview extends RowMatches {
  containers: StoredContainers;
}

export interface ImportRequest {
  rows: ImportRow[];
  /** Fills the destination fields that a row leaves empty. */
  defaults: Destination;
  onProgress?: ProgressListener;
}

export interface ImportResult {
  boxCount: number;
  /** The Spaces that received a box, in the order of the rows. */
  spaceIds: string[];
}

async function selectPreview(executor: QueryExecutor, rows: ImportRow[]): Promise<ImportPreview> {
  const storedBoxes = (await selectBoxSummaries(executor, undefined)).map((box) => ({
    ...box,
    space: box.spaceName,
    location: box.locationName,
  }));
  const containers = {
    spaces: await executor
      .select({ id: spaces.id, name: spaces.name })
      .from(spaces)
      .where(isSpaceVisible)
      .orderBy(...SPACE_ORDER),
    locations: await executor
      .select({ id: locations.id, name: locations.name, spaceId: locations.spaceId })
      .from(locations)
      .where(isLocationVisible)
      .orderBy(locations.sortOrder, locations.id),
  };
  return { ...matchRows(rows, storedBoxes), containers };
}

/** Compares `rows` with the stored records without writing. */
export function previewImport(
  { database }: RepositoryContext,
  rows: ImportRow[],
): Promise<ImportPreview> {
  return database.runQuery((executor) => selectPreview(executor, rows));
}

/** Inserts the Spaces and Locations of `plan` that are not stored, and returns its boxes. */
async function insertContainers(
  transaction: EditTransaction,
  plan: PlannedSpace[],
  defaultShelf: string,
) {
  const spaceIds: string[] = [];
  const newBoxes: BoxFields[] = [];
  for (const space of plan) {
    const spaceId =
      space.storedId ?? (await insertSpace(transaction, spaceInputSchema.parse(space)));
    spaceIds.push(spaceId);
    for (const { storedId, name, rows } of space.locations) {
      const locationId =
        storedId ??
        (await insertLocation(transaction, spaceId, locationInputSchema.parse({ name, note: '' })));
      for (const row of rows) {
        newBoxes.push({ ...row, locationId, shelf: row.shelf || defaultShelf });
      }
    }
  }
  return { spaceIds, newBoxes };
}

/**
 * Adds the rows that are not stored yet, in one transaction. Rows are matched again inside it,
 * because sync may have changed the records since the preview.
 */
export function importBoxes(
  context: RepositoryContext,
  { rows, defaults, onProgress }: ImportRequest,
  { maxSpaceCount, maxBoxCount }: RecordLimits,
): Promise<ImportResult> {
  return runEditTransaction(context, async (transaction) => {
    const { newRows, containers } = await selectPreview(transaction.executor, rows);
    const plan = planSpaces(newRows, defaults, containers);

    const { spaceCount, boxCount } = await countRecords(transaction.executor);
    const newSpaceCount = plan.filter((space) => space.storedId === undefined).length;
    if (newSpaceCount > 0 && spaceCount + newSpaceCount > maxSpaceCount) {
      throw new RecordLimitError('space', maxSpaceCount);
    }
    if (newRows.length > 0 && boxCount + newRows.length > maxBoxCount) {
      throw new RecordLimitError('box', maxBoxCount);
    }

    const { spaceIds, newBoxes } = await insertContainers(transaction, plan, defaults.shelf);
    function insertBatch(batch: BoxFields[]) {
      const validBoxes = batch.map((fields) => boxFieldsSchema.parse(fields));
      return insertBoxes(transaction, validBoxes);
    }
    await runInBatches(newBoxes, insertBatch, onProgress);
    return { boxCount: newBoxes.length, spaceIds };
  });
}
