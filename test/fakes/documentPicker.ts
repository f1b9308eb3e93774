import type { DocumentPicker, PickedDocument } from '../../src/services/documentPicker';
import type { FakeFileStorage } from './fileStorage';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of a later pick. With none queued, a pick is cancelled. */
  queueDocument(fileName: string, contents: Uint8Array | string): void;
}

export function createFakeDocumentPicker(fileStorage: FakeFileStorage): FakeDocumentPicker {
  const queuedDocuments: PickedDocument[] = [];
  return {
    pickDocument: async () => queuedDocuments.shift() ?? null,
    queueDocument(fileName, contents) {
      const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
      const uri = fileStorage.addTemporaryFile(fileName, bytes);
      queuedDocuments.push({ uri, fileName, sizeBytes: bytes.length });
    },
  };
}
