import type { ImageEncoder } from '../../src/services/imageEncoder';
import type { FakeFileStorage } from './fileStorage';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** A fake image file is the JPEG signature, then this as JSON. `subject` survives encoding. */
export interface FakeImage {
  subject: string;
  width: number;
  height: number;
}

/** Creates a temporary file that the fake encoder can read, and returns its URI. */
export function addFakeImage(fileStorage: FakeFileStorage, overrides: Partial<FakeImage> = {}) {
  const image: FakeImage = { subject: 'photo', width: 4032, height: 3024, ...overrides };
  const json = new TextEncoder().encode(JSON.stringify(image));
  return fileStorage.addTemporaryFile('photo.jpg', Uint8Array.of(...JPEG_SIGNATURE, ...json));
}

/** Creates a temporary file that the fake encoder rejects, and returns its URI. */
export function addUnreadableImage(fileStorage: FakeFileStorage) {
  return fileStorage.addTemporaryFile('photo.jpg', 'not an image');
}

export function decodeFakeImage(bytes: Uint8Array): FakeImage {
  return JSON.parse(new TextDecoder().decode(bytes.slice(JPEG_SIGNATURE.length)));
}

export function createFakeImageEncoder(fileStorage: FakeFileStorage): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, { maxSidePx }) {
      const source = decodeFakeImage(await fileStorage.readTemporaryFile(sourceUri));
      const scale = Math.min(1, maxSidePx / Math.max(source.width, source.height));
      const width = Math.round(source.width * scale);
      const height = Math.round(source.height * scale);
      return { uri: addFakeImage(fileStorage, { ...source, width, height }), width, height };
    },
  };
}
