import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

/**
 * The zoom value that magnifies about twice on most phones. iOS magnifies by maximum ^ zoom and
 * Android by maximum × zoom, and expo-camera does not report the maximum.
 */
const ZOOM_PER_DOUBLING = 0.18;
/** Beyond this, digital zoom is too blurred to read a label. */
const MAX_ZOOM = 0.6;

/** `pinch` sets the zoom and `doubleTap` toggles it. */
export function useZoomGestures() {
  const [zoom, setZoom] = useState(0);

  const gestures = useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('camera-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) => {
        const zoomChange = Math.log2(scaleChange) * ZOOM_PER_DOUBLING;
        setZoom((currentZoom) => Math.min(Math.max(currentZoom + zoomChange, 0), MAX_ZOOM));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .runOnJS(true)
      .onStart(() => setZoom((currentZoom) => (currentZoom > 0 ? 0 : ZOOM_PER_DOUBLING)));
    return { pinch, doubleTap };
  }, []);

  return { zoom, ...gestures };
}
