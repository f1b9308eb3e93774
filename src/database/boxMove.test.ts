import { seedBox, seedLocation, seedSpace } from '../../test/factories';
import { readRow, updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { deleteBoxes } from './boxDeletion';
import { moveBoxes } from './boxMove';
import { getBox, listBoxSummaries } from './boxQueries';
import { RecordNotFoundError } from './errors';
import { deleteLocation } from './locationRepository';
import { boxes } from './schema';

let context;
let boxIds;
let locationId;

beforeEach(async () => {
  context = await openTestContext();
  boxIds = [
    await seedBox(context, { name: 'Books', shelf: 'Top', label: { method: 'qr' } }),
    await seedBox(context, { name: 'Toys', shelf: 'Bottom' }),
  ];
  locationId = await seedLocation(context, {
    spaceId: await seedSpace(context, { name: 'Unit 14' }),
  });
});

it('moves boxes to another Space with their shelves and labels', async () => {
  await moveBoxes(context, boxIds, { locationId, shelf: ' ' });

  expect(await listBoxSummaries(context, { locationId })).toMatchObject([
    { name: 'Books', spaceName: 'Unit 14', shelf: 'Top', labelStatus: 'qr' },
    { name: 'Toys', spaceName: 'Unit 14', shelf: 'Bottom' },
  ]);
});

it('gives the moved boxes a new shelf', async () => {
  await moveBoxes(context, boxIds, { locationId, shelf: 'Pallet' });

  expect(await listBoxSummaries(context, { locationId })).toMatchObject([
    { shelf: 'Pallet' },
    { shelf: 'Pallet' },
  ]);
});

it('changes the shelf within the same Location', async () => {
  const box = await getBox(context, boxIds[0]);

  await moveBoxes(context, [box.id], { locationId: box.locationId, shelf: 'Pallet' });

  expect(await getBox(context, box.id)).toMatchObject({ shelf: 'Pallet' });
});

it('rejects a deleted Location', async () => {
  await deleteLocation(context, locationId);

  await expect(moveBoxes(context, boxIds, { locationId, shelf: '' })).rejects.toThrow(
    RecordNotFoundError,
  );
});

describe.each(['', 'Pallet'])('with shelf %j', (shelf) => {
  async function expectFirstBoxUnchangedByMove(movedIds) {
    const originalRow = await readRow(context, boxes, boxIds[0]);
    await moveBoxes(context, movedIds, { locationId, shelf });
    expect(await readRow(context, boxes, boxIds[0])).toEqual(originalRow);
  }

  it('marks a moved box dirty', async () => {
    await updateRow(context, boxes, boxIds[0], { dirty: false });

    await moveBoxes(context, boxIds, { locationId, shelf });

    expect(await readRow(context, boxes, boxIds[0])).toMatchObject({ dirty: true });
  });

  it('skips a box that is not selected', async () => {
    await expectFirstBoxUnchangedByMove([boxIds[1]]);
  });

  it('skips a box that is already there', async () => {
    await moveBoxes(context, [boxIds[0]], { locationId, shelf });

    await expectFirstBoxUnchangedByMove(boxIds);
  });

  it('skips a deleted box', async () => {
    await deleteBoxes(context, [boxIds[0]]);

    await expectFirstBoxUnchangedByMove(boxIds);
  });
});
