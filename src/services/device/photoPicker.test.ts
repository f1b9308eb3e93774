import * as ImagePicker from 'expo-image-picker';
import { createDevicePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/a.heic' }] };

const photoPicker = createDevicePhotoPicker();

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

describe('takePhoto', () => {
  it('returns the URI of the photo', async () => {
    expect(await photoPicker.takePhoto()).toEqual({
      status: 'picked',
      uris: ['file:///cache/a.heic'],
    });
  });

  it('reports a cancellation', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports a denied camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  });

  it('reports a denied storage permission on Android 9', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  });
});

describe('pickFromLibrary', () => {
  it('limits the selection to maxCount', async () => {
    await photoPicker.pickFromLibrary(3);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  it('rejects a maxCount of 0', async () => {
    await expect(photoPicker.pickFromLibrary(0)).rejects.toThrow('maxCount=0');
  });

  it('requests no permission', async () => {
    await photoPicker.pickFromLibrary(1);

    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('isLibraryDenied', () => {
  it.each([
    [true, 'denied'],
    [false, 'undetermined'],
    [false, 'granted'],
  ])('returns %s for status %s', async (expected, status) => {
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status });

    expect(await photoPicker.isLibraryDenied()).toBe(expected);
  });
});

describe('getPendingPhotoUris', () => {
  it('returns the photos picked while the activity was destroyed', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await photoPicker.getPendingPhotoUris()).toEqual(['file:///cache/a.heic']);
  });

  it.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED' }])(
    'returns no photos for the result %j',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);

      expect(await photoPicker.getPendingPhotoUris()).toEqual([]);
    },
  );
});
