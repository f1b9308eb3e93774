import { computeGap, containsBounds, mergeBounds } from './bounds';

const square = { left: 10, top: 10, width: 10, height: 10 };
const distant = { left: 23, top: 0, width: 5, height: 3 };
const overlapping = { left: 15, top: 15, width: 10, height: 10 };

test('merges two boxes into the smallest that holds both', () => {
  expect(mergeBounds(square, distant)).toEqual({ left: 10, top: 0, width: 18, height: 20 });
});

test('returns the larger of the two gaps', () => {
  expect(computeGap(square, distant)).toBe(7);
});

test('returns no gap for overlapping boxes', () => {
  expect(computeGap(square, overlapping)).toBe(0);
});

test('distinguishes containment from overlap', () => {
  expect(containsBounds(square, { left: 10, top: 12, width: 10, height: 2 })).toBe(true);
  expect(containsBounds(square, overlapping)).toBe(false);
});
