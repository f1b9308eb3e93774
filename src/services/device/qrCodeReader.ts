import { scanFromURLAsync } from 'expo-camera';
import type { QrCodeReader } from '../qrCodeReader';

export function createDeviceQrCodeReader(): QrCodeReader {
  return {
    async readPayloads(imageUri) {
      const qrCodes = await scanFromURLAsync(imageUri, ['qr']);
      return qrCodes.map((qrCode) => qrCode.data);
    },
  };
}
