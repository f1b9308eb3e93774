import { findInnerRegion, growRegion, isLabelSized, rankComponents } from './regions';

const FRAME_SIZE = { width: 100, height: 100 };

function createComponent({ left = 40, top = 40, size = 20, magnitudeSum = 100 } = {}) {
  return {
    pixelIndices: new Int32Array(100),
    bounds: { left, top, width: size, height: size },
    magnitudeSum,
    centroid: { x: left + size / 2, y: top + size / 2 },
    touchesBorder: false,
  };
}

const central = createComponent();

test('ranks a central component above a stronger one in a corner', () => {
  const corner = createComponent({ left: 0, top: 0, magnitudeSum: 200 });
  expect(rankComponents([corner, central], FRAME_SIZE)).toEqual([central, corner]);
});

describe('growRegion', () => {
  const near = createComponent({ left: 65, size: 5 });
  const far = createComponent({ left: 75, size: 5 });

  test('excludes a distant component', () => {
    expect(growRegion([central, far], 0.25).components).toEqual([central]);
  });

  test('reaches a distant component through a near one', () => {
    expect(growRegion([central, far, near], 0.25).components).toEqual([central, near, far]);
  });

  test('excludes a faint component', () => {
    expect(growRegion([central, { ...near, magnitudeSum: 0.5 }], 0.25).components).toEqual([
      central,
    ]);
  });
});

describe('findInnerRegion', () => {
  const outline = createComponent({ left: 10, top: 10, size: 80, magnitudeSum: 50 });

  test('drops the largest component even if it is the weaker one', () => {
    expect(findInnerRegion(growRegion([central, outline], 0), 0.2).components).toEqual([central]);
  });

  test('returns null for contents too faint beside their outline', () => {
    expect(
      findInnerRegion(growRegion([outline, { ...central, magnitudeSum: 10 }], 0), 0.2),
    ).toBeNull();
  });
});

test.each([
  [18, 18, true],
  [17, 17, false],
  [80, 12, true],
  [80, 11, false],
  [100, 50, false],
])('isLabelSized for %i × %i in a frame of 100 is %s', (width, height, expectedResult) => {
  expect(isLabelSized({ bounds: { width, height } }, FRAME_SIZE)).toBe(expectedResult);
});
