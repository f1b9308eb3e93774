import {
  Camera as ExpoCamera,
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Camera, CameraPreviewProps, Picture } from '../camera';

/** One of the presets that iOS accepts. The default is the sensor's full resolution. */
const PICTURE_SIZE = '1920x1080';
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

/**
 * `pictureRef` keeps the still in memory, so no file is written. Do not add `skipProcessing` or
 * `exif`: on Android the first never resolves with a ref, and both leave the pixels unrotated.
 */
async function takeInMemoryPicture(cameraView: CameraView): Promise<Picture> {
  const pictureRef = await cameraView.takePictureAsync({ pictureRef: true, shutterSound: false });
  return { source: pictureRef, release: () => pictureRef.release() };
}

export function createDeviceCamera(takePicture = takeInMemoryPicture): Camera {
  function Preview({ isTorchOn, zoom, onReady, onError, onQrCodeScanned }: CameraPreviewProps) {
    const cameraViewRef = useRef<CameraView>(null);
    const screenWidth = useWindowDimensions().width;

    function handleCameraReady() {
      const cameraView = cameraViewRef.current;
      if (cameraView) onReady({ takePicture: () => takePicture(cameraView) });
    }

    // The scanner reads the whole sensor, of which the preview shows only the middle.
    function handleBarcodeScanned({ data, bounds: { origin, size } }: BarcodeScanningResult) {
      if (origin.x + size.width >= 0 && origin.x <= screenWidth) onQrCodeScanned(data);
    }

    return (
      <CameraView
        ref={cameraViewRef}
        style={StyleSheet.absoluteFill}
        facing="back"
        // "off" focuses continuously; "on" focuses once and locks.
        autofocus="off"
        flash="off"
        animateShutter={false}
        pictureSize={PICTURE_SIZE}
        enableTorch={isTorchOn}
        zoom={zoom}
        barcodeScannerSettings={BARCODE_SETTINGS}
        // Always attached: adding or removing the listener restarts the camera on Android.
        onBarcodeScanned={handleBarcodeScanned}
        onCameraReady={handleCameraReady}
        onMountError={onError}
      />
    );
  }

  return {
    getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
    Preview,
  };
}
