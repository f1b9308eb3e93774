import { FRAME_IMAGE_QUALITY, MAX_FRAME_IMAGE_SIDE_PX } from '../../src/config/scanning';
import { FRAME_SIZE_PX } from '../../src/matching/visualHash';
import { getCenteredSquare } from '../../src/scanning/cropRect';
import type { CropRect, FrameExtractor } from '../../src/services/frameExtractor';

function drawCrop(image: CanvasImageSource, crop: CropRect, scale: number) {
  const width = Math.max(1, Math.round(crop.width * scale));
  const height = Math.max(1, Math.round(crop.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    image,
    crop.originX,
    crop.originY,
    crop.width,
    crop.height,
    0,
    0,
    width,
    height,
  );
  return canvas;
}

/** Crops on a canvas: on web, expo-image-manipulator leaks a blob for every render. */
export function createBrowserFrameExtractor(): FrameExtractor {
  return {
    async extractFrame(source, getCropRect) {
      // The browser has no native bitmaps, so every source is a URI.
      const bitmap = await createImageBitmap(await (await fetch(source as string)).blob());
      const cropRect = getCropRect(bitmap);
      const longSidePx = Math.max(cropRect.width, cropRect.height);
      const image = drawCrop(bitmap, cropRect, Math.min(1, MAX_FRAME_IMAGE_SIDE_PX / longSidePx));
      bitmap.close();

      const square = getCenteredSquare(image);
      const pngDataUri = drawCrop(image, square, FRAME_SIZE_PX / square.width).toDataURL();
      const jpeg = await (await fetch(image.toDataURL('image/jpeg', FRAME_IMAGE_QUALITY))).blob();
      return { imageUri: URL.createObjectURL(jpeg), pngBase64: pngDataUri.split(',')[1] };
    },
  };
}
