import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../viewCapturer';

export function createDeviceViewCapturer(): ViewCapturer {
  return {
    async capturePng(view) {
      const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
      // iOS returns a path, Android a URI.
      return location.startsWith('/') ? `file://${location}` : location;
    },
  };
}
