import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceFileStorage } from './fileStorage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const BYTES = Uint8Array.of(1, 2, 3);

function listCacheFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCacheFileNames(entry) : entry.name));
}

function failNextWriteAfterOneByte() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (contents) {
    write.call(this, contents.slice(0, 1));
    throw new Error('No space left on device');
  });
}

let fileStorage;

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  fileStorage = createDeviceFileStorage();
});

afterEach(() => jest.restoreAllMocks());

describe('stored files', () => {
  it('lists no files on a fresh install', async () => {
    expect(await fileStorage.listFiles()).toEqual([]);
  });

  it('reads a file that an earlier launch wrote', async () => {
    await fileStorage.writeFile('a.jpg', BYTES);

    expect(await createDeviceFileStorage().readFile('a.jpg')).toEqual(BYTES);
  });

  it('resolves a file name to the written file', async () => {
    await fileStorage.writeFile('a.jpg', BYTES);

    expect(await new File(fileStorage.getUri('a.jpg')).bytes()).toEqual(BYTES);
  });

  it('replaces an existing file', async () => {
    await fileStorage.writeFile('a.jpg', Uint8Array.of(9));
    await fileStorage.writeFile('a.jpg', BYTES);

    expect(await fileStorage.readFile('a.jpg')).toEqual(BYTES);
  });

  it('keeps the old contents when a write fails', async () => {
    await fileStorage.writeFile('a.jpg', BYTES);
    failNextWriteAfterOneByte();

    await expect(fileStorage.writeFile('a.jpg', Uint8Array.of(7, 8))).rejects.toThrow('No space');

    expect(await fileStorage.readFile('a.jpg')).toEqual(BYTES);
  });

  it('leaves no partial file when a write fails', async () => {
    failNextWriteAfterOneByte();

    await expect(fileStorage.writeFile('a.jpg', BYTES)).rejects.toThrow('No space');

    expect(await fileStorage.listFiles()).toEqual([]);
    expect(listCacheFileNames()).toEqual([]);
  });

  it('moves a temporary file into storage', async () => {
    const uri = await fileStorage.writeTemporaryFile('picked.jpg', BYTES);

    await fileStorage.storeTemporaryFile(uri, 'a.jpg');

    expect(await fileStorage.listFiles()).toEqual(['a.jpg']);
    expect(listCacheFileNames()).toEqual([]);
  });

  it('deletes a file', async () => {
    await fileStorage.writeFile('a.jpg', BYTES);

    await fileStorage.deleteFile('a.jpg');

    expect(await fileStorage.hasFile('a.jpg')).toBe(false);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(fileStorage.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('temporary files', () => {
  it('keeps two files of the same name apart', async () => {
    const firstUri = await fileStorage.writeTemporaryFile('boxes.csv', BYTES);
    await fileStorage.writeTemporaryFile('boxes.csv', 'other');

    expect(await fileStorage.readTemporaryFile(firstUri)).toEqual(BYTES);
  });

  it('renames a file for sharing', async () => {
    const uri = await fileStorage.writeTemporaryFile('1f3a.pdf', BYTES);

    const renamedUri = await fileStorage.renameTemporaryFile(uri, 'Box #1.pdf');

    expect(decodeURIComponent(renamedUri)).toMatch(/\/Box #1\.pdf$/);
    expect(await fileStorage.readTemporaryFile(renamedUri)).toEqual(BYTES);
  });

  it('leaves no partial file when a write fails', async () => {
    failNextWriteAfterOneByte();

    await expect(fileStorage.writeTemporaryFile('boxes.csv', BYTES)).rejects.toThrow('No space');

    expect(listCacheFileNames()).toEqual([]);
  });

  it('deletes the files of an earlier launch', async () => {
    await fileStorage.writeTemporaryFile('old.csv', BYTES);

    await createDeviceFileStorage().writeTemporaryFile('new.csv', BYTES);

    expect(listCacheFileNames()).toEqual(['new.csv']);
  });
});
