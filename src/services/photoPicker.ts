/** Picked URIs name temporary files in their original format, which the caller deletes. */
export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Requests the camera permission, then opens the system camera. */
  takePhoto(): Promise<PhotoPickResult>;
  /** Opens the system photo picker for 1 to `maxCount` photos. */
  pickFromLibrary(maxCount: number): Promise<PhotoPickResult>;
  /** Reads the photo library permission without requesting it. */
  isLibraryDenied(): Promise<boolean>;
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  getPendingPhotoUris(): Promise<string[]>;
}
