import type { FileSharer } from '../../src/services/fileSharer';
import { parseNamedBlobUri } from './fileStorage';

/** Downloads the file in place of the share sheet. */
export function createBrowserFileSharer(): FileSharer {
  return {
    async shareFile(uri) {
      const { blobUri, fileName } = parseNamedBlobUri(uri);
      const anchor = document.createElement('a');
      anchor.href = blobUri;
      anchor.download = fileName;
      anchor.click();
    },
  };
}
