import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../../src/services/viewCapturer';

/** A browser has no temporary files, so the capture is a `data:` URI. */
export function createBrowserViewCapturer(): ViewCapturer {
  return { capturePng: (view) => captureRef(view, { format: 'png', result: 'data-uri' }) };
}
