import { scanFromURLAsync } from 'expo-camera';
import type { QrCodeReader } from '../qrCodeReader';

export function createDeviceQrCodeReader(): QrCodeReader {
  return {
    async readPayloads(imageUri) {
      const qrCodes = await scanFromURLAsync(imageUri, ['qr']);
      // Despite its type, `data` is missing for a code that holds bytes instead of text.
      return qrCodes.flatMap((qrCode) => qrCode.data ?? []);
    },
  };
}
