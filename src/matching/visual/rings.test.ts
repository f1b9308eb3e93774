import { GRID_SIZE } from './grid';
import { subtractRingMeans } from './rings';

test('keeps 30% of what is the same all round the centre', () => {
  const grid = subtractRingMeans(new Float64Array(GRID_SIZE ** 2).fill(10));
  expect([...grid]).toEqual(Array(GRID_SIZE ** 2).fill(expect.closeTo(3)));
});

test('changes only the ring of a filled cell', () => {
  const grid = new Float64Array(GRID_SIZE ** 2);
  grid[7 * GRID_SIZE + 7] = 40;
  expect([...subtractRingMeans(grid)].filter((value) => value !== 0)).toEqual([33, -7, -7, -7]);
});
