import { prepareZXingModule } from 'barcode-detector';
import { useEffect, useRef } from 'react';
import type { Camera, CameraPreviewProps } from '../../src/services/camera';
import { createDeviceCamera } from '../../src/services/device/camera';

/** On web, expo-camera reports that it is ready before its video has a frame to capture. */
async function waitForVideoFrame() {
  const video = document.querySelector('video');
  if (video) await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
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
    await waitForVideoFrame();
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
