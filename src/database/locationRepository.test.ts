import { seedBox, seedLocation, seedSpace } from '../../test/factories';
import { readRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { deleteBoxes } from './boxDeletion';
import { LocationNotEmptyError, RecordNotFoundError } from './errors';
import { deleteLocation, listLocations, updateLocation } from './locationRepository';
import { locations } from './schema';
import { deleteSpace } from './spaceRepository';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

describe('listLocations', () => {
  it('lists Locations in the order of their creation with their box counts', async () => {
    await seedLocation(context, { name: 'Garage' });
    await seedBox(context, { locationId: await seedLocation(context, { name: 'Attic' }) });

    expect(await listLocations(context)).toMatchObject([
      { name: 'Garage', boxCount: 0 },
      { name: 'Attic', boxCount: 1 },
    ]);
  });

  it('filters by Space', async () => {
    await seedLocation(context, { name: 'Garage' });
    const spaceId = await seedSpace(context, { name: 'Cabin' });
    await seedLocation(context, { spaceId, name: 'Loft' });

    expect(await listLocations(context, spaceId)).toMatchObject([
      { name: 'Loft', spaceName: 'Cabin' },
    ]);
  });
});

describe('createLocation', () => {
  it('stores a blank note as null', async () => {
    await seedLocation(context, { note: '  ' });

    expect(await listLocations(context)).toMatchObject([{ note: null }]);
  });

  it('rejects a deleted Space', async () => {
    const spaceId = await seedSpace(context);
    await deleteSpace(context, spaceId);

    await expect(seedLocation(context, { spaceId })).rejects.toThrow(RecordNotFoundError);
  });
});

describe('updateLocation', () => {
  it('stores a changed note', async () => {
    const locationId = await seedLocation(context, { name: 'Attic' });

    await updateLocation(context, locationId, { name: 'Attic', note: 'Bring a torch' });

    expect(await listLocations(context)).toMatchObject([{ note: 'Bring a torch' }]);
  });

  it('writes nothing when the fields are unchanged', async () => {
    const locationId = await seedLocation(context, { name: 'Attic' });
    const original = await readRow(context, locations, locationId);

    await updateLocation(context, locationId, { name: 'Attic', note: '' });

    expect(await readRow(context, locations, locationId)).toEqual(original);
  });
});

describe('deleteLocation', () => {
  it('rejects a Location that holds a box', async () => {
    const locationId = await seedLocation(context);
    await seedBox(context, { locationId });

    await expect(deleteLocation(context, locationId)).rejects.toThrow(LocationNotEmptyError);
  });

  it('deletes a Location whose boxes were deleted', async () => {
    const locationId = await seedLocation(context);
    await deleteBoxes(context, [await seedBox(context, { locationId })]);

    await deleteLocation(context, locationId);

    expect(await listLocations(context)).toEqual([]);
  });
});
