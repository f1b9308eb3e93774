import fc from 'fast-check';
import { seedBox, seedLocation, seedSpace } from '../../test/factories';
import { openTestContext } from '../../test/support/testContext';
import { PRO_RECORD_LIMITS } from '../config/limits';
import { listBoxSummaries } from '../database/boxQueries';
import { importBoxes } from '../database/import/boxImport';
import { CsvFileError } from './errors';
import { parseBoxes } from './parseBoxes';
import { serializeBoxes } from './serializeBoxes';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const characterArbitrary = fc.constantFrom(...'aB0 ,;|\t\n"\'=+-@\\ü邮📦');
const cellArbitrary = fc.string({ unit: characterArbitrary }).map((text) => text.trim());
const nameArbitrary = cellArbitrary.filter((text) => text !== '');

function pickFields({ spaceName, locationName, shelf, name, description, notes }) {
  return { space: spaceName, location: locationName, shelf, name, description, notes };
}

it('restores Spaces, Locations and box fields on an empty device', async () => {
  const source = await openTestContext();
  await seedBox(source, { name: '007', description: '- socks\n- 12" ruler, "new"' });
  await seedBox(source, { name: 'Books' });
  await seedBox(source, { name: 'Books' });
  const spaceId = await seedSpace(source, { name: 'München' });
  const locationId = await seedLocation(source, { spaceId, name: 'Garage' });
  await seedBox(source, { locationId, name: '=1+1', shelf: "'=A1", notes: "'90s" });
  const exportedBoxes = await listBoxSummaries(source, {});
  const target = await openTestContext();

  const { rows } = await parseBoxes(await serializeBoxes(exportedBoxes));
  const defaults = { space: '', location: '', shelf: '' };
  await importBoxes(target, { rows, defaults }, PRO_RECORD_LIMITS);

  const importedBoxes = await listBoxSummaries(target, {});
  expect(importedBoxes.map(pickFields)).toEqual(exportedBoxes.map(pickFields));
});

it('reads back any exported text', async () => {
  const boxArbitrary = fc.record({
    spaceName: nameArbitrary,
    locationName: nameArbitrary,
    shelf: nameArbitrary,
    name: nameArbitrary,
    description: cellArbitrary,
    notes: cellArbitrary,
    labelStatus: fc.constant('none'),
    updatedAt: fc.nat(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(boxArbitrary, { minLength: 1, maxLength: 5 }), async (boxes) => {
      const { rows } = await parseBoxes(await serializeBoxes(boxes));

      expect(rows).toMatchObject(boxes.map(pickFields));
    }),
    PROPERTY_OPTIONS,
  );
});

it('parses any text or names the cause', async () => {
  const headerArbitrary = fc.constantFrom('', 'name', 'name\n', 'name,notes\n', 'box;room\n');
  const textArbitrary = fc.string({ unit: characterArbitrary, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(fc.tuple(textArbitrary, headerArbitrary, textArbitrary), (parts) =>
      parseBoxes(new TextEncoder().encode(parts.join(''))).then(
        () => true,
        (error) => error instanceof CsvFileError,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});
