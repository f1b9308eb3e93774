import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../viewCapturer';

export function createDeviceViewCapturer(): ViewCapturer {
  return {
    async capturePng(view) {
      // iOS's default method needs the view in a window, which it is not while the Paywall closes.
      const pathOrUri = await captureRef(view, { format: 'png', useRenderInContext: true });
      // iOS returns a path, Android a URI.
      return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
    },
  };
}
