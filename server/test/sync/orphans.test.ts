import { expect } from 'vitest';

import { dumpDatabase, test } from '../support/fixtures.js';
import {
  createBox,
  createLabel,
  createLocation,
  createPhoto,
  createSpace,
  createTombstone,
  editRecord,
  pushBoxWithPhoto,
} from '../support/records.js';

function createOrphanTombstone({ type, id }) {
  const changeId = '00000000-0000-0000-0000-000000000000';
  return { type, id, updatedAt: 0, changeId, deleted: true, fields: null };
}

test('tombstones the photos and label of a deleted box', async ({ device }) => {
  const box = createBox();
  const children = [createPhoto(box), createPhoto(box), createLabel(box)];
  await device.push(box, ...children);
  await pushBoxWithPhoto(device);
  const { cursor } = await device.pull();
  const tombstone = createTombstone(box);

  await device.push(tombstone);

  const { records } = await device.pull({ since: cursor });
  expect(new Set(records)).toEqual(new Set([tombstone, ...children.map(createOrphanTombstone)]));
});

test('erases the content of a deleted box and its label', async ({ device, database }) => {
  const box = createBox({ notes: 'passports' });
  await device.push(box, createLabel(box, { method: 'text', text: 'passports' }));

  await device.push(createTombstone(box));

  expect(await dumpDatabase(database)).not.toContain('passports');
});

test('accepts and tombstones a photo whose box is unknown', async ({ device }) => {
  const photo = createPhoto(createBox());

  expect(await device.push(photo)).toEqual([{ status: 'accepted' }]);
  expect(await device.pull()).toMatchObject({
    records: [createOrphanTombstone(photo)],
    missingMediaIds: [],
  });
});

test('tombstones a label whose box loses to a tombstone', async ({ device }) => {
  const box = createBox();
  const label = createLabel(box);
  const tombstone = createTombstone(box);
  await device.push(tombstone);

  await device.push(box, label);

  expect(await device.pullAllRecords()).toEqual([tombstone, createOrphanTombstone(label)]);
});

test('keeps a photo that precedes its box in the request', async ({ device }) => {
  const box = createBox();
  const photo = createPhoto(box);

  await device.push(photo, box);

  expect(await device.pullAllRecords()).toEqual([photo, box]);
});

test('keeps more than five photos of a stored box', async ({ device }) => {
  const box = createBox();
  const photos = Array.from({ length: 7 }, () => createPhoto(box));
  await device.push(box);

  await device.push(...photos);

  expect(await device.pullAllRecords()).toEqual([box, ...photos]);
});

test('restores an unedited photo with a box edit that is later than the delete', async ({
  device,
}) => {
  const { box, photo } = await pushBoxWithPhoto(device);
  await device.push(createTombstone(box));
  const laterBox = editRecord(editRecord(box));

  await device.push(laterBox, photo);

  expect(await device.pull()).toMatchObject({
    records: [laterBox, photo],
    missingMediaIds: [photo.id],
  });
});

test('keeps the photo of a box whose delete is superseded', async ({ device }) => {
  const { box, photo } = await pushBoxWithPhoto(device);

  await device.push({ ...createTombstone(box), updatedAt: box.updatedAt - 1 });

  expect(await device.pullAllRecords()).toEqual([box, photo]);
});

test('keeps a box whose Space and Location are deleted', async ({ device }) => {
  const space = createSpace();
  const location = createLocation(space);
  const box = createBox({ locationId: location.id });
  const tombstones = [space, location].map(createTombstone);
  await device.push(space, location, box);

  await device.push(...tombstones);

  expect(await device.pullAllRecords()).toEqual([box, ...tombstones]);
});
