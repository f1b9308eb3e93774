import { seedBox } from '../../test/factories';
import { addFakeImage } from '../../test/fakes/imageEncoder';
import { readRow, updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { deleteBoxes } from './boxDeletion';
import { getBox } from './boxQueries';
import { boxes, labelReferences, photos } from './schema';
import { boxConflicts } from './syncSchema';

let context;
let box;

async function seedFullBox() {
  const boxId = await seedBox(context, {
    name: 'Private name',
    shelf: 'Private shelf',
    description: 'Private contents',
    notes: 'Private notes',
    photos: [{ uri: addFakeImage(context.fileStorage) }],
    label: {
      method: 'visual',
      visualHash: '0123456789abcdef',
      imageUri: addFakeImage(context.fileStorage),
    },
  });
  return getBox(context, boxId);
}

beforeEach(async () => {
  context = await openTestContext();
  box = await seedFullBox();
});

it('leaves a dirty tombstone', async () => {
  await updateRow(context, boxes, box.id, { dirty: false });

  await deleteBoxes(context, [box.id]);

  expect(await readRow(context, boxes, box.id)).toMatchObject({ deleted: true, dirty: true });
});

it('erases the text from every column of the tombstone', async () => {
  await deleteBoxes(context, [box.id]);

  expect(JSON.stringify(await readRow(context, boxes, box.id))).not.toMatch(/private/i);
});

it('removes the photos, the label and their files', async () => {
  await deleteBoxes(context, [box.id]);

  expect(await readRow(context, photos, box.photos[0].id)).toBeUndefined();
  expect(await readRow(context, labelReferences, box.id)).toBeUndefined();
  expect(await context.fileStorage.listFiles()).toEqual([]);
});

it('removes the text that a sync conflict preserved', async () => {
  const conflict = {
    boxId: box.id,
    field: 'notes',
    text: 'Private',
    origin: 'thisDevice',
    editedAt: 1,
  };
  await context.database.runQuery((executor) => executor.insert(boxConflicts).values(conflict));

  await deleteBoxes(context, [box.id]);

  expect(
    await context.database.runQuery((executor) => executor.select().from(boxConflicts)),
  ).toEqual([]);
});

it('keeps other boxes and their files', async () => {
  const originalFiles = await context.fileStorage.listFiles();

  await deleteBoxes(context, [(await seedFullBox()).id, (await seedFullBox()).id]);

  expect(await getBox(context, box.id)).toEqual(box);
  expect(await context.fileStorage.listFiles()).toEqual(originalFiles);
});

it('keeps the box and its files when the commit fails', async () => {
  context.connection.setFailingStatements(/^commit/);

  await expect(deleteBoxes(context, [box.id])).rejects.toThrow();

  expect(await getBox(context, box.id)).toEqual(box);
  expect(await context.fileStorage.listFiles()).toHaveLength(4);
});

it('deletes the box although its files cannot be deleted', async () => {
  jest.spyOn(context.fileStorage, 'deleteFile').mockRejectedValue(new Error('EIO'));

  await deleteBoxes(context, [box.id]);

  expect(await getBox(context, box.id)).toBeNull();
});
