import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStorage } from '../../src/services/fileStorage';

const MISSING_FILE_URI = 'data:,';

/** A blob URI has no path, so its fragment carries the file name. */
function createNamedBlobUri(blob: Blob, fileName: string) {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

export function parseNamedBlobUri(uri: string) {
  const [blobUri, encodedFileName = ''] = uri.split('#');
  return { blobUri, fileName: decodeURIComponent(encodedFileName) };
}

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();
const readBlob = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());
const revokeUri = (uri: string) => URL.revokeObjectURL(parseNamedBlobUri(uri).blobUri);

/** Persists stored files in IndexedDB. Their URIs are created up front, as `getUri` is synchronous. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const store = createStore('whichbox-files', 'files');
  const storedEntries = await entries<string, Blob>(store);
  const urisByFileName = new Map(
    storedEntries.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  async function storeBlob(fileName: string, blob: Blob) {
    await set(fileName, blob, store);
    urisByFileName.set(fileName, URL.createObjectURL(blob));
  }

  return {
    getUri: (fileName) => urisByFileName.get(fileName) ?? MISSING_FILE_URI,
    hasFile: async (fileName) => urisByFileName.has(fileName),
    listFiles: async () => [...urisByFileName.keys()],
    async readFile(fileName) {
      const uri = urisByFileName.get(fileName);
      if (!uri) throw new Error(`File not found: fileName=${fileName}`);
      return readBlob(await fetchBlob(uri));
    },
    writeFile: (fileName, bytes) => storeBlob(fileName, new Blob([bytes as BlobPart])),
    async storeTemporaryFile(uri, fileName) {
      await storeBlob(fileName, await fetchBlob(uri));
      revokeUri(uri);
    },
    async deleteFile(fileName) {
      await del(fileName, store);
      urisByFileName.delete(fileName);
    },

    readTemporaryFile: async (uri) => readBlob(await fetchBlob(uri)),
    writeTemporaryFile: async (fileName, contents) =>
      createNamedBlobUri(new Blob([contents as BlobPart]), fileName),
    async renameTemporaryFile(uri, fileName) {
      const renamedUri = createNamedBlobUri(await fetchBlob(uri), fileName);
      revokeUri(uri);
      return renamedUri;
    },
    deleteTemporaryFile: async (uri) => revokeUri(uri),
  };
}
