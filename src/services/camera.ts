import type { ComponentType } from 'react';
import type { ImageSource } from './frameExtractor';

/** `undetermined` means that the user has not answered the system prompt yet. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface Picture {
  source: ImageSource;
  /** Frees the bitmap, which otherwise stays in native memory until garbage collection. */
  release(): void;
}

export interface CameraHandle {
  /** Takes a silent still. Calls must not overlap, and one may never settle. */
  takePicture(): Promise<Picture>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** From 0 (no zoom) to 1 (the camera's maximum). */
  zoom: number;
  onReady: (handle: CameraHandle) => void;
  onError: () => void;
  /** Called repeatedly while a QR code is on screen. Android reports only one of several. */
  onQrCodeScanned: (payload: string) => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** The back camera's live view, filling its parent. Mount at most one at a time. */
  Preview: ComponentType<CameraPreviewProps>;
}
