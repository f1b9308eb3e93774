import { describe, expect } from 'vitest';

import { deleteDueObjects } from '../../src/media/objectDeletions.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import {
  createJpeg,
  createPhoto,
  createTombstone,
  editRecord,
  pushBoxWithPhoto,
  uploadBoxWithPhoto,
} from '../support/records.js';

describe('another user obtains no data', () => {
  test('from a pull', async ({ server, device }) => {
    await pushBoxWithPhoto(device);
    const otherDevice = await server.signInWithPro();

    expect(await otherDevice.pull()).toMatchObject({ records: [], missingMediaIds: [], cursor: 0 });
  });

  test('from a pull with the syncEpoch of the owner', async ({ server, device }) => {
    const otherDevice = await server.signInWithPro();

    const response = await otherDevice.http
      .get('/sync/pull?since=0')
      .set('X-Sync-Epoch', device.account.syncEpoch);

    expectError(response, 409, 'sync_epoch_mismatch');
  });

  test('from a push of an older version', async ({ server, device }) => {
    const { box } = await pushBoxWithPhoto(device);
    const otherDevice = await server.signInWithPro();

    expect(await otherDevice.push({ ...box, updatedAt: 1 })).toEqual([{ status: 'accepted' }]);
  });

  test('from a push of a photo for the box', async ({ server, device }) => {
    const { box } = await pushBoxWithPhoto(device);
    const otherDevice = await server.signInWithPro();

    await otherDevice.push(createPhoto(box));

    expect(await otherDevice.pullAllRecords()).toMatchObject([{ type: 'photo', deleted: true }]);
  });

  test('from an upload', async ({ server, device }) => {
    const { photo } = await uploadBoxWithPhoto(device);
    const otherDevice = await server.signInWithPro();

    expectError(await otherDevice.uploadMedia(photo.id, createJpeg()), 404, 'media_not_referenced');
  });

  test('from a download, even with a record of the same id', async ({ server, device }) => {
    const { box, photo } = await uploadBoxWithPhoto(device);
    const otherDevice = await server.signInWithPro();
    await otherDevice.push(box, photo);

    expectError(await otherDevice.downloadMedia(photo.id), 404, 'media_not_found');
  });

  test('from an account request with the userId of the owner', async ({ server, device }) => {
    const otherDevice = await server.signIn();

    await otherDevice.http.get('/account').query(device.account).expect(200, otherDevice.account);
  });
});

const WRITE_OPERATIONS = {
  'an edit': (device, { box }) => device.push(editRecord(box, { name: 'Changed' })),
  'a tombstone': async (device, { box, photo }) => {
    await device.push(box, photo);
    await device.push(createTombstone(box));
  },
  'an upload': async (device, { box, photo }) => {
    await device.push(box, photo);
    await device.uploadMedia(photo.id, createJpeg()).expect(204);
  },
  'a claim': (device, { account }) => device.claimEntitlement().query(account).expect(200),
  'a logout': (device, { account }) => device.http.post('/auth/logout').send(account).expect(204),
  'deleting the cloud copy': (device, { account }) =>
    device.http.delete('/cloud').send(account).expect(204),
  'deleting the account': (device, { account }) =>
    device.http.delete('/account').send(account).expect(204),
};

test.for(Object.keys(WRITE_OPERATIONS))(
  'another user changes nothing by %s',
  async (name, { server, device, database, mediaStore }) => {
    const { box, photo, bytes } = await uploadBoxWithPhoto(device);
    const expectedPage = await device.pull();

    await WRITE_OPERATIONS[name](await server.signInWithPro(), {
      box,
      photo,
      account: device.account,
    });
    await deleteDueObjects(database, mediaStore);

    expect(await device.pull()).toEqual(expectedPage);
    await device.downloadMedia(photo.id).expect(200, bytes);
  },
);
