import sharp from 'sharp';
import { ICON_VIEW_BOX_SIZE } from '../../src/matching/builtInIcons';
import { FRAME_SIZE_PX, type GrayscaleFrame } from '../../src/matching/visualHash';

interface IconPose {
  /** The side of the icon's viewBox as a fraction of the frame's. */
  sizeRatio?: number;
  angleDegrees?: number;
}

/** Renders `paths` black on white. The default pose, typical of a scan, gives the stored hash. */
export async function renderIconFrame(
  paths: string[],
  { sizeRatio = 0.55, angleDegrees = 0 }: IconPose = {},
): Promise<GrayscaleFrame> {
  const transform = [
    `translate(${FRAME_SIZE_PX / 2} ${FRAME_SIZE_PX / 2})`,
    `rotate(${angleDegrees})`,
    `scale(${(sizeRatio * FRAME_SIZE_PX) / ICON_VIEW_BOX_SIZE})`,
    `translate(${-ICON_VIEW_BOX_SIZE / 2} ${-ICON_VIEW_BOX_SIZE / 2})`,
  ].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_SIZE_PX}" height="${FRAME_SIZE_PX}">
    <rect width="100%" height="100%" fill="white"/>
    <g transform="${transform}">${paths.map((path) => `<path d="${path}"/>`).join('')}</g>
  </svg>`;
  const pixels = await sharp(Buffer.from(svg)).extractChannel('green').raw().toBuffer();
  return { width: FRAME_SIZE_PX, height: FRAME_SIZE_PX, pixels: new Uint8Array(pixels) };
}
