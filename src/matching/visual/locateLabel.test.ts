import { CARDBOARD, drawFrame, LETTER_F, PAPER } from '../../../test/support/grayscaleFrames';
import { computeGradient } from './gradient';
import { findQueryRegions, findReferenceRegion } from './locateLabel';

// An edge extends one pixel beyond its shape.
const LETTER_BOUNDS = { left: 43, top: 33, width: 42, height: 62 };
const PAPER_BOUNDS = { left: 15, top: 13, width: 98, height: 104 };
const LETTER_ON_PAPER = [CARDBOARD, PAPER, ...LETTER_F];

const drawGradient = (rectangles) => computeGradient(drawFrame(rectangles));
const findQueryBounds = (rectangles) =>
  findQueryRegions(drawGradient(rectangles)).map(({ bounds }) => bounds);

describe('findQueryRegions', () => {
  test('returns a lone shape once per threshold', () => {
    expect(findQueryBounds(LETTER_F)).toEqual(Array(4).fill(LETTER_BOUNDS));
  });

  test('returns a picture with and without its paper', () => {
    expect(findQueryBounds(LETTER_ON_PAPER)).toEqual(
      expect.arrayContaining([PAPER_BOUNDS, LETTER_BOUNDS]),
    );
  });

  test('returns a picture without its caption', () => {
    const caption = { left: 40, top: 103, width: 48, height: 4 };
    expect(findQueryBounds([...LETTER_ON_PAPER, caption])).toContainEqual(LETTER_BOUNDS);
  });

  test('returns a shape that touches the border', () => {
    const shiftedShape = LETTER_F.map((part) => ({ ...part, top: part.top - 32 }));
    expect(findQueryBounds(shiftedShape)).toContainEqual({ ...LETTER_BOUNDS, top: 1 });
  });
});

describe('findReferenceRegion', () => {
  test('drops the paper’s outline from a photo', () => {
    expect(findReferenceRegion(drawGradient(LETTER_ON_PAPER), 'photo').bounds).toEqual(
      LETTER_BOUNDS,
    );
  });

  test('keeps the outline of built-in artwork', () => {
    expect(findReferenceRegion(drawGradient(LETTER_ON_PAPER), 'icon').bounds).toEqual(PAPER_BOUNDS);
  });

  test('keeps an outline that holds only a small detail', () => {
    const gradient = drawGradient([CARDBOARD, PAPER, { left: 50, top: 50, width: 28, height: 28 }]);
    expect(findReferenceRegion(gradient, 'photo').bounds).toEqual(PAPER_BOUNDS);
  });

  test.each([
    ['tape across the frame', [{ left: 0, top: 50, width: 128, height: 20 }]],
    ['a shape that runs out of the frame', [{ left: 0, top: 0, width: 90, height: 90 }]],
    ['a speck', [{ left: 60, top: 60, width: 8, height: 8 }]],
    ['a faint shape', LETTER_F.map((part) => ({ ...part, brightness: 130 }))],
  ])('returns null for %s', (_, rectangles) => {
    expect(findReferenceRegion(drawGradient([CARDBOARD, ...rectangles]), 'photo')).toBeNull();
  });
});
