import { seedBox } from '../../test/factories';
import { addFakeImage } from '../../test/fakes/imageEncoder';
import { updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { getBox } from './boxQueries';
import { deleteOrphanedMedia } from './orphanedMedia';
import { photos } from './schema';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

it('deletes the files of an interrupted save and keeps those of photos and labels', async () => {
  const uri = addFakeImage(context.fileStorage);
  await seedBox(context, {
    photos: [{ uri }],
    label: { method: 'visual', visualHash: '0123456789abcdef', imageUri: uri },
  });
  const expectedFiles = await context.fileStorage.listFiles();
  await context.mediaStore.importImages([uri], async () => {});

  await deleteOrphanedMedia(context);

  expect(await context.fileStorage.listFiles()).toEqual(expectedFiles);
});

it('keeps a download whose file name is not recorded yet', async () => {
  const boxId = await seedBox(context, { photos: [{ uri: addFakeImage(context.fileStorage) }] });
  const [photo] = (await getBox(context, boxId)).photos;
  await updateRow(context, photos, photo.id, { fileName: null });

  await deleteOrphanedMedia(context);

  expect(await context.fileStorage.hasFile(photo.fileName)).toBe(true);
});
