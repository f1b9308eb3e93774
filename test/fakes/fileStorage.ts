import type { FileStorage } from '../../src/services/fileStorage';

const STORED_URI_PREFIX = 'file:///documents/';
const TEMPORARY_URI_PREFIX = 'file:///cache/';

export interface FakeFileStorage extends FileStorage {
  /** Makes every write fail as on a full disk, after `successfulWriteCount` more have succeeded. */
  failWrites(successfulWriteCount?: number): void;
  restoreWrites(): void;
  /** Creates a temporary file as another native module would; `failWrites` does not affect it. */
  addTemporaryFile(fileName: string, contents: Uint8Array | string): string;
  listTemporaryUris(): string[];
}

export function createFakeFileStorage(): FakeFileStorage {
  const bytesByUri = new Map<string, Uint8Array>();
  let remainingWriteCount = Infinity;
  let temporaryFileCount = 0;

  const getUri = (fileName: string) => STORED_URI_PREFIX + fileName;
  const listUris = (prefix: string) =>
    [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix));

  function assertWritable() {
    if (remainingWriteCount <= 0) throw new Error('ENOSPC: no space left on device');
    remainingWriteCount -= 1;
  }

  function readBytes(uri: string) {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`File not found: uri=${uri}`);
    return bytes;
  }

  function addTemporaryFile(fileName: string, contents: Uint8Array | string) {
    temporaryFileCount += 1;
    const uri = `${TEMPORARY_URI_PREFIX}${temporaryFileCount}/${encodeURIComponent(fileName)}`;
    bytesByUri.set(
      uri,
      typeof contents === 'string' ? new TextEncoder().encode(contents) : contents,
    );
    return uri;
  }

  return {
    getUri,
    hasFile: async (fileName) => bytesByUri.has(getUri(fileName)),
    listFiles: async () =>
      listUris(STORED_URI_PREFIX).map((uri) => uri.slice(STORED_URI_PREFIX.length)),
    readFile: async (fileName) => readBytes(getUri(fileName)),
    async writeFile(fileName, bytes) {
      assertWritable();
      bytesByUri.set(getUri(fileName), bytes);
    },
    async storeTemporaryFile(uri, fileName) {
      assertWritable();
      bytesByUri.set(getUri(fileName), readBytes(uri));
      bytesByUri.delete(uri);
    },
    async deleteFile(fileName) {
      bytesByUri.delete(getUri(fileName));
    },
    readTemporaryFile: async (uri) => readBytes(uri),
    async writeTemporaryFile(fileName, contents) {
      assertWritable();
      return addTemporaryFile(fileName, contents);
    },
    async renameTemporaryFile(uri, fileName) {
      const renamedUri = addTemporaryFile(fileName, readBytes(uri));
      bytesByUri.delete(uri);
      return renamedUri;
    },
    async deleteTemporaryFile(uri) {
      bytesByUri.delete(uri);
    },
    failWrites(successfulWriteCount = 0) {
      remainingWriteCount = successfulWriteCount;
    },
    restoreWrites() {
      remainingWriteCount = Infinity;
    },
    addTemporaryFile,
    listTemporaryUris: () => listUris(TEMPORARY_URI_PREFIX),
  };
}
