import { useEffect, useEffectEvent } from 'react';
import type {
  Camera,
  CameraPermission,
  CameraHandle,
  CameraPreviewProps,
  Picture,
} from '../../src/services/camera';

export interface FakeCamera extends Camera, CameraHandle {
  /** Sets the current permission, and the user's answer to a later request. */
  setPermission(permission: CameraPermission, requestResult?: CameraPermission): void;
  /** Returns the props of the mounted preview, or null while the camera is off. */
  getPreviewProps(): CameraPreviewProps | null;
  getUnreleasedPictureCount(): number;
}

export function createFakeCamera(): FakeCamera {
  let currentPermission: CameraPermission = 'granted';
  let nextRequestResult: CameraPermission = 'granted';
  let previewProps: CameraPreviewProps | null = null;
  const unreleasedPictures = new Set<Picture>();

  async function takePicture() {
    const picture: Picture = {
      source: 'camera:',
      release: () => unreleasedPictures.delete(picture),
    };
    unreleasedPictures.add(picture);
    return picture;
  }

  function Preview(props: CameraPreviewProps) {
    const reportReady = useEffectEvent(() => props.onReady(camera));
    useEffect(() => reportReady(), []);
    useEffect(() => {
      previewProps = props;
      return () => {
        previewProps = null;
      };
    });
    return null;
  }

  const camera: FakeCamera = {
    Preview,
    takePicture,
    getPermission: async () => currentPermission,
    requestPermission: async () => (currentPermission = nextRequestResult),
    setPermission(permission, requestResult = permission) {
      currentPermission = permission;
      nextRequestResult = requestResult;
    },
    getPreviewProps: () => previewProps,
    getUnreleasedPictureCount: () => unreleasedPictures.size,
  };
  return camera;
}
