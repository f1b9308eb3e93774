import { seedBox, seedLocation, seedSpace } from '../../test/factories';
import { addFakeImage } from '../../test/fakes/imageEncoder';
import { updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { getThumbnailFileName } from '../photos/mediaFileNames';
import { deleteBoxes } from './boxDeletion';
import {
  getBox,
  listBoxIds,
  listBoxPage,
  listBoxSummaries,
  listShelves,
  selectBoxIds,
} from './boxQueries';
import { photos } from './schema';

const FIRST_PAGE = { offset: 0, limit: 50 };

let context;

beforeEach(async () => {
  context = await openTestContext();
});

async function listNames(filter, page = FIRST_PAGE) {
  return (await listBoxPage(context, filter, page)).map((box) => box.name);
}

async function seedBoxWithTwoPhotos() {
  const pickPhoto = () => ({ uri: addFakeImage(context.fileStorage) });
  return getBox(
    context,
    await seedBox(context, { photos: [pickPhoto(), pickPhoto()], label: { method: 'qr' } }),
  );
}

describe('listBoxPage', () => {
  it('sorts names naturally, ignoring case and accents', async () => {
    const expectedNames = ['Étagère', 'fans', 'Kitchen', 'Kitchen 2', 'kitchen 007', 'Kitchen 10'];
    for (const name of expectedNames.toReversed()) await seedBox(context, { name });

    expect(await listNames({})).toEqual(expectedNames);
  });

  it('pages by Location before name', async () => {
    const garageId = await seedLocation(context, { name: 'Garage' });
    const atticId = await seedLocation(context, { name: 'Attic' });
    for (const name of ['A', 'C']) await seedBox(context, { name, locationId: atticId });
    for (const name of ['B', 'D']) await seedBox(context, { name, locationId: garageId });

    expect(await listNames({}, { offset: 1, limit: 2 })).toEqual(['D', 'A']);
  });

  it('filters by Space or by Location', async () => {
    await seedBox(context, { name: 'Elsewhere' });
    const spaceId = await seedSpace(context);
    const locationId = await seedLocation(context, { spaceId });
    await seedBox(context, { name: 'Skis', locationId });
    await seedBox(context, { name: 'Tools', locationId: await seedLocation(context, { spaceId }) });

    expect(await listNames({ spaceId })).toEqual(['Skis', 'Tools']);
    expect(await listNames({ locationId })).toEqual(['Skis']);
  });

  it('reads a page with thumbnails and labels in one statement', async () => {
    const box = await seedBoxWithTwoPhotos();
    const execute = jest.spyOn(context.connection, 'execute');

    const page = await listBoxPage(context, {}, FIRST_PAGE);

    expect(page).toMatchObject([
      { thumbnailFileName: getThumbnailFileName(box.photos[0].id), labelStatus: 'qr' },
    ]);
    expect(execute).toHaveBeenCalledTimes(1);
  });

  it('finds the page of a Space without scanning or sorting its boxes', async () => {
    const { sql, params } = await context.database.runQuery(async (executor) =>
      selectBoxIds(executor, { spaceId: 'space' }).toSQL(),
    );

    const queryPlan = await context.connection.execute(`explain query plan ${sql}`, params);

    expect(queryPlan.join('\n')).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});

describe('getBox', () => {
  it('returns a box without photos or label', async () => {
    expect(await getBox(context, await seedBox(context))).toMatchObject({
      locationName: 'Garage',
      spaceName: 'Maple Street',
      photos: [],
      thumbnailFileName: null,
      label: null,
      labelStatus: 'none',
    });
  });

  it('takes the thumbnail from the first photo that has a file', async () => {
    const box = await seedBoxWithTwoPhotos();

    await updateRow(context, photos, box.photos[0].id, { fileName: null });

    expect((await getBox(context, box.id)).thumbnailFileName).toBe(
      getThumbnailFileName(box.photos[1].id),
    );
  });
});

it('omits unknown and deleted boxes from a lookup by ids', async () => {
  await seedBox(context, { name: 'Not requested' });
  const liveId = await seedBox(context);
  const deletedId = await seedBox(context);
  await deleteBoxes(context, [deletedId]);
  const filter = { boxIds: [liveId, deletedId, 'unknown'] };

  expect(await listBoxIds(context, filter)).toEqual([liveId]);
  expect(await listBoxSummaries(context, filter)).toMatchObject([{ id: liveId }]);
});

it('returns no boxes for an empty list of ids', async () => {
  await seedBox(context);

  expect(await listBoxSummaries(context, { boxIds: [] })).toEqual([]);
});

it('lists the distinct shelves of one Location, most recently used first', async () => {
  await seedBox(context, { shelf: 'Elsewhere' });
  const locationId = await seedLocation(context, { name: 'Attic' });
  for (const shelf of ['Top', 'Bottom', 'Top']) {
    context.clock.currentTime += 1000;
    await seedBox(context, { locationId, shelf });
  }

  expect(await listShelves(context, locationId)).toEqual(['Top', 'Bottom']);
});
