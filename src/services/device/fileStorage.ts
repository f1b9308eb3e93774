import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { MEDIA_DIRECTORY_NAME } from '../../config/app';
import type { FileStorage } from '../fileStorage';

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export function createDeviceFileStorage(): FileStorage {
  const mediaDirectory = new Directory(Paths.document, MEDIA_DIRECTORY_NAME);
  const temporaryDirectory = new Directory(Paths.cache, 'temporary');
  let hasDeletedStaleFiles = false;

  const getStoredFile = (fileName: string) => new File(mediaDirectory, fileName);

  /** Each temporary file has its own directory, so that equal file names do not collide. */
  function reserveTemporaryFile(fileName: string) {
    // Another app may read a shared file late, so only files of earlier launches are deleted.
    if (!hasDeletedStaleFiles) deleteIfPresent(temporaryDirectory);
    hasDeletedStaleFiles = true;
    const directory = new Directory(temporaryDirectory, randomUUID());
    directory.create({ intermediates: true });
    return new File(directory, fileName);
  }

  /** Atomic, because the cache and document directories share a volume. */
  async function moveIntoStorage(source: File, fileName: string) {
    mediaDirectory.create({ idempotent: true });
    await source.move(getStoredFile(fileName), { overwrite: true });
  }

  return {
    getUri: (fileName) => Paths.join(mediaDirectory, fileName),
    hasFile: async (fileName) => getStoredFile(fileName).exists,
    listFiles: async () =>
      mediaDirectory.exists ? mediaDirectory.list().map(({ name }) => name) : [],
    readFile: async (fileName) => getStoredFile(fileName).bytes(),
    async writeFile(fileName, bytes) {
      const stagedFile = reserveTemporaryFile(fileName);
      const stagingDirectory = stagedFile.parentDirectory;
      try {
        stagedFile.write(bytes);
        await moveIntoStorage(stagedFile, fileName);
      } finally {
        stagingDirectory.delete();
      }
    },
    storeTemporaryFile: async (uri, fileName) => moveIntoStorage(new File(uri), fileName),
    deleteFile: async (fileName) => deleteIfPresent(getStoredFile(fileName)),

    readTemporaryFile: async (uri) => new File(uri).bytes(),
    async writeTemporaryFile(fileName, contents) {
      const file = reserveTemporaryFile(fileName);
      try {
        file.write(contents);
      } catch (error) {
        file.parentDirectory.delete();
        throw error;
      }
      return file.uri;
    },
    async renameTemporaryFile(uri, fileName) {
      const destination = reserveTemporaryFile(fileName);
      await new File(uri).move(destination);
      return destination.uri;
    },
    deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
  };
}
