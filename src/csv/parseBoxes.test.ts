import { MAX_ROW_COUNT } from './limits';
import { parseBoxes } from './parseBoxes';

const parseText = (text) => parseBoxes(new TextEncoder().encode(text));

async function parseNames(text) {
  return (await parseText(text)).rows.map((row) => row.name);
}

describe('layout', () => {
  it.each([
    ['commas', 'name,location,description\nTools,Garage,"Saw, drill; 2"'],
    ['semicolons', 'name;location;description\nTools;Garage;"Saw, drill; 2"\n'],
    ['tabs', 'name\tlocation\tdescription\nTools\tGarage\tSaw, drill; 2\n'],
    ['vertical bars', 'name|location|description\nTools|Garage|Saw, drill; 2\n'],
    ['a byte order mark', '\ufeff"name",location,description\nTools,Garage,"Saw, drill; 2"\n'],
    ['CR', 'name,location,description\rTools,Garage,"Saw, drill; 2"\r'],
    ['mixed line endings', 'name,location,description\r\nTools,Garage,"Saw, drill; 2"\n'],
    ['synonyms in another order', 'CONTENTS, Room ,Box\n"Saw, drill; 2",Garage,Tools\n'],
    ['spaces around quotes', '"name", "room", "contents"\n "Tools" , Garage, "Saw, drill; 2" '],
    ['empty rows', '\n,,\nname,room,contents\n\n , ,\nTools,Garage,"Saw, drill; 2"\n,,\n'],
    ['divider rows', '```\nname,room,contents\n---,---,---\nTools,Garage,"Saw, drill; 2"\n```'],
    ['empty columns', ',name,,room,contents,\n,Tools,,Garage,"Saw, drill; 2",\n'],
    ['a title', 'Our move, May, 2027\n\nKiste;Raum;Inhalt\nTools;Garage;"Saw, drill; 2"\n'],
    ['a title like a heading', 'Name:,Sam\nBox,Room,Contents\nTools,Garage,"Saw, drill; 2"\n'],
    ['a repeated header', 'box,room,items\nTools,Garage,"Saw, drill; 2"\n\ufeffbox,room,items\n'],
  ])('reads a file with %s', async (_description, text) => {
    expect(await parseText(text)).toMatchObject({
      rows: [{ name: 'Tools', location: 'Garage', description: 'Saw, drill; 2', shelf: '' }],
      invalidRows: [],
      ignoredColumns: [],
    });
  });

  it('keeps the commas of a single column', async () => {
    expect(await parseNames('Name\nPots, pans\nBox\n')).toEqual(['Pots, pans', 'Box']);
  });

  it('drops the empty cells that pad a single column', async () => {
    expect(await parseNames('Name,,\nPots,,\n')).toEqual(['Pots']);
  });

  it('stores a line break inside a cell as LF', async () => {
    const { rows } = await parseText('name,notes\r\nTools,"Heavy\r\nFragile"\r\n');

    expect(rows[0].notes).toBe('Heavy\nFragile');
  });

  it('numbers rows as a spreadsheet does', async () => {
    const parsed = await parseText('sep=;\nOur move\n\nname;notes\nA;"1\n2\n3"\n\nB;\n');

    expect(parsed).toMatchObject({
      hasTitle: true,
      headerRowNumber: 3,
      rows: [{ rowNumber: 4 }, { rowNumber: 6 }],
    });
  });

  it('lists the columns that it does not import', async () => {
    const { ignoredColumns } = await parseText('Box #,Name,Weight,,\n1,Tools,,red,\n');

    expect(ignoredColumns).toEqual([
      { letter: 'A', heading: 'Box #' },
      { letter: 'C', heading: 'Weight' },
      { letter: 'D', heading: '' },
    ]);
  });
});

describe('row problems', () => {
  it.each([
    ['no name', ',Top', [{ code: 'missingName' }]],
    ['an unquoted delimiter', 'Pots, pans,Top', [{ code: 'extraCells' }]],
    [
      'text over the limits',
      `${'n'.repeat(61)},${'s'.repeat(41)}`,
      [
        { code: 'tooLong', field: 'name', maxLength: 60 },
        { code: 'tooLong', field: 'shelf', maxLength: 40 },
      ],
    ],
  ])('reports a row with %s and keeps the others', async (_description, line, problems) => {
    expect(await parseText(`name,shelf\n${line}\nTools,Top\n`)).toMatchObject({
      invalidRows: [{ rowNumber: 2, problems }],
      rows: [{ name: 'Tools' }],
    });
  });

  it('counts code points against a limit', async () => {
    const name = '📦'.repeat(60);

    expect(await parseNames(`name\n${name}`)).toEqual([name]);
  });
});

describe('file problems', () => {
  it.each([
    ['no text', '', { code: 'noRows' }],
    ['only empty cells', ',,\n,,\n', { code: 'noRows' }],
    ['only a header', 'name,shelf\n', { code: 'noRows' }],
    ['no name column', 'room,contents\nGarage,Saw\n', { code: 'noNameColumn' }],
    ['"No" as a value only', 'Thing,Fragile\nLamp,No\nVase,Yes\n', { code: 'noNameColumn' }],
    ['"box" inside a cell only', 'Room,Items\nShed,"saw\nbox\naxe"\n', { code: 'noNameColumn' }],
    ['an unescaped inch mark', 'name\n"12" ruler"\nB\n', { code: 'brokenQuotes', rowNumber: 2 }],
    ['an unclosed quote', 'name,notes\nA,\nB,"x\nC,y\n', { code: 'brokenQuotes', rowNumber: 3 }],
    ['text after a quote', 'name,notes\nA,"x" y\nB,"z"\n', { code: 'brokenQuotes', rowNumber: 2 }],
    ['a malformed header', '"name,notes\nA,x\n', { code: 'brokenQuotes', rowNumber: 1 }],
    ['too many rows', `name\n${'A\n'.repeat(MAX_ROW_COUNT + 1)}`, { code: 'tooManyRows' }],
  ])('rejects a file with %s', async (_description, text, problem) => {
    await expect(parseText(text)).rejects.toMatchObject({ problem });
  });
});
