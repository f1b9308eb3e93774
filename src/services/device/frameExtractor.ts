import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { FRAME_IMAGE_QUALITY, MAX_FRAME_IMAGE_SIDE_PX } from '../../config/scanning';
import { FRAME_SIZE_PX } from '../../matching/visualHash';
import { getCenteredSquare } from '../../scanning/cropRect';
import type { FileStorage } from '../fileStorage';
import type { CropRect, FrameExtractor } from '../frameExtractor';
import { computeResizeSteps } from './imageEncoder';

export function createDeviceFrameExtractor(fileStorage: FileStorage): FrameExtractor {
  return {
    async extractFrame(source, getCropRect) {
      const context = ImageManipulator.manipulate(source);
      const sharedObjects: { release(): void }[] = [context];

      async function renderImage() {
        const image = await context.renderAsync();
        sharedObjects.push(image);
        return image;
      }

      function cropAndDownscale(cropRect: CropRect, maxSidePx: number) {
        context.crop(cropRect);
        computeResizeSteps(cropRect, maxSidePx).forEach((size) => context.resize(size));
      }

      try {
        cropAndDownscale(getCropRect(await renderImage()), MAX_FRAME_IMAGE_SIDE_PX);
        const croppedImage = await renderImage();

        cropAndDownscale(getCenteredSquare(croppedImage), 2 * FRAME_SIZE_PX);
        context.resize({ width: FRAME_SIZE_PX, height: FRAME_SIZE_PX });
        const hashImage = await renderImage();
        const png = await hashImage.saveAsync({ format: SaveFormat.PNG, base64: true });
        // `saveAsync` writes a file even when only its base64 is needed.
        await fileStorage.deleteTemporaryFile(png.uri);

        const jpeg = await croppedImage.saveAsync({
          format: SaveFormat.JPEG,
          compress: FRAME_IMAGE_QUALITY,
        });
        return { imageUri: jpeg.uri, pngBase64: png.base64! };
      } finally {
        sharedObjects.forEach((sharedObject) => sharedObject.release());
      }
    },
  };
}
