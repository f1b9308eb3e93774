import { parseRows } from './parseRows';

const parseCells = (text) => parseRows(text, ',', Infinity).rows.map((row) => row.cells);

it.each([
  ['an inch mark in an unquoted cell', '12" ruler', '12" ruler'],
  ['an inch mark that ends an unquoted cell', ' ruler 12"', 'ruler 12"'],
  ['an escaped inch mark', ' "12"" ruler, red" ', '12" ruler, red'],
  ['quotes inside an unquoted cell', ' "Best" china', '"Best" china'],
  ['a ditto mark', ' "', '"'],
  ['escaped quotes in a cell that a tab follows', '"a, "" ,b"\t', 'a, " ,b'],
  ['a Unicode line separator', 'a\u2028 "b"', 'a\u2028 "b"'],
])('keeps %s in consecutive rows', (_description, cell, expectedText) => {
  expect(parseCells(`A,${cell},x\nB,${cell},y\n`)).toEqual([
    ['A', expectedText, 'x'],
    ['B', expectedText, 'y'],
  ]);
});

it('reads a cell of ten million escaped quotes', () => {
  const [[cell]] = parseCells(`"${'""'.repeat(10_000_000)}"\n`);

  expect(cell).toHaveLength(10_000_000);
});
