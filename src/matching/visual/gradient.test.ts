import { computeGradient } from './gradient';

/** Returns the middle row of the gradient of three copies of `row`. */
function computeRowGradient(row) {
  const pixels = Uint8Array.from([...row, ...row, ...row]);
  const { magnitudes } = computeGradient({ width: row.length, height: 3, pixels });
  return [...magnitudes.slice(row.length, 2 * row.length)];
}

const sumRowGradient = (row) => computeRowGradient(row).reduce((sum, value) => sum + value);

test('responds on both sides of an edge and nowhere else', () => {
  expect(computeRowGradient([20, 20, 20, 200, 200, 200]).map(Math.sign)).toEqual([
    0, 0, 1, 1, 0, 0,
  ]);
});

test('keeps most of an edge’s strength in half the light', () => {
  expect(sumRowGradient([50, 50, 100, 100])).toBeGreaterThan(
    0.85 * sumRowGradient([100, 100, 200, 200]),
  );
});

test('gives a sharp and a blurred edge the same total strength', () => {
  expect(sumRowGradient([0, 0, 80, 170, 255, 255])).toBeCloseTo(
    sumRowGradient([0, 0, 0, 255, 255, 255]),
  );
});
