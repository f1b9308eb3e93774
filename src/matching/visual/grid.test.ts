import { GRID_SIZE, rasterizePoints } from './grid';

function listFilledCells(x, y, angleDegrees) {
  const grid = rasterizePoints({ xs: [x], ys: [y], weights: [4] }, angleDegrees);
  return [...grid]
    .map((weight, index) => ({
      column: index % GRID_SIZE,
      row: Math.floor(index / GRID_SIZE),
      weight,
    }))
    .filter(({ weight }) => weight > 0);
}

test('shares the origin equally between the four central cells', () => {
  expect(listFilledCells(0, 0, 0)).toEqual([
    { column: 7, row: 7, weight: 1 },
    { column: 8, row: 7, weight: 1 },
    { column: 7, row: 8, weight: 1 },
    { column: 8, row: 8, weight: 1 },
  ]);
});

test('rotates clockwise', () => {
  expect(listFilledCells(1, 0, 0)[0]).toMatchObject({ column: 11, row: 7 });
  expect(listFilledCells(1, 0, 90)[0]).toMatchObject({ column: 7, row: 11 });
});

test('discards a point outside the grid', () => {
  expect(listFilledCells(2.2, 0, 0)).toEqual([]);
});
