import { seedBox, seedLocation, seedSpace } from '../../../test/factories';
import { openTestContext } from '../../../test/support/testContext';
import { FREE_RECORD_LIMITS, PRO_RECORD_LIMITS } from '../../config/limits';
import { deleteBoxes } from '../boxDeletion';
import { listBoxSummaries } from '../boxQueries';
import { listLocations } from '../locationRepository';
import { getRecordCounts } from '../recordCounts';
import { importBoxes, previewImport } from './boxImport';

const NO_RECORDS = { spaceCount: 0, boxCount: 0 };
const DEFAULTS = { space: 'Home', location: 'Hall', shelf: 'Floor' };
const EMPTY_FIELDS = { space: '', location: '', shelf: '', description: '', notes: '' };

let context;

beforeEach(async () => {
  context = await openTestContext();
});

const buildRow = (overrides = {}) => ({ ...EMPTY_FIELDS, name: 'Tools', ...overrides });

const buildRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => buildRow({ name: `Box ${index}` }));

function importRows(rows, { limits = PRO_RECORD_LIMITS, ...request } = {}) {
  return importBoxes(context, { rows, defaults: DEFAULTS, ...request }, limits);
}

it('writes nothing for a preview', async () => {
  await previewImport(context, [buildRow({ space: 'Home', location: 'Garage' })]);

  expect(await getRecordCounts(context)).toEqual(NO_RECORDS);
});

it('applies the default destination only to empty fields', async () => {
  await importRows([buildRow({ location: 'Garage' }), buildRow({ space: 'Unit', shelf: 'Top' })]);

  expect(await listBoxSummaries(context, {})).toMatchObject([
    { spaceName: 'Home', locationName: 'Garage', shelf: 'Floor' },
    { spaceName: 'Unit', locationName: 'Hall', shelf: 'Top' },
  ]);
});

it('reuses a stored Space and Location whose names differ by case', async () => {
  const locationId = await seedLocation(context, { name: 'Garage' });

  await importRows([buildRow({ space: 'maple street', location: 'GARAGE' })]);

  expect(await listLocations(context)).toMatchObject([{ id: locationId, boxCount: 1 }]);
});

it('creates each Location once, in the order of the rows', async () => {
  await importRows(['Shed', 'Attic', 'shed'].map((location) => buildRow({ location })));

  expect(await listLocations(context)).toMatchObject([
    { name: 'Shed', boxCount: 2 },
    { name: 'Attic', boxCount: 1 },
  ]);
});

it('adds nothing the second time, even with another default destination', async () => {
  const rows = [buildRow(), buildRow()];
  await importRows(rows);

  await importRows(rows, { defaults: { space: 'Unit', location: 'Left', shelf: 'Top' } });

  expect(await getRecordCounts(context)).toEqual({ spaceCount: 1, boxCount: 2 });
});

it('leaves a stored box of the same name unchanged', async () => {
  await seedBox(context, { name: 'Tools', description: 'Saw' });
  const [storedBox] = await listBoxSummaries(context, {});

  await importRows([buildRow({ space: 'Maple Street', location: 'Garage', description: 'Drill' })]);

  expect(await listBoxSummaries(context, {})).toEqual(
    expect.arrayContaining([storedBox, expect.objectContaining({ description: 'Drill' })]),
  );
});

it('adds a row whose box has been deleted', async () => {
  await deleteBoxes(context, [await seedBox(context, { name: 'Tools' })]);

  expect(await importRows([buildRow()])).toMatchObject({ boxCount: 1 });
});

it.each(['spaces', 'locations', 'boxes'])('marks imported %s for sync', async (table) => {
  await importRows([buildRow()]);

  expect(await context.connection.execute(`select dirty from ${table}`, [])).toEqual([[1]]);
});

it('rolls back every record when a later batch fails', async () => {
  const onProgress = jest.fn();
  const rows = [...buildRows(500), buildRow({ name: '' })];

  await expect(importRows(rows, { onProgress })).rejects.toThrow('nameRequired');

  expect(onProgress).toHaveBeenCalledWith({ completedCount: 500, totalCount: 501 });
  expect(await getRecordCounts(context)).toEqual(NO_RECORDS);
});

describe('free limits', () => {
  const limits = FREE_RECORD_LIMITS;

  it.each([
    ['box', buildRows(6)],
    ['space', [buildRow(), buildRow({ space: 'Unit' })]],
  ])('rejects an import past the %s limit', async (recordType, rows) => {
    await expect(importRows(rows, { limits })).rejects.toMatchObject({ recordType });
    expect(await getRecordCounts(context)).toEqual(NO_RECORDS);
  });

  it('adds five boxes to a stored Space of a device past the Space limit', async () => {
    await seedSpace(context, { name: 'Home' });
    await seedSpace(context, { name: 'Unit' });

    expect(await importRows(buildRows(5), { limits })).toMatchObject({ boxCount: 5 });
  });
});
