import { GRID_SIZE } from './grid';

/** The cells excluded on each side, where a shape's outline lies. */
const MARGIN_CELL_COUNT = 3;
/** Standard deviation over mean. A drawing varies more: it has both lines and empty space. */
const MAX_TEXTURE_VARIATION = 0.3;

/**
 * Returns true if edges fill the middle of `grid` evenly, as those of a QR code or of small print
 * do. All such textures hash like one another and like a plain square.
 */
export function isUniformTexture(grid: Float64Array): boolean {
  const cellCount = (GRID_SIZE - 2 * MARGIN_CELL_COUNT) ** 2;
  let sum = 0;
  let squareSum = 0;
  for (let row = MARGIN_CELL_COUNT; row < GRID_SIZE - MARGIN_CELL_COUNT; row++) {
    for (let column = MARGIN_CELL_COUNT; column < GRID_SIZE - MARGIN_CELL_COUNT; column++) {
      const value = grid[row * GRID_SIZE + column];
      sum += value;
      squareSum += value * value;
    }
  }
  const mean = sum / cellCount;
  const variance = squareSum / cellCount - mean * mean;
  return variance < (MAX_TEXTURE_VARIATION * mean) ** 2;
}
