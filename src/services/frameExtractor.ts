import type { PictureRef } from 'expo-camera';
import type { Size } from '../types/size';

/** An image file's URI, or a bitmap in native memory. */
export type ImageSource = string | PictureRef;

export interface CropRect extends Size {
  originX: number;
  originY: number;
}

/** One cropped still, in the two forms that the recognisers read. */
export interface Frame {
  /** Upright temporary JPEG for text and QR recognition. The caller deletes it. */
  imageUri: string;
  /** The centred square of the same crop as a PNG of FRAME_SIZE_PX, for the visual hash. */
  pngBase64: string;
}

export interface FrameExtractor {
  /** `getCropRect` receives the upright size of `source` and returns whole pixels inside it. */
  extractFrame(source: ImageSource, getCropRect: (imageSize: Size) => CropRect): Promise<Frame>;
}
