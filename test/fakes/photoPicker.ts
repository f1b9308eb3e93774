import type { PhotoPicker, PhotoPickResult } from '../../src/services/photoPicker';
import type { FakeFileStorage } from './fileStorage';
import { addFakeImage } from './imageEncoder';

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets the result of a later pick. With none queued, a pick returns one readable photo. */
  queueResult(result: PhotoPickResult): void;
  denyPermission(permission: 'camera' | 'library'): void;
  setPendingPhotoUris(uris: string[]): void;
}

export function createFakePhotoPicker(fileStorage: FakeFileStorage): FakePhotoPicker {
  const queuedResults: PhotoPickResult[] = [];
  const deniedPermissions = new Set<'camera' | 'library'>();
  let pendingUris: string[] = [];

  function getNextResult(): PhotoPickResult {
    return queuedResults.shift() ?? { status: 'picked', uris: [addFakeImage(fileStorage)] };
  }

  return {
    takePhoto: async () =>
      deniedPermissions.has('camera') ? { status: 'denied' } : getNextResult(),
    pickFromLibrary: async () => getNextResult(),
    isLibraryDenied: async () => deniedPermissions.has('library'),
    getPendingPhotoUris: async () => pendingUris.splice(0),
    queueResult(result) {
      queuedResults.push(result);
    },
    denyPermission(permission) {
      deniedPermissions.add(permission);
    },
    setPendingPhotoUris(uris) {
      pendingUris = [...uris];
    },
  };
}
