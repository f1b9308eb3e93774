/**
 * Stored files are addressed by a flat file name, because the absolute path of the document
 * directory changes between app updates. Temporary files (picked, captured, encoded or exported)
 * are addressed by URI.
 */
export interface FileStorage {
  /** Returns the URI that displays a stored file, whether or not the file exists. */
  getUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  listFiles(): Promise<string[]>;
  /** Rejects when the file does not exist. */
  readFile(fileName: string): Promise<Uint8Array>;
  /** Creates or replaces a stored file atomically: a failed write leaves no partial file. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Moves the temporary file at `uri` into storage atomically. */
  storeTemporaryFile(uri: string, fileName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;

  readTemporaryFile(uri: string): Promise<Uint8Array>;
  /** Returns the URI of a new file that is shared as `fileName`. A string is written as UTF-8. */
  writeTemporaryFile(fileName: string, contents: Uint8Array | string): Promise<string>;
  /** Returns the new URI of the file, which is then shared as `fileName`. */
  renameTemporaryFile(uri: string, fileName: string): Promise<string>;
  /** Does nothing when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
