import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { expectError } from '../support/apiClient.js';
import { dumpDatabase, test } from '../support/fixtures.js';
import {
  createBox,
  createLabel,
  createLocation,
  createPhoto,
  createSpace,
  createTombstone,
  editRecord,
} from '../support/records.js';

const ACCEPTED = { status: 'accepted' };

function createRecordOfEachType() {
  const space = createSpace();
  const location = createLocation(space);
  const box = createBox({ locationId: location.id });
  return [space, location, box, createPhoto(box), createLabel(box)];
}

test('delivers every record type to a second device', async ({ server, device }) => {
  const records = createRecordOfEachType();

  expect(await device.push(...records)).toEqual(Array(5).fill(ACCEPTED));

  const secondDevice = await server.signIn(device.account.email);
  expect(await secondDevice.pullAllRecords()).toEqual(records);
});

test('preserves text exactly', async ({ device }) => {
  const box = createBox({
    notes: ` '); -- $1 "quoted" \\u0000 \\ \r\n\t\u0001\u2028 e\u0301 冬 📦 \uffff `,
  });

  await device.push(box);

  expect(await device.pullAllRecords()).toEqual([box]);
});

test('changes nothing on a repeated push', async ({ device, database }) => {
  const records = [...createRecordOfEachType(), createTombstone(createBox())];
  const expectedResults = await device.push(...records);
  const expectedDump = await dumpDatabase(database);

  expect(await device.push(...records)).toEqual(expectedResults);

  expect(await dumpDatabase(database)).toBe(expectedDump);
});

test('returns the server time for an empty push', async ({ device, clock }) => {
  await device.http
    .post('/sync/push')
    .send({ records: [] })
    .expect(200, { results: [], cursor: 0, serverTime: clock.now });
});

describe('conflicts', () => {
  test('replaces a record with a later version', async ({ device }) => {
    const box = createBox();
    const laterBox = editRecord(box, { name: 'Tent' });
    await device.push(box);

    expect(await device.push(laterBox)).toEqual([ACCEPTED]);
    expect(await device.pullAllRecords()).toEqual([laterBox]);
  });

  test('returns the winner for an earlier version', async ({ device }) => {
    const box = createBox();
    const winner = editRecord(box, { name: 'Tent' });
    await device.push(winner);

    expect(await device.push(box)).toEqual([{ status: 'superseded', winner }]);
    expect(await device.pullAllRecords()).toEqual([winner]);
  });

  test.for(['first', 'last'])(
    'keeps the greater changeId of a tie when it arrives %s',
    async (order, { device }) => {
      const box = createBox();
      const [loser, winner] = [randomUUID(), randomUUID()]
        .sort()
        .map((changeId) => ({ ...box, changeId }));

      for (const version of order === 'first' ? [winner, loser] : [loser, winner]) {
        await device.push(version);
      }

      expect(await device.pullAllRecords()).toEqual([winner]);
    },
  );

  test('restores a deleted box from a later edit', async ({ device }) => {
    const box = createBox();
    const laterBox = editRecord(editRecord(box));
    await device.push(createTombstone(box));

    await device.push(laterBox);

    expect(await device.pullAllRecords()).toEqual([laterBox]);
  });
});

describe('ifUnchangedSince', () => {
  function pushConditionally(device, ifUnchangedSince) {
    return device.http.post('/sync/push').send({ records: [createBox()], ifUnchangedSince });
  }

  test('accepts the cursor of a pull, then the cursor of that push', async ({ device }) => {
    await device.push(createBox());
    const { cursor } = await device.pull();

    const response = await pushConditionally(device, cursor).expect(200);

    await pushConditionally(device, response.body.cursor).expect(200);
  });

  test('returns 412 and stores nothing after another push', async ({ device }) => {
    const { cursor } = await device.pull();
    const box = createBox();
    await device.push(box);

    expectError(await pushConditionally(device, cursor), 412, 'precondition_failed');
    expect(await device.pullAllRecords()).toEqual([box]);
  });
});
