import { setImmediate } from 'node:timers/promises';
import { createFakeFileStorage } from '../../test/fakes/fileStorage';
import {
  addFakeImage,
  createFakeImageEncoder,
  decodeFakeImage,
} from '../../test/fakes/imageEncoder';
import { UnreadableImageError } from './errors';
import { createMediaStore } from './mediaStore';

let fileStorage;
let mediaStore;
let sourceUri;

const importSource = () => mediaStore.importImages([sourceUri], async (images) => images);
const readImage = async (fileName) => decodeFakeImage(await fileStorage.readFile(fileName));

beforeEach(() => {
  fileStorage = createFakeFileStorage();
  mediaStore = createMediaStore({
    fileStorage,
    imageEncoder: createFakeImageEncoder(fileStorage),
    generateId: () => 'media',
  });
  sourceUri = addFakeImage(fileStorage, { width: 3000, height: 4000 });
});

describe('importImages', () => {
  it('limits the long side to 2,048 pixels', async () => {
    expect(await importSource()).toEqual([
      { mediaId: 'media', fileName: 'media.jpg', width: 1536, height: 2048 },
    ]);
  });

  it('stores a thumbnail', async () => {
    await importSource();

    expect(await readImage('media.thumbnail.jpg')).toMatchObject({ width: 240, height: 320 });
  });

  it('leaves no temporary file but the source when the disk is full', async () => {
    fileStorage.failWrites(1);

    await expect(importSource()).rejects.toThrow('ENOSPC');

    expect(fileStorage.listTemporaryUris()).toEqual([sourceUri]);
  });
});

describe('storeDownloadedImage', () => {
  it('stores the bytes unchanged with a thumbnail', async () => {
    const bytes = await fileStorage.readTemporaryFile(sourceUri);

    const fileName = await mediaStore.storeDownloadedImage('remote', bytes);

    expect(await fileStorage.readFile(fileName)).toEqual(bytes);
    expect(await readImage('remote.thumbnail.jpg')).toMatchObject({ height: 320 });
  });

  it('stores nothing when the bytes are not an image', async () => {
    await expect(mediaStore.storeDownloadedImage('remote', Uint8Array.of(1, 2))).rejects.toThrow(
      UnreadableImageError,
    );

    expect(await fileStorage.listFiles()).toEqual([]);
  });
});

describe('deleteOrphanedImages', () => {
  it('keeps files that are not images', async () => {
    await fileStorage.writeFile('draft.json', Uint8Array.of(1));

    await mediaStore.deleteOrphanedImages(async () => []);

    expect(await fileStorage.listFiles()).toEqual(['draft.json']);
  });

  it('waits for a save whose records are not committed yet', async () => {
    const committedIds = [];
    let cleanup;

    await mediaStore.importImages([sourceUri], async ([image]) => {
      cleanup = mediaStore.deleteOrphanedImages(async () => committedIds);
      await setImmediate();
      committedIds.push(image.mediaId);
    });
    await cleanup;

    expect(await fileStorage.listFiles()).toEqual(['media.jpg', 'media.thumbnail.jpg']);
  });
});
