import type { FileSharer } from '../../src/services/fileSharer';
import type { FileStorage } from '../../src/services/fileStorage';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeFileSharer extends FileSharer {
  sharedFiles: SharedFile[];
}

export function createFakeFileSharer(fileStorage: FileStorage): FakeFileSharer {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(uri, { mimeType }) {
      const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      sharedFiles.push({ fileName, mimeType, bytes: await fileStorage.readTemporaryFile(uri) });
    },
  };
}
