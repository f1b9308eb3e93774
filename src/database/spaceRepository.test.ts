import { seedBox, seedLocation, seedSpace } from '../../test/factories';
import { addFakeImage } from '../../test/fakes/imageEncoder';
import { readRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { FREE_RECORD_LIMITS } from '../config/limits';
import { getBox } from './boxQueries';
import { RecordLimitError, RecordNotFoundError } from './errors';
import { boxes, locations, spaces } from './schema';
import { createSpace, deleteSpace, listSpaces, updateSpace } from './spaceRepository';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

const createFreeSpace = () => createSpace(context, { name: 'Unit 14' }, FREE_RECORD_LIMITS);

it('lists Spaces oldest first with their box counts', async () => {
  await seedBox(context);
  await seedBox(context, { locationId: await seedLocation(context, { name: 'Attic' }) });
  context.clock.currentTime += 1;
  await seedSpace(context, { name: 'Cabin' });

  expect(await listSpaces(context)).toMatchObject([
    { name: 'Maple Street', boxCount: 2 },
    { name: 'Cabin', boxCount: 0 },
  ]);
});

describe('createSpace', () => {
  it('rejects a second Space on the free tier', async () => {
    await createFreeSpace();

    await expect(createFreeSpace()).rejects.toThrow(RecordLimitError);
  });

  it('stores one of two concurrent Spaces on the free tier', async () => {
    await Promise.allSettled([createFreeSpace(), createFreeSpace()]);

    expect(await listSpaces(context)).toHaveLength(1);
  });

  it('does not count a deleted Space towards the limit', async () => {
    await deleteSpace(context, await seedSpace(context));

    await createFreeSpace();

    expect(await listSpaces(context)).toMatchObject([{ name: 'Unit 14' }]);
  });
});

describe('updateSpace', () => {
  it('renames the Space', async () => {
    await updateSpace(context, await seedSpace(context), { name: ' Cabin ' });

    expect(await listSpaces(context)).toMatchObject([{ name: 'Cabin' }]);
  });

  it('writes nothing when the name is unchanged', async () => {
    const spaceId = await seedSpace(context, { name: 'Cabin' });
    const original = await readRow(context, spaces, spaceId);

    await updateSpace(context, spaceId, { name: 'Cabin ' });

    expect(await readRow(context, spaces, spaceId)).toEqual(original);
  });

  it('rejects a deleted Space', async () => {
    const spaceId = await seedSpace(context);
    await deleteSpace(context, spaceId);

    await expect(updateSpace(context, spaceId, { name: 'Cabin' })).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

describe('deleteSpace', () => {
  let box;

  beforeEach(async () => {
    const photos = [{ uri: addFakeImage(context.fileStorage) }];
    box = await getBox(context, await seedBox(context, { photos }));
  });

  it('tombstones the Space and its Locations with their fields', async () => {
    await deleteSpace(context, box.spaceId);

    expect(await readRow(context, spaces, box.spaceId)).toMatchObject({
      deleted: true,
      name: 'Maple Street',
    });
    expect(await readRow(context, locations, box.locationId)).toMatchObject({
      deleted: true,
      name: 'Garage',
    });
  });

  it('deletes its boxes with their files', async () => {
    await deleteSpace(context, box.spaceId);

    expect(await readRow(context, boxes, box.id)).toMatchObject({ deleted: true, name: '' });
    expect(await context.fileStorage.listFiles()).toEqual([]);
  });

  it('leaves other Spaces unchanged', async () => {
    await deleteSpace(context, await seedSpace(context, { name: 'Cabin' }));

    expect(await getBox(context, box.id)).toEqual(box);
  });

  it('deletes nothing when its last statement fails', async () => {
    context.connection.setFailingStatements(/^update "spaces"/);

    await expect(deleteSpace(context, box.spaceId)).rejects.toThrow();

    expect(await getBox(context, box.id)).toEqual(box);
    expect(await context.fileStorage.listFiles()).toHaveLength(2);
  });
});
