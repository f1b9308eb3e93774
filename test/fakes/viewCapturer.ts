import type { FileStorage } from '../../src/services/fileStorage';
import type { ViewCapturer } from '../../src/services/viewCapturer';

export function createFakeViewCapturer(fileStorage: FileStorage): ViewCapturer {
  return { capturePng: () => fileStorage.writeTemporaryFile('capture.png', 'captured view') };
}
