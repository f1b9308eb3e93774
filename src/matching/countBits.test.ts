import { countBits } from './countBits';

test.each([
  [0, 0],
  [0b1011, 3],
  [1 << 31, 1],
  [0x7fffffff, 31],
  [-1, 32],
])('counts the bits of %i as %i', (value, expectedCount) => {
  expect(countBits(value)).toBe(expectedCount);
});
