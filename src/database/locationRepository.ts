import { and, eq, max, type SQL } from 'drizzle-orm';
import type { Location } from '../types/records';
import { SPACE_ORDER } from './boxSummaries';
import { isLive, isLocationVisible } from './conditions';
import type { QueryExecutor } from './database';
import { deriveLocationColumns } from './derivedColumns';
import { buildUpdateStamp, runEditTransaction, type EditTransaction } from './editTransaction';
import { LocationNotEmptyError, RecordNotFoundError } from './errors';
import { locationInputSchema, type LocationInput } from './inputSchemas';
import type { RepositoryContext } from './repositoryContext';
import { boxes, locations, spaces } from './schema';
import { assertSpaceVisible } from './spaceRepository';

function selectLocations(executor: QueryExecutor, condition: SQL | undefined) {
  return executor
    .select({
      id: locations.id,
      spaceId: locations.spaceId,
      spaceName: spaces.name,
      name: locations.name,
      note: locations.note,
      boxCount: executor.$count(boxes, and(eq(boxes.locationId, locations.id), isLive(boxes))),
    })
    .from(locations)
    .innerJoin(spaces, eq(spaces.id, locations.spaceId))
    .where(and(condition, isLocationVisible))
    .orderBy(...SPACE_ORDER, locations.sortOrder, locations.id);
}

function buildLocationColumns({ name, note }: LocationInput) {
  return { name, note: note || null, ...deriveLocationColumns({ name }) };
}

/** Returns the visible Locations of `spaceId`, or of all Spaces, in display order. */
export function listLocations(
  { database }: RepositoryContext,
  spaceId?: string,
): Promise<Location[]> {
  const condition = spaceId === undefined ? undefined : eq(locations.spaceId, spaceId);
  return database.runQuery((executor) => selectLocations(executor, condition));
}

export function findLocation(
  executor: QueryExecutor,
  locationId: string,
): Promise<Location | undefined> {
  return selectLocations(executor, eq(locations.id, locationId)).get();
}

export async function requireLocation(
  executor: QueryExecutor,
  locationId: string,
): Promise<Location> {
  const location = await findLocation(executor, locationId);
  if (!location) throw new RecordNotFoundError('location', locationId);
  return location;
}

/** Inserts validated `input` as the last Location of `spaceId`, and returns the new id. */
export async function insertLocation(
  { executor, stamp, generateId }: EditTransaction,
  spaceId: string,
  input: LocationInput,
): Promise<string> {
  await assertSpaceVisible(executor, spaceId);
  const [{ lastSortOrder }] = await executor
    .select({ lastSortOrder: max(locations.sortOrder) })
    .from(locations)
    .where(eq(locations.spaceId, spaceId));
  const id = generateId();
  const sortOrder = (lastSortOrder ?? -1) + 1;
  await executor
    .insert(locations)
    .values({ id, spaceId, sortOrder, ...buildLocationColumns(input), ...stamp });
  return id;
}

/** Returns the new id. */
export async function createLocation(
  context: RepositoryContext,
  spaceId: string,
  input: LocationInput,
): Promise<string> {
  const validInput = locationInputSchema.parse(input);
  return runEditTransaction(context, (transaction) =>
    insertLocation(transaction, spaceId, validInput),
  );
}

/** Editing a visible tombstone makes it live again. */
export async function updateLocation(
  context: RepositoryContext,
  locationId: string,
  input: LocationInput,
): Promise<void> {
  const columns = buildLocationColumns(locationInputSchema.parse(input));
  await runEditTransaction(context, async ({ executor, stamp }) => {
    const stored = await requireLocation(executor, locationId);
    if (stored.name === columns.name && stored.note === columns.note) return;
    await executor
      .update(locations)
      .set({ ...columns, deleted: false, ...buildUpdateStamp(locations, stamp) })
      .where(eq(locations.id, locationId));
  });
}

/** Rejects with `LocationNotEmptyError` while the Location holds a box. */
export function deleteLocation(context: RepositoryContext, locationId: string): Promise<void> {
  return runEditTransaction(context, async ({ executor, stamp }) => {
    const location = await findLocation(executor, locationId);
    if (!location) return;
    if (location.boxCount > 0) throw new LocationNotEmptyError(locationId, location.boxCount);
    await executor
      .update(locations)
      .set({ deleted: true, ...buildUpdateStamp(locations, stamp) })
      .where(eq(locations.id, locationId));
  });
}
