import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createDeviceCamera } from './camera';

function renderPreview() {
  const { Preview } = createDeviceCamera();
  const listeners = { onReady: jest.fn(), onError: jest.fn(), onQrCodeScanned: jest.fn() };
  render(<Preview isTorchOn zoom={0} {...listeners} />);
  return { ...listeners, cameraView: screen.UNSAFE_getByType(CameraView) };
}

async function takePicture() {
  const pictureRef = { release: jest.fn() };
  const takePictureAsync = jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue(pictureRef);
  const { cameraView, onReady } = renderPreview();
  fireEvent(cameraView, 'cameraReady');
  const [handle] = onReady.mock.lastCall;
  return { picture: await handle.takePicture(), pictureRef, takePictureAsync };
}

test('takes a silent picture in memory, with neither skipProcessing nor exif', async () => {
  const { takePictureAsync } = await takePicture();

  expect(takePictureAsync).toHaveBeenLastCalledWith({ pictureRef: true, shutterSound: false });
});

test('releases the native bitmap with the picture', async () => {
  const { picture, pictureRef } = await takePicture();

  picture.release();

  expect(pictureRef.release).toHaveBeenCalledTimes(1);
});

test('uses continuous focus and the torch, without a flash or a shutter animation', () => {
  expect(renderPreview().cameraView.props).toMatchObject({
    autofocus: 'off',
    enableTorch: true,
    flash: 'off',
    animateShutter: false,
  });
});

test('reports the payload of a scanned QR code', () => {
  const { cameraView, onQrCodeScanned } = renderPreview();

  fireEvent(cameraView, 'barcodeScanned', { type: 'qr', data: 'box:1' });

  expect(onQrCodeScanned).toHaveBeenCalledWith('box:1');
});
