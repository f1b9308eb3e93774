import { collectPoints, whitenPoints } from './whiten';

const createPoints = (xs, ys) => ({
  xs: Float64Array.from(xs),
  ys: Float64Array.from(ys),
  weights: new Float64Array(xs.length).fill(1),
});
const roundValues = (values) => [...values].map((value) => Number(value.toFixed(6)));

test('collects the position and magnitude of each pixel of a region', () => {
  const gradient = { width: 3, height: 2, magnitudes: Float32Array.of(0, 7, 0, 0, 0, 9) };
  const region = { components: [{ pixelIndices: [1] }, { pixelIndices: [5] }], pixelCount: 2 };
  expect(collectPoints(gradient, region)).toEqual({
    xs: Float64Array.of(1, 2),
    ys: Float64Array.of(0, 1),
    weights: Float64Array.of(7, 9),
  });
});

test('removes position and size', () => {
  const { xs, ys } = whitenPoints(createPoints([10, 50, 10, 50], [30, 30, 70, 70]));
  expect(roundValues(xs)).toEqual([-1, 1, -1, 1]);
  expect(roundValues(ys)).toEqual([-1, -1, 1, 1]);
});

test('removes most of a stretch along a diagonal', () => {
  const { xs } = whitenPoints(createPoints([15, 10, -15, -10], [15, -10, -15, 10]));
  expect(xs[0] / xs[1]).toBeGreaterThan(1);
  expect(xs[0] / xs[1]).toBeLessThan(1.2);
});
