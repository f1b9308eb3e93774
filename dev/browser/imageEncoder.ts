import type { ImageEncoder } from '../../src/services/imageEncoder';

/** expo-image-manipulator resamples in JavaScript on web, which takes seconds for one photo. */
export function createBrowserImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, { maxSidePx, quality }) {
      const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
      const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      // `toBlob` waits for the main thread to be idle, which a running animation delays.
      const blob = await (await fetch(canvas.toDataURL('image/jpeg', quality))).blob();
      return { uri: URL.createObjectURL(blob), width, height };
    },
  };
}
