import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../documentPicker';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // No type filter: Android's providers report CSV files under many different MIME types.
      const result = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
      if (result.canceled) return null;
      const [{ uri, name, size }] = result.assets;
      // An Android provider may omit the size.
      return { uri, fileName: name, sizeBytes: size ?? new File(uri).size };
    },
  };
}
