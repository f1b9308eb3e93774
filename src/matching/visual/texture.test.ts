import { GRID_SIZE } from './grid';
import { isUniformTexture } from './texture';

test.each([
  ['evenly spread edges', (index) => 10 + (index % 3), true],
  ['separate lines', (index) => (index % 4 === 0 ? 10 : 0), false],
  ['an empty middle', (index) => (index < GRID_SIZE ? 10 : 0), false],
])('classifies %s', (_, getValue, expectedResult) => {
  const grid = Float64Array.from({ length: GRID_SIZE ** 2 }, (_, index) => getValue(index));
  expect(isUniformTexture(grid)).toBe(expectedResult);
});
