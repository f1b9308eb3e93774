import { describe, expect } from 'vitest';

import { users } from '../../src/database/schema.js';
import { DAY_MS } from '../../src/durations.js';
import { purgeExpiredData } from '../../src/purge.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import {
  createBox,
  createBoxes,
  createLocation,
  createSpace,
  createTombstone,
} from '../support/records.js';

const RETENTION_MS = 30 * DAY_MS;
const EXPIRED_AGE_MS = RETENTION_MS + 1;

test('keeps a tombstone for 30 days after storing it, whatever its updatedAt', async ({
  device,
  database,
  clock,
}) => {
  const tombstone = { ...createTombstone(createBox()), updatedAt: 1 };
  await device.push(tombstone);

  await purgeExpiredData(database, clock.now + RETENTION_MS - 1);

  expect(await device.pull()).toMatchObject({ records: [tombstone], purgedThrough: 0 });
});

test('purges expired tombstones when an instance starts', async ({
  device,
  clock,
  startInstance,
}) => {
  const box = createBox();
  await device.push(box, createTombstone(createBox()));
  const { cursor } = await device.pull();
  clock.now += EXPIRED_AGE_MS;
  await device.claimEntitlement().expect(200);

  await startInstance();

  await expect
    .poll(() => device.pull())
    .toMatchObject({ records: [box], purgedThrough: cursor, cursor });
});

test('subtracts each tombstone from the quota once under concurrent purges', async ({
  device,
  database,
  clock,
}) => {
  await device.push(createBox(), ...createBoxes(50).map(createTombstone));

  await Promise.all(
    Array.from({ length: 3 }, () => purgeExpiredData(database, clock.now + EXPIRED_AGE_MS)),
  );

  expect(await database.select().from(users)).toMatchObject([{ recordCount: 1 }]);
});

test('records the purge in the purgedThrough of each account', async ({
  server,
  database,
  clock,
}) => {
  const devices = [await server.signInWithPro(), await server.signInWithPro()];
  for (const device of devices) await device.push(createTombstone(createBox()));

  await purgeExpiredData(database, clock.now + EXPIRED_AGE_MS);

  for (const device of devices) {
    expect(await device.pull()).toMatchObject({ records: [], purgedThrough: clock.now * 1000 });
  }
});

describe('deleted parents', () => {
  const space = createSpace();
  const location = createLocation(space);
  const box = createBox({ locationId: location.id });
  const [spaceTombstone, locationTombstone, boxTombstone] = [space, location, box].map(
    createTombstone,
  );

  test.for([
    { child: 'Location', records: [spaceTombstone, location] },
    { child: 'box', records: [spaceTombstone, locationTombstone, box] },
  ])('are kept while they hold a live $child', async ({ records }, { device, database, clock }) => {
    await device.push(...records);

    await purgeExpiredData(database, clock.now + EXPIRED_AGE_MS);

    expect(await device.pullAllRecords()).toEqual(records);
  });

  test('are purged when only another account has a live child', async ({
    server,
    device,
    database,
    clock,
  }) => {
    await device.push(spaceTombstone, locationTombstone, boxTombstone);
    await (await server.signInWithPro()).push(space, location, box);

    await purgeExpiredData(database, clock.now + EXPIRED_AGE_MS);

    expect(await device.pullAllRecords()).toEqual([]);
  });
});

describe('a pull after a purge', () => {
  /** Stores two boxes, then stores and purges a tombstone. */
  async function purgeNewestRecord(device, database, clock) {
    await device.push(...createBoxes(2));
    const { cursor: cursorBeforeTombstone } = await device.pull();
    await device.push(createTombstone(createBox()));
    const { cursor: cursorAtTombstone } = await device.pull();
    await purgeExpiredData(database, clock.now + EXPIRED_AGE_MS);
    return { cursorBeforeTombstone, cursorAtTombstone };
  }

  test('returns 410 to a device that missed the tombstone', async ({ device, database, clock }) => {
    const { cursorBeforeTombstone } = await purgeNewestRecord(device, database, clock);

    const response = await device.http
      .get('/sync/pull')
      .query({ since: cursorBeforeTombstone, purgedThrough: 0 });

    expectError(response, 410, 'cursor_expired');
  });

  test('continues for a device that pulled the tombstone', async ({ device, database, clock }) => {
    const { cursorAtTombstone } = await purgeNewestRecord(device, database, clock);

    expect(await device.pull({ since: cursorAtTombstone })).toMatchObject({ records: [] });
  });

  test('ends with an empty page after a full page of the remaining records', async ({
    device,
    database,
    clock,
  }) => {
    const { cursorAtTombstone } = await purgeNewestRecord(device, database, clock);
    const { cursor, purgedThrough } = await device.pull({ limit: 2 });

    const lastPage = await device.pull({ since: cursor, purgedThrough, limit: 2 });

    expect(lastPage).toMatchObject({ records: [], hasMore: false, cursor: cursorAtTombstone });
  });

  test('pages from 0 through cursors that precede purgedThrough', async ({
    device,
    database,
    clock,
  }) => {
    await purgeNewestRecord(device, database, clock);
    const { cursor, purgedThrough } = await device.pull({ limit: 1 });

    const lastPage = await device.pull({ since: cursor, purgedThrough });

    expect(cursor).toBeLessThan(purgedThrough);
    expect(lastPage.records).toHaveLength(1);
  });
});
