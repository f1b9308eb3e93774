import { seedBox } from '../../test/factories';
import { deleteRow, readRow, updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { deleteBoxes } from './boxDeletion';
import { getBox, listBoxIds } from './boxQueries';
import { listLabels } from './labelRepository';
import { listLocations, updateLocation } from './locationRepository';
import { getRecordCounts } from './recordCounts';
import { locations, spaces } from './schema';
import { createBoxSearch } from './search/boxSearch';
import { deleteSpace, listSpaces } from './spaceRepository';

let context;
let box;

beforeEach(async () => {
  context = await openTestContext();
  box = await getBox(context, await seedBox(context, { label: { method: 'qr' } }));
});

it.each([
  ['Location', locations, 'locationId'],
  ['Space', spaces, 'spaceId'],
])('hides a box whose %s has not arrived from every query', async (_name, table, idField) => {
  await deleteRow(context, table, box[idField]);

  expect(await getBox(context, box.id)).toBeNull();
  expect(await listBoxIds(context, {})).toEqual([]);
  expect(await listLocations(context)).toEqual([]);
  expect(await listLabels(context)).toEqual([]);
  expect(await getRecordCounts(context)).toMatchObject({ boxCount: 0 });
  expect(await createBoxSearch(context.database)({ query: box.name })).toMatchObject({
    totalCount: 0,
  });
});

it('shows a Space tombstone that holds an empty live Location', async () => {
  await deleteBoxes(context, [box.id]);

  await updateRow(context, spaces, box.spaceId, { deleted: true });

  expect(await listSpaces(context)).toHaveLength(1);
});

describe('with a live box under a Location and a Space that another device deleted', () => {
  beforeEach(async () => {
    await updateRow(context, locations, box.locationId, { deleted: true });
    await updateRow(context, spaces, box.spaceId, { deleted: true });
  });

  it('shows all three', async () => {
    expect(await getBox(context, box.id)).toEqual(box);
    expect(await listLocations(context)).toMatchObject([{ id: box.locationId, boxCount: 1 }]);
    expect(await listSpaces(context)).toMatchObject([{ id: box.spaceId, boxCount: 1 }]);
  });

  it('hides the tombstones once the box is deleted', async () => {
    await deleteBoxes(context, [box.id]);

    expect(await listLocations(context)).toEqual([]);
    expect(await listSpaces(context)).toEqual([]);
  });

  it('deletes the box when the Space is deleted again', async () => {
    await deleteSpace(context, box.spaceId);

    expect(await getRecordCounts(context)).toEqual({ spaceCount: 0, boxCount: 0 });
  });

  it('restores the Location when it is edited', async () => {
    await updateLocation(context, box.locationId, { name: 'Shed', note: '' });

    expect(await readRow(context, locations, box.locationId)).toMatchObject({ deleted: false });
  });
});
