/** A temporary JPEG file, which the caller stores or deletes through `FileStorage`. */
export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Upper bound of the longer side. A smaller image is not enlarged. */
  maxSidePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEncoder {
  /** Writes an upright JPEG without metadata. Rejects when `sourceUri` is not a readable image. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
}
