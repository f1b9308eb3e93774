import type { View } from 'react-native';

export interface ViewCapturer {
  /**
   * Returns the URI of a temporary PNG file at the screen's pixel density. The view must be laid
   * out, opaque and not collapsable.
   */
  capturePng(view: View): Promise<string>;
}
