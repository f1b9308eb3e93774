import type { Bounds } from '../../src/matching/visual/bounds';
import { FRAME_SIZE_PX, type GrayscaleFrame } from '../../src/matching/visualHash';

type Rectangle = Bounds & { brightness?: number };

/** A shape without symmetry, from (44, 34) to (84, 94). */
export const LETTER_F: Rectangle[] = [
  { left: 44, top: 34, width: 10, height: 60 },
  { left: 44, top: 34, width: 40, height: 11 },
  { left: 44, top: 58, width: 29, height: 9 },
];

export const CARDBOARD: Rectangle = { left: 0, top: 0, width: 128, height: 128, brightness: 150 };
export const PAPER: Rectangle = { left: 16, top: 14, width: 96, height: 102, brightness: 240 };

/** Paints `rectangles` in order, black by default, on a white frame of FRAME_SIZE_PX. */
export function drawFrame(rectangles: Rectangle[]): GrayscaleFrame {
  const pixels = new Uint8Array(FRAME_SIZE_PX ** 2).fill(255);
  for (const { left, top, width, height, brightness = 0 } of rectangles) {
    for (let y = top; y < top + height; y++) {
      pixels.fill(brightness, y * FRAME_SIZE_PX + left, y * FRAME_SIZE_PX + left + width);
    }
  }
  return { width: FRAME_SIZE_PX, height: FRAME_SIZE_PX, pixels };
}

/** Rotates a square `frame` by `turnCount` quarter turns clockwise. */
export function rotateFrame(frame: GrayscaleFrame, turnCount: number): GrayscaleFrame {
  if (turnCount === 0) return frame;
  const size = frame.width;
  const pixels = frame.pixels.map(
    (_, index) => frame.pixels[(size - 1 - (index % size)) * size + Math.floor(index / size)],
  );
  return rotateFrame({ ...frame, pixels }, turnCount - 1);
}
