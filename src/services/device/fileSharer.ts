import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../fileSharer';

export function createDeviceFileSharer(): FileSharer {
  return { shareFile: (uri, options) => shareAsync(uri, options) };
}
