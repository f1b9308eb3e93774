import { parseTable } from './parseTable';

it.each([
  ['Box', 'Name'],
  ['Contents', 'Box'],
  ['Our move', 'Box'],
  ['Our move, 2027', 'Box,Weight'],
  ['Title,Our move', 'Weight,Name'],
  ['Name:,Sam', 'Box,Weight'],
  ['Room:,Garage,Shelf:,Top', 'Box,Weight'],
  ['Umzugskarton;;', 'Gewicht;Karton;Wert'],
  ['"Our move" 2027', 'Box,Room'],
  ['Our move,"May" 2027', '"Box","Room"'],
  ['"Our move', 'Box,Room'],
  ['"Our\nmove",', '"Box\nnumber",Room'],
])('skips the title %j above the header %j', (title, header) => {
  expect(parseTable(`${title}\n${header}\nTools\n`)).toMatchObject({
    header: { rowNumber: 2 },
    rows: [{ cells: ['Tools'] }],
    hasTitle: true,
  });
});

it.each([
  ['Skis,Box,House', 'Name,Type,Where'],
  ['Skis,No,Rack', 'Box,Fragile,Where'],
  ['Notes,No', 'Name,Fragile'],
  ['Pots, pans, box', 'Name'],
])('reads %j below the header %j as data', (line, header) => {
  expect(parseTable(`${header}\nLamp\n${line}\nTools\n`).rows).toHaveLength(3);
});
