import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Dimensions } from 'react-native';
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

function scanQrCode(x, width) {
  const { cameraView, onQrCodeScanned } = renderPreview();
  const bounds = { origin: { x, y: 0 }, size: { width, height: width } };
  fireEvent(cameraView, 'barcodeScanned', { type: 'qr', data: 'box:1', bounds });
  return onQrCodeScanned;
}

test.each([
  ['on screen', 100, 50],
  ['partly on screen', -40, 50],
  ['without bounds', 0, 0],
])('reports a QR code %s', (_, x, width) => {
  expect(scanQrCode(x, width)).toHaveBeenCalledWith('box:1');
});

test.each([
  ['left', -60],
  ['right', Dimensions.get('window').width + 10],
])('ignores a QR code beyond the %s edge of the screen', (_, x) => {
  expect(scanQrCode(x, 50)).not.toHaveBeenCalled();
});
