import fc from 'fast-check';
import { getCenteredSquare, getViewfinderRect } from './cropRect';

const geometry = { previewSize: { width: 390, height: 960 }, viewfinderSide: 260 };

test('maps the viewfinder into an uncropped Android picture', () => {
  expect(getViewfinderRect({ width: 1080, height: 1920 }, geometry)).toEqual({
    originX: 280,
    originY: 700,
    width: 520,
    height: 520,
  });
});

test('maps the viewfinder into a picture that iOS cropped to the preview', () => {
  expect(getViewfinderRect({ width: 780, height: 1920 }, geometry)).toEqual({
    originX: 130,
    originY: 700,
    width: 520,
    height: 520,
  });
});

test('crops the same square when the picture is rotated to landscape', () => {
  expect(getViewfinderRect({ width: 1920, height: 1080 }, geometry)).toEqual({
    originX: 700,
    originY: 280,
    width: 520,
    height: 520,
  });
});

test('keeps a square of any requested side inside the image', () => {
  const sideArbitrary = fc.integer({ min: 1, max: 5000 });
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, sideArbitrary, (width, height, sidePx) => {
      const square = getCenteredSquare({ width, height }, sidePx + 0.5);
      expect(Math.min(square.originX, square.originY)).toBeGreaterThanOrEqual(0);
      expect(square.originX + square.width).toBeLessThanOrEqual(width);
      expect(square.originY + square.height).toBeLessThanOrEqual(height);
    }),
    { seed: 1 },
  );
});
