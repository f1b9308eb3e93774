import type { PickedDocument } from '../services/documentPicker';
import type { FileStorage } from '../services/fileStorage';
import type { ProgressListener } from '../utils/runInBatches';
import { CsvFileError } from './errors';
import { MAX_FILE_SIZE_BYTES } from './limits';
import { parseBoxes, type ParsedBoxes } from './parseBoxes';

export type CsvDocument = PickedDocument & ParsedBoxes;

/** Parses a picked file and deletes its temporary copy. An oversized file is never loaded. */
export async function readDocument(
  fileStorage: FileStorage,
  pickedDocument: PickedDocument,
  onProgress?: ProgressListener,
): Promise<CsvDocument> {
  const { uri, sizeBytes } = pickedDocument;
  try {
    if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new CsvFileError({ code: 'tooLarge' });
    const bytes = await fileStorage.readTemporaryFile(uri);
    return { ...pickedDocument, ...(await parseBoxes(bytes, onProgress)) };
  } finally {
    await fileStorage.deleteTemporaryFile(uri);
  }
}
