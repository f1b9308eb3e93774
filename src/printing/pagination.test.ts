import { paginateLabels } from './pagination';
import { SHEETS } from './sheets';

const sheet = SHEETS.avery5160;

it.each([
  [0, 0],
  [30, 1],
  [31, 2],
  [300, 10],
])('puts %i labels on %i pages', (labelCount, expectedPageCount) => {
  expect(paginateLabels(Array(labelCount).fill('label'), sheet, 0)).toHaveLength(expectedPageCount);
});

it('skips the used positions of the first page only', () => {
  expect(paginateLabels(['a', 'b', 'c'], sheet, 28)).toEqual([
    [
      { label: 'a', positionIndex: 28 },
      { label: 'b', positionIndex: 29 },
    ],
    [{ label: 'c', positionIndex: 0 }],
  ]);
});

it.each([-1, 30, 1.5, NaN])('rejects startIndex %d', (startIndex) => {
  expect(() => paginateLabels(['a'], sheet, startIndex)).toThrow(RangeError);
});
