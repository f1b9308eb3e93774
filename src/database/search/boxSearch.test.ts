import { seedBox, seedLocation, seedSpace } from '../../../test/factories';
import { openTestContext } from '../../../test/support/testContext';
import { deleteBoxes } from '../boxDeletion';
import { moveBoxes } from '../boxMove';
import { getBox } from '../boxQueries';
import { toBoxInput, updateBox } from '../boxRepository';
import { updateLocation } from '../locationRepository';
import { createBoxSearch, SEARCH_PAGE_SIZE } from './boxSearch';

let context;
let searchBoxes;

async function searchNames(query, options = {}) {
  const { results } = await searchBoxes({ query, ...options });
  return results.map((result) => result.box.name);
}

beforeEach(async () => {
  context = await openTestContext();
  searchBoxes = createBoxSearch(context.database);
  await seedBox(context, { name: 'Unrelated', description: '100 screws, 1000 nails' });
});

describe('exact matches', () => {
  it.each([
    ['etagere', 'Étagère blanche'],
    ['ÉTAGÈRE', 'Étagère blanche'],
    ['étagère', 'Étagère blanche'.normalize('NFD')],
    ['strasse', 'Straße'],
    ['тест', 'Тест'],
    ['衣服', '冬季衣服'],
    ['ΚΑΦΕΣ', 'Καφές'],
    ['lodz', 'Łódź'],
    ['ISIK', 'Işık'],
    ['كتب', 'كُتُب'],
    ['usb', 'ＵＳＢ'],
    ['cable usb', 'USB Type-B cable'],
    ['driver', 'Screwdrivers'],
    ["kid's", 'Kid’s shoes'],
    ['kid’s', "Kid's shoes"],
    ['100%', '100% cotton'],
    ['_', 'old_files'],
    ['12"', '12" records'],
    ['\\', 'C:\\backups'],
    ['🎄', 'Tree 🎄'],
    ['stove, tent', 'Tent and stove'],
    ['Passports.', 'Passports and visas'],
    ['衣服、冬季', '冬季衣服'],
    ['10x15', 'Frames 10×15'],
    ['1,0', '1,0 mm wire'],
    ['???', 'Unsorted ???'],
    ['\u200etent', 'Tent'],
    ['کتابها', 'کتاب\u200cها'],
  ])('matches %j to only %j', async (query, name) => {
    await seedBox(context, { name });

    expect(await searchBoxes({ query })).toMatchObject({
      isSimilar: false,
      results: [{ box: { name }, matchedFields: ['name'] }],
    });
  });

  it.each([
    ['description', { description: 'Two passports' }],
    ['notes', { notes: 'Two passports' }],
    ['shelf', { shelf: 'Passport drawer' }],
    ['labelText', { label: { method: 'text', text: 'PASSPORTS' } }],
  ])('names %s as the matched field', async (field, overrides) => {
    await seedBox(context, overrides);

    expect((await searchBoxes({ query: 'passport' })).results).toMatchObject([
      { matchedFields: [field] },
    ]);
  });

  it('requires every term, in any fields', async () => {
    await seedBox(context, { name: 'Tools', description: 'Cordless drill' });
    await seedBox(context, {
      description: 'Hand drill',
      locationId: await seedLocation(context, { name: 'Attic' }),
    });

    expect((await searchBoxes({ query: 'garage drill' })).results).toMatchObject([
      { box: { name: 'Tools' }, matchedFields: ['description', 'location'] },
    ]);
  });

  it('does not match a term across two fields', async () => {
    await seedBox(context, { name: 'Box 4', shelf: '2 left' });

    expect(await searchNames('42')).toEqual([]);
  });

  it('ranks names first, and the start of a word above its middle', async () => {
    await seedBox(context, { name: 'Attic things', description: 'Tent' });
    await seedBox(context, { name: 'Patents' });
    await seedBox(context, { name: 'Winter tent' });

    expect(await searchNames('tent')).toEqual(['Winter tent', 'Patents', 'Attic things']);
  });

  it('searches all Spaces unless one is given', async () => {
    const spaceId = await seedSpace(context, { name: 'Cabin' });
    await seedBox(context, { name: 'Skis 1' });
    await seedBox(context, {
      name: 'Skis 2',
      locationId: await seedLocation(context, { spaceId }),
    });

    expect(await searchNames('skis')).toEqual(['Skis 1', 'Skis 2']);
    expect(await searchNames('skis', { spaceId })).toEqual(['Skis 2']);
  });

  it('pages the results in natural order with their total count', async () => {
    const names = Array.from({ length: SEARCH_PAGE_SIZE + 2 }, (_, index) => `Kitchen ${index}`);
    for (const name of names.toReversed()) await seedBox(context, { name });

    const firstPage = await searchNames('kitchen');
    const secondPage = await searchNames('kitchen', { offset: SEARCH_PAGE_SIZE });

    expect([...firstPage, ...secondPage]).toEqual(names);
    expect(await searchBoxes({ query: 'kitchen' })).toMatchObject({ totalCount: names.length });
  });

  it('highlights a match at the end of 2,000 characters', async () => {
    await seedBox(context, { notes: `${'Größe '.repeat(331)}blue passports` });

    const { results } = await searchBoxes({ query: 'passport' });

    expect(results[0].segments.notes).toEqual([
      { text: '…Größe blue ', isMatch: false },
      { text: 'passport', isMatch: true },
      { text: 's', isMatch: false },
    ]);
  });
});

describe('similar matches', () => {
  it.each([
    ['pasport', 'Passports'],
    ['battery', 'Batteries'],
    ['wifi', 'Wi-Fi'],
    ['pasport?', 'Passports'],
  ])('matches %j to a highlighted %j', async (query, name) => {
    await seedBox(context, { name });

    expect(await searchBoxes({ query })).toMatchObject({
      isSimilar: true,
      results: [{ segments: { name: [{ text: name, isMatch: true }] } }],
    });
  });

  it('shows none while a box matches exactly', async () => {
    await seedBox(context, { name: 'Battery' });
    await seedBox(context, { name: 'Batteries' });

    expect(await searchNames('battery')).toEqual(['Battery']);
  });

  it('corrects Location names and label text, and still requires every term', async () => {
    await seedBox(context, { name: 'Pans', label: { method: 'text', text: 'KITCHEN' } });

    expect(await searchNames('garrage kitchn')).toEqual(['Pans']);
  });

  it('corrects to a word that was saved after the previous search', async () => {
    await searchNames('pasport');

    await seedBox(context, { name: 'Passports' });

    expect(await searchNames('pasport')).toEqual(['Passports']);
  });

  it.each(['xylophone', '100%', '1001', '  ', '\u0301', "' or 1=1 --"])(
    'finds nothing for %j',
    async (query) => {
      expect(await searchBoxes({ query })).toEqual({
        results: [],
        totalCount: 0,
        isSimilar: false,
      });
    },
  );
});

describe('after a write', () => {
  let box;

  beforeEach(async () => {
    box = await getBox(
      context,
      await seedBox(context, { name: 'Tools', shelf: 'Bench', notes: 'Drill' }),
    );
  });

  it('finds an edited box by its new text only', async () => {
    const original = toBoxInput(box);

    await updateBox(context, box.id, { original, edited: { ...original, notes: 'Hammer' } });

    expect(await searchNames('tools hammer')).toEqual(['Tools']);
    expect(await searchNames('drill')).toEqual([]);
  });

  it('finds a moved box by its new Location and shelf only', async () => {
    const locationId = await seedLocation(context, { name: 'Attic' });

    await moveBoxes(context, [box.id], { locationId, shelf: 'Pallet' });

    expect(await searchNames('attic pallet drill')).toEqual(['Tools']);
    expect(await searchNames('bench')).toEqual([]);
  });

  it('finds a box by the new name of its Location', async () => {
    await updateLocation(context, box.locationId, { name: 'Büro', note: '' });

    expect(await searchNames('buro drill')).toEqual(['Tools']);
  });

  it('does not count a deleted box', async () => {
    await deleteBoxes(context, [box.id]);

    expect(await searchBoxes({ query: 'garage' })).toMatchObject({ totalCount: 1 });
  });
});

it('accepts the longest query with the most terms', async () => {
  const terms = Array.from({ length: 50 }, (_, index) => String.fromCodePoint(0x4e00 + index));
  await seedBox(context, { name: terms.join('') });

  expect(await searchNames(terms.join(' '))).toHaveLength(1);
});

it('rejects a query of more than 100 characters', async () => {
  await expect(searchBoxes({ query: 'a'.repeat(101) })).rejects.toThrow(RangeError);
});
