import { scanFromURLAsync } from 'expo-camera';
import { createDeviceQrCodeReader } from './qrCodeReader';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));

test('omits a QR code that holds no text', async () => {
  scanFromURLAsync.mockResolvedValue([{ data: null }, {}, { data: 'box:1' }]);

  expect(await createDeviceQrCodeReader().readPayloads('file:///frame.jpg')).toEqual(['box:1']);
});
