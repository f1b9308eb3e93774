import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import { objectDeletions, users } from '../../src/database/schema.js';
import { deleteDueObjects, scheduleObjectDeletions } from '../../src/media/objectDeletions.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import {
  createBox,
  createBoxes,
  createJpeg,
  createLabel,
  createTombstone,
  editRecord,
  pushBoxWithPhoto,
  uploadBoxWithPhoto,
} from '../support/records.js';

async function deleteAllScheduledObjects(database, mediaStore) {
  await database.update(objectDeletions).set({ dueAt: new Date(0) });
  await deleteDueObjects(database, mediaStore);
}

/** Runs `callback` after the next object is written and before its upload commits. */
function runAfterNextWrite(mediaStore, callback) {
  const { putObject } = mediaStore;
  vi.spyOn(mediaStore, 'putObject').mockImplementationOnce(async (key, bytes) => {
    await putObject(key, bytes);
    await callback();
  });
}

test.for(['photo', 'box'])(
  'deletes the object with its %s',
  async (type, { device, mediaStore }) => {
    const uploaded = await uploadBoxWithPhoto(device);

    await device.push(createTombstone(uploaded[type]));

    expectError(await device.downloadMedia(uploaded.photo.id), 404, 'media_not_found');
    await expect.poll(mediaStore.listKeys).toEqual([]);
  },
);

test('deletes the previous reference image of a label', async ({ device, mediaStore }) => {
  const box = createBox();
  const label = createLabel(box);
  await device.push(box, label);
  await device.uploadMedia(label.fields.referenceImageId, createJpeg()).expect(204);
  const referenceImageId = randomUUID();

  await device.push(editRecord(label, { referenceImageId }));

  expect((await device.pull()).missingMediaIds).toEqual([referenceImageId]);
  await expect.poll(mediaStore.listKeys).toEqual([]);
});

test('keeps the object of an edited photo', async ({ device, database, mediaStore }) => {
  const { photo, bytes } = await uploadBoxWithPhoto(device);

  await device.push(editRecord(photo, { sortOrder: 3 }));
  await deleteAllScheduledObjects(database, mediaStore);

  await device.downloadMedia(photo.id).expect(200, bytes);
});

test('keeps an object that another live record names', async ({ device }) => {
  const referenceImageId = randomUUID();
  const boxes = createBoxes(2);
  const bytes = createJpeg();
  await device.push(...boxes, ...boxes.map((box) => createLabel(box, { referenceImageId })));
  await device.uploadMedia(referenceImageId, bytes).expect(204);

  await device.push(createTombstone(boxes[0]));

  await device.downloadMedia(referenceImageId).expect(200, bytes);
});

test('deletes the object of a box that is deleted during the upload', async ({
  device,
  database,
  mediaStore,
}) => {
  const { box, photo } = await pushBoxWithPhoto(device);
  runAfterNextWrite(mediaStore, () => device.push(createTombstone(box)));

  expectError(await device.uploadMedia(photo.id, createJpeg()), 404, 'media_not_referenced');

  await deleteAllScheduledObjects(database, mediaStore);
  expect(await mediaStore.listKeys()).toEqual([]);
});

test('does not acknowledge an upload whose object was deleted before its commit', async ({
  device,
  database,
  mediaStore,
}) => {
  const { photo } = await pushBoxWithPhoto(device);
  runAfterNextWrite(mediaStore, () => deleteAllScheduledObjects(database, mediaStore));

  expectError(await device.uploadMedia(photo.id, createJpeg()), 500, 'internal_error');

  expect((await device.pull()).missingMediaIds).toEqual([photo.id]);
});

test('keeps and counts one object of two concurrent uploads', async ({
  device,
  database,
  mediaStore,
}) => {
  const { photo } = await pushBoxWithPhoto(device);
  const bytes = createJpeg();
  runAfterNextWrite(mediaStore, () => device.uploadMedia(photo.id, bytes).expect(204));

  await device.uploadMedia(photo.id, createJpeg()).expect(204);

  await deleteAllScheduledObjects(database, mediaStore);
  await device.downloadMedia(photo.id).expect(200, bytes);
  expect(await mediaStore.listKeys()).toHaveLength(1);
  expect(await database.select().from(users)).toMatchObject([{ mediaByteCount: bytes.length }]);
});

test('retries a deletion that failed', async ({ server, device, database, mediaStore }) => {
  const { box } = await uploadBoxWithPhoto(device);
  vi.spyOn(mediaStore, 'deleteObject').mockRejectedValueOnce(new Error('Connection refused'));
  await device.push(createTombstone(box));
  await expect.poll(() => server.logLines.join()).toContain('Background job failed');

  await deleteDueObjects(database, mediaStore);

  expect(await mediaStore.listKeys()).toEqual([]);
});

test('deletes the other objects when one deletion always fails', async ({
  database,
  mediaStore,
}) => {
  const [failingKey, ...otherKeys] = Array.from({ length: 50 }, () => randomUUID());
  await scheduleObjectDeletions(database, [failingKey], 0);
  await scheduleObjectDeletions(database, otherKeys, 0);
  vi.spyOn(mediaStore, 'deleteObject').mockImplementation(async (key) => {
    if (key === failingKey) throw new Error('Permission denied');
  });

  for (let runIndex = 0; runIndex < 2; runIndex++) {
    await expect(deleteDueObjects(database, mediaStore)).rejects.toThrow('Permission denied');
  }

  expect(await database.select().from(objectDeletions)).toMatchObject([{ objectKey: failingKey }]);
});
