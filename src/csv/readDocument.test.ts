import { createFakeFileStorage } from '../../test/fakes/fileStorage';
import { MAX_FILE_SIZE_BYTES } from './limits';
import { readDocument } from './readDocument';

let fileStorage;

beforeEach(() => {
  fileStorage = createFakeFileStorage();
});

function readWithSize(sizeBytes) {
  const uri = fileStorage.addTemporaryFile('Move.csv', 'name\nTools\n');
  return readDocument(fileStorage, { uri, fileName: 'Move.csv', sizeBytes });
}

it('reads a file at the size limit', async () => {
  expect(await readWithSize(MAX_FILE_SIZE_BYTES)).toMatchObject({ rows: [{ name: 'Tools' }] });
});

it('rejects a larger file without reading it', async () => {
  const readTemporaryFile = jest.spyOn(fileStorage, 'readTemporaryFile');

  await expect(readWithSize(MAX_FILE_SIZE_BYTES + 1)).rejects.toThrow('code=tooLarge');
  expect(readTemporaryFile).not.toHaveBeenCalled();
});

it('deletes the temporary copy of an accepted and of a rejected file', async () => {
  await Promise.allSettled([readWithSize(11), readWithSize(MAX_FILE_SIZE_BYTES + 1)]);

  expect(fileStorage.listTemporaryUris()).toEqual([]);
});
