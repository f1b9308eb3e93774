import { expect } from 'vitest';

import { HOUR_MS } from '../../src/durations.js';
import { createDevice, expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import { createBox, createBoxes, editRecord, pushBoxWithPhoto } from '../support/records.js';

test('returns an empty page for a new account', async ({ device, clock }) => {
  expect(await device.pull()).toEqual({
    records: [],
    cursor: 0,
    hasMore: false,
    purgedThrough: 0,
    missingMediaIds: [],
    serverTime: clock.now,
  });
});

test('returns only the records stored after the cursor', async ({ device }) => {
  const [box, otherBox] = createBoxes(2);
  await device.push(box, otherBox);
  const { cursor } = await device.pull();
  const editedBox = editRecord(box);
  await device.push(editedBox);

  expect((await device.pull({ since: cursor })).records).toEqual([editedBox]);
});

test('splits 1,000 records into exactly two pages', async ({ device }) => {
  const boxes = createBoxes(1000);
  await device.push(...boxes.slice(0, 300));
  await device.push(...boxes.slice(300, 800));
  await device.push(...boxes.slice(800));

  const firstPage = await device.pull();
  const secondPage = await device.pull({ since: firstPage.cursor });

  expect(firstPage).toMatchObject({ records: boxes.slice(0, 500), hasMore: true });
  expect(secondPage).toMatchObject({ records: boxes.slice(500), hasMore: false });
});

test('lists missing media on the last page only', async ({ device }) => {
  const { photo } = await pushBoxWithPhoto(device);

  const firstPage = await device.pull({ limit: 1 });
  const lastPage = await device.pull({ limit: 1, since: firstPage.cursor });

  expect(firstPage.missingMediaIds).toEqual([]);
  expect(lastPage.missingMediaIds).toEqual([photo.id]);
});

test('returns a record stored after the server clock moved back', async ({ device, clock }) => {
  await device.push(createBox());
  const { cursor } = await device.pull();
  clock.now -= HOUR_MS;
  const box = createBox();
  await device.push(box);

  expect((await device.pull({ since: cursor })).records).toEqual([box]);
});

test.for([
  '',
  'since=',
  'since=-1',
  'since=1.5',
  'since=1&since=2',
  'since=99999999999999999999',
  'since=0&limit=501',
])('returns 400 for the query "%s"', async (query, { device }) => {
  expectError(await device.http.get(`/sync/pull?${query}`), 400, 'invalid_request');
});

test('gives a polling reader every record of concurrent pushes through two instances', async ({
  device,
  startInstance,
  clock,
}) => {
  const skewedInstance = await startInstance({ getCurrentTime: () => clock.now - HOUR_MS });
  const devices = [device, createDevice(skewedInstance.baseUrl, device)];
  const pushedIds = [];
  const pulledIds = [];
  let isWriting = true;

  async function writeBatches(writerIndex) {
    for (let batchIndex = 0; batchIndex < 25; batchIndex++) {
      const boxes = createBoxes(1 + ((writerIndex * 7 + batchIndex) % 10));
      clock.now += 1;
      await devices[writerIndex % 2].push(...boxes);
      pushedIds.push(...boxes.map(({ id }) => id));
    }
  }

  async function pollUntilWritersFinish() {
    let since = 0;
    for (let pollIndex = 0, isFinished = false; !isFinished; pollIndex++) {
      const wasWriting = isWriting;
      const page = await devices[pollIndex % 2].pull({ since, limit: 20 });
      pulledIds.push(...page.records.map(({ id }) => id));
      since = page.cursor;
      isFinished = !wasWriting && !page.hasMore;
    }
  }

  const writers = Promise.all(Array.from({ length: 6 }, (_, index) => writeBatches(index)));
  await Promise.all([writers.finally(() => (isWriting = false)), pollUntilWritersFinish()]);

  expect(pulledIds.sort()).toEqual(pushedIds.sort());
});
