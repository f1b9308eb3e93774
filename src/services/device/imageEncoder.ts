import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Size } from '../../types/size';
import type { ImageEncoder } from '../imageEncoder';

/**
 * Returns the sizes that reduce `source` to `maxSidePx`, each at least half the one before.
 * Android resizes in one bilinear pass, which aliases at larger ratios.
 */
export function computeResizeSteps(source: Size, maxSidePx: number): Size[] {
  const steps: Size[] = [];
  for (let scale = maxSidePx / Math.max(source.width, source.height); scale < 1; scale *= 2) {
    steps.unshift({
      width: Math.max(1, Math.round(source.width * scale)),
      height: Math.max(1, Math.round(source.height * scale)),
    });
  }
  return steps;
}

export function createDeviceImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, { maxSidePx, quality }) {
      const context = ImageManipulator.manipulate(sourceUri);
      // Each holds a native bitmap, which would otherwise wait for garbage collection.
      const sharedObjects: { release(): void }[] = [context];
      try {
        const uprightImage = await context.renderAsync();
        sharedObjects.push(uprightImage);
        computeResizeSteps(uprightImage, maxSidePx).forEach((size) => context.resize(size));
        const resizedImage = await context.renderAsync();
        sharedObjects.push(resizedImage);
        const { uri, width, height } = await resizedImage.saveAsync({
          format: SaveFormat.JPEG,
          compress: quality,
        });
        return { uri, width, height };
      } finally {
        sharedObjects.forEach((sharedObject) => sharedObject.release());
      }
    },
  };
}
