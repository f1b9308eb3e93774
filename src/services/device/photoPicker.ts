import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoPickResult } from '../photoPicker';

/** Android 9 and older also ask for the storage permission when the camera opens. */
const PERMISSION_REJECTED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function toPickResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', uris: result.assets.map(({ uri }) => uri) };
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async takePhoto() {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      try {
        return toPickResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
      } catch (error) {
        if ((error as { code?: string }).code === PERMISSION_REJECTED_CODE)
          return { status: 'denied' };
        throw error;
      }
    },
    async pickFromLibrary(maxCount) {
      // The picker reads a `selectionLimit` of 0 as unlimited.
      if (maxCount < 1) throw new RangeError(`maxCount must be at least 1: maxCount=${maxCount}`);
      return toPickResult(
        await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }),
      );
    },
    async isLibraryDenied() {
      const permission = await ImagePicker.getMediaLibraryPermissionsAsync();
      return permission.status === ImagePicker.PermissionStatus.DENIED;
    },
    async getPendingPhotoUris() {
      const result = await ImagePicker.getPendingResultAsync();
      const assets = result && 'assets' in result ? result.assets : null;
      return assets?.map(({ uri }) => uri) ?? [];
    },
  };
}
