import type { CropRect } from '../services/frameExtractor';
import type { Size } from '../types/size';

/** The live view and the square viewfinder at its centre, in points. */
export interface PreviewGeometry {
  previewSize: Size;
  viewfinderSide: number;
}

export function getFullRect({ width, height }: Size): CropRect {
  return { originX: 0, originY: 0, width, height };
}

/** Returns the centred square of `sidePx`, clamped to the image: overflow throws on Android. */
export function getCenteredSquare({ width, height }: Size, sidePx = Infinity): CropRect {
  const clampedSidePx = Math.min(Math.round(sidePx), width, height);
  return {
    originX: Math.floor((width - clampedSidePx) / 2),
    originY: Math.floor((height - clampedSidePx) / 2),
    width: clampedSidePx,
    height: clampedSidePx,
  };
}

const getLongSide = ({ width, height }: Size) => Math.max(width, height);
const getShortSide = ({ width, height }: Size) => Math.min(width, height);

/**
 * Returns the pixels of a picture that the viewfinder shows. The preview scales the picture to
 * cover it. Sides are paired by length, not by axis, because a picture follows the rotation of the
 * device even while the preview stays in portrait.
 */
export function getViewfinderRect(pictureSize: Size, geometry: PreviewGeometry): CropRect {
  const pointsPerPixel = Math.max(
    getLongSide(geometry.previewSize) / getLongSide(pictureSize),
    getShortSide(geometry.previewSize) / getShortSide(pictureSize),
  );
  return getCenteredSquare(pictureSize, geometry.viewfinderSide / pointsPerPixel);
}
