export interface PickedDocument {
  /** A temporary copy, which the caller deletes through `FileStorage`. */
  uri: string;
  fileName: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Opens the system's file picker without loading the file. Resolves to null on cancellation. */
  pickDocument(): Promise<PickedDocument | null>;
}
