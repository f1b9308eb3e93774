import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAppInteractive } from '../../hooks/useIsAppActive';
import { createFrameCapture } from '../../scanning/frameCapture';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesProvider';
import { computeCameraLayout } from './cameraLayout';
import { useCameraPermission } from './useCameraPermission';

interface Options {
  /** The space kept free above the viewfinder. */
  headerHeight: number;
  /** The space kept free between the viewfinder and `bottomInset`. */
  controlsHeight: number;
  /** The distance that the controls keep from the bottom screen edge. */
  bottomInset: number;
}

export type CameraController = ReturnType<typeof useCameraController>;

/**
 * The state of a `LabelCamera`. The camera runs only while its screen is focused and the app is
 * interactive. iOS stops the capture session before JavaScript receives the `background` state, and
 * a capture without an active video connection raises a native exception.
 */
export function useCameraController({ headerHeight, controlsHeight, bottomInset }: Options) {
  const { frameExtractor } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsAppInteractive() && isFocused;
  const { permission, requestPermission } = useCameraPermission(isVisible);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [handle, setHandle] = useState<CameraHandle | null>(null);
  const isRunning = isVisible && permission === 'granted' && !hasFailed;

  const { width, height } = useWindowDimensions();
  const top = useSafeAreaInsets().top + headerHeight;
  const bottom = bottomInset + controlsHeight;
  const layout = useMemo(
    () => computeCameraLayout({ width, height }, { top, bottom }),
    [width, height, top, bottom],
  );

  // One queue per handle: on Android, a capture never settles once its preview has unmounted.
  const captureViewfinder = useMemo(
    () => handle && createFrameCapture(frameExtractor, handle),
    [frameExtractor, handle],
  );
  const captureFrame = useMemo(
    () => (isRunning && captureViewfinder ? () => captureViewfinder(layout) : null),
    [captureViewfinder, isRunning, layout],
  );

  useEffect(() => {
    if (isVisible) return () => setHasFailed(false);
  }, [isVisible]);

  useEffect(() => {
    if (!isRunning) return;
    return () => {
      setHandle(null);
      setIsTorchOn(false);
    };
  }, [isRunning]);

  const permissionProblem = permission === 'granted' ? null : permission;
  return {
    layout,
    bottomInset,
    isVisible,
    isRunning,
    /** Why the camera cannot run, or null. */
    problem: permissionProblem ?? (hasFailed ? ('failed' as const) : null),
    /** Null until the camera is ready for stills. */
    captureFrame,
    isTorchOn,
    setIsTorchOn,
    setHandle,
    setHasFailed,
    requestPermission,
  };
}
