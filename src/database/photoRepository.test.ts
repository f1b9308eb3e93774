import { seedBox } from '../../test/factories';
import { addFakeImage, decodeFakeImage } from '../../test/fakes/imageEncoder';
import { readRow, updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { getBox } from './boxQueries';
import { toBoxInput, updateBox } from './boxRepository';
import { boxes, photos } from './schema';

let context;
let boxId;
let original;
let tent;
let stove;

const pickPhoto = (subject) => ({ uri: addFakeImage(context.fileStorage, { subject }) });

/** Every call saves an editor that was opened before the first call. */
const savePhotos = (editedPhotos) =>
  updateBox(context, boxId, { original, edited: { ...original, photos: editedPhotos } });

async function readSubjects() {
  const box = await getBox(context, boxId);
  const files = await Promise.all(
    box.photos.map((photo) => context.fileStorage.readFile(photo.fileName)),
  );
  return files.map((bytes) => decodeFakeImage(bytes).subject);
}

beforeEach(async () => {
  context = await openTestContext();
  boxId = await seedBox(context, { photos: [pickPhoto('tent'), pickPhoto('stove')] });
  original = toBoxInput(await getBox(context, boxId));
  [tent, stove] = original.photos;
});

it('stores the photos of a new box in order', async () => {
  expect(await readSubjects()).toEqual(['tent', 'stove']);
});

it('adds and removes photos in one save', async () => {
  await savePhotos([stove, pickPhoto('lantern')]);

  expect(await readSubjects()).toEqual(['stove', 'lantern']);
});

it('reorders stored and new photos', async () => {
  await savePhotos([pickPhoto('lantern'), stove, tent]);

  expect(await readSubjects()).toEqual(['lantern', 'stove', 'tent']);
});

it('does not rewrite a photo whose neighbours changed', async () => {
  const originalRow = await readRow(context, photos, stove.photoId);

  await savePhotos([stove, pickPhoto('lantern')]);

  expect(await readRow(context, photos, stove.photoId)).toEqual(originalRow);
});

it('keeps a dirty tombstone of a removed photo', async () => {
  await updateRow(context, photos, tent.photoId, { dirty: false });

  await savePhotos([stove]);

  expect(await readRow(context, photos, tent.photoId)).toMatchObject({
    deleted: true,
    dirty: true,
  });
});

it('deletes the files of removed photos', async () => {
  await savePhotos([]);

  expect(await context.fileStorage.listFiles()).toEqual([]);
});

it.each([
  ['added', () => [tent, stove, pickPhoto('lantern')]],
  ['removed', () => [tent]],
  ['moved', () => [stove, tent]],
])('marks the box dirty when a photo is %s', async (_change, buildPhotos) => {
  await updateRow(context, boxes, boxId, { dirty: false });

  await savePhotos(buildPhotos());

  expect(await readRow(context, boxes, boxId)).toMatchObject({ dirty: true });
});

it('keeps photos that arrived while the editor was open, even beyond five', async () => {
  await savePhotos([tent, stove, pickPhoto('pegs'), pickPhoto('tarp'), pickPhoto('rope')]);

  await savePhotos([tent, stove, pickPhoto('lantern')]);

  expect(await readSubjects()).toEqual(['tent', 'stove', 'pegs', 'tarp', 'rope', 'lantern']);
});

it('does not restore a photo that was removed while the editor was open', async () => {
  await savePhotos([stove]);

  await savePhotos([pickPhoto('lantern'), tent, stove]);

  expect(await readSubjects()).toEqual(['lantern', 'stove']);
});
