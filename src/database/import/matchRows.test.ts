import fc from 'fast-check';
import { matchRows } from './matchRows';

const storedBox = {
  space: 'München',
  location: 'Garage',
  shelf: 'Top',
  name: 'Old books',
  description: 'Novels',
  notes: '',
};

it.each([
  ['case and spacing', { name: 'OLD  books', location: 'garage' }],
  ['Unicode composition', { space: 'München'.normalize('NFD') }],
  ['an empty destination', { space: '', location: '', shelf: '' }],
  ['an empty description', { description: '' }],
  ['its destination', { space: 'Unit 14', location: 'Hall', shelf: 'Floor' }],
])('matches a row that differs only by %s', (_description, overrides) => {
  const row = { ...storedBox, ...overrides };

  expect(matchRows([row], [storedBox])).toMatchObject({ existingRows: [row], newRows: [] });
});

it.each(['description', 'notes'])(
  'treats a row with another %s as a new box with a duplicate name',
  (field) => {
    const row = { ...storedBox, [field]: 'Other' };

    expect(matchRows([row], [storedBox])).toMatchObject({ newRows: [row], duplicateNameCount: 1 });
  },
);

it.each(['space', 'location', 'shelf'])(
  'treats a name without contents in another %s as new',
  (field) => {
    const row = { ...storedBox, description: '', [field]: 'Other' };

    expect(matchRows([row], [storedBox]).newRows).toEqual([row]);
  },
);

it.each([
  ['in another Location', { location: 'Attic' }],
  ['without a Location', { location: '' }],
])('prefers an identical row to an earlier row %s', (_description, overrides) => {
  const earlierRow = { ...storedBox, ...overrides };

  expect(matchRows([earlierRow, { ...storedBox }], [storedBox]).newRows).toEqual([earlierRow]);
});

it('counts a name that two new rows share', () => {
  expect(matchRows([{ ...storedBox }, { ...storedBox }], []).duplicateNameCount).toBe(1);
});

it('treats identical rows beyond the stored count as new', () => {
  const rows = [2, 3, 4].map((rowNumber) => ({ ...storedBox, rowNumber }));

  expect(matchRows(rows, [{ ...storedBox }, { ...storedBox }]).newRows).toEqual([rows[2]]);
});

it('finds no new row after an import, whatever its default destination was', () => {
  const text = fc.constantFrom('a', 'A', 'b');
  const optionalText = fc.constantFrom('', 'a', 'b');
  const content = { name: text, description: fc.constantFrom('', 'a'), notes: fc.constant('') };
  const box = fc.record({ ...content, space: text, location: text, shelf: text });
  const row = fc.record({
    ...content,
    space: optionalText,
    location: optionalText,
    shelf: optionalText,
  });

  fc.assert(
    fc.property(fc.array(row), fc.array(box), box, (rows, storedBoxes, defaults) => {
      const addedBoxes = matchRows(rows, storedBoxes).newRows.map((newRow) => ({
        ...newRow,
        space: newRow.space || defaults.space,
        location: newRow.location || defaults.location,
        shelf: newRow.shelf || defaults.shelf,
      }));

      expect(matchRows(rows, [...storedBoxes, ...addedBoxes]).newRows).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
