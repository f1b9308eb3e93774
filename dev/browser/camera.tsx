import { prepareZXingModule } from 'barcode-detector';
import { useEffect, useRef } from 'react';
import type { Camera, CameraPreviewProps } from '../../src/services/camera';
import { createDeviceCamera } from '../../src/services/device/camera';

/**
 * On web, expo-camera reports that it is ready before its video has a frame, and the first frame
 * that Chromium presents is black.
 */
async function waitForSecondVideoFrame() {
  const video = document.querySelector('video');
  let frameCount = 0;
  while (video && frameCount < 2) {
    frameCount = await new Promise<number>((resolve) =>
      video.requestVideoFrameCallback((_time, metadata) => resolve(metadata.presentedFrames)),
    );
  }
}

/** Also prepares the decoder that `createDeviceQrCodeReader` uses in a browser. */
export function createBrowserCamera(): Camera {
  // The default location is a CDN, which would make scanning depend on the network.
  prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/vendor/${fileName}` } });

  // expo-camera mirrors a webcam because it faces the user, but labels must read left to right.
  const style = document.createElement('style');
  style.textContent = 'video { transform: none !important; }';
  document.head.append(style);

  const camera = createDeviceCamera(async (cameraView) => {
    await waitForSecondVideoFrame();
    const { uri } = await cameraView.takePictureAsync({ imageType: 'jpg', quality: 0.95 });
    return { source: uri, release() {} };
  });

  /** On web, expo-camera keeps calling the QR listener of its first render. */
  function Preview(props: CameraPreviewProps) {
    const listenerRef = useRef(props.onQrCodeScanned);
    useEffect(() => {
      listenerRef.current = props.onQrCodeScanned;
    });
    return (
      <camera.Preview {...props} onQrCodeScanned={(payload) => listenerRef.current(payload)} />
    );
  }

  return { ...camera, Preview };
}
