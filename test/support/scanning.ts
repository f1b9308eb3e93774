import sharp from 'sharp';
import { renderIconFrame } from '../../scripts/builtInIcons/renderIconFrame';
import { BUILT_IN_ICONS, type BuiltInIconKey } from '../../src/matching/builtInIcons';
import { createFakeCamera } from '../fakes/camera';
import { createFakeFileStorage } from '../fakes/fileStorage';
import { createFakeFrameExtractor } from '../fakes/frameExtractor';
import { createFakeQrCodeReader } from '../fakes/qrCodeReader';
import { createFakeTextRecognizer } from '../fakes/textRecognizer';

export const PREVIEW_GEOMETRY = { previewSize: { width: 390, height: 960 }, viewfinderSide: 260 };

export function createScanningFakes() {
  const fileStorage = createFakeFileStorage();
  return {
    fileStorage,
    camera: createFakeCamera(),
    frameExtractor: createFakeFrameExtractor(fileStorage),
    qrCodeReader: createFakeQrCodeReader(),
    textRecognizer: createFakeTextRecognizer(),
  };
}

/** Gives a fake a duration under fake timers. */
export function waitForMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns the base64 PNG of a camera frame that shows a printed icon. */
export async function renderIconPng(iconKey: BuiltInIconKey, angleDegrees = 0): Promise<string> {
  const { pixels, width, height } = await renderIconFrame(BUILT_IN_ICONS[iconKey].paths, {
    angleDegrees,
  });
  const png = await sharp(Buffer.from(pixels), { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
  return png.toString('base64');
}
