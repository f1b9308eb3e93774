import UPNG from 'upng-js';
import { FRAME_SIZE_PX } from '../../src/matching/visualHash';
import type { FrameExtractor } from '../../src/services/frameExtractor';
import type { FakeFileStorage } from './fileStorage';
import { addFakeImage } from './imageEncoder';

export interface FakeFrameExtractor extends FrameExtractor {
  /** Sets the pixels of every later frame. They start blank. */
  setPngBase64(pngBase64: string): void;
}

function encodeBlankPng() {
  const whitePixels = new Uint8Array(FRAME_SIZE_PX * FRAME_SIZE_PX * 4).fill(255);
  const png = UPNG.encode([whitePixels.buffer], FRAME_SIZE_PX, FRAME_SIZE_PX, 0);
  return Buffer.from(png).toString('base64');
}

export function createFakeFrameExtractor(fileStorage: FakeFileStorage): FakeFrameExtractor {
  let currentPngBase64: string | undefined;

  return {
    extractFrame: async () => ({
      imageUri: addFakeImage(fileStorage, { subject: 'frame', width: 500, height: 500 }),
      pngBase64: (currentPngBase64 ??= encodeBlankPng()),
    }),
    setPngBase64(pngBase64) {
      currentPngBase64 = pngBase64;
    },
  };
}
