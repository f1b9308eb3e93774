import { parseBoxes } from './parseBoxes';

const parseText = (text) => parseBoxes(new TextEncoder().encode(text));

it.each([
  ['a numbered name', 'Box,Contents\nKitchen 1,Pans\nHall 1,Hats\nkitchen 1,Mugs\n'],
  ['an Item column', 'Box,Item\nKitchen,Pans\nHall,Hats\nKitchen,Mugs\n'],
  ['a Location in its first row only', 'Box,Item,Room\nA,Pans,Shed\nB,Hats,Shed\nA,Mugs,\n'],
])('merges the item rows of a box with %s', async (_description, text) => {
  expect(await parseText(text)).toMatchObject({
    rows: [
      { rowNumber: 2, description: 'Pans\nMugs' },
      { rowNumber: 3, description: 'Hats' },
    ],
    mergedRowCount: 1,
  });
});

it.each([
  ['a name without a number', 'Box,Contents\nBooks,Novels\nBooks,Atlases\n'],
  ['different Locations', 'Box,Item,Room\nBox 1,Pans,Shed\nBox 1,Mugs,Attic\n'],
  ['different box numbers', 'No,Name,Item\n1,Books,Novels\n2,Books,Atlases\n'],
  ['no description column', 'Name\nTax 2020\nTax 2020\n'],
  ['the columns of an export', 'name,description,labelMethod\nBox 1,Pans,qr\nBox 1,Mugs,none\n'],
])('keeps two boxes for rows with %s', async (_description, text) => {
  expect((await parseText(text)).rows).toHaveLength(2);
});

it('keeps a repeated note once', async () => {
  const { rows } = await parseText('Box,Item,Notes\nA,Pans,Heavy\nA,Pots,Heavy\nA,Mugs,Fragile\n');

  expect(rows).toMatchObject([{ notes: 'Heavy\nFragile' }]);
});

it('reports each item row without a name', async () => {
  const { invalidRows } = await parseText('Box,Item\nA,Pans\n,Pots\n,Mugs\n');

  expect(invalidRows).toMatchObject([{ rowNumber: 3 }, { rowNumber: 4 }]);
});

it('reports a box whose merged items exceed the limit', async () => {
  expect(await parseText(`Box,Item\n${`A,${'x'.repeat(1000)}\n`.repeat(2)}`)).toMatchObject({
    rows: [],
    invalidRows: [{ rowNumber: 2, problems: [{ code: 'tooLong', field: 'description' }] }],
  });
});
