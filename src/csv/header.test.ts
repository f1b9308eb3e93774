import { mapColumns } from './header';
import { HEADING_SYNONYMS } from './headingSynonyms';

it.each(['en', 'de', 'es', 'fr'])('maps the field names that the app shows in %s', (language) => {
  const { fields } = jest.requireActual(`../i18n/locales/${language}/csv.json`);
  const expectedIndexes = Object.keys(fields).map((field, index) => [field, index]);

  expect(mapColumns(Object.values(fields))).toEqual(Object.fromEntries(expectedIndexes));
});

it.each(Object.entries(HEADING_SYNONYMS))('maps every synonym of %s to it', (field, groups) => {
  for (const heading of groups.flat()) expect(mapColumns([heading])).toEqual({ [field]: 0 });
});

it('ignores case, accents, spacing and punctuation', () => {
  expect(mapColumns(['BOX #', 'etagere', 'Storage_Location:'])).toEqual({
    name: 0,
    shelf: 1,
    location: 2,
  });
});

it('prefers a name to a box number', () => {
  expect(mapColumns(['Box number', 'Box', 'Name'])).toEqual({ name: 2 });
});

it.each([
  ['Name', 'name'],
  ['Contents', 'Description'],
  ['Room', 'Area'],
])('rejects %s beside %s', (firstHeading, secondHeading) => {
  const problem = { code: 'ambiguousHeader', firstHeading, secondHeading };

  expect(() => mapColumns([firstHeading, secondHeading])).toThrow(
    expect.objectContaining({ problem }),
  );
});
