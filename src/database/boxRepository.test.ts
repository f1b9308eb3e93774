import { ZodError } from 'zod';
import { buildBoxInput, seedBox, seedLocation, seedSpace } from '../../test/factories';
import { addFakeImage, addUnreadableImage } from '../../test/fakes/imageEncoder';
import { readRow, updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { FREE_RECORD_LIMITS } from '../config/limits';
import { deleteBoxes } from './boxDeletion';
import { getBox, listBoxIds } from './boxQueries';
import { createBox, insertBoxes, toBoxInput, updateBox } from './boxRepository';
import { runEditTransaction } from './editTransaction';
import { RecordLimitError, RecordNotFoundError } from './errors';
import { deleteLocation } from './locationRepository';
import { boxes } from './schema';

let context;
let locationId;

const createFreeBox = (overrides = {}) =>
  createBox(context, buildBoxInput({ locationId, ...overrides }), FREE_RECORD_LIMITS);
const seedBoxes = (length) =>
  Promise.all(Array.from({ length }, () => seedBox(context, { locationId })));
const pickPhoto = () => ({ uri: addFakeImage(context.fileStorage) });

async function expectNothingStored() {
  expect(
    await context.connection.execute('select id from boxes union select id from photos', []),
  ).toEqual([]);
  expect(await context.fileStorage.listFiles()).toEqual([]);
}

beforeEach(async () => {
  context = await openTestContext();
  locationId = await seedLocation(context);
});

describe('createBox', () => {
  it.each(['007', '1e3', 'null', '["a"]', "'); drop table boxes; --", 'a\\"b\n🎄'])(
    'stores %j as text',
    async (text) => {
      const fields = { name: text, shelf: text, description: text, notes: text };

      expect(await getBox(context, await createFreeBox(fields))).toMatchObject(fields);
    },
  );

  it('rejects invalid input', async () => {
    await expect(createFreeBox({ shelf: ' ' })).rejects.toThrow(ZodError);
  });

  it('rejects a deleted Location', async () => {
    await deleteLocation(context, locationId);

    await expect(createFreeBox()).rejects.toThrow(RecordNotFoundError);
  });

  it('rejects a sixth box on the free tier, in any Space', async () => {
    await seedBoxes(5);
    const otherLocationId = await seedLocation(context, { spaceId: await seedSpace(context) });

    await expect(createFreeBox({ locationId: otherLocationId })).rejects.toThrow(RecordLimitError);
  });

  it('does not count deleted boxes towards the limit', async () => {
    const [boxId] = await seedBoxes(5);
    await deleteBoxes(context, [boxId]);

    await createFreeBox();

    expect(await listBoxIds(context, {})).toHaveLength(5);
  });

  it('stores only the first of two rapid saves at the free limit', async () => {
    await seedBoxes(4);

    const results = await Promise.allSettled([
      createFreeBox(),
      createFreeBox({ photos: [pickPhoto()] }),
    ]);

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
    expect(await listBoxIds(context, {})).toHaveLength(5);
    expect(await context.fileStorage.listFiles()).toEqual([]);
  });

  it('stores nothing when a later photo is unreadable', async () => {
    const sourceUri = addUnreadableImage(context.fileStorage);

    const save = createFreeBox({ photos: [pickPhoto(), { uri: sourceUri }] });

    await expect(save).rejects.toMatchObject({ name: 'UnreadableImageError', sourceUri });
    await expectNothingStored();
  });

  it.each([0, 1, 2, 3])('stores nothing when the disk fills after %i files', async (fileCount) => {
    context.fileStorage.failWrites(fileCount);

    await expect(createFreeBox({ photos: [pickPhoto(), pickPhoto()] })).rejects.toThrow('ENOSPC');
    await expectNothingStored();
  });

  it.each([/^insert into "photos"/, /^commit/])(
    'stores nothing when %p fails',
    async (statement) => {
      context.connection.setFailingStatements(statement);

      await expect(createFreeBox({ photos: [pickPhoto()] })).rejects.toThrow();
      await expectNothingStored();
    },
  );

  it('accepts the same picked photos after a failed save', async () => {
    const photos = [pickPhoto(), pickPhoto()];
    context.fileStorage.failWrites(3);
    await expect(createFreeBox({ photos })).rejects.toThrow();
    context.fileStorage.restoreWrites();

    const boxId = await createFreeBox({ photos });

    expect((await getBox(context, boxId)).photos).toHaveLength(2);
  });
});

describe('updateBox', () => {
  let boxId;
  let original;

  const saveChanges = (changes) =>
    updateBox(context, boxId, { original, edited: { ...original, ...changes } });

  beforeEach(async () => {
    boxId = await seedBox(context, { name: 'Cables', notes: 'Fragile', photos: [pickPhoto()] });
    original = toBoxInput(await getBox(context, boxId));
  });

  it('stores changed and cleared fields', async () => {
    await saveChanges({ name: 'Chargers', notes: '' });

    expect(await getBox(context, boxId)).toMatchObject({ name: 'Chargers', notes: '' });
  });

  it('writes nothing when nothing changed', async () => {
    const originalRow = await readRow(context, boxes, boxId);

    await saveChanges({ name: 'Cables ' });

    expect(await readRow(context, boxes, boxId)).toEqual(originalRow);
  });

  it('keeps a field that sync changed while the editor was open', async () => {
    await updateRow(context, boxes, boxId, { notes: 'From the other phone' });

    await saveChanges({ name: 'Chargers' });

    expect(await getBox(context, boxId)).toMatchObject({
      name: 'Chargers',
      notes: 'From the other phone',
    });
  });

  it('rejects a box that was deleted while the editor was open', async () => {
    await deleteBoxes(context, [boxId]);

    await expect(saveChanges({ name: 'Chargers' })).rejects.toThrow(RecordNotFoundError);
  });

  it('rejects an unknown Location', async () => {
    await expect(saveChanges({ locationId: 'unknown' })).rejects.toThrow(RecordNotFoundError);
  });

  it('keeps the box and its files when the commit fails', async () => {
    const originalFiles = await context.fileStorage.listFiles();
    context.connection.setFailingStatements(/^commit/);

    await expect(saveChanges({ name: 'Chargers', photos: [pickPhoto()] })).rejects.toThrow();

    expect(toBoxInput(await getBox(context, boxId))).toEqual(original);
    expect(await context.fileStorage.listFiles()).toEqual(originalFiles);
  });
});

describe('insertBoxes', () => {
  it('inserts more cells than SQLite accepts as variables', async () => {
    const fieldsList = Array(3000).fill(buildBoxInput({ locationId }));

    await runEditTransaction(context, (transaction) => insertBoxes(transaction, fieldsList));

    expect(await listBoxIds(context, { locationId })).toHaveLength(3000);
  });
});
