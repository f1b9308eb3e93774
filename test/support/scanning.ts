import sharp from 'sharp';
import {
  BUILT_IN_ICONS,
  ICON_VIEW_BOX_SIZE,
  type BuiltInIconKey,
} from '../../src/matching/builtInIcons';
import { FRAME_SIZE_PX } from '../../src/matching/visualHash';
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
export async function renderIconFrame(iconKey: BuiltInIconKey, angleDegrees = 0): Promise<string> {
  const margin = ICON_VIEW_BOX_SIZE / 4;
  const side = ICON_VIEW_BOX_SIZE + 2 * margin;
  const paths = BUILT_IN_ICONS[iconKey].paths.map((path) => `<path d="${path}"/>`).join('');
  const svg = `<svg viewBox="${-margin} ${-margin} ${side} ${side}">${paths}</svg>`;
  const png = await sharp(Buffer.from(svg))
    .rotate(angleDegrees)
    .resize(FRAME_SIZE_PX)
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  return png.toString('base64');
}
